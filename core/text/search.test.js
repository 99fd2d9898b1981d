import { matchesSearchQuery } from './search.js';

test.each([
  ['Zürich', 'zurich'],
  ['Zürich', 'Zuerich'],
  ['Genève', 'GENEVE'],
  ['Bahnhofstrasse', 'straße'],
  ['St. Gallen', 'st-gall'],
  ['Rue du Lac 12', 'lac rue'],
  ['Noël', 'noel'],
  ['Bauelement', 'element'],
  ['Tür (innen)', '(innen'],
])('%j is found by %j', (text, query) => {
  expect(matchesSearchQuery(text, query)).toBe(true);
});

test.each([
  ['Brunnen', 'rue'],
  ['Rue du Lac', 'lac gare'],
])('%j is not found by %j', (text, query) => {
  expect(matchesSearchQuery(text, query)).toBe(false);
});
