import { validateCompanyUid } from '@constata/core';
import { ImportError, requireCell } from './ImportError.js';
import { readCsvRows } from './readCsvRows.js';

const COLUMNS = [
  'company_uid',
  'company_legal_name',
  'company_type_de',
  'company_type_fr',
  'locality',
];

function parseCompany(row) {
  const { uid } = validateCompanyUid(requireCell(row, 'company_uid'));
  if (!uid) {
    throw new ImportError(`company_uid "${row.company_uid}" is not a valid UID`);
  }
  return {
    uid,
    name: requireCell(row, 'company_legal_name'),
    legalForm: { de: row.company_type_de || row.company_type_fr, fr: row.company_type_fr },
    city: row.locality,
  };
}

/**
 * Reads the commercial register's per-canton files. A company that has moved or has two seats
 * appears in several files; its last row is kept.
 */
export async function readCompanies(filePaths, onProgress) {
  const companiesByUid = new Map();

  function addRow(row) {
    const company = parseCompany(row);
    companiesByUid.set(company.uid, company);
  }

  for (const filePath of filePaths) {
    await readCsvRows(filePath, { columns: COLUMNS, onRow: addRow, onProgress });
  }
  return [...companiesByUid.values()];
}
