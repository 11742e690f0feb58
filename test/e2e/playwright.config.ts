import { defineConfig } from '@playwright/test';
import { BROWSER_OPTIONS } from '../support/browser';

export default defineConfig({
  outputDir: '../../build/e2e-results',
  reporter: 'list',
  // Tests run jobs with a later time, which would expire the data of a parallel test.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    ...BROWSER_OPTIONS,
    locale: 'en-US',
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
  },
});
