import { screen } from '@testing-library/react-native';
import { renderFormFill } from '../../../dev/testing/formFillHarness';

test('the header shows the answer to the title field once it is saved', async () => {
  const { user } = await renderFormFill([{ id: 'site', type: 'text' }]);

  await user.type(screen.getByLabelText('site'), 'Seefeld');

  expect(await screen.findByRole('heading', { name: 'Seefeld' })).toBeVisible();
  expect(await screen.findByText('Saved on this phone')).toBeVisible();
});
