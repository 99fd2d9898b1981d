import { randomInt } from 'node:crypto';
import { devices } from '@playwright/test';
import { WORKSPACE_HOST } from '../../dev/localInstance.js';
import { BUILT_PREVIEW_URL } from '../../dev/scripts/environment.js';
import { createTranslator } from './createTranslator.js';

const DEFAULT_CONTEXT_OPTIONS = {
  baseURL: BUILT_PREVIEW_URL,
  viewport: { width: 390, height: 844 },
  timezoneId: 'Europe/Zurich',
  reducedMotion: 'reduce',
  geolocation: { latitude: 47.36144, longitude: 8.54958, accuracy: 6 },
  permissions: ['camera', 'microphone', 'geolocation', 'clipboard-read', 'clipboard-write'],
};

// The preview's proxy reports this address to the server, whose rate limits are per client.
function createUserAgent() {
  return `${devices['Pixel 7'].userAgent} ClientAddress/198.18.${randomInt(256)}.${randomInt(256)}`;
}

function isAppFile(url) {
  return url.origin === BUILT_PREVIEW_URL && /^\/(assets\/|$)/.test(url.pathname);
}

async function serveWhileOffline(route) {
  await route.fulfill({ response: await route.fetch() });
}

// Chromium's offline emulation resets `navigator.onLine` on a reload; sessionStorage outlasts it.
function overrideConnectivity() {
  Object.defineProperty(navigator, 'onLine', {
    get: () => sessionStorage.getItem('connectivity') !== 'offline',
  });
}

function reportConnectivity(state) {
  sessionStorage.setItem('connectivity', state);
  window.dispatchEvent(new Event(state));
}

/**
 * Launches a fresh install in a browser context of its own. `link` is the link that launches the
 * app; unnamed options go to `browser.newContext`.
 */
export async function launchPhone(browser, options = {}) {
  const { language = 'en', fontScale, insets, link, ...contextOptions } = options;
  const context = await browser.newContext({
    ...DEFAULT_CONTEXT_OPTIONS,
    locale: `${language}-CH`,
    userAgent: createUserAgent(),
    ...contextOptions,
  });
  const page = await context.newPage();
  await page.addInitScript(overrideConnectivity);
  const uncaughtErrors = [];
  page.on('pageerror', error => uncaughtErrors.push(error));
  if (insets) {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }

  async function loadApp(parameters) {
    const entries = Object.entries({ fontScale, ...parameters }).filter(([, value]) => value);
    await page.goto(`/?${new URLSearchParams(entries)}`);
    await page
      .waitForFunction(() => Boolean(window.services))
      .catch(error => {
        throw uncaughtErrors[0] ?? error;
      });
  }

  await loadApp({ link });

  return {
    page,
    context,
    language,
    t: await createTranslator(language),
    uncaughtErrors,

    async setOffline(isOffline) {
      await context.setOffline(isOffline);
      await page.evaluate(reportConnectivity, isOffline ? 'offline' : 'online');
    },

    /** Delivers `url` to the running app, as the OS does for a tapped link. */
    openLink: url =>
      page.evaluate(detail => window.dispatchEvent(new CustomEvent('openlink', { detail })), url),

    /** Moves the app to the foreground or, if `isActive` is false, to the background. */
    setActive: isActive =>
      page.evaluate(value => {
        Object.defineProperty(document, 'hidden', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }, !isActive),

    /** Kills the app without a chance to save, and launches it again. Works offline too. */
    async restart() {
      await page.evaluate(() =>
        window.addEventListener('visibilitychange', event => event.stopPropagation(), true),
      );
      // Chromium treats a fulfilled document as remote, and would block it from the emulators.
      await context.grantPermissions(['local-network-access']);
      await page.route(isAppFile, serveWhileOffline);
      await loadApp();
      await page.unroute(isAppFile);
    },

    /** Signs in with `grant`, the server's `{ customToken, member }`, without the sign-in pages. */
    async signIn(grant) {
      await page.route('**/api/sign-in/demo', route => route.fulfill({ json: grant }), {
        times: 1,
      });
      await page.evaluate(
        async ({ host, memberId }) => {
          const { account, instances } = window.services;
          await account.signInWithDemoAccount(await instances.findInstance(host), memberId);
        },
        { host: WORKSPACE_HOST, memberId: grant.member.id },
      );
    },
  };
}
