import { defineConfig } from '@playwright/test';
import type { AppOptions } from './test/e2e/support';
import { chromiumPath, PHONE } from './test/support/chromium';

export default defineConfig<AppOptions>({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  retries: process.env.CI ? 2 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: PHONE,
    colorScheme: 'dark',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath() },
  },
  projects: (['dev', 'production'] as const).flatMap((build) => [
    { name: `export ${build}`, testMatch: 'export.setup.ts', timeout: 900_000, use: { build } },
    {
      name: build,
      [build === 'production' ? 'grep' : 'grepInvert']: /@production/,
      dependencies: build === 'dev' && process.env.E2E_URL ? [] : [`export ${build}`],
      use: { build },
    },
  ]),
});
