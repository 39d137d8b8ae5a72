const HERMES_SETUP_FILE = '<rootDir>/test/support/hermes-intl.js';

/** A file named `*.ios.test.js` or `*.android.test.js` runs only for that `platform`. */
function createNativeProject(platform) {
  const otherPlatform = platform === 'ios' ? 'android' : 'ios';
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/native/**/*.test.js', `!**/*.${otherPlatform}.test.js`],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [HERMES_SETUP_FILE, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/native/setup.js'],
    clearMocks: true,
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'unit',
      testMatch: ['<rootDir>/test/unit/**/*.test.js'],
      setupFiles: [HERMES_SETUP_FILE, '<rootDir>/test/support/fast-check.js'],
    },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
