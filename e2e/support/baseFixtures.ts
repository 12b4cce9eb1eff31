import { test as base, expect } from '@playwright/test';

import { serveAppFiles } from './appFiles';
import { AppPage } from './AppPage';
import { Backend } from './Backend';

// The browser logs every refused or failed request, which the app handles.
const NETWORK_MESSAGE_PATTERN = /Failed to load resource|WebSocket (connection|is closed)/;
const BACKEND_TIMEOUT_MS = 240_000;

interface WorkerFixtures {
  language: 'en' | 'zh';
  isDemo: boolean;
  appUrl: string;
  backend: Backend;
}

export const baseTest = base.extend<{ app: AppPage }, WorkerFixtures>({
  language: ['en', { scope: 'worker', option: true }],
  isDemo: [false, { scope: 'worker', option: true }],
  appUrl: [
    async ({}, provide) => {
      const { url, stop } = await serveAppFiles();
      await provide(url);
      stop();
    },
    { scope: 'worker' },
  ],
  backend: [
    async ({ isDemo, language }, provide) => {
      const backend = new Backend();
      // A demo that is already running saves a seed per run.
      backend.url = isDemo ? process.env[`DEMO_URL_${language.toUpperCase()}`] : undefined;
      if (backend.url) return provide(backend);
      await backend.start(isDemo ? language : undefined);
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker', timeout: BACKEND_TIMEOUT_MS },
  ],
  app: async ({ page, appUrl, backend, language }, provide) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
    page.on('console', (message) => {
      const isProblem =
        ['error', 'warning'].includes(message.type()) &&
        !NETWORK_MESSAGE_PATTERN.test(message.text());
      if (isProblem) problems.push(message.text());
    });
    await provide(new AppPage(page, appUrl, backend.url, language));
    // A route handler that still awaits a response would fail when the page closes.
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    expect(problems, 'the console must stay clean').toEqual([]);
  },
});
