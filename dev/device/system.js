export const system = {
  async openSettings() {
    window.alert('On a phone, this opens the system settings for Jigshelf.');
  },

  applyTheme(theme) {
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  },
};
