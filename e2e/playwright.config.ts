import { defineConfig } from '@playwright/test';

import { BROWSER_OPTIONS, VIEWPORTS } from './support/browser';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../.output/e2e',
  reporter: 'list',
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { ...BROWSER_OPTIONS, screenshot: 'only-on-failure' },
  projects: [
    { name: 'tablet', use: { viewport: VIEWPORTS.tablet } },
    { name: 'phone', use: { viewport: VIEWPORTS.phone } },
  ],
});
