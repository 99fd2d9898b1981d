import { createI18n } from './createI18n';
import * as de from './locales/de';
import * as en from './locales/en';
import * as fr from './locales/fr';
import * as it from './locales/it';

const TRANSLATIONS = Object.entries({ de, fr, it });

/** Returns `[key, text]` for every string in `resources`. */
function listStrings(resources, keyPrefix = '') {
  return Object.entries(resources).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + name, value]]
      : listStrings(value, `${keyPrefix}${name}.`),
  );
}

/** French and Italian may add the plural form `many`, which English does not have. */
function listKeys(resources) {
  return listStrings(resources)
    .map(([key]) => key)
    .filter(key => !key.endsWith('_many'))
    .sort();
}

/** A singular may spell out its count, so `count` is not compared. */
function listPlaceholders(resources) {
  const placeholders = listStrings(resources)
    .filter(([key]) => !key.endsWith('_many'))
    .flatMap(([key, text]) => (text.match(/{{(?!count}})\w+/g) ?? []).map(name => key + name));
  return [...new Set(placeholders)].sort();
}

test.each(TRANSLATIONS)('%s has the keys of English', (_language, resources) => {
  expect(listKeys(resources)).toEqual(listKeys(en));
});

test.each(TRANSLATIONS)('%s has the placeholders of English', (_language, resources) => {
  expect(listPlaceholders(resources)).toEqual(listPlaceholders(en));
});

test('German follows Swiss spelling', () => {
  expect(listStrings(de).filter(([, text]) => text.includes('ß'))).toEqual([]);
});

test('French punctuation cannot wrap onto a line of its own', () => {
  expect(listStrings(fr).filter(([, text]) => / [:;?!»]|« /.test(text))).toEqual([]);
});

test('Italian capitalises the formal address', () => {
  expect(listStrings(it).filter(([, text]) => /\b(lei|su[oae]|suoi)\b/.test(text))).toEqual([]);
});

test('an interpolated value stays text', () => {
  const title = '<b>$t(common:delete)</b> & {{title}}';

  expect(createI18n('en').t('formList:delivery.sentToast', { title })).toBe(`“${title}” was sent.`);
});
