export const system = {
  async openSettings() {
    window.alert('On a phone, this opens the system settings for Jigshelf.');
  },

  interceptBack(listener) {
    const handleKeyUp = (event) => event.key === 'Escape' && listener();
    document.addEventListener('keyup', handleKeyUp);
    return () => document.removeEventListener('keyup', handleKeyUp);
  },

  applyTheme(theme) {
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  },
};
