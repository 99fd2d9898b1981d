import { LineBreaker } from 'linebreak';

const LINE_END_PATTERN = /\r\n|[\n-\r\x85\u2028\u2029]/;

/** Yields the parts of `paragraph` between which Unicode allows a line break. */
function* splitIntoWords(paragraph) {
  const breaker = new LineBreaker(paragraph);
  let startIndex = 0;
  while (startIndex < paragraph.length) {
    const endIndex = breaker.nextBreak().position;
    yield paragraph.slice(startIndex, endIndex);
    startIndex = endIndex;
  }
}

function wrapParagraph(paragraph, maxWidth, measureWidth) {
  const lines = [];
  let line = '';
  let lineWidth = 0;

  function appendPart(part) {
    if (line && lineWidth + measureWidth(part.trimEnd()) > maxWidth) {
      lines.push(line);
      line = '';
      lineWidth = 0;
    }
    line += part;
    lineWidth += measureWidth(part);
  }

  for (const word of splitIntoWords(paragraph)) {
    const parts = measureWidth(word.trimEnd()) > maxWidth ? [...word] : [word];
    parts.forEach(appendPart);
  }
  return [...lines, line];
}

/**
 * Returns the lines of `text` for `maxWidth`. PDFKit's own wrapping measures the rest of a long word
 * again for each line, which takes most of a minute for one of 10,000 characters.
 */
export function wrapText(text, maxWidth, measureWidth) {
  return text
    .replaceAll('\t', ' ')
    .split(LINE_END_PATTERN)
    .flatMap(paragraph => wrapParagraph(paragraph, maxWidth, measureWidth));
}
