import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { CsvError, parse } from 'csv-parse';
import { ImportError } from './ImportError.js';

const DELIMITERS = [';', ',', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 20;
const PARSER_OPTIONS = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
};

function normalizeColumnName(name) {
  return name.toLowerCase().replace(/[^a-z0-9]/g, '');
}

function normalizeCell(cell = '') {
  if (cell.includes('\ufffd')) {
    throw new ImportError(`"${cell}" is not valid UTF-8; save the file as "CSV UTF-8"`);
  }
  return cell
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();
}

function readLeadingRows(filePath, delimiter) {
  const options = { delimiter, to: MAX_HEADER_ROW_NUMBER, skip_records_with_error: true };
  const parser = parse({ ...PARSER_OPTIONS, ...options });
  const source = createReadStream(filePath, { end: 65535 });
  source.on('error', error => parser.destroy(error));
  return source.pipe(parser).toArray();
}

/** Finds the delimiter and the row under which every one of `columns` is a column name. */
async function findHeader(filePath, columns) {
  let fewestMissingColumns = columns;
  for (const delimiter of DELIMITERS) {
    const rows = await readLeadingRows(filePath, delimiter);
    for (const [rowIndex, cells] of rows.entries()) {
      const names = cells.map(normalizeColumnName);
      const missingColumns = columns.filter(column => !names.includes(normalizeColumnName(column)));
      if (missingColumns.length === 0) {
        return { delimiter, names, rowNumber: rowIndex + 1 };
      }
      if (missingColumns.length < fewestMissingColumns.length) {
        fewestMissingColumns = missingColumns;
      }
    }
  }
  throw new ImportError(
    `${basename(filePath)}: the header lacks the columns ${fewestMissingColumns.join(', ')}`,
  );
}

function createRowParser(header, columns) {
  const indexes = columns.map(column => header.names.indexOf(normalizeColumnName(column)));

  return function parseRow(cells) {
    if (cells.slice(header.names.length).some(cell => cell.trim() !== '')) {
      throw new ImportError(
        `${cells.length} cells under ${header.names.length} columns; ` +
          `quote values that contain "${header.delimiter}"`,
      );
    }
    const row = {};
    columns.forEach((column, columnIndex) => {
      row[column] = normalizeCell(cells[indexes[columnIndex]]);
    });
    return row;
  };
}

/**
 * Streams the CSV file at `filePath` and calls `onRow(row, rowNumber)` for each non-empty row, with
 * its cells keyed by `columns` and `optionalColumns`. Column order, the case of the header, the
 * delimiter and rows above the header do not matter. An `ImportError` from `onRow` is rethrown with
 * the file name and the row number. `onProgress` receives the size of each chunk that is read.
 */
export async function readCsvRows(filePath, { columns, optionalColumns = [], onRow, onProgress }) {
  const header = await findHeader(filePath, columns);
  const parseRow = createRowParser(header, [...columns, ...optionalColumns]);
  let rowNumber = 1;
  let hasRows = false;

  function handleRecord(cells) {
    if (rowNumber > header.rowNumber && cells.some(cell => cell.trim() !== '')) {
      onRow(parseRow(cells), rowNumber);
      hasRows = true;
    }
    rowNumber++;
  }

  const source = createReadStream(filePath).on('data', chunk => onProgress?.(chunk.length));
  const parser = parse({ ...PARSER_OPTIONS, delimiter: header.delimiter, on_record: handleRecord });
  try {
    await pipeline(source, parser.resume());
  } catch (error) {
    if (error instanceof ImportError || error instanceof CsvError) {
      throw new ImportError(`${basename(filePath)}, row ${rowNumber}: ${error.message}`);
    }
    throw error;
  }
  if (!hasRows) {
    throw new ImportError(`${basename(filePath)}: there is no row under the header`);
  }
}
