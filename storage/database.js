import pLimit from 'p-limit';
import { migrateDatabase } from './migrations';

/**
 * Opens and migrates the database. `openConnection` resolves to an expo-sqlite connection.
 *
 * The connection is reachable only through `runExclusive(task)`, which runs tasks one at a time:
 * a query that overlapped a transaction on the shared connection would become part of it.
 */
export async function openDatabase(openConnection) {
  const connection = await openConnection();
  const enqueueTask = pLimit(1);
  try {
    const storedVersion = await migrateDatabase(connection);
    return {
      isNew: storedVersion === 0,
      runExclusive: (task) => enqueueTask(task, connection),
      close: () => enqueueTask(() => connection.closeAsync()),
    };
  } catch (error) {
    await connection.closeAsync().catch(() => {});
    throw error;
  }
}
