import { localizeText } from '@constata/core';
import { CONTENT_WIDTH } from '../../pages/createPdf.js';
import { buildAnswerRows, buildAnswerText, isTextField } from './answers.js';
import { buildLabel, buildRow, buildSubheadingRow, COLUMN_GAP } from './elements.js';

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
  const buildCells = (rowNumber, getItems) => [
    { width: ROW_NUMBER_WIDTH, items: [buildLabel(String(rowNumber))] },
    ...columns.map(column => ({ width, items: getItems(column) })),
  ];
  const labelCells = buildCells('', column => [
    buildLabel(localizeText(column.label, report.language)),
  ]);
  const bodyRows = rows.map(({ cells }, rowIndex) => {
    const answerCells = buildCells(rowIndex + 1, column =>
      column.id in cells ? [buildAnswerText(column, cells[column.id], report)] : [],
    );
    return buildRow(answerCells, { gridPart: 'body' });
  });
  return [
    { ...buildSubheadingRow(title), gridPart: 'header' },
    buildRow(labelCells, { gridPart: 'header', isKeptWithNext: true }),
    ...bodyRows,
  ];
}

/** Returns the report rows for the `rows` of `tableField`. A grid repeats its header on each page. */
export function buildTable(tableField, rows, report) {
  const title = localizeText(tableField.label, report.language);
  const getRowName = rowIndex => `${report.strings.row} ${rowIndex + 1}`;
  const textColumns = tableField.columns.filter(isTextField);

  if (textColumns.length === 0 || textColumns.length > MAX_GRID_COLUMN_COUNT) {
    return rows.flatMap((row, rowIndex) => {
      const cellRows = buildCellRows(tableField.columns, row, report);
      const heading = buildSubheadingRow(`${title} · ${getRowName(rowIndex)}`);
      return [{ ...heading, isKeptWithNext: cellRows.length > 0 }, ...cellRows];
    });
  }
  const mediaColumns = tableField.columns.filter(column => !isTextField(column));
  return [
    ...buildGrid(title, textColumns, rows, report),
    ...rows.flatMap((row, rowIndex) =>
      buildCellRows(mediaColumns, row, report, `${getRowName(rowIndex)} · `),
    ),
  ];
}
