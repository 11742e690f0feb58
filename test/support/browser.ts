import { execFileSync } from 'node:child_process';
import type { Page } from '@playwright/test';
import { PREVIEW_URL } from '../../dev/settings';

export const BROWSER_OPTIONS = {
  baseURL: PREVIEW_URL,
  timezoneId: 'America/Argentina/Buenos_Aires',
  viewport: { width: 390, height: 844 },
  actionTimeout: 20_000,
  launchOptions: {
    executablePath:
      process.env.CHROMIUM_PATH ??
      execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
  },
};

/** Earlier screens of the stack stay in the page, hidden. */
export function getText(page: Page, text: string | RegExp) {
  return page
    .locator('#root, [role=dialog]')
    .getByText(text, { exact: true })
    .filter({ visible: true });
}

/** Returns the topmost button of that name, which is the one in a sheet if a sheet is open. */
export function getButton(page: Page, name: string | RegExp) {
  return page
    .locator('#root, [role=dialog]')
    .getByRole('button', { name })
    .last();
}

export async function pressButtons(
  page: Page,
  ...names: (string | RegExp)[]
): Promise<void> {
  for (const name of names) {
    await getButton(page, name).click();
  }
}

export function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export async function beginSosHold(page: Page): Promise<void> {
  await getButton(page, /^SOS\./).hover();
  await page.mouse.down();
}
