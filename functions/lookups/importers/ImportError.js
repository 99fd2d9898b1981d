/** A fault in an import file that the operator can correct. */
export class ImportError extends Error {
  name = 'ImportError';
}

/** Returns the cell of `row` in `column`, which must not be empty. */
export function requireCell(row, column) {
  if (row[column] === '') {
    throw new ImportError(`${column} is empty`);
  }
  return row[column];
}

/** Returns the match of `pattern` in the cell of `row` in `column`; `expectation` describes it. */
export function matchCell(row, column, pattern, expectation) {
  const match = requireCell(row, column).match(pattern);
  if (!match) {
    throw new ImportError(`${column} "${row[column]}" is not ${expectation}`);
  }
  return match;
}
