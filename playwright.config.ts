import { defineConfig } from '@playwright/test';
import { findExecutable } from './dev/stack/executables';

function findChromiumPath(): string {
  const chromiumPath =
    process.env.CHROMIUM_PATH || findExecutable('chromium') || findExecutable('chromium-browser');
  if (!chromiumPath) throw new Error('chromium must be on PATH, or CHROMIUM_PATH must name it');
  return chromiumPath;
}

export default defineConfig({
  testDir: 'e2e',
  // All tests share one server, whose statuses and reports are regional.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    locale: 'en-GB',
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
});
