import path from 'node:path';

import type { Page } from '@playwright/test';

import type { ApiClient } from './ApiClient';
import { getAppFilePath } from './appFiles';
import { ROOT_DIRECTORY } from '../../dev/scripts/paths';
import { en } from '../../src/i18n/en';
import { zh } from '../../src/i18n/zh';

type Name = string | RegExp;

/** Drives the app. Screens behind the current one stay mounted, so every lookup ignores them. */
export class AppPage {
  readonly texts: typeof en;

  constructor(
    readonly page: Page,
    private readonly appUrl: string,
    private readonly serverUrl: string,
    readonly language: 'en' | 'zh',
  ) {
    this.texts = { en, zh }[language];
  }

  get isPhone() {
    return this.page.viewportSize().width < 700;
  }

  /** Opens the app, signed in as `user` if one is given. */
  async open(user?: ApiClient) {
    const storedItems = {
      settings: JSON.stringify({
        version: 1,
        state: { language: this.language, lastServerUrl: this.serverUrl },
      }),
      ...(user && {
        accessToken: user.token,
        session: JSON.stringify({ version: 1, serverUrl: this.serverUrl, profile: user.profile }),
      }),
    };
    await this.page.addInitScript((items) => {
      if (localStorage.length === 0)
        Object.entries(items).forEach(([key, value]) => localStorage.setItem(key, value));
    }, storedItems);
    await this.page.goto(this.appUrl);
  }

  async setOnline(isOnline: boolean) {
    // An installed app starts without a network, so its files stay available for a reload.
    await this.page.route(`${this.appUrl}/**`, (route) =>
      isOnline ? route.continue() : route.fulfill({ path: getAppFilePath(route.request().url()) }),
    );
    await this.page.context().setOffline(!isOnline);
  }

  getText(text: Name) {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  }

  /** A string must be the whole name. Use `getRow` for a control with several texts. */
  getButton(name: Name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getRow(text: Name) {
    return this.page.getByRole('button', { name: text }).first();
  }

  /** A dialog comes last in the document, so its button wins over one behind it. */
  async pressButton(name: Name) {
    await this.getButton(name).last().click();
  }

  async chooseRadio(name: Name) {
    await this.page.getByRole('radio', { name }).last().click();
  }

  async fillField(label: Name, text: string) {
    const options = { name: label, exact: true };
    await this.page
      .getByRole('textbox', options)
      .or(this.page.getByRole('searchbox', options))
      .last()
      .fill(text);
  }

  async selectOption(label: string, optionLabel: string) {
    await this.page
      .getByRole('combobox', { name: label, exact: true })
      .last()
      .selectOption({ label: optionLabel });
  }

  /** Adds the first photo of a photo field, from the library. */
  async addPhoto() {
    const { choose, photoNumber } = this.texts.photos;
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton(choose);
    await (await fileChooser).setFiles(path.join(ROOT_DIRECTORY, 'assets/icon.png'));
    await this.getButton(photoNumber.replace('{{number}}', '1')).waitFor();
  }

  async openDestination(destination: keyof typeof en.common.destinations) {
    const { destinations, back } = this.texts.common;
    const tabs = this.page.getByRole('tab');
    await tabs.or(this.getButton(back)).first().waitFor();
    while ((await tabs.count()) === 0) await this.pressButton(back);

    const tab = this.page.getByRole('tab', { name: destinations[destination] });
    if (await tab.isVisible()) return tab.click();
    await this.page.getByRole('tab', { name: destinations.More }).click();
    await this.pressButton(destinations[destination]);
  }
}
