import { writeTemporaryFile } from '../../../dev/testing/writeTemporaryFile.js';
import { readAddresses } from './readAddresses.js';

const ROW = {
  STN_LABEL: 'Haldenweg',
  ADR_NUMBER: '12',
  ZIP_LABEL: '7000 Chur',
  COM_CANTON: 'GR',
  ADR_STATUS: 'real',
  ADR_OFFICIAL: 'true',
  ADR_EASTING: '2759906.44',
  ADR_NORTHING: '1190976.282',
};

function readRow(changes) {
  const lines = [Object.keys(ROW), Object.values({ ...ROW, ...changes })];
  const content = lines.map(cells => cells.join(';')).join('\n');
  return readAddresses(writeTemporaryFile('addresses.csv', content));
}

test('an address that is not flagged as official is imported', async () => {
  expect(await readRow({ ADR_OFFICIAL: 'false' })).toHaveLength(1);
});

test('an outdated address is skipped', async () => {
  expect(await readRow({ ADR_STATUS: 'outdated' })).toEqual([]);
});

test('an address in Liechtenstein is skipped', async () => {
  expect(await readRow({ ZIP_LABEL: '9490 Vaduz', COM_CANTON: '' })).toEqual([]);
});

test.each(["2'759'906.44", '2759906,44', '2.759.906,44', '2,759,906', '2.75990644E+06'])(
  'the easting %s is read as 2759906 m',
  async easting => {
    const [street] = await readRow({ ADR_EASTING: easting });

    expect(street.buildings[0].easting).toBe(2759906);
  },
);

test('a house number that a spreadsheet saved as 12.0 is 12', async () => {
  const [street] = await readRow({ ADR_NUMBER: '12.0' });

  expect(street.buildings[0].houseNumber).toBe('12');
});

test.each([
  ['ADR_EASTING', '759906', 'is not an LV95 coordinate'],
  ['ADR_EASTING', '2.76E+06', 'is not an LV95 coordinate'],
  ['ADR_NUMBER', '12. Jan', 'is a date'],
  ['ZIP_LABEL', 'Chur', 'is not a postcode and a town'],
  ['COM_CANTON', 'XY', 'is not a canton'],
])('%s "%s" is refused with its row', async (column, cell, cause) => {
  await expect(readRow({ [column]: cell })).rejects.toThrow(`row 2: ${column} "${cell}" ${cause}`);
});
