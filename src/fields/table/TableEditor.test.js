import { LIMITS } from '@constata/core';
import { screen } from '@testing-library/react-native';
import { getButton, pressButton, queryButton } from '../../../dev/testing/buttons';
import { buildRows } from '../../../dev/testing/formBuilders';
import { applyRemoteEdit, loadValues, renderFormFill } from '../../../dev/testing/formFillHarness';

const COLUMNS = [
  { id: 'door', type: 'text' },
  { id: 'quantity', type: 'number' },
  { id: 'holder', type: 'text', condition: { fieldId: 'quantity', op: 'filled' } },
];
const CELLAR = { door: 'Cellar', quantity: 2 };
const ATTIC = { door: 'Attic', quantity: 1 };

async function renderTable(cellsOfRows = [], properties) {
  const app = await renderFormFill([
    { id: 'keys', type: 'table', columns: COLUMNS, ...properties },
  ]);
  loadValues(app.editor, { keys: buildRows(cellsOfRows) });
  return {
    ...app,
    getCellsOfRows: () => app.editor.getValue('keys').map(row => row.cells),
    typeInCell: async (label, text) => app.user.type(await screen.findByLabelText(label), text),
  };
}

test('a new row is summarised on its card', async () => {
  const { typeInCell } = await renderTable();

  await pressButton('Add row');
  await typeInCell('door', 'Cellar');
  await typeInCell('quantity', '2');
  await pressButton('Done');

  expect(await screen.findByText('Cellar')).toBeOnTheScreen();
  expect(screen.getByText('quantity: 2')).toBeOnTheScreen();
});

test('a new row that is left empty is removed', async () => {
  const { getCellsOfRows } = await renderTable([CELLAR]);

  await pressButton('Add row');
  await pressButton('Done');

  expect(getCellsOfRows()).toEqual([CELLAR]);
});

test('Back closes the row editor and stays in the form', async () => {
  await renderTable([CELLAR]);
  await pressButton('Cellar');

  await pressButton('Back');

  expect(getButton('Add row')).toBeOnTheScreen();
});

test('the form is hidden from screen readers while a row is open', async () => {
  await renderTable([CELLAR]);

  await pressButton('Cellar');

  expect(queryButton('Submit')).toBeNull();
});

test('Add another continues with the next row', async () => {
  const { typeInCell, getCellsOfRows } = await renderTable([CELLAR]);
  await pressButton('Cellar');

  await pressButton('Add another');
  await screen.findByRole('heading', { name: 'Row 2' });
  await typeInCell('door', 'Attic');

  expect(getCellsOfRows()).toEqual([CELLAR, { door: 'Attic' }]);
});

test('a column is hidden in a row that does not meet its condition', async () => {
  await renderTable([CELLAR, { door: 'Garage' }]);

  await pressButton('Garage');

  expect(await screen.findByLabelText('quantity')).toBeOnTheScreen();
  expect(screen.queryByLabelText('holder')).toBeNull();
});

test('deleting a row keeps the others', async () => {
  const { getCellsOfRows } = await renderTable([CELLAR, ATTIC]);

  await pressButton('Delete row: Cellar');

  expect(getCellsOfRows()).toEqual([ATTIC]);
});

test('Undo restores a deleted row at its index', async () => {
  const { getCellsOfRows } = await renderTable([CELLAR, ATTIC]);
  await pressButton('Delete row: Cellar');

  await pressButton('Undo');

  expect(getCellsOfRows()).toEqual([CELLAR, ATTIC]);
});

test('the first of two deleted rows can still be restored', async () => {
  const { user, getCellsOfRows } = await renderTable([CELLAR, ATTIC]);
  await pressButton('Delete row: Cellar');
  await pressButton('Delete row: Attic');

  await user.press(screen.getAllByRole('button', { name: 'Undo' })[0]);

  expect(getCellsOfRows()).toEqual([CELLAR]);
});

test('the card of a deleted row is gone after the user has left the section', async () => {
  await renderTable([CELLAR, ATTIC]);
  await pressButton('Delete row: Cellar');
  expect(getButton('Deleted: Cellar')).toBeDisabled();

  await pressButton('Review answers');
  await pressButton('Back');

  expect(await screen.findByTestId('row-keys.row1')).toBeOnTheScreen();
  expect(screen.queryByTestId('row-keys.row0')).toBeNull();
});

test('a duplicate follows its original', async () => {
  const { getCellsOfRows } = await renderTable([CELLAR, ATTIC]);

  await pressButton('Duplicate row: Cellar');

  expect(getCellsOfRows()).toEqual([CELLAR, CELLAR, ATTIC]);
});

test('a full table disables Add row and says why', async () => {
  await renderTable([CELLAR, ATTIC], { maxCount: 2 });

  expect(getButton('Add row')).toBeDisabled();
  expect(screen.getByText(/This table is full/)).toBeOnTheScreen();
});

test('a full table refuses a duplicate and names the limit', async () => {
  const { getCellsOfRows } = await renderTable([CELLAR, ATTIC], { maxCount: 2 });

  await pressButton('Duplicate row: Cellar');

  expect(await screen.findByText(/maximum: 2/)).toBeOnTheScreen();
  expect(getCellsOfRows()).toHaveLength(2);
});

test('a table with 500 rows mounts only the rows near the viewport', async () => {
  await renderTable(Array(LIMITS.tableRowCount).fill(CELLAR));

  expect(screen.getAllByTestId(/^row-keys/).length).toBeLessThan(30);
});

test('the row editor says when another participant deletes its row', async () => {
  const { editor } = await renderTable([CELLAR]);
  await pressButton('Cellar');
  await screen.findByLabelText('door');

  applyRemoteEdit(editor, 'keys.row0', null);

  expect(screen.getByText('Another participant has deleted this row.')).toBeOnTheScreen();
});
