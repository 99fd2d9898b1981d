import fc from 'fast-check';
import { wrapText } from './wrapText.js';

const countCharacters = text => [...text].length;

test.each([
  ['between words', 'Kratzer im Parkett', ['Kratzer im ', 'Parkett']],
  ['around a word that fills a line', 'Im Kellerabteil ist', ['Im ', 'Kellerabteil ', 'ist']],
  ['after a hyphen', 'La Chaux-de-Fonds', ['La Chaux-de-', 'Fonds']],
  ['inside a word that is wider than a line', 'Wohnungsübergabe', ['Wohnungsüber', 'gabe']],
  ['at each line end', 'Bad\r\n\nKüche', ['Bad', '', 'Küche']],
])('a text breaks %s', (_description, text, expectedLines) => {
  expect(wrapText(text, 12, countCharacters)).toEqual(expectedLines);
});

test('a tab, for which the font has no glyph, becomes a space', () => {
  expect(wrapText('Bad\t2', 12, countCharacters)).toEqual(['Bad 2']);
});

test('the lines of any paragraph hold all its characters', () => {
  const property = fc.property(fc.string({ unit: 'grapheme', size: 'medium' }), text => {
    expect(wrapText(text, 7, countCharacters).join('')).toBe(text);
  });

  fc.assert(property, { seed: 1 });
});
