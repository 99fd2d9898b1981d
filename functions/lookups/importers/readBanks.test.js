import { SAMPLE_PATHS } from '../../../dev/seed/seedReferenceData.js';
import { writeTemporaryFile } from '../../../dev/testing/writeTemporaryFile.js';
import { readBanks } from './readBanks.js';

function readRows(...rows) {
  const lines = ['IID/QR-IID;New IID/QR-IID;Name of bank/institution;BIC', ...rows];
  return readBanks(writeTemporaryFile('banks.csv', lines.join('\n')));
}

test.each([
  ['an IID without leading zeros', '00762'],
  ['a QR-IID', '31762'],
  ['the IID of a merged bank', '09903'],
])('%s leads to the bank', async (_kind, iid) => {
  const banksByIid = await readBanks(SAMPLE_PATHS.banks);

  expect(banksByIid[iid]).toEqual({ name: 'Demo Bank AG', bic: 'DEMOCHZZXXX' });
});

test('a chain of mergers leads to the last bank', async () => {
  const banksByIid = await readRows('1;2;;', '2;3;;', '3;;Third Bank;');

  expect(banksByIid['00001'].name).toBe('Third Bank');
});

test('a cycle of mergers is refused', async () => {
  await expect(readRows('1;2;;', '2;1;;')).rejects.toThrow(/row 2: .* 00002 leads to no bank/);
});

test('two different banks with one IID are refused', async () => {
  await expect(readRows('1;;First;', '1;;Second;')).rejects.toThrow(/row 3: .* differs from row 2/);
});
