import { LANGUAGES } from '@constata/core';
import { TEXTS } from '../sendResult.js';

function listKeyPaths(texts) {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? key : listKeyPaths(value).map(path => `${key}.${path}`),
  );
}

test.each(LANGUAGES)('the sign-in pages have every text in the language %s', language => {
  expect(listKeyPaths(TEXTS[language])).toEqual(listKeyPaths(TEXTS.en));
});
