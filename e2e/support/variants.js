const STANDARD_PHONE = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
  deviceScaleFactor: 2,
};
const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  insets: { top: 24, bottom: 16 },
  deviceScaleFactor: 2,
};

/** The device settings of each screenshot variant. */
export const VARIANTS = {
  'en-light': { ...STANDARD_PHONE, language: 'en' },
  'de-dark-small': { ...SMALL_PHONE, language: 'de', colorScheme: 'dark' },
  'de-large-text': { ...STANDARD_PHONE, language: 'de', fontScale: 2 },
  'fr-small': { ...SMALL_PHONE, language: 'fr' },
  'it-small': { ...SMALL_PHONE, language: 'it' },
};

export const DEFAULT_VARIANT_NAMES = ['en-light', 'de-dark-small', 'de-large-text'];
