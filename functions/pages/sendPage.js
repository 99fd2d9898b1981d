import { createHash } from 'node:crypto';
import { LANGUAGES } from '@constata/core';
import { Eta } from 'eta';
import { getInstanceSettings } from '../instance/instanceStore.js';
import { FONT_PATHS } from './fonts.js';
import { FOOTER_TEXT, LAYOUT_TEMPLATE } from './layout.js';
import { STYLES } from './styles.js';

const eta = new Eta();

// The API's path prefix differs between hosts, so font URLs are relative to the page.
function buildFontFaces(pagePath) {
  const rootPath = '../'.repeat(pagePath.split('/').length - 2);
  const fontFaces = Object.keys(FONT_PATHS).map(
    weight => `@font-face {
      font-family: Inter; font-weight: ${weight}; font-display: swap;
      src: url('${rootPath}fonts/inter-${weight}.ttf');
    }`,
  );
  return fontFaces.join('');
}

function buildContentSecurityPolicy(styles) {
  return [
    "default-src 'none'",
    "base-uri 'none'",
    "font-src 'self'",
    "form-action 'self' constata:",
    "frame-ancestors 'self'",
    'img-src data:',
    `style-src 'sha256-${createHash('sha256').update(styles).digest('base64')}'`,
  ].join('; ');
}

/** Returns the `language` parameter of `request` if supported, else the browser's best match. */
export function getPageLanguage(request) {
  const language = request.query.language ?? request.body?.language;
  return LANGUAGES.includes(language) ? language : request.acceptsLanguages(LANGUAGES) || 'en';
}

/**
 * Sends an HTML page that runs no script. The layout shows the instance's name and `title`; the
 * Eta `template` follows, with `data` as `it`, and `<%= %>` escapes. `styles` is additional CSS.
 */
export async function sendPage(context, response, page) {
  const { status = 200, language, title, template, data } = page;
  const styles = buildFontFaces(response.req.path) + STYLES + (page.styles ?? '');
  const html = eta.renderString(LAYOUT_TEMPLATE, {
    language,
    title,
    styles,
    instanceName: (await getInstanceSettings(context)).name,
    body: eta.renderString(template, data),
    footerText: FOOTER_TEXT[language],
  });
  response.status(status).set('Content-Security-Policy', buildContentSecurityPolicy(styles));
  response.type('html').send(html);
}
