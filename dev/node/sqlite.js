import { Database } from 'node-sqlite3-wasm';

/** Opens a real SQLite database in Node, behind the subset of expo-sqlite's API that storage/ uses. */
export async function openNodeConnection(path = ':memory:') {
  const database = new Database(path);
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    getFirstAsync: async (sql, parameters) => database.get(sql, parameters),
    closeAsync: async () => database.close(),
  };
}
