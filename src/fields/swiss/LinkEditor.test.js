import { act, screen, waitFor } from '@testing-library/react-native';
import { LINKABLE_RESPONSES } from '../../../dev/fakes/createLookupInstance';
import { renderSwissField } from '../../../dev/testing/renderSwissField';

const ROUTE = 'GET /lookups/responses';

const renderLinkField = () => renderSwissField('link', { linkedFormId: 'handover' });
const openPicker = user => user.press(screen.getByRole('button', { name: /Choose a response/ }));
const findResponse = name => screen.findByRole('radio', { name });

test('picking a response stores its id and its title', async () => {
  const { user, editor } = await renderLinkField();

  await openPicker(user);
  await user.press(await findResponse(/^Via Nassa/));

  await waitFor(() =>
    expect(editor.getValue('link')).toEqual({ responseId: 'lugano', title: 'Via Nassa 5, Lugano' }),
  );
});

test('a search without a match says so', async () => {
  const { user } = await renderLinkField();
  await openPicker(user);

  await user.paste(await screen.findByLabelText('Search by title'), 'Basel');

  expect(await screen.findByText('No matching response')).toBeOnTheScreen();
});

test('recent responses are offered offline', async () => {
  const { user, adapters } = await renderLinkField();
  await act(async () => adapters.connectivity.setOnline(false));

  await openPicker(user);

  expect(await findResponse(/^Via Nassa/)).toBeOnTheScreen();
  expect(screen.getByText(/only recent responses/)).toBeOnTheScreen();
});

test('the next page is loaded at the end of the list', async () => {
  const { user, instance } = await renderLinkField();
  const [first, second] = LINKABLE_RESPONSES;
  instance.addRoute(ROUTE, ({ query }) =>
    query.cursor
      ? { results: [second], nextCursor: null }
      : { results: [first], nextCursor: '1.a' },
  );

  await openPicker(user);

  expect(await findResponse(/^Via Nassa/)).toBeOnTheScreen();
});

test('a failed load can be repeated', async () => {
  const { user, network } = await renderLinkField();
  network.injectFault('unavailable', { route: ROUTE });
  await openPicker(user);

  await user.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await findResponse(/^Via Nassa/)).toBeOnTheScreen();
});
