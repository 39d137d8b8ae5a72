import { DEFAULT_SETTINGS } from '../catalog/settings';
import { toColumnName } from './columns';

const SETTING_KEYS = Object.keys(DEFAULT_SETTINGS);

export function readSettings(connection) {
  const columns = SETTING_KEYS.map((key) => `${toColumnName(key)} AS ${key}`);
  return connection.getFirstAsync(`SELECT ${columns} FROM settings`);
}

/** Updates the settings that `patch` names. Unknown keys are ignored and never reach the SQL text. */
export async function writeSettings(connection, patch) {
  const keys = SETTING_KEYS.filter((key) => key in patch);
  if (keys.length === 0) return;
  await connection.runAsync(
    `UPDATE settings SET ${keys.map((key) => `${toColumnName(key)} = ?`)}`,
    keys.map((key) => patch[key]),
  );
}
