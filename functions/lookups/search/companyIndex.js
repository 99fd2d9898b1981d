import { validateCompanyUid } from '@constata/core';
import { encodeIndexFile } from './indexFile.js';
import { localizeLegalForm } from './legalForms.js';
import { splitWords } from './splitWords.js';

/** Joins what punctuation separates: "S.A." becomes "SA", and "Müller's" becomes "Müllers". */
function removePunctuation(text) {
  return text.replace(/[.'’-]/g, '');
}

function createDocument({ uid, name, legalForm, city }) {
  const words = splitWords(name);
  const keywords = splitWords(`${removePunctuation(name)} ${city}`);
  return {
    phrases: [words],
    // The UID keeps its upper case, so that no search word is a prefix of it.
    keywords: [uid, ...keywords.filter(keyword => !words.includes(keyword))],
    record: [uid, name, legalForm.de, legalForm.fr, city],
  };
}

/** Returns the index file of `companies`. Among equal matches, the shortest name ranks first. */
export function buildCompanyIndex(companies) {
  const rankedCompanies = companies.toSorted((a, b) => a.name.length - b.name.length);
  return encodeIndexFile(rankedCompanies.map(createDocument));
}

function findCompanyMatches(index, query, limit) {
  const uid = validateCompanyUid(query).uid ?? validateCompanyUid(`CHE${query}`).uid;
  if (uid) {
    return index.findMatches([uid], limit);
  }
  const matches = index.findMatches(splitWords(query), limit);
  return matches.length > 0
    ? matches
    : index.findMatches(splitWords(removePunctuation(query)), limit);
}

/** Returns the best `limit` companies for `query`, a UID or words of the name and the city. */
export function searchCompanies(index, query, { limit, language }) {
  return findCompanyMatches(index, query, limit).map(({ record: [uid, name, de, fr, city] }) => ({
    uid,
    name,
    legalForm: localizeLegalForm({ de, fr }, language),
    city,
  }));
}
