import { defineConfig } from '@playwright/test';

import { getChromiumOptions } from './scripts/preview/chromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  reporter: [['dot'], ['json', { outputFile: 'test-results/browser.json' }]],
  outputDir: 'test-results/browser',
  use: { launchOptions: getChromiumOptions() },
});
