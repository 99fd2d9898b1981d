import { splitWords } from './splitWords.js';

const MAX_PART_COUNT = 12;
const IGNORED_PATTERN =
  /\bCH[- ]?(?=\d{4})|\b(?:Nr|No|N°)\.? ?(?=\d)|,\s*(?:Schweiz|Suisse|Svizzera|Switzerland)\s*$/gi;
const ATTACHED_NUMBER_PATTERN = /(\p{L}{3}\.?)(\d)/gu;
const NUMBER_SUFFIX_PATTERN = /^(?:[a-z]|bis|ter)$/i;
const STREET_TYPE_PATTERN = /(?<=\p{L})[\s-]+(?=(?:str|strasse|straße|gasse|weg|platz)\b)/giu;

export function normalizeHouseNumber(houseNumber) {
  return houseNumber.toLowerCase().replaceAll(' ', '');
}

/** Joins a separate street type to its name: "Zürcher Strasse" becomes "ZürcherStrasse". */
export function joinStreetTypes(text) {
  return text.replace(STREET_TYPE_PATTERN, '');
}

function extractHouseNumber(parts, startIndex, partCount) {
  return {
    words: splitWords(parts.toSpliced(startIndex, partCount).join(' ')),
    houseNumber: normalizeHouseNumber(parts.slice(startIndex, startIndex + partCount).join('')),
  };
}

/**
 * Returns every interpretation of `query` as `{ words, houseNumber }`. There are several because
 * a number can be a house number, a postcode or a part of the name (Rue du 26-Mars).
 */
export function parseAddressQuery(query) {
  const parts = query
    .replace(IGNORED_PATTERN, ' ')
    .replace(ATTACHED_NUMBER_PATTERN, '$1 $2')
    .split(/[\s,;]+/, MAX_PART_COUNT);
  const interpretations = [extractHouseNumber(parts, 0, 0)];
  parts.forEach((part, index) => {
    if (/^\d/.test(part)) {
      interpretations.push(extractHouseNumber(parts, index, 1));
      if (NUMBER_SUFFIX_PATTERN.test(parts[index + 1] ?? '')) {
        interpretations.push(extractHouseNumber(parts, index, 2));
      }
    }
  });
  return interpretations;
}
