const { execFileSync } = require('node:child_process');
const { once } = require('node:events');
const http = require('node:http');
const path = require('node:path');
const sirv = require('sirv');

const PUBLIC_DIRECTORY = path.join(__dirname, '../public');

/** Writes an optimized browser build of the Expo project in `projectDirectory` to its dist/. */
function buildWebApp(projectDirectory) {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', '--platform', 'web'], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}

/** Serves the build of `projectDirectory` on a free loopback port. Resolves to `{ url, close }`. */
async function serveWebApp(projectDirectory) {
  const serveBuild = sirv(path.join(projectDirectory, 'dist'));
  const servePublicFiles = sirv(PUBLIC_DIRECTORY);
  const server = http.createServer((request, response) =>
    serveBuild(request, response, () => servePublicFiles(request, response)),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function close() {
    server.closeAllConnections();
    server.close();
  }
  return { url: `http://127.0.0.1:${server.address().port}`, close };
}

module.exports = { buildWebApp, serveWebApp };
