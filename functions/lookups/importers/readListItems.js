import { LANGUAGES, LIMITS } from '@constata/core';
import { ImportError, matchCell, requireCell } from './ImportError.js';
import { readCsvRows } from './readCsvRows.js';

const LABEL_COLUMNS = ['label', ...LANGUAGES.map(language => `label_${language}`)];
const SEVERITY_PATTERN = /^(?:none|minor|major)$/i;

/** Returns the translations of `row`, in which `label` stands for each missing language. */
function parseLabel(row) {
  if (LABEL_COLUMNS.every(column => row[column] === '')) {
    throw new ImportError(`no label in any of the columns ${LABEL_COLUMNS.join(', ')}`);
  }
  if (LANGUAGES.every(language => row[`label_${language}`] === '')) {
    return row.label;
  }
  const translations = LANGUAGES.map(language => [language, row[`label_${language}`] || row.label]);
  return Object.fromEntries(translations.filter(([, text]) => text !== ''));
}

function parseItem(row) {
  const item = { id: requireCell(row, 'id'), label: parseLabel(row) };
  if (row.severity === '') {
    return item;
  }
  const [severity] = matchCell(row, 'severity', SEVERITY_PATTERN, 'none, minor or major');
  return { ...item, severity: severity.toLowerCase() };
}

/** Reads the items of a reference list from a CSV file, in the order of its rows. */
export async function readListItems(filePath, onProgress) {
  const items = [];
  const rowNumbersById = new Map();

  function addRow(row, rowNumber) {
    const item = parseItem(row);
    if (rowNumbersById.has(item.id)) {
      throw new ImportError(`id "${item.id}" is also used in row ${rowNumbersById.get(item.id)}`);
    }
    if (items.length === LIMITS.referenceListItemCount) {
      throw new ImportError(`a list has at most ${LIMITS.referenceListItemCount} items`);
    }
    rowNumbersById.set(item.id, rowNumber);
    items.push(item);
  }

  await readCsvRows(filePath, {
    columns: ['id'],
    optionalColumns: [...LABEL_COLUMNS, 'severity'],
    onRow: addRow,
    onProgress,
  });
  return items;
}
