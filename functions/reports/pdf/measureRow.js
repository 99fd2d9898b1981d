import { PAGE_MARGIN, selectFont } from '../../pages/createPdf.js';
import { COLUMN_GAP } from './elements.js';
import { replaceMissingGlyphs } from './replaceMissingGlyphs.js';
import { wrapText } from './wrapText.js';

const LINE_SPACING = 1.1;

function splitIntoLines(pdf, item, width) {
  const height = LINE_SPACING * selectFont(pdf, item).currentLineHeight();
  const texts = wrapText(replaceMissingGlyphs(item.text), width, text => pdf.widthOfString(text));
  return texts.map(text => ({ text, height, style: item }));
}

/** Returns `row` with the `x` of each cell, and with one item of known `height` per line of text. */
export function measureRow(pdf, row) {
  let nextX = PAGE_MARGIN;
  const cells = row.cells.map(({ width, items }) => {
    const x = nextX;
    nextX += width + COLUMN_GAP;
    return {
      x,
      items: items.flatMap(item => ('text' in item ? splitIntoLines(pdf, item, width) : item)),
    };
  });
  return { ...row, cells };
}
