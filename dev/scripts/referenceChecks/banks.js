import path from 'node:path';
import { createIbanValue } from '@constata/core';
import { readBanks } from '../../../functions/lookups/importers/readBanks.js';

export async function listCases({ directory, readVectors }) {
  const banksByIid = await readBanks(path.join(directory, 'banks/bankmaster_V3_reconstructed.csv'));
  const { cases } = await readVectors('iban_bank_lookup.json');

  return cases.map(({ iban, expectedBankName, expectedBic }) => ({
    name: iban,
    actual: createIbanValue(iban, banksByIid),
    expected: { iban, bankName: expectedBankName, bic: expectedBic },
  }));
}
