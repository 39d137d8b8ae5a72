import { spawn } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import { expect, test } from '@playwright/test';
import { AppDriver } from './support/app-driver';

// The first request compiles the whole app.
test.describe.configure({ timeout: 600_000 });

async function findFreePort() {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

let devServer;

test.afterEach(() => process.kill(-devServer.pid));

test('npm run dev prints an address where ?sample shows the sample collection', async ({
  page,
}) => {
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  // Detached, so that killing the process group also stops Metro.
  devServer = spawn('npm', ['run', 'dev', '--', '--port', port], { detached: true });
  let output = '';
  devServer.stdout.on('data', (chunk) => (output += chunk));
  await expect.poll(() => output, { timeout: 120_000 }).toContain(url);

  await page.goto(`${url}/?sample`);

  const app = new AppDriver(page);
  await expect(app.getControl('radio', 'All 40')).toBeVisible({ timeout: 120_000 });
  await expect(app.getCard('Harbour at Dusk').locator('img')).toHaveJSProperty(
    'naturalHeight',
    360,
  );
});
