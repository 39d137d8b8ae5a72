const HERMES_SETUP_FILE = '<rootDir>/test/support/hermes-intl.js';

function createNativeProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/native/**/*.test.js'],
    setupFiles: [HERMES_SETUP_FILE],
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
