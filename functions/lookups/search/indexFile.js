import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import { calculateOffsets, createStringTable, packStrings } from './stringTable.js';

/** The role of a token in its document. A phrase is a run of tokens up to a `phraseEnd`. */
export const TOKEN_ROLES = { phrase: 0, phraseEnd: 1, keyword: 2 };

// The file is a header with the byte length of each section, then the sections. The 32-bit
// sections come first, so that they stay aligned and can be used in place.
const UINT32_SECTIONS = ['wordLengths', 'recordLengths', 'tokenCounts', 'tokens'];
const BYTE_SECTIONS = ['tokenRoles', 'wordBytes', 'recordBytes', 'metadata'];
const SECTION_NAMES = [...UINT32_SECTIONS, ...BYTE_SECTIONS];
const HEADER_BYTES = SECTION_NAMES.length * Uint32Array.BYTES_PER_ELEMENT;

function listWords({ phrases, keywords }) {
  return [...phrases.flat(), ...keywords];
}

function listRoles({ phrases, keywords }) {
  const phraseRoles = phrases.flatMap(phrase =>
    phrase.map((_word, index) =>
      index === phrase.length - 1 ? TOKEN_ROLES.phraseEnd : TOKEN_ROLES.phrase,
    ),
  );
  return [...phraseRoles, ...keywords.map(() => TOKEN_ROLES.keyword)];
}

function viewAsBytes(array) {
  return Buffer.from(array.buffer, array.byteOffset, array.byteLength);
}

function viewAsUint32(bytes) {
  return new Uint32Array(bytes.buffer, bytes.byteOffset, bytes.length / 4);
}

/**
 * Returns the compressed index of `documents`, each `{ record, phrases, keywords }`.
 * `phrases` (arrays of words) are the document's names; `keywords` match too, but score lower.
 * The order of `documents` breaks ties between equal scores. `metadata` is any JSON value.
 */
export function encodeIndexFile(documents, metadata = {}) {
  const documentWords = documents.map(listWords);
  const allWords = documentWords.flat();
  const vocabulary = [...new Set(allWords)].sort();
  const tokensByWord = new Map(vocabulary.map((word, token) => [word, token]));
  const [wordLengths, wordBytes] = packStrings(vocabulary);
  const [recordLengths, recordBytes] = packStrings(
    documents.map(({ record }) => JSON.stringify(record)),
  );
  const sectionsByName = {
    wordLengths,
    wordBytes,
    recordLengths,
    recordBytes,
    metadata: Buffer.from(JSON.stringify(metadata)),
    tokenCounts: Uint32Array.from(documentWords, words => words.length),
    tokens: Uint32Array.from(allWords, word => tokensByWord.get(word)),
    tokenRoles: Uint8Array.from(documents.flatMap(listRoles)),
  };
  const sections = SECTION_NAMES.map(name => viewAsBytes(sectionsByName[name]));
  const header = viewAsBytes(Uint32Array.from(sections, section => section.length));
  return promisify(gzip)(Buffer.concat([header, ...sections]));
}

/** Returns the tables of a file from `encodeIndexFile`. A token is an index into `vocabulary`. */
export async function decodeIndexFile(file) {
  // The last four bytes of a gzip file hold its uncompressed size. A single output chunk of that
  // size avoids the copy that would double the peak memory.
  const chunkSize = file.readUInt32LE(file.length - 4) + HEADER_BYTES;
  const bytes = await promisify(gunzip)(file, { chunkSize });
  const sectionLengths = viewAsUint32(bytes.subarray(0, HEADER_BYTES));
  const offsets = calculateOffsets(sectionLengths);
  const sections = Object.fromEntries(
    SECTION_NAMES.map((name, index) => [
      name,
      bytes.subarray(HEADER_BYTES + offsets[index], HEADER_BYTES + offsets[index + 1]),
    ]),
  );
  return {
    vocabulary: createStringTable(viewAsUint32(sections.wordLengths), sections.wordBytes),
    records: createStringTable(viewAsUint32(sections.recordLengths), sections.recordBytes),
    metadata: JSON.parse(sections.metadata),
    tokenOffsets: calculateOffsets(viewAsUint32(sections.tokenCounts)),
    tokens: viewAsUint32(sections.tokens),
    tokenRoles: sections.tokenRoles,
  };
}
