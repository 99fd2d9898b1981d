import { formatAddress } from '@constata/core';
import { SAMPLE_PATHS } from '../../../dev/seed/seedReferenceData.js';
import { readAddresses } from '../importers/readAddresses.js';
import { buildAddressIndex, searchAddresses } from './addressIndex.js';
import { openSearchIndex } from './searchIndex.js';

// Its second building is the origin of the LV95 grid.
const NUMBERED_STREET = {
  street: 'Rue du 26-Mars',
  postcode: '2720',
  city: 'Tramelan',
  municipality: 'Tramelan',
  canton: 'BE',
  buildings: [
    { houseNumber: '1', easting: 2599000, northing: 1201000 },
    { houseNumber: '3', easting: 2600000, northing: 1200000 },
  ],
};

let index;

beforeAll(async () => {
  const streets = await readAddresses(SAMPLE_PATHS.addresses);
  index = await openSearchIndex(await buildAddressIndex([...streets, NUMBERED_STREET]));
});

function findAddresses(query) {
  return searchAddresses(index, query, { limit: 10 });
}

test.each([
  ['bahnhofstr. 12 zurich', 'Bahnhofstrasse 12, 8001 Zürich'],
  ['Bahnhofstr.12, Zug', 'Bahnhofstrasse 12, 6300 Zug'],
  ['Bahnhofstraße Nr. 12, CH-5000 Aarau, Schweiz', 'Bahnhofstrasse 12, 5000 Aarau'],
  ['bahnhof strasse 15 luzern', 'Bahnhofstrasse 15, 6003 Luzern'],
  ['zuercherstrasse 30', 'Zürcher Strasse 30, 9000 St. Gallen'],
  ['Seefeldstrasse 41 A', 'Seefeldstrasse 41a, 8008 Zürich'],
  ['gare lausanne', 'Avenue de la Gare, 1003 Lausanne'],
  ['65 bis, bd Carl Vogt', 'Boulevard Carl-Vogt 65bis, 1205 Genève'],
  ['multergasse St-Gall', 'Multergasse, 9000 St. Gallen'],
  ['multergasse Sankt Gallen', 'Multergasse, 9000 St. Gallen'],
  ['rhone 8 genf', 'Rue du Rhône 8, 1204 Genève'],
  ['faubourg de l’hopital 19', "Faubourg de l'Hôpital 19, 2000 Neuchâtel"],
  ['via s. gottardo 10', 'Via San Gottardo 10, 6900 Lugano'],
  ['zentralstrasse 11 biel', 'Zentralstrasse / Rue Centrale 11, 2502 Biel/Bienne'],
  ['rue centrale 11 bienne', 'Zentralstrasse / Rue Centrale 11, 2502 Biel/Bienne'],
  ['rue du 26 mars 3', 'Rue du 26-Mars 3, 2720 Tramelan'],
])('"%s" finds %s first', (query, expectedAddress) => {
  expect(formatAddress(findAddresses(query)[0])).toBe(expectedAddress);
});

test.each([
  ['zurich', 'Zürich'],
  ['Zuerich', 'Zürich'],
  ['geneve', 'Genève'],
])('regression 19: "%s" finds %s', (query, expectedCity) => {
  expect(findAddresses(query)[0].city).toBe(expectedCity);
});

test('a postcode excludes the same street in other towns', () => {
  expect(findAddresses('8001 Bahnhofstrasse').map(formatAddress)).toEqual([
    'Bahnhofstrasse, 8001 Zürich',
  ]);
});

test('the town with more buildings ranks first', () => {
  expect(findAddresses('avenue de la gare').map(({ city }) => city)).toEqual(['Lausanne', 'Sion']);
});

test('an exact word in a small town outranks a prefix in a large one', () => {
  expect(findAddresses('san').map(({ city }) => city)[0]).toBe('Lugano');
});

test('an exact house number precedes the numbers that start with it', () => {
  const addresses = findAddresses('Bahnhofstrasse 12 Zürich');

  expect(addresses.map(({ houseNumber }) => houseNumber)).toEqual(['12', '120']);
});

test('a house number that does not exist is not suggested', () => {
  expect(findAddresses('Rue du Lac 999 Vevey').map(formatAddress)).toEqual([
    'Rue du Lac, 1800 Vevey',
  ]);
});

test('a building has its own WGS 84 position', () => {
  expect(findAddresses('mars 3 tramelan')[0]).toMatchObject({
    lat: expect.closeTo(46.951083, 5),
    lon: expect.closeTo(7.438632, 5),
  });
});

test.each(['Unter den Linden Berlin', '.*(', '   '])('"%s" finds nothing', query => {
  expect(findAddresses(query)).toEqual([]);
});
