import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './e2e/support/chromium.js';
import { VARIANTS } from './e2e/support/variants.js';

const EXCLUSIVE_TAG = /@exclusive/;

function defineProject(name, options) {
  return { name, outputDir: `test-results/${name}`, ...options };
}

const testOptions = { testDir: 'e2e', testMatch: /e2e\/[^/]+\.spec\.js$/ };
const screenshotOptions = { testDir: 'e2e/screenshots', testMatch: '*.screenshots.js' };

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  projects: [
    defineProject('parallel', { ...testOptions, grepInvert: EXCLUSIVE_TAG }),
    defineProject('exclusive', { ...testOptions, grep: EXCLUSIVE_TAG, workers: 1 }),
    ...Object.entries(VARIANTS).map(([name, device]) =>
      defineProject(name, { ...screenshotOptions, use: { device } }),
    ),
  ],
});
