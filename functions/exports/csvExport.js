import { appendFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { stringify } from 'csv-stringify/sync';
import { buildCsvCells, buildCsvColumns } from './csvColumns.js';
import { formatSwissTime } from './swissTime.js';

// Excel needs the byte order mark to read UTF-8, and Swiss regional settings use semicolons.
const CSV_OPTIONS = {
  delimiter: ';',
  record_delimiter: 'windows',
  // With commas as the list separator, Excel would start a new cell inside unquoted text.
  quoted_string: true,
  escape_formulas: true,
};
const RESPONSE_HEADERS = ['responseId', 'submittedAt', 'submittedBy', 'formVersion'];
const TABLE_ROW_HEADERS = ['responseId', 'rowNumber'];

function listTableFields(fields) {
  return fields.filter(field => field.type === 'table');
}

async function createCsvFile(filePath, leadingHeaders, columns) {
  const headers = [...leadingHeaders, ...columns.map(column => column.header)];
  await writeFile(filePath, stringify([headers], { ...CSV_OPTIONS, bom: true }));
  return { columns, appendRows: rows => appendFile(filePath, stringify(rows, CSV_OPTIONS)) };
}

/**
 * Writes `responses.csv`, and `table-<fieldId>.csv` for the rows of each table. The columns cover
 * all `formVersions` (newest first), so that an answer to a since removed field is still exported.
 */
export async function createCsvExport({ outputDirectory, formVersions, language, listsById }) {
  const formatContext = { language, listsById };
  const fields = formVersions.flatMap(form => form.fields);
  const responsesFile = await createCsvFile(
    path.join(outputDirectory, 'responses.csv'),
    RESPONSE_HEADERS,
    buildCsvColumns(fields, language),
  );

  const tables = listTableFields(fields);
  const filesByTableId = new Map();
  for (const tableId of new Set(tables.map(table => table.id))) {
    const tableColumns = tables.filter(({ id }) => id === tableId).flatMap(table => table.columns);
    const tableFile = await createCsvFile(
      path.join(outputDirectory, `table-${tableId}.csv`),
      TABLE_ROW_HEADERS,
      buildCsvColumns(tableColumns, language),
    );
    filesByTableId.set(tableId, tableFile);
  }

  async function addResponse(form, { id, submittedAt, submitterName, values }) {
    const cells = buildCsvCells(responsesFile.columns, form.fields, values, formatContext);
    await responsesFile.appendRows([
      [id, formatSwissTime(submittedAt), submitterName, form.version, ...cells],
    ]);

    for (const table of listTableFields(form.fields).filter(field => values[field.id])) {
      const { columns, appendRows } = filesByTableId.get(table.id);
      await appendRows(
        values[table.id].map((row, rowIndex) => [
          id,
          rowIndex + 1,
          ...buildCsvCells(columns, table.columns, row.cells, formatContext),
        ]),
      );
    }
  }

  return { addResponse };
}
