const which = require('which');

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
];

// Without these flags Chromium contacts Google's hosts on its own at every start.
const OFFLINE_ARGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-domain-reliability',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
];

function findExecutablePath() {
  const configuredPath = process.env.CHROMIUM_PATH;
  const candidates = configuredPath ? [configuredPath] : EXECUTABLE_NAMES;
  const path = candidates.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (path) return path;
  throw new Error(
    `Chromium executable not found (tried: ${candidates.join(', ')}). ` +
      'Add Chromium to PATH or set CHROMIUM_PATH to its executable.',
  );
}

/** Returns Playwright launch options for the Chromium at CHROMIUM_PATH, or else the one on PATH. */
function getLaunchOptions() {
  return { executablePath: findExecutablePath(), args: OFFLINE_ARGS };
}

module.exports = { getLaunchOptions };
