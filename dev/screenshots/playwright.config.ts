import { defineConfig } from '@playwright/test';
import { BROWSER_OPTIONS } from '../../test/support/browser';

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };

export default defineConfig<{ textScale: number }>({
  outputDir: '../../build/screenshot-results',
  testMatch: '*.screens.ts',
  reporter: 'list',
  workers: 1,
  timeout: 180_000,
  use: {
    ...BROWSER_OPTIONS,
    deviceScaleFactor: 2,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'es-390', use: { locale: 'es-AR', viewport: LARGE_PHONE } },
    { name: 'en-390', use: { locale: 'en', viewport: LARGE_PHONE } },
    { name: 'es-360', use: { locale: 'es-AR', viewport: SMALL_PHONE } },
    { name: 'en-360', use: { locale: 'en', viewport: SMALL_PHONE } },
    {
      name: 'es-360-large-text',
      use: { locale: 'es-AR', viewport: SMALL_PHONE, textScale: 1.3 },
    },
  ],
});
