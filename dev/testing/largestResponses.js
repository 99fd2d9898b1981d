// Each function returns the `fields` and `values` of a response that is exactly at a limit.
import { LIMITS, measureJsonBytes } from '@constata/core';
import { buildRows } from './formBuilders.js';

function buildFields(length, idPrefix, type) {
  return Array.from({ length }, (_, index) => ({ id: `${idPrefix}${index}`, type }));
}

/** The most fields, whose answers `Answer <index>. …` have the largest size together. */
export function buildLargestTexts() {
  const fields = buildFields(LIMITS.formFieldCount, 'field', 'text');
  const sentences = 'Kratzer neben der Tür. '.repeat(17);
  const values = Object.fromEntries(
    fields.map(({ id }, index) => [id, `Answer ${index}. ${sentences}`]),
  );
  // The remaining bytes are single words that fill the first answers up to the text limit.
  let missingBytes = LIMITS.responseBytes - measureJsonBytes(values);
  for (const { id } of fields) {
    const wordLength = Math.min(missingBytes, LIMITS.textLength - values[id].length);
    values[id] += 'x'.repeat(wordLength);
    missingBytes -= wordLength;
  }
  return { fields, values };
}

/** The table `items` with the most rows and columns. A cell is `R<rowIndex>C<columnIndex>`. */
export function buildLargestTable() {
  const columns = buildFields(LIMITS.tableColumnCount, 'column', 'text');
  const cellsOfRows = Array.from({ length: LIMITS.tableRowCount }, (_, rowIndex) =>
    Object.fromEntries(columns.map(({ id }, columnIndex) => [id, `R${rowIndex}C${columnIndex}`])),
  );
  return {
    fields: [{ id: 'items', type: 'table', columns }],
    values: { items: buildRows(cellsOfRows) },
  };
}
