import { convertLv95ToWgs84 } from '../coordinates.js';
import { joinStreetTypes, normalizeHouseNumber, parseAddressQuery } from './addressQuery.js';
import { listSynonyms } from './addressSynonyms.js';
import { encodeIndexFile } from './indexFile.js';
import { compareMatches } from './searchIndex.js';
import { splitWords } from './splitWords.js';

// The number of best-matching streets whose buildings are compared with a house number.
const STREET_CANDIDATE_COUNT = 100;
const EXACT_NUMBER_SCORE = 3;
const NUMBER_PREFIX_SCORE = 1;
const NAME_SEPARATOR_PATTERN = /[/()]/;

const compareHouseNumbers = new Intl.Collator('en', { numeric: true }).compare;

/** Delta encoding: neighbouring buildings differ by a few metres, which compresses well. */
function encodeDeltas(values) {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function decodeDeltaAt(deltas, index) {
  return deltas.slice(0, index + 1).reduce((sum, delta) => sum + delta);
}

function createDocument({ street, postcode, city, municipality, canton, buildings }) {
  const names = `${street}/${city.replace(` ${canton}`, '')}`.split(NAME_SEPARATOR_PATTERN);
  const phrases = names.map(splitWords);
  const words = phrases.flat();
  const keywords = new Set([
    ...splitWords(`${postcode} ${canton} ${municipality} ${joinStreetTypes(street)}`),
    ...words.flatMap(listSynonyms),
  ]);
  const sorted = buildings.toSorted((a, b) => compareHouseNumbers(a.houseNumber, b.houseNumber));
  return {
    phrases,
    keywords: [...keywords].filter(keyword => !words.includes(keyword)),
    record: [
      [street, postcode, city, canton],
      sorted.map(building => building.houseNumber),
      encodeDeltas(sorted.map(building => building.easting)),
      encodeDeltas(sorted.map(building => building.northing)),
    ],
  };
}

/** Returns the index file of `streets`, ranked by the number of buildings in town and street. */
export function buildAddressIndex(streets) {
  const buildingCountsByCity = new Map();
  for (const { city, buildings } of streets) {
    buildingCountsByCity.set(city, (buildingCountsByCity.get(city) ?? 0) + buildings.length);
  }
  const rankedStreets = streets.toSorted(
    (a, b) =>
      buildingCountsByCity.get(b.city) - buildingCountsByCity.get(a.city) ||
      b.buildings.length - a.buildings.length,
  );
  return encodeIndexFile(rankedStreets.map(createDocument));
}

/** Without `buildingIndex`, returns the street itself at the position of its middle building. */
function createAddress({ record, buildingIndex }) {
  const [[street, postcode, city, canton], houseNumbers, eastings, northings] = record;
  const positionIndex = buildingIndex ?? Math.floor(houseNumbers.length / 2);
  const position = convertLv95ToWgs84(
    decodeDeltaAt(eastings, positionIndex),
    decodeDeltaAt(northings, positionIndex),
  );
  const houseNumber = houseNumbers[buildingIndex] ?? '';
  return { street, houseNumber, postcode, city, canton, ...position };
}

function matchBuildings(streetMatch, houseNumber) {
  const [, houseNumbers] = streetMatch.record;
  const matches = [];
  houseNumbers.map(normalizeHouseNumber).forEach((candidate, buildingIndex) => {
    if (candidate.startsWith(houseNumber)) {
      const numberScore = candidate === houseNumber ? EXACT_NUMBER_SCORE : NUMBER_PREFIX_SCORE;
      matches.push({ ...streetMatch, score: streetMatch.score + numberScore, buildingIndex });
    }
  });
  // A street without the number is still suggested, unless the number is rather a postcode.
  return matches.length > 0 || /^\d{4}/.test(houseNumber) ? matches : [streetMatch];
}

function findAddressMatches(index, query, limit) {
  return parseAddressQuery(query).flatMap(({ words, houseNumber }) =>
    houseNumber === ''
      ? index.findMatches(words, limit)
      : index
          .findMatches(words, STREET_CANDIDATE_COUNT)
          .flatMap(streetMatch => matchBuildings(streetMatch, houseNumber)),
  );
}

/** Returns the best `limit` addresses for `query` from an opened address `index`. */
export function searchAddresses(index, query, { limit }) {
  const spellings = new Set([query, joinStreetTypes(query)]);
  const matches = [...spellings]
    .flatMap(spelling => findAddressMatches(index, spelling, limit))
    .sort(compareMatches);
  const matchesByKey = new Map(matches.map(match => [`${match.id}/${match.buildingIndex}`, match]));
  return [...matchesByKey.values()].slice(0, limit).map(createAddress);
}
