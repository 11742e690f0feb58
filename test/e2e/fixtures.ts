import { randomInt } from 'node:crypto';
import { test as baseTest, expect } from '@playwright/test';
import { createDevDependencies } from '../../dev/functions/dependencies';
import { createAccount } from '../../dev/seed/accounts';
import { PORTS } from '../../dev/settings';
import { startSmtpServer } from '../../dev/smtpServer';
import { getText } from '../support/browser';

export const server = createDevDependencies();

export function generateDigits() {
  return String(randomInt(10 ** 12));
}

export function createUser(displayName, options = {}) {
  return createAccount(server, {
    id: `user${generateDigits()}`,
    displayName,
    phone: '+5491100000001',
    language: 'en',
    ...options,
  });
}

export const test = baseTest.extend({
  emails: [
    async ({ browserName: _browserName }, provide) => {
      const emails = [];
      const smtpServer = await startSmtpServer(PORTS.smtp, email =>
        emails.push(email),
      );
      await provide(emails);
      smtpServer.close();
    },
    { scope: 'worker', auto: true },
  ],

  /** Opens the app on a phone of its own, signed in as `user`. An uncaught error fails the test. */
  openApp: async ({ browser }, provide) => {
    const pages = [];
    const uncaughtErrors = [];
    await provide(async (user, parameters = '') => {
      const page = await (await browser.newContext()).newPage();
      pages.push(page);
      page.on('pageerror', error => uncaughtErrors.push(error));
      await page.goto(`/?login=${user.id}${parameters}`);
      await expect(getText(page, 'Personal safety')).toBeVisible();
      return page;
    });
    await Promise.all(pages.map(page => page.context().close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

/** Makes the server unreachable while the page itself can still reload. Returns the undo function. */
export async function blockServer(page) {
  const isServerUrl = url => url.port !== String(PORTS.preview);
  await page.route(isServerUrl, route => route.abort());
  return () => page.unroute(isServerUrl);
}

export async function waitUntilStored(page, text) {
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain(text);
}
