import { chromiumPath } from '@liftbar/stack/browser';
import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'test',
  globalSetup: './build-app.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 1280, height: 900 },
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    launchOptions: { executablePath: chromiumPath() },
    screenshot: 'only-on-failure',
  },
});
