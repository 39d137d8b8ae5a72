/**
 * Runs `task` in one transaction and rethrows the first error. expo-sqlite's own helper is unsuitable:
 * on a full disk SQLite may already have rolled back, and the failed ROLLBACK then masks the cause.
 */
export async function runTransaction(connection, task) {
  try {
    await connection.execAsync('BEGIN IMMEDIATE');
    await task();
    await connection.execAsync('COMMIT');
  } catch (error) {
    await connection.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}
