import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useSettingsStore } from './settings';
import { useTheme } from './theme';

/** Keeps the UI that React does not draw in step with the theme. `system` is the device adapter. */
export function useNativeTheme(system) {
  const themeSetting = useSettingsStore((settings) => settings.theme);
  const { colors } = useTheme();

  useEffect(() => {
    system.applyTheme(themeSetting);
  }, [system, themeSetting]);

  // The root view shows behind screens during rotation and navigation.
  useEffect(() => {
    setBackgroundColorAsync(colors.page);
  }, [colors.page]);
}
