import { basename } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { ImportError, matchCell, requireCell } from './ImportError.js';
import { readCsvRows } from './readCsvRows.js';

const IID_COLUMN = 'IID/QR-IID';
const SUCCESSOR_COLUMN = 'New IID/QR-IID';
const NAME_COLUMN = 'Name of bank/institution';
const COLUMNS = [IID_COLUMN, SUCCESSOR_COLUMN, NAME_COLUMN, 'BIC'];
// Up to five digits, which a spreadsheet may have saved as 30'000 or 230.0.
const IID_PATTERN = /^(\d\d?[ '’.,]\d{3}|\d{1,5})(?:[.,]00?)?$/;
const BIC_PATTERN = /^[A-Z0-9]{8}(?:[A-Z0-9]{3})?$/i;

function parseIid(row, column) {
  const [, digits] = matchCell(row, column, IID_PATTERN, 'a clearing number of up to 5 digits');
  return digits.replace(/\D/g, '').padStart(5, '0');
}

function parseEntry(row) {
  if (row[SUCCESSOR_COLUMN] !== '') {
    return { successorIid: parseIid(row, SUCCESSOR_COLUMN) };
  }
  return {
    name: requireCell(row, NAME_COLUMN),
    bic: row.BIC === '' ? null : matchCell(row, 'BIC', BIC_PATTERN, 'a BIC')[0].toUpperCase(),
  };
}

/** Follows mergers from `iid`. Returns undefined if they end at an unknown IID or form a cycle. */
function resolveBank(entriesByIid, iid, visitedIids = []) {
  const entry = visitedIids.includes(iid) ? undefined : entriesByIid.get(iid);
  return entry?.successorIid
    ? resolveBank(entriesByIid, entry.successorIid, [...visitedIids, iid])
    : entry;
}

/**
 * Reads the SIX bank master (V3) and returns `{ [iid]: { name, bic } }`. The IID of a merged bank
 * has the name and the BIC of its successor.
 */
export async function readBanks(filePath, onProgress) {
  const entriesByIid = new Map();
  const rowNumbersByIid = new Map();

  function addRow(row, rowNumber) {
    const iid = parseIid(row, IID_COLUMN);
    const entry = parseEntry(row);
    if (entriesByIid.has(iid) && !isDeepStrictEqual(entriesByIid.get(iid), entry)) {
      throw new ImportError(`${IID_COLUMN} ${iid} differs from row ${rowNumbersByIid.get(iid)}`);
    }
    entriesByIid.set(iid, entry);
    rowNumbersByIid.set(iid, rowNumber);
  }

  await readCsvRows(filePath, { columns: COLUMNS, onRow: addRow, onProgress });

  const banksByIid = {};
  for (const [iid, { successorIid }] of entriesByIid) {
    banksByIid[iid] = resolveBank(entriesByIid, iid);
    if (!banksByIid[iid]) {
      throw new ImportError(
        `${basename(filePath)}, row ${rowNumbersByIid.get(iid)}: ` +
          `${SUCCESSOR_COLUMN} ${successorIid} leads to no bank`,
      );
    }
  }
  return banksByIid;
}
