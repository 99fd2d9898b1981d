// About 16 lines of text.
const MAX_UNBROKEN_HEIGHT = 220;

const sumHeights = items => items.reduce((sum, { height }) => sum + height, 0);

export function getRowHeight({ cells, paddingTop, paddingBottom }) {
  return paddingTop + Math.max(...cells.map(({ items }) => sumHeights(items))) + paddingBottom;
}

const sumRowHeights = rows => rows.reduce((sum, row) => sum + getRowHeight(row), 0);

/** Returns the height that must be free for `rows[index]` and the rows kept with it to start. */
function getRequiredHeight(rows, index) {
  const row = rows[index];
  const height = Math.min(getRowHeight(row), row.isUnbreakable ? Infinity : MAX_UNBROKEN_HEIGHT);
  return row.isKeptWithNext && index + 1 < rows.length
    ? height + getRequiredHeight(rows, index + 1)
    : height;
}

function countFittingItems(items, maxHeight) {
  let height = 0;
  const index = items.findIndex(item => (height += item.height) > maxHeight);
  return index < 0 ? items.length : index;
}

/** Returns the part of `row` that fits into `maxHeight`, and the rest. */
function splitRow(row, maxHeight) {
  const maxItemsHeight = maxHeight - row.paddingTop - row.paddingBottom;
  const counts = row.cells.map(({ items }) => countFittingItems(items, maxItemsHeight));
  const sliceCells = sliceItems =>
    row.cells.map((cell, index) => ({ ...cell, items: sliceItems(cell.items, counts[index]) }));
  return [
    { ...row, rule: null, cells: sliceCells((items, count) => items.slice(0, count)) },
    { ...row, cells: sliceCells((items, count) => items.slice(count)) },
  ];
}

/** Returns the measured `rows` as one list per page of `pageHeight`, in a single pass. */
export function paginateRows(rows, pageHeight) {
  const pages = [[]];
  let freeHeight = pageHeight;
  let gridHeaderRows = [];

  function appendRow(row) {
    pages.at(-1).push(row);
    freeHeight -= getRowHeight(row);
  }

  function startPage({ gridPart }) {
    pages.push([]);
    freeHeight = pageHeight;
    if (gridPart === 'body' && sumRowHeights(gridHeaderRows) <= MAX_UNBROKEN_HEIGHT) {
      gridHeaderRows.forEach(appendRow);
    }
  }

  for (const [index, row] of rows.entries()) {
    if (row.gridPart === 'header') {
      gridHeaderRows = rows[index - 1]?.gridPart === 'header' ? [...gridHeaderRows, row] : [row];
    }
    const canStartPage = index > 0 && !rows[index - 1].isKeptWithNext;
    if (canStartPage && getRequiredHeight(rows, index) > freeHeight) {
      startPage(row);
    }
    let remainder = row;
    while (getRowHeight(remainder) > freeHeight) {
      const [part, rest] = splitRow(remainder, freeHeight);
      appendRow(part);
      startPage(row);
      remainder = rest;
    }
    appendRow(remainder);
  }
  return pages;
}
