import { writeTemporaryFile } from '../../../dev/testing/writeTemporaryFile.js';
import { readCsvRows } from './readCsvRows.js';

async function readRows(content) {
  const rows = [];
  await readCsvRows(writeTemporaryFile('towns.csv', content), {
    columns: ['zip_code', 'town'],
    onRow: row => rows.push(row),
  });
  return rows;
}

test.each([
  ['semicolons and a byte order mark', '\ufeffzip_code;town\n8001;Zürich\n'],
  ['commas and quotes', '"zip_code","town"\n"8001","Zürich"'],
  ['tabs and Windows line ends', 'zip_code\ttown\r\n8001\tZürich\r\n'],
  ['a title above the header', 'sep=;\nTowns, 2027;\n\nzip_code;town\n8001;Zürich'],
  ['empty rows', 'zip_code;town\n;\n\n8001;Zürich\n;\n'],
  ['a header in another case', 'Zip Code;TOWN\n8001;Zürich'],
  ['reordered and extra columns', 'town;canton;zip_code\nZürich;ZH;8001;;'],
  ['padded cells', 'zip_code;town\n 8001 ;Zürich\u00a0\0'],
])('a file with %s gives the same row', async (_variant, content) => {
  expect(await readRows(content)).toEqual([{ zip_code: '8001', town: 'Zürich' }]);
});

test.each([
  ['a missing column', 'zip_code;name\n8001;Zürich', 'the header lacks the columns town'],
  ['only a header', 'zip_code;town\n', 'there is no row under the header'],
  ['an unquoted delimiter', 'zip_code,town\n\n2502,Biel,Bienne', 'row 3: 3 cells under 2 columns'],
  ['an unclosed quote', 'zip_code;town\n8001;"Zürich\n6300;Zug', 'row 2: Quote Not Closed'],
  ['Latin-1 bytes', Buffer.from('zip_code;town\n8001;Zürich', 'latin1'), /row 2: .* "CSV UTF-8"/],
])('a file with %s is refused with the cause', async (_fault, content, expectedMessage) => {
  await expect(readRows(content)).rejects.toThrow(expectedMessage);
});
