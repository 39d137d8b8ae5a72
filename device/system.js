import { Appearance, Linking } from 'react-native';

export const system = {
  openSettings: () => Linking.openSettings(),

  /** Applies `theme` to native UI: the keyboard, the pickers and the share sheet. */
  applyTheme(theme) {
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  },
};
