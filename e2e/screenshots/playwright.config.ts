import { defineConfig } from '@playwright/test';

import { BROWSER_OPTIONS } from '../support/browser';

export default defineConfig({
  testMatch: '*.scenes.ts',
  outputDir: '../../.output/screenshot-failures',
  reporter: 'dot',
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { ...BROWSER_OPTIONS, isDemo: true, screenshot: 'only-on-failure' },
  projects: ['en', 'zh'].map((language) => ({ name: language, use: { language } })),
});
