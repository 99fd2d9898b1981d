import { splitWords } from './splitWords.js';

// Abbreviations that are not a prefix of their word, and town names in other languages.
const SYNONYM_GROUPS = [
  'St Saint Sankt',
  'Ste Sainte',
  'S San Sant Santa Santo',
  'Route Rte',
  'Boulevard Bd Bvd Blvd',
  'Faubourg Fbg',
  'Piazza Pza',
  'Dr Doktor Docteur',
  'Basel Bâle Basilea',
  'Bellinzona Bellinzone',
  'Bern Berne Berna',
  'Chur Coire Coira',
  'Delémont Delsberg',
  'Fribourg Freiburg Friburgo',
  'Gallen Gallo',
  'Genève Genf Ginevra Geneva',
  'Lausanne Losanna',
  'Luzern Lucerne Lucerna',
  'Murten Morat',
  'Neuchâtel Neuenburg',
  'Schaffhausen Schaffhouse Sciaffusa',
  'Sierre Siders',
  'Sion Sitten',
  'Solothurn Soleure Soletta',
  'Thun Thoune',
  'Winterthur Winterthour',
  'Zug Zoug Zugo',
  'Zürich Zurigo',
].map(splitWords);

const SYNONYMS_BY_WORD = new Map(
  SYNONYM_GROUPS.flatMap(group => group.map(word => [word, group.filter(other => other !== word)])),
);

export function listSynonyms(word) {
  return SYNONYMS_BY_WORD.get(word) ?? [];
}
