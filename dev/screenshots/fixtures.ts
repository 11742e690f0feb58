import { test as baseTest, type Page } from '@playwright/test';
import type { ParseKeys } from 'i18next';
import { createI18n } from '../../src/i18n';
import { typography } from '../../src/shared/constants/theme';
import { getButton, getField, getText } from '../../test/support/browser';
import { createDevDependencies } from '../functions/dependencies';
import { advanceDemoActivity } from '../seed/demoActivity';
import { seedDemoData } from '../seed/seedDemoData';
import { clearEmulators } from '../clearEmulators';

/** Lets listeners answer and maps draw. A screenshot has no single element to wait for. */
const RENDER_DELAY_MS = 900;
const NOTCHED_PHONE_INSETS = { top: 47, bottom: 20 };

export const server = createDevDependencies();

/** Browsers have no system text size. Like the phone, this leaves icons and counters alone. */
function scaleText({
  textScale,
  maxFontSize,
}: {
  textScale: number;
  maxFontSize: number;
}): void {
  for (const element of document.querySelectorAll<HTMLElement>(
    '[dir=auto]:not([data-scaled]), input:not([data-scaled])',
  )) {
    const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
    element.dataset.scaled = 'true';
    if (!fontFamily.includes('Icons') && parseFloat(fontSize) < maxFontSize) {
      Object.assign(element.style, {
        fontSize: `${parseFloat(fontSize) * textScale}px`,
        lineHeight: `${parseFloat(lineHeight) * textScale}px`,
      });
    }
  }
}

async function createPhone(
  page: Page,
  locale: string | undefined,
  outputDirectory: string,
  textScale: number,
) {
  const { t } = await createI18n(locale ?? 'en');
  return {
    /** Opens the preview, signed in as `userId` if given, and refusing the permissions in `deny`. */
    async openApp(userId = '', deny = '') {
      await page.goto(`/?${new URLSearchParams({ login: userId, deny })}`);
      await page.addStyleTag({
        content: '.system-notification { display: none }',
      });
    },
    async pressButtons(...keys: ParseKeys[]) {
      for (const key of keys) {
        await getButton(
          page,
          new RegExp(`^${t(key).replace(/\{\{.*/, '')}`),
        ).click();
      }
    },
    pressNamedButton: (name: string | RegExp) => getButton(page, name).click(),
    openNotifications: () => getButton(page, t('notifications.title')).click(),
    fillField: (key: ParseKeys, text: string) =>
      getField(page, t(key)).fill(text),
    waitForText: (key: ParseKeys) => getText(page, t(key)).last().waitFor(),
    waitForMarker: () => page.locator('[data-position]').first().waitFor(),
    async captureScreen(name: string) {
      await page.waitForTimeout(RENDER_DELAY_MS);
      await page.evaluate(scaleText, {
        textScale,
        maxFontSize: typography.display.fontSize,
      });
      await page.screenshot({ path: `${outputDirectory}/${name}.png` });
    },
  };
}

export const test = baseTest.extend<{
  textScale: number;
  phone: Awaited<ReturnType<typeof createPhone>>;
}>({
  textScale: [1, { option: true }],
  async phone({ page, locale, viewport, textScale }, provide, { project }) {
    await clearEmulators();
    await seedDemoData();
    await advanceDemoActivity(server.database, 30);
    if (viewport?.width === 390) {
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', {
        insets: NOTCHED_PHONE_INSETS,
      });
    }
    await provide(
      await createPhone(
        page,
        locale,
        `build/screenshots/${project.name}`,
        textScale,
      ),
    );
  },
});
