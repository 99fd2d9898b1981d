import { notifyFormsChanged } from '../forms/notifications.js';
import { saveReferenceList } from '../lists/listStore.js';
import { compressJson } from '../storage/compressedJson.js';
import { ImportError } from './importers/ImportError.js';
import { readAddresses } from './importers/readAddresses.js';
import { readBanks } from './importers/readBanks.js';
import { readCompanies } from './importers/readCompanies.js';
import { readListItems } from './importers/readListItems.js';
import { replaceReferenceData } from './referenceDataStore.js';
import { buildAddressIndex } from './search/addressIndex.js';
import { buildCompanyIndex } from './search/companyIndex.js';

// Each import reads and checks all its input before it writes, and resolves to its record count.
// `onProgress` receives the size in bytes of each chunk that is read.

export async function importAddresses(context, filePath, onProgress) {
  const streets = await readAddresses(filePath, onProgress);
  const recordCount = streets.reduce((count, street) => count + street.buildings.length, 0);
  if (recordCount === 0) {
    throw new ImportError(`${filePath} contains no current Swiss address`);
  }
  const bytes = await buildAddressIndex(streets);
  await replaceReferenceData(context, 'addresses', { bytes, recordCount });
  return recordCount;
}

export async function importCompanies(context, filePaths, onProgress) {
  const companies = await readCompanies(filePaths, onProgress);
  const bytes = await buildCompanyIndex(companies);
  await replaceReferenceData(context, 'companies', { bytes, recordCount: companies.length });
  return companies.length;
}

export async function importBanks(context, filePath, onProgress) {
  const banksByIid = await readBanks(filePath, onProgress);
  const recordCount = Object.keys(banksByIid).length;
  const bytes = await compressJson(banksByIid);
  await replaceReferenceData(context, 'banks', { bytes, recordCount });
  // Phones download the bank table when they sync their forms.
  await notifyFormsChanged(context);
  return recordCount;
}

export async function importReferenceList(context, { listId, filePath }, onProgress) {
  const items = await readListItems(filePath, onProgress);
  await saveReferenceList(context, { id: listId, items });
  return items.length;
}
