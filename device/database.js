import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

/** Like SQLiteDatabase#runAsync, where finalizing a failed statement throws again and masks the cause. */
async function runStatement(database, sql, parameters) {
  const statement = await database.prepareAsync(sql);
  try {
    await statement.executeAsync(parameters);
  } finally {
    await statement.finalizeAsync().catch(() => {});
  }
}

export async function openConnection() {
  // A recreated Android activity opens the database again in the same JavaScript runtime. A shared
  // native connection would be closed as soon as the first wrapper object is garbage collected.
  const database = await openDatabaseAsync('jigshelf.db', {
    useNewConnection: Platform.OS === 'android',
  });
  return {
    execAsync: (sql) => database.execAsync(sql),
    runAsync: (sql, parameters) => runStatement(database, sql, parameters),
    getFirstAsync: (sql, parameters = []) => database.getFirstAsync(sql, parameters),
    closeAsync: () => database.closeAsync(),
  };
}
