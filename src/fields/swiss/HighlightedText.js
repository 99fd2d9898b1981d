import { normalizeSearchText } from '@constata/core';
import { Fragment } from 'react';
import { Text } from '../../components';

// The capture group keeps the separators in the result of `split`.
const WORD_SEPARATOR_PATTERN = /([\s.,/()"'’-])/;

function getMatchLength(word, queryWords) {
  const searchWord = normalizeSearchText(word);
  const prefixes = queryWords.filter(queryWord => searchWord.startsWith(queryWord));
  return Math.max(0, ...prefixes.map(prefix => prefix.length));
}

/** Shows `text` with the beginnings of its words that match `query` in bold. */
export function HighlightedText({ text, query }) {
  const queryWords = normalizeSearchText(query).split(' ');
  return (
    <Text>
      {text.split(WORD_SEPARATOR_PATTERN).map((word, index) => {
        const matchLength = getMatchLength(word, queryWords);
        return (
          <Fragment key={index}>
            {matchLength > 0 && <Text weight="semiBold">{word.slice(0, matchLength)}</Text>}
            {word.slice(matchLength)}
          </Fragment>
        );
      })}
    </Text>
  );
}
