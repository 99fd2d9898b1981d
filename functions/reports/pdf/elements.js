// A report is a list of rows. Lengths are in points.
//
// Row:  { cells, paddingTop, paddingBottom, rule?, bandColor?, isKeptWithNext?, isUnbreakable?,
//       gridPart? }
//       A page that starts with the gridPart 'body' first repeats the preceding 'header' rows.
// Cell: { width, items }, with its items below each other
// Item: { text, color?, isBold?, fontSize? } or { height, draw(pdf, x, y)? }
import { CONTENT_WIDTH, PDF_COLORS as COLORS } from '../../pages/createPdf.js';

export const COLUMN_GAP = 11;
/** A third of the content: the width of a label, and of a photo. */
export const COLUMN_WIDTH = (CONTENT_WIDTH - 2 * COLUMN_GAP) / 3;

const ROW_PADDING = 4.5;
const SEVERITY_COLORS = { none: COLORS.success, minor: COLORS.warning, major: COLORS.error };
const SEVERITY_SYMBOLS = { none: '✓', minor: '●', major: '▲' };

const timeFormat = new Intl.DateTimeFormat('de-CH', {
  timeZone: 'Europe/Zurich',
  dateStyle: 'medium',
  timeStyle: 'short',
});

/** Returns `08.01.2027, 09:32` in Swiss time. */
export function formatDateTime(timestamp) {
  return timeFormat.format(new Date(timestamp));
}

export function buildLabel(text) {
  return { text, color: COLORS.secondaryText };
}

export function buildSpacer(height) {
  return { height };
}

/** The symbol tells severities apart on a black-and-white print. */
export function buildChoice(text, severity) {
  return {
    text: `${SEVERITY_SYMBOLS[severity]}\u00a0\u00a0${text}`,
    color: SEVERITY_COLORS[severity],
    isBold: severity !== 'none',
  };
}

export function buildRow(cells, properties) {
  return {
    cells,
    paddingTop: ROW_PADDING,
    paddingBottom: ROW_PADDING,
    rule: { color: COLORS.border, width: 0.5 },
    ...properties,
  };
}

export function buildFullWidthRow(items, properties) {
  return buildRow([{ width: CONTENT_WIDTH, items }], properties);
}

export function buildLabelledRow(label, items) {
  return buildRow([
    { width: COLUMN_WIDTH, items: [buildLabel(label)] },
    { width: CONTENT_WIDTH - COLUMN_WIDTH - COLUMN_GAP, items },
  ]);
}

export function buildHeadingRow(text, color = COLORS.primary) {
  return buildFullWidthRow([{ text, isBold: true, fontSize: 13, color }], {
    paddingTop: 22,
    rule: { color, width: 1 },
    isKeptWithNext: true,
  });
}

export function buildSubheadingRow(text) {
  return buildFullWidthRow([{ text, isBold: true }], { paddingTop: 10, isKeptWithNext: true });
}
