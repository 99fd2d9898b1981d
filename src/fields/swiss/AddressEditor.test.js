import { act, fireEvent, screen } from '@testing-library/react-native';
import { createErrorReply } from '../../../dev/fakes/createFakeRouter';
import { ADDRESS } from '../../../dev/fakes/createLookupInstance';
import { findButton, pressButton } from '../../../dev/testing/buttons';
import { renderSwissField } from '../../../dev/testing/renderSwissField';

const getInput = () => screen.getByPlaceholderText('Street, number, town');
const findSuggestion = () => findButton('Bahnhofstrasse, 8001 Zürich');

test('picking a suggestion stores the whole address', async () => {
  const { user, editor } = await renderSwissField('address');

  await user.type(getInput(), 'Bah');
  await user.press(await findSuggestion());

  expect(editor.getValue('address')).toEqual(ADDRESS);
});

test('a picked street can be continued with its house number', async () => {
  const { user } = await renderSwissField('address');
  await user.type(getInput(), 'Bah');
  await user.press(await findSuggestion());

  await pressButton('Add house number');

  expect(getInput().props.value).toBe('8001 Zürich, Bahnhofstrasse ');
});

test('free text is kept and flagged as unverified', async () => {
  const { user, editor } = await renderSwissField('address');

  await user.paste(getInput(), 'Chalet Edelweiss');

  expect(editor.getValue('address')).toEqual({ text: 'Chalet Edelweiss', isUnverified: true });
  expect(screen.getByText(/^Unverified/)).toBeVisible();
});

test('text typed offline gets its suggestions when the connection returns', async () => {
  const { user, adapters } = await renderSwissField('address');
  await act(async () => adapters.connectivity.setOnline(false));
  await user.type(getInput(), 'Bah');
  expect(screen.getByText(/^Unavailable offline/)).toBeVisible();

  await act(async () => adapters.connectivity.setOnline(true));

  expect(await findSuggestion()).toBeVisible();
});

test('a failed search can be repeated', async () => {
  const { user, network } = await renderSwissField('address');
  network.injectFault('unavailable', { route: 'GET /lookups/addresses' });
  await user.type(getInput(), 'Bah');

  await pressButton('Try again');

  expect(await findSuggestion()).toBeVisible();
});

test('a workspace without an address import says so', async () => {
  const { user, instance } = await renderSwissField('address');
  instance.addRoute('GET /lookups/addresses', () => createErrorReply(404, 'referenceDataMissing'));

  await user.type(getInput(), 'Bah');

  expect(await screen.findByText(/not set up in the workspace/)).toBeVisible();
});

test('the input stays while it has the focus and another participant picks an address', async () => {
  const { editor } = await renderSwissField('address');
  fireEvent(getInput(), 'focus');

  await act(async () => editor.applyEdits([{ fieldPath: 'address', value: ADDRESS }], 'remote'));

  expect(getInput()).toHaveDisplayValue(/Bahnhofstrasse/);
});
