import { Appearance, BackHandler, Linking } from 'react-native';

export const system = {
  openSettings: () => Linking.openSettings(),

  /** Calls `listener` instead of Android's default Back action. Returns the unsubscribe function. */
  interceptBack(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },

  /** Applies `theme` to native UI: the keyboard, the pickers and the share sheet. */
  applyTheme(theme) {
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  },
};
