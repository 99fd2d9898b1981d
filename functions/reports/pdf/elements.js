// The pdfmake nodes that the parts of a report share. Lengths are in points, on an A4 page.
import { PDF_COLORS as COLORS } from '../../pages/createPdf.js';

export const PAGE_MARGIN = 48;
export const CONTENT_WIDTH = 499;
export const COLUMN_GAP = 11;
/** A third of the content: the width of a label, and of a photo. */
export const COLUMN_WIDTH = (CONTENT_WIDTH - 2 * COLUMN_GAP) / 3;

const LINE_WIDTH = 0.5;
const ROW_PADDING = 4.5;
const MAX_UNBROKEN_LENGTH = 300;
const MAX_UNBROKEN_LINE_COUNT = 8;
const SEVERITY_COLORS = { none: COLORS.success, minor: COLORS.warning, major: COLORS.error };
const SEVERITY_SYMBOLS = { none: '✓', minor: '●', major: '▲' };

const timeFormat = new Intl.DateTimeFormat('de-CH', {
  timeZone: 'Europe/Zurich',
  dateStyle: 'medium',
  timeStyle: 'short',
});

export const GRID_LAYOUT = {
  hLineWidth: lineIndex => (lineIndex === 0 ? 0 : LINE_WIDTH),
  hLineColor: () => COLORS.border,
  vLineWidth: () => 0,
  paddingLeft: () => 0,
  paddingRight: (columnIndex, { table }) =>
    columnIndex < table.widths.length - 1 ? COLUMN_GAP : 0,
  paddingTop: () => ROW_PADDING,
  paddingBottom: () => ROW_PADDING,
};

/** Returns `08.01.2027, 09:32` in Swiss time. */
export function formatDateTime(timestamp) {
  return timeFormat.format(new Date(timestamp));
}

/** pdfmake cuts off an unbreakable node that is taller than a page, so only short text is one. */
export function isShortText(text) {
  return (
    text.length <= MAX_UNBROKEN_LENGTH &&
    text.split(/[\n-\r\x85\u2028\u2029]/).length <= MAX_UNBROKEN_LINE_COUNT
  );
}

export function buildRule(lineColor = COLORS.border, lineWidth = LINE_WIDTH) {
  return {
    canvas: [{ type: 'line', x1: 0, y1: 0, x2: CONTENT_WIDTH, y2: 0, lineColor, lineWidth }],
  };
}

export function buildHeading(text, color = COLORS.primary) {
  const title = { text, bold: true, fontSize: 13, color, marginBottom: 4 };
  return { stack: [title, buildRule(color, 1)], marginTop: 22 };
}

export function buildLabel(text) {
  return { text, color: COLORS.secondaryText };
}

/** Returns `content` as a ruled row, which stays on one page unless `canBreak`. */
export function buildRow(content, { canBreak = false } = {}) {
  return {
    stack: [{ stack: [content], margin: [0, ROW_PADDING] }, buildRule()],
    unbreakable: !canBreak,
  };
}

export function buildLabelledRow(label, content, { canBreak = false } = {}) {
  const columns = [
    { ...buildLabel(label), width: COLUMN_WIDTH },
    { stack: [content], width: CONTENT_WIDTH - COLUMN_WIDTH - COLUMN_GAP },
  ];
  return buildRow({ columns }, { canBreak: canBreak || !isShortText(label) });
}

/** The symbol tells severities apart on a black-and-white print. */
export function buildChoice(text, severity) {
  return {
    text: `${SEVERITY_SYMBOLS[severity]}\u00a0\u00a0${text}`,
    color: SEVERITY_COLORS[severity],
    bold: severity !== 'none',
  };
}

/**
 * Returns the nodes under `heading`, which never ends a page: it moves with an unbreakable first
 * node, and is otherwise marked for the document's `pageBreakBefore`.
 */
export function prependHeading(heading, [firstNode, ...otherNodes]) {
  return firstNode.unbreakable
    ? [{ stack: [heading, firstNode], unbreakable: true }, ...otherNodes]
    : [{ ...heading, headlineLevel: 1 }, firstNode, ...otherNodes];
}
