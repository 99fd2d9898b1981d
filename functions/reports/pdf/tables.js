import { localizeText } from '@constata/core';
import { buildAnswerRows, buildAnswerText, isTextField } from './answers.js';
import {
  buildLabel,
  buildRow,
  COLUMN_GAP,
  CONTENT_WIDTH,
  GRID_LAYOUT,
  isShortText,
} from './elements.js';

// More columns than this would be too narrow to read, so each row becomes a list instead.
const MAX_GRID_COLUMN_COUNT = 5;
const ROW_NUMBER_WIDTH = 20;

function buildCellRows(columns, { cells }, report, labelPrefix) {
  return columns
    .filter(column => column.id in cells)
    .flatMap(column => buildAnswerRows(column, cells[column.id], report, labelPrefix));
}

function buildGrid(title, columns, rows, report) {
  const width = (CONTENT_WIDTH - ROW_NUMBER_WIDTH) / columns.length - COLUMN_GAP;
  const headerRows = [
    [
      { text: title, bold: true, colSpan: columns.length + 1, marginTop: 6 },
      ...columns.map(() => ({})),
    ],
    ['', ...columns.map(column => buildLabel(localizeText(column.label, report.language)))],
  ];
  const bodyRows = rows.map(({ cells }, rowIndex) => [
    buildLabel(String(rowIndex + 1)),
    ...columns.map(column =>
      column.id in cells ? buildAnswerText(column, cells[column.id], report) : { text: '' },
    ),
  ]);
  const hasShortRows = bodyRows.flat().every(cell => isShortText(cell.text));
  return {
    layout: GRID_LAYOUT,
    table: {
      widths: [ROW_NUMBER_WIDTH, ...columns.map(() => width)],
      headerRows: headerRows.length,
      keepWithHeaderRows: hasShortRows ? 1 : 0,
      dontBreakRows: hasShortRows,
      body: [...headerRows, ...bodyRows],
    },
  };
}

/** Returns the nodes for the `rows` of `tableField`. A grid repeats its header on each page. */
export function buildTable(tableField, rows, report) {
  const title = localizeText(tableField.label, report.language);
  const getRowName = rowIndex => `${report.strings.row} ${rowIndex + 1}`;
  const textColumns = tableField.columns.filter(isTextField);

  if (textColumns.length === 0 || textColumns.length > MAX_GRID_COLUMN_COUNT) {
    return rows.flatMap((row, rowIndex) => [
      {
        ...buildRow({ text: `${title} · ${getRowName(rowIndex)}`, bold: true, marginTop: 6 }),
        headlineLevel: 2,
      },
      ...buildCellRows(tableField.columns, row, report),
    ]);
  }
  const mediaColumns = tableField.columns.filter(column => !isTextField(column));
  return [
    buildGrid(title, textColumns, rows, report),
    ...rows.flatMap((row, rowIndex) =>
      buildCellRows(mediaColumns, row, report, `${getRowName(rowIndex)} · `),
    ),
  ];
}
