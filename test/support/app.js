import { commitChange } from '../../global/collection';
import { getServices } from '../../global/services';
import { startApp, useStartupStore } from '../../global/startup';
import { createNodeDevice, deleteDeviceData } from './node-device';

const startedDevices = new Set();
let openDatabase = null;

async function closeDatabase() {
  await openDatabase?.close();
  openDatabase = null;
}

/**
 * Starts the app's data layer without a user interface and returns `{ device, database, imageStore }`.
 * Passing the `device` of an earlier call restarts the app on the same data.
 */
export async function startTestApp({ device = createNodeDevice(), puzzles = [] } = {}) {
  await closeDatabase();
  startedDevices.add(device);
  await startApp(device);
  const { error } = useStartupStore.getState();
  if (error) throw error;
  openDatabase = getServices().database;
  if (puzzles.length > 0) await commitChange(() => ({ puzzles }));
  return getServices();
}

/** Closes the database and deletes the data of every started device. */
export async function cleanUpTestApps() {
  await closeDatabase();
  for (const device of startedDevices) await deleteDeviceData(device);
  startedDevices.clear();
}

afterEach(cleanUpTestApps);
