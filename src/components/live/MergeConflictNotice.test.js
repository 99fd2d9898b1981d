import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../dev/testing/buttons';
import { startAppWithDraft } from '../../../dev/testing/draftHarness';
import { mountApp } from '../../../dev/testing/renderApp';

const NOTICE = 'A newer change replaced your entry.';

async function showConflicts() {
  const fields = [{ id: 'tenant', type: 'text' }];
  const { app, editor } = await startAppWithDraft(fields, { tenant: 'Rossi' });
  await editor.save();
  const mergeConflicts = [{ fieldPath: 'tenant', value: 'Keller' }];
  await app.services.drafts.updateDraft(editor.draftId, { mergeConflicts });
  await mountApp(app);
  await pressButton('Rossi');
  await screen.findByText(NOTICE);
  await pressButton('Show');
  return editor;
}

test.each([
  ['Use my entry', 'Keller'],
  ['Keep the newer changes', 'Rossi'],
])('after the session, "%s" resolves a conflict to %s', async (buttonName, expectedValue) => {
  const editor = await showConflicts();

  await pressButton(buttonName);

  await waitFor(() => expect(screen.queryByText(NOTICE)).toBeNull());
  expect(editor.getValue('tenant')).toBe(expectedValue);
});
