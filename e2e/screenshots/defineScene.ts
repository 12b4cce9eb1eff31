import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import accounts from '../../dev/accounts.json';
import { OUTPUT_DIRECTORY } from '../../dev/scripts/paths';
import { ApiClient } from '../support/ApiClient';
import type { AppPage } from '../support/AppPage';
import { baseTest as test } from '../support/baseFixtures';
import { VIEWPORTS } from '../support/browser';

const users = new Map<string, Promise<ApiClient>>();

function getUser(serverUrl: string, role: string) {
  if (!users.has(role))
    users.set(
      role,
      ApiClient.signIn(
        serverUrl,
        accounts.find((account) => account.role === role),
      ),
    );
  return users.get(role);
}

/**
 * Captures `.output/screenshots/{name}.{size}.{language}.png` of the demo, after `prepareScene` has
 * run as `role`, and fails on a serious accessibility violation.
 */
export function defineScene(
  name: string,
  role: 'admin' | 'manager' | 'technician' | null,
  prepareScene: (app: AppPage, user: ApiClient) => Promise<unknown> = async () => undefined,
  { isLoading = false } = {},
) {
  for (const [size, viewport] of Object.entries(VIEWPORTS)) {
    test(`${name} ${size}`, async ({ app, page, backend, language }) => {
      const user = role ? await getUser(backend.url, role) : undefined;
      await page.setViewportSize(viewport);
      await app.open(user);
      await page.getByRole('heading').first().waitFor();
      await prepareScene(app, user);
      if (!isLoading)
        await expect(page.getByRole('progressbar', { name: app.texts.common.loading })).toHaveCount(
          0,
        );
      // Lets images decode and measured layouts settle.
      await page.waitForTimeout(400);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, 'screenshots', `${name}.${size}.${language}.png`),
      });

      // The disabled rule is about scrolling with a keyboard, which a touch device does not need.
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .disableRules('scrollable-region-focusable')
        .analyze();
      const seriousViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)} ${nodes[0].failureSummary}`);
      expect(seriousViolations).toEqual([]);
    });
  }
}
