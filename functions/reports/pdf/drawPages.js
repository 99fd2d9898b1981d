import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import {
  CONTENT_WIDTH,
  PAGE_HEIGHT,
  PAGE_MARGIN,
  PAGE_WIDTH,
  PDF_COLORS as COLORS,
  selectFont,
} from '../../pages/createPdf.js';
import { COLUMN_GAP, COLUMN_WIDTH } from './elements.js';
import { measureRow } from './measureRow.js';
import { getRowHeight, paginateRows } from './paginateRows.js';
import { replaceMissingGlyphs } from './replaceMissingGlyphs.js';

const VERTICAL_PAGE_MARGIN = 60;
const MARGIN_LINE_OFFSET = 24;
const MARGIN_TEXT_OPTIONS = { height: 22, ellipsis: true };

function drawCell(pdf, { x, items }, top) {
  let y = top;
  for (const { text, style, height, draw } of items) {
    if (text) {
      selectFont(pdf, style)
        .fillColor(style.color ?? COLORS.text)
        .text(text, x, y, { lineBreak: false });
    }
    draw?.(pdf, x, y);
    y += height;
  }
}

function drawRows(pdf, rows) {
  let top = VERTICAL_PAGE_MARGIN;
  for (const row of rows) {
    const { cells, paddingTop, rule, bandColor } = row;
    const bottom = top + getRowHeight(row);
    if (bandColor) {
      pdf.rect(0, 0, PAGE_WIDTH, bottom).fill(bandColor);
    }
    for (const cell of cells) {
      drawCell(pdf, cell, top + paddingTop);
    }
    if (rule) {
      pdf.rect(PAGE_MARGIN, bottom, CONTENT_WIDTH, rule.width).fill(rule.color);
    }
    top = bottom;
  }
}

function drawMarginLine(pdf, texts, y) {
  const [leftText, rightText] = texts.map(replaceMissingGlyphs);
  const rightOffset = CONTENT_WIDTH - COLUMN_WIDTH;
  selectFont(pdf, { fontSize: 8 })
    .fillColor(COLORS.secondaryText)
    .text(leftText, PAGE_MARGIN, y, { ...MARGIN_TEXT_OPTIONS, width: rightOffset - COLUMN_GAP })
    .text(rightText, PAGE_MARGIN + rightOffset, y, {
      ...MARGIN_TEXT_OPTIONS,
      width: COLUMN_WIDTH,
      align: 'right',
    });
}

/**
 * Adds the pages of `rows` to `pdf`. `headerTexts` and `getFooterTexts(pageNumber, pageCount)` are
 * a left and a right text. A long report takes seconds, so it yields to the other requests.
 */
export async function drawPages(pdf, { rows, headerTexts, getFooterTexts }) {
  const measuredRows = [];
  for (const row of rows) {
    measuredRows.push(measureRow(pdf, row));
    await yieldToEventLoop();
  }

  const pages = paginateRows(measuredRows, PAGE_HEIGHT - 2 * VERTICAL_PAGE_MARGIN);
  const footerY = PAGE_HEIGHT - VERTICAL_PAGE_MARGIN + MARGIN_LINE_OFFSET;
  for (const [pageIndex, pageRows] of pages.entries()) {
    pdf.addPage();
    if (pageIndex > 0) {
      drawMarginLine(pdf, headerTexts, MARGIN_LINE_OFFSET);
    }
    drawRows(pdf, pageRows);
    drawMarginLine(pdf, getFooterTexts(pageIndex + 1, pages.length), footerY);
    await yieldToEventLoop();
  }
}
