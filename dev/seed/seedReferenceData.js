import path from 'node:path';
import {
  importAddresses,
  importBanks,
  importCompanies,
} from '../../functions/lookups/importReferenceData.js';

// The banks, the companies, the house numbers and the coordinates in these files are fictional.
function getSamplePath(fileName) {
  return path.join(import.meta.dirname, 'referenceData', fileName);
}

export const SAMPLE_PATHS = {
  addresses: getSamplePath('addresses.csv'),
  banks: getSamplePath('banks.csv'),
  companies: ['TI', 'VD', 'ZH'].map(canton => getSamplePath(`companies_${canton}.csv`)),
};

export async function seedReferenceData(context) {
  await importAddresses(context, SAMPLE_PATHS.addresses);
  await importBanks(context, SAMPLE_PATHS.banks);
  await importCompanies(context, SAMPLE_PATHS.companies);
}
