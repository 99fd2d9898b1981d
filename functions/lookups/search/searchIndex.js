import { decodeIndexFile, TOKEN_ROLES } from './indexFile.js';
import { calculateOffsets } from './stringTable.js';

const SCORES = {
  exactWord: 6,
  wordPrefix: 2,
  exactKeyword: 1,
  keywordPrefix: 0,
  completePhrase: 2,
  firstWord: 1,
};
const NO_MATCH = -1;

/** Inverts the token lists: `postings` holds the document ids of each token, in token order. */
function buildPostings({ vocabulary, records, tokenOffsets, tokens }) {
  const counts = new Uint32Array(vocabulary.count);
  for (let position = 0; position < tokens.length; position++) {
    counts[tokens[position]]++;
  }
  const postingOffsets = calculateOffsets(counts);
  const writeOffsets = postingOffsets.slice();
  const postings = new Uint32Array(tokens.length);
  for (let id = 0; id < records.count; id++) {
    for (let position = tokenOffsets[id]; position < tokenOffsets[id + 1]; position++) {
      postings[writeOffsets[tokens[position]]++] = id;
    }
  }
  return { postings, postingOffsets };
}

/** Returns the range of tokens that start with `word`, and the documents that contain them. */
function resolveTerm({ vocabulary, postings, postingOffsets }, word) {
  const start = vocabulary.findLowerBound(word);
  const end = vocabulary.findLowerBound(`${word}\uffff`);
  return {
    start,
    end,
    isWholeWord: start < end && vocabulary.getString(start) === word,
    documentIds: postings.subarray(postingOffsets[start], postingOffsets[end]),
  };
}

function matchesToken(term, token) {
  return token >= term.start && token < term.end;
}

function scoreToken(term, token, role) {
  if (!matchesToken(term, token)) {
    return NO_MATCH;
  }
  const isExact = term.isWholeWord && token === term.start;
  if (role === TOKEN_ROLES.keyword) {
    return isExact ? SCORES.exactKeyword : SCORES.keywordPrefix;
  }
  return isExact ? SCORES.exactWord : SCORES.wordPrefix;
}

function scoreTerm({ tokenOffsets, tokens, tokenRoles }, id, term) {
  let score = NO_MATCH;
  for (let position = tokenOffsets[id]; position < tokenOffsets[id + 1]; position++) {
    score = Math.max(score, scoreToken(term, tokens[position], tokenRoles[position]));
  }
  return score;
}

/** Returns the number of phrases of document `id` in which every word matches one of `terms`. */
function countCompletePhrases({ tokenOffsets, tokens, tokenRoles }, id, terms) {
  let phraseCount = 0;
  let isComplete = true;
  for (let position = tokenOffsets[id]; position < tokenOffsets[id + 1]; position++) {
    isComplete &&= terms.some(term => matchesToken(term, tokens[position]));
    if (tokenRoles[position] === TOKEN_ROLES.phraseEnd) {
      phraseCount += isComplete ? 1 : 0;
      isComplete = true;
    }
  }
  return phraseCount;
}

function scoreDocument(index, id, terms) {
  let score = 0;
  for (const term of terms) {
    const termScore = scoreTerm(index, id, term);
    if (termScore === NO_MATCH) {
      return NO_MATCH;
    }
    score += termScore;
  }
  if (matchesToken(terms[0], index.tokens[index.tokenOffsets[id]])) {
    score += SCORES.firstWord;
  }
  return score + SCORES.completePhrase * countCompletePhrases(index, id, terms);
}

/** Orders matches by descending `score`, then by their position `id` in the index. */
export function compareMatches(first, second) {
  return second.score - first.score || first.id - second.id;
}

function findBestMatches(index, terms, limit) {
  const [rarestTerm] = terms.toSorted((a, b) => a.documentIds.length - b.documentIds.length);
  const matches = [];
  for (const id of rarestTerm.documentIds) {
    const match = { id, score: scoreDocument(index, id, terms) };
    const isRanked = matches.length < limit || compareMatches(match, matches[limit - 1]) < 0;
    if (match.score === NO_MATCH || !isRanked) {
      continue;
    }
    const previousIndex = matches.findLastIndex(other => compareMatches(other, match) <= 0);
    // A document is listed once for each of its tokens that the term matches.
    if (matches[previousIndex]?.id !== id) {
      matches.splice(previousIndex + 1, 0, match);
      matches.length = Math.min(matches.length, limit);
    }
  }
  return matches;
}

/** Opens a file from `encodeIndexFile` for prefix search. */
export async function openSearchIndex(file) {
  const tables = await decodeIndexFile(file);
  const index = { ...tables, ...buildPostings(tables) };

  /** Returns the best `limit` documents in which each of `words` starts a word. */
  function findMatches(words, limit) {
    if (words.length === 0) {
      return [];
    }
    const terms = [...new Set(words)].map(word => resolveTerm(index, word));
    return findBestMatches(index, terms, limit).map(match => ({
      ...match,
      record: JSON.parse(index.records.getString(match.id)),
    }));
  }

  return { findMatches, metadata: index.metadata };
}
