import { test as baseTest, expect } from '@playwright/test';
import getPort from 'get-port';
import { seedDatabase } from '../../dev/seed/seedDatabase';
import { configureServerEnvironment, startBackend } from '../../dev/stack/backend';
import { createTemporaryDatabase } from '../../dev/stack/database';
import { startPreviewGateway } from '../../dev/stack/previewGateway';

/**
 * `backend` is the production build with the worker and the fake upstreams, on a temporary
 * database with the demo network and no statuses. A test's `runQuery` uses the same database.
 * `page` opens the preview, and an uncaught error in it fails the test.
 */
export const test = baseTest.extend({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provideFixture) => {
      const port = await getPort();
      configureServerEnvironment(port);
      const database = await createTemporaryDatabase();
      await seedDatabase();
      const backend = await startBackend({
        mode: 'production',
        port,
        environment: { LOG_LEVEL: 'error' },
      });
      try {
        await backend.waitUntilReady();
        await provideFixture(backend);
      } finally {
        await backend.stop();
        await database.drop();
      }
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  baseURL: async ({ backend }, provideFixture) => {
    const gateway = await startPreviewGateway({ backend });
    await provideFixture(gateway.origin);
    gateway.stop();
  },
  page: async ({ page }, provideFixture) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provideFixture(page);
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
