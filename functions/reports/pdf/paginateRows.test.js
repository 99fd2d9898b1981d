import { paginateRows } from './paginateRows.js';

const LINE_HEIGHT = 10;
const PAGE_HEIGHT = 70 * LINE_HEIGHT;

function buildRow(name, lineCount, properties) {
  const items = Array(lineCount).fill({ height: LINE_HEIGHT });
  return { name, cells: [{ items }], paddingTop: 0, paddingBottom: 0, ...properties };
}

/** Returns the name and line count of each row, by page. */
function describePages(...rows) {
  return paginateRows(rows, PAGE_HEIGHT).map(page =>
    page.map(({ name, cells }) => `${name} ${cells[0].items.length}`),
  );
}

test('a short row that does not fit moves to the next page', () => {
  expect(describePages(buildRow('first', 68), buildRow('second', 3))).toEqual([
    ['first 68'],
    ['second 3'],
  ]);
});

test('a long row starts on the current page and continues on the next ones', () => {
  expect(describePages(buildRow('first', 10), buildRow('long', 140))).toEqual([
    ['first 10', 'long 60'],
    ['long 70'],
    ['long 10'],
  ]);
});

test('a long, unbreakable row moves to the next page', () => {
  const photos = buildRow('photos', 30, { isUnbreakable: true });

  expect(describePages(buildRow('first', 45), photos)).toEqual([['first 45'], ['photos 30']]);
});

test('a heading moves with the row after it', () => {
  const heading = buildRow('heading', 1, { isKeptWithNext: true });

  expect(describePages(buildRow('first', 68), heading, buildRow('second', 2))).toEqual([
    ['first 68'],
    ['heading 1', 'second 2'],
  ]);
});

test('a grid repeats only its own header', () => {
  const pages = describePages(
    buildRow('meters', 1, { gridPart: 'header' }),
    buildRow('meter', 1, { gridPart: 'body' }),
    buildRow('keys', 1, { gridPart: 'header' }),
    buildRow('key', 70, { gridPart: 'body' }),
  );

  expect(pages[1]).toEqual(['keys 1', 'key 3']);
});

test('a grid header that fills a page is not repeated', () => {
  const header = buildRow('keys', 70, { gridPart: 'header' });

  expect(describePages(header, buildRow('key', 1, { gridPart: 'body' }))).toEqual([
    ['keys 70'],
    ['key 1'],
  ]);
});
