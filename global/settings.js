import { create } from 'zustand';
import { DEFAULT_SETTINGS } from '../catalog/settings';
import { writeSettings } from '../storage/settings';
import { getServices } from './services';

export const useSettingsStore = create(() => DEFAULT_SETTINGS);

/** Stores the settings in `patch`, then publishes them. */
export function updateSettings(patch) {
  return getServices().database.runExclusive(async (connection) => {
    await writeSettings(connection, patch);
    useSettingsStore.setState(patch);
  });
}
