import { RATE_LIMITS } from '@constata/core';
import { getInstanceSettings } from '../instance/instanceStore.js';
import { MIN_PASSWORD_LENGTH } from '../members/passwords.js';
import { getTotpUri, groupCharacters } from '../members/secondFactor.js';
import { getPageLanguage, sendPage } from '../pages/sendPage.js';
import { STYLES, TEMPLATES } from './templates.js';
import { getGermanTexts } from './texts/de.js';
import { getEnglishTexts } from './texts/en.js';
import { getFrenchTexts } from './texts/fr.js';
import { getItalianTexts } from './texts/it.js';

const TEXT_PARAMETERS = {
  minPasswordLength: MIN_PASSWORD_LENGTH,
  lockoutMinutes: RATE_LIMITS.failedSignInsPerAccount.windowMs / 60000,
};

export const TEXTS = {
  de: getGermanTexts(TEXT_PARAMETERS),
  en: getEnglishTexts(TEXT_PARAMETERS),
  fr: getFrenchTexts(TEXT_PARAMETERS),
  it: getItalianTexts(TEXT_PARAMETERS),
};

function getDefaultStatus(errorCode) {
  if (!errorCode) {
    return 200;
  }
  return errorCode === 'rateLimited' ? 429 : 400;
}

async function describeTotpSecret(context, { totpSecret, email }) {
  const { default: QRCode } = await import('qrcode');
  const { name: instanceName } = await getInstanceSettings(context);
  const uri = getTotpUri({ totpSecret, instanceName, email });
  return { uri, qrCodeUrl: await QRCode.toDataURL(uri), key: groupCharacters(totpSecret, ' ') };
}

/**
 * Sends the `result` of a step: `{ redirectUrl }`, or `{ page, errorCode?, status?, ...data }`,
 * where `page` is a key of `TEMPLATES`.
 */
export async function sendResult(context, response, result) {
  if (result.redirectUrl) {
    response.redirect(303, result.redirectUrl);
    return;
  }
  const { page, errorCode, status = getDefaultStatus(errorCode) } = result;
  const language = getPageLanguage(response.req);
  const { pages, labels, errors } = TEXTS[language];
  const totp = result.totpSecret && (await describeTotpSecret(context, result));
  await sendPage(context, response, {
    status,
    language,
    title: pages[page].title,
    template: TEMPLATES[page],
    styles: STYLES,
    data: { ...result, text: pages[page], labels, error: errors[errorCode], totp },
  });
}
