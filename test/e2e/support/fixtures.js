import { test as baseTest, expect } from '@playwright/test';
import { startImageServer } from '../../support/image-server';
import { AppDriver } from './app-driver';
import { createPhotoFile } from './input-files';

// The browser's clock: 7 January in the tests' time zone, and already 8 January in UTC.
const START_TIME = new Date('2027-01-08T03:00:00Z');
export const LOCAL_TODAY = '2027-01-07';

/** Collects console errors, uncaught exceptions and requests to unexpected origins. */
function createMonitor(appOrigin) {
  const problems = [];
  const testServerOrigins = new Set();
  const isTestServerUrl = (url) => testServerOrigins.has(URL.parse(url)?.origin);

  function watchContext(context) {
    context.on('weberror', (error) => problems.push(`Uncaught exception: ${error.error().stack}`));
    context.on('console', (message) => {
      // Chromium itself logs each request that a test makes fail on purpose.
      if (message.type() === 'error' && !isTestServerUrl(message.location().url)) {
        problems.push(`Console error: ${message.text()}`);
      }
    });
    context.on('request', (request) => {
      const url = request.url();
      if (new URL(url).origin !== appOrigin && !isTestServerUrl(url)) {
        problems.push(`Unexpected request: ${url}`);
      }
    });
  }
  return { problems, testServerOrigins, watchContext };
}

export const test = baseTest.extend({
  async monitor({ baseURL }, provide) {
    const monitor = createMonitor(baseURL);
    await provide(monitor);
    expect(monitor.problems).toEqual([]);
  },

  /** `createDriver(context)` returns a monitored AppDriver on a new page of a browser profile. */
  async createDriver({ monitor }, provide) {
    await provide(async (context) => {
      monitor.watchContext(context);
      await context.clock.setSystemTime(START_TIME);
      return new AppDriver(await context.newPage());
    });
  },

  async app({ context, createDriver }, provide) {
    await provide(await createDriver(context));
  },

  async imageServer({ app, monitor }, provide) {
    const server = await startImageServer((await createPhotoFile(app.page)).buffer);
    monitor.testServerOrigins.add(server.origin);
    await provide(server);
    await server.close();
  },
});

export { expect };
