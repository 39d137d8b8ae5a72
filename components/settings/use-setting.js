import { updateSettings, useSettingsStore } from '../../global/settings';
import { showErrorToast } from '../../global/toasts';

/** Returns `[value, setValue]` for the setting `key`. A failed write shows a toast. */
export function useSetting(key) {
  const value = useSettingsStore((settings) => settings[key]);
  return [value, (newValue) => updateSettings({ [key]: newValue }).catch(showErrorToast)];
}
