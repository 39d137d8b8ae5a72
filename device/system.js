import { Appearance, AppState, BackHandler, Linking } from 'react-native';

function waitForForeground() {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

export const system = {
  /** Resolves when the user returns. iOS kills the app instead if they change a permission. */
  async openSettings() {
    await Linking.openSettings();
    await waitForForeground();
  },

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
