import { act, fireEvent, screen } from '@testing-library/react-native';
import { BANKS_BY_IID, createLookupInstance } from '../../../dev/fakes/createLookupInstance';
import { buildForm } from '../../../dev/testing/formBuilders';
import { openFromFormList } from '../../../dev/testing/formFillHarness';
import { renderApp } from '../../../dev/testing/renderApp';
import { renderSwissField } from '../../../dev/testing/renderSwissField';
import { getCacheKey } from '../../storage/cacheKeys';

const getInput = () => screen.getByLabelText('iban');

test('a pasted IBAN is cleaned and grouped', async () => {
  const { user } = await renderSwissField('iban');

  await user.paste(getInput(), 'iban ch93-0076\u00a02011623852957');

  expect(getInput()).toHaveDisplayValue('CH93 0076 2011 6238 5295 7');
});

test('the bank and its BIC are stored with a valid IBAN', async () => {
  const { user, editor } = await renderSwissField('iban');

  await user.paste(getInput(), 'CH9300762011623852957');

  expect(editor.getValue('iban')).toMatchObject({ bankName: 'Demo Bank AG', bic: 'DEMOCHZZXXX' });
});

test('a foreign IBAN is valid with an unknown bank', async () => {
  const { user } = await renderSwissField('iban');

  await user.paste(getInput(), 'DE89370400440532013000');

  expect(screen.getByText('Valid · bank unknown')).toBeVisible();
});

test('an incomplete IBAN shows its progress while it is typed', async () => {
  const { user } = await renderSwissField('iban');

  await user.type(getInput(), 'CH9300', { skipBlur: true });

  expect(screen.getByText('6 of 21 characters')).toBeVisible();
});

test('an incomplete IBAN is an error once the field is left', async () => {
  const { user } = await renderSwissField('iban');

  await user.type(getInput(), 'CH9300');

  expect(screen.getByText(/^The IBAN is incomplete/)).toBeVisible();
});

test('the cursor follows a digit that regrouping moves into the next group', async () => {
  await renderSwissField('iban');
  const text = 'CH930 0762 011';

  fireEvent(getInput(), 'change', { nativeEvent: { text, selection: { start: 5, end: 5 } } });
  fireEvent.changeText(getInput(), text);

  expect(getInput().props).toMatchObject({
    value: 'CH93 0076 2011',
    selection: { start: 6, end: 6 },
  });
});

test('the cursor is kept when selectionChange arrives in the batch of the change', async () => {
  await renderSwissField('iban');
  const nativeEvent = { text: 'CH930 0762 011', selection: { start: 5, end: 5 } };

  act(() => {
    fireEvent(getInput(), 'change', { nativeEvent });
    fireEvent.changeText(getInput(), nativeEvent.text);
    fireEvent(getInput(), 'selectionChange', { nativeEvent });
  });

  expect(getInput()).toHaveProp('selection', { start: 6, end: 6 });
});

test('an IBAN entered before the bank table has arrived gets its bank', async () => {
  const instance = createLookupInstance(buildForm([{ id: 'iban', type: 'iban' }]));
  const app = await renderApp({ instance });
  await app.services.storage.removeByPrefix(getCacheKey(app.principal, 'lookups'));
  let sendTable;
  const delayedTable = new Promise(resolve => {
    sendTable = resolve;
  });
  instance.addRoute('GET /lookups/banks', () => delayedTable);
  await openFromFormList(app, /^Inspection/);
  await app.user.paste(getInput(), 'CH9300762011623852957');

  sendTable({ version: 'v1', banksByIid: BANKS_BY_IID });

  expect(await screen.findByText('Valid · Demo Bank AG')).toBeVisible();
});
