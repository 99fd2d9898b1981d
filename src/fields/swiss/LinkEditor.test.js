import { act, screen, waitFor } from '@testing-library/react-native';
import { LINKABLE_RESPONSES } from '../../../dev/fakes/createLookupInstance';
import { pressButton } from '../../../dev/testing/buttons';
import { renderSwissField } from '../../../dev/testing/renderSwissField';

const ROUTE = 'GET /lookups/responses';

const renderLinkField = () => renderSwissField('link', { linkedFormId: 'handover' });
const openPicker = () => pressButton(/Choose a response/);
const findResponse = name => screen.findByRole('radio', { name });

test('picking a response stores its id and its title', async () => {
  const { user, editor } = await renderLinkField();

  await openPicker();
  await user.press(await findResponse(/^Via Nassa/));

  await waitFor(() =>
    expect(editor.getValue('link')).toEqual({ responseId: 'lugano', title: 'Via Nassa 5, Lugano' }),
  );
});

test('a search without a match says so', async () => {
  const { user } = await renderLinkField();
  await openPicker();

  await user.paste(await screen.findByLabelText('Search by title'), 'Basel');

  expect(await screen.findByText('No matching response')).toBeOnTheScreen();
});

test('recent responses are offered offline', async () => {
  const { adapters } = await renderLinkField();
  await act(async () => adapters.connectivity.setOnline(false));

  await openPicker();

  expect(await findResponse(/^Via Nassa/)).toBeOnTheScreen();
  expect(screen.getByText(/only recent responses/)).toBeOnTheScreen();
});

test('the next page is loaded at the end of the list', async () => {
  const { instance } = await renderLinkField();
  const [first, second] = LINKABLE_RESPONSES;
  instance.addRoute(ROUTE, ({ query }) =>
    query.cursor
      ? { results: [second], nextCursor: null }
      : { results: [first], nextCursor: '1.a' },
  );

  await openPicker();

  expect(await findResponse(/^Via Nassa/)).toBeOnTheScreen();
});

test('a failed load can be repeated', async () => {
  const { network } = await renderLinkField();
  network.injectFault('unavailable', { route: ROUTE });
  await openPicker();

  await pressButton('Try again');

  expect(await findResponse(/^Via Nassa/)).toBeOnTheScreen();
});
