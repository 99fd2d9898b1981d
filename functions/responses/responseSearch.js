import { normalizeSearchText } from '@constata/core';
import { FieldPath } from 'firebase-admin/firestore';
import { z } from 'zod';

const MAX_PREFIX_LENGTH = 12;
const MAX_SCANNED_PAGE_COUNT = 20;
const SUMMARY_FIELDS = [
  'formId',
  'formVersion',
  'formTitle',
  'title',
  'submittedBy',
  'submitterName',
  'submittedAt',
];

/** The query string of a route that calls `searchResponses`. A cursor is `<time in ms>.<id>`. */
export const responseSearchSchema = z.object({
  q: z.string().max(200).default(''),
  cursor: z
    .string()
    .regex(/^\d{1,13}\.[\w-]{1,64}$/)
    .optional(),
});

function listWords(text) {
  const words = normalizeSearchText(text).split(' ').filter(Boolean);
  return words.map(word => [...word].slice(0, MAX_PREFIX_LENGTH).join(''));
}

function spellOutUmlauts(text) {
  return text.normalize('NFD').replace(/([aou])\u0308/gi, '$1e');
}

/** Returns each prefix of each word of `texts`. "Zürich" gives those of "zurich" and "zuerich". */
export function buildSearchPrefixes(texts) {
  const words = texts.flatMap(text => [...listWords(text), ...listWords(spellOutUmlauts(text))]);
  const prefixes = words.flatMap(word =>
    [...word].map((_letter, index, letters) => letters.slice(0, index + 1).join('')),
  );
  return [...new Set(prefixes)];
}

function buildQuery({ firestore }, { formId, submittedBy, words }) {
  let query = firestore.collection('responses').select('searchPrefixes', ...SUMMARY_FIELDS);
  if (formId) {
    query = query.where('formId', '==', formId);
  }
  if (submittedBy) {
    query = query.where('submittedBy', '==', submittedBy);
  }
  if (words.length > 0) {
    // A query allows one `array-contains`; the longest word is likely the most selective.
    const [longestWord] = words.toSorted((first, second) => second.length - first.length);
    query = query.where('searchPrefixes', 'array-contains', longestWord);
  }
  return query.orderBy('submittedAt', 'desc').orderBy(FieldPath.documentId(), 'desc');
}

function startAfterCursor(query, cursor) {
  const [timeMs, responseId] = cursor.split('.');
  return query.startAfter(new Date(Number(timeMs)), responseId);
}

/**
 * Returns `{ responses, nextCursor }`: summaries, newest first, filtered by `formId`, `submittedBy`
 * or both, in which each word of `q` starts a word of the title or the form's title. The caller
 * checks access. A page can be short although `nextCursor` is set; the last page has null.
 */
export async function searchResponses(
  context,
  { formId, submittedBy, q = '', cursor, pageSize = 30 },
) {
  const words = listWords(q);
  const query = buildQuery(context, { formId, submittedBy, words }).limit(pageSize + 1);
  const responses = [];
  let nextCursor = cursor;

  for (let pageIndex = 0; pageIndex < MAX_SCANNED_PAGE_COUNT; pageIndex += 1) {
    const page = await (nextCursor ? startAfterCursor(query, nextCursor) : query).get();
    for (const document of page.docs) {
      if (responses.length === pageSize) {
        return { responses, nextCursor };
      }
      const { searchPrefixes, submittedAt, ...fields } = document.data();
      nextCursor = `${submittedAt.toMillis()}.${document.id}`;
      if (words.every(word => searchPrefixes.includes(word))) {
        responses.push({ id: document.id, ...fields, submittedAt: submittedAt.toDate() });
      }
    }
    if (page.size <= pageSize) {
      return { responses, nextCursor: null };
    }
  }
  return { responses, nextCursor };
}
