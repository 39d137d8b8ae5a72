/**
 * Wraps `device` so that it reads these fields of `faults` at each call:
 * - isPermissionDenied: the photo and camera permissions are refused.
 * - isDatabaseLocked: the database cannot be opened.
 * - writesBeforeHang: after this many SQL or file writes, the next never returns and sets `isHanging`.
 */
export function addFaults(device, faults) {
  async function hangIfDue() {
    if (faults.writesBeforeHang === undefined) return;
    faults.writesBeforeHang -= 1;
    if (faults.writesBeforeHang >= 0) return;
    faults.isHanging = true;
    await new Promise(() => {});
  }

  async function openConnection() {
    if (faults.isDatabaseLocked) throw new Error('database is locked');
    const connection = await device.openConnection();
    const runStatement = connection.runAsync.bind(connection);
    connection.runAsync = (...args) => hangIfDue().then(() => runStatement(...args));
    return connection;
  }

  return {
    ...device,
    openConnection,
    files: {
      ...device.files,
      writeBytes: (...args) => hangIfDue().then(() => device.files.writeBytes(...args)),
    },
    imagePicker: {
      ...device.imagePicker,
      requestPermission: async () => !faults.isPermissionDenied,
    },
  };
}
