import { fireEvent, screen } from '@testing-library/react-native';
import { COMPANY } from '../../../dev/fakes/createLookupInstance';
import { findButton, pressButton } from '../../../dev/testing/buttons';
import { renderSwissField } from '../../../dev/testing/renderSwissField';

test('picking a suggestion stores the company', async () => {
  const { user, editor } = await renderSwissField('company');

  await user.paste(screen.getByLabelText('company'), 'che123456788 MWST');
  await pressButton(/^Blitzblank AG/);

  expect(editor.getValue('company')).toEqual(COMPANY);
});

test('a bad check digit is reported before the field is left', async () => {
  const { user } = await renderSwissField('company');

  await user.type(screen.getByLabelText('company'), 'CHE123456789', { skipBlur: true });

  expect(screen.getByText(/^Invalid UID/)).toBeVisible();
});

test('an incomplete UID is no error while it is typed', async () => {
  const { user } = await renderSwissField('company');

  await user.type(screen.getByLabelText('company'), 'CHE-123', { skipBlur: true });

  expect(screen.queryByText(/UID/)).toBeNull();
});

test('the return key picks the suggestion that was typed in full', async () => {
  const { user, editor } = await renderSwissField('company');
  await user.paste(screen.getByLabelText('company'), COMPANY.name);
  await findButton(/^Blitzblank AG/);

  fireEvent(screen.getByLabelText('company'), 'submitEditing');

  expect(editor.getValue('company')).toEqual(COMPANY);
});
