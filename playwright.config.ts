import { defineConfig } from '@playwright/test';
import which from 'which';

const port = Number(process.env.PREVIEW_PORT ?? 8090);

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'dot',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 15_000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    {
      name: 'screenshots',
      testDir: 'e2e',
      testMatch: '*.capture.ts',
      use: { deviceScaleFactor: 2 },
    },
    { name: 'benchmark', testDir: 'benchmark', testMatch: '*.benchmark.ts', timeout: 600_000 },
  ],
  webServer: { command: `expo serve dev/dist --port ${port}`, port },
});
