import { validateCompanyUid } from '@constata/core';
import { encodeIndexFile } from './indexFile.js';
import { localizeLegalForm } from './legalForms.js';
import { splitWords } from './splitWords.js';

const compareNames = new Intl.Collator('de-CH').compare;

/** Joins what punctuation separates: "S.A." becomes "SA", and "Müller's" becomes "Müllers". */
function removePunctuation(text) {
  return text.replace(/[.'’-]/g, '');
}

function createDocument({ uid, name, city }, legalFormIndex) {
  const words = splitWords(name);
  const keywords = splitWords(`${removePunctuation(name)} ${city}`);
  return {
    phrases: [words],
    // The UID keeps its upper case, so that no search word is a prefix of it.
    keywords: [uid, ...keywords.filter(keyword => !words.includes(keyword))],
    record: [uid, name, legalFormIndex, city],
  };
}

/** Returns the index file of `companies`, ranked by the number of words in the name, then by name. */
export function buildCompanyIndex(companies) {
  const legalFormsByName = new Map(companies.map(({ legalForm }) => [legalForm.de, legalForm]));
  const legalFormNames = [...legalFormsByName.keys()];
  const documents = companies
    .toSorted((a, b) => compareNames(a.name, b.name))
    .map(company => createDocument(company, legalFormNames.indexOf(company.legalForm.de)))
    .sort((a, b) => a.phrases[0].length - b.phrases[0].length);
  return encodeIndexFile(documents, { legalForms: [...legalFormsByName.values()] });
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
  return findCompanyMatches(index, query, limit).map(({ record }) => {
    const [uid, name, legalFormIndex, city] = record;
    const legalForm = localizeLegalForm(index.metadata.legalForms[legalFormIndex], language);
    return { uid, name, legalForm, city };
  });
}
