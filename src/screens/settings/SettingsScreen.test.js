import { screen } from '@testing-library/react-native';
import { getButton, pressButton } from '../../../dev/testing/buttons';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { mountApp } from '../../../dev/testing/renderApp';
import { signInMember, TEST_MEMBER } from '../../../dev/testing/signInMember';

const FORM = {
  id: 'report',
  title: 'Report',
  fields: [{ id: 'note', type: 'text', label: 'Note' }],
};

let app;

beforeEach(async () => {
  app = await createTestServices({ forms: [FORM] });
});

async function storeDraft(changes = {}) {
  const { principal, services } = app;
  const draft = await services.drafts.createDraft({ principal, formId: FORM.id, formVersion: 1 });
  return services.drafts.updateDraft(draft.id, changes, { note: 'Scratch' });
}

async function openSettings() {
  app = await mountApp(app);
  await pressButton('Settings');
}

test('Settings shows the member and the workspace', async () => {
  await openSettings();

  expect(screen.getByText(TEST_MEMBER.email)).toBeOnTheScreen();
  expect(screen.getByText(app.instance.host)).toBeOnTheScreen();
});

test('choosing a language translates the screen', async () => {
  await openSettings();

  await pressButton(/Language/);
  await app.user.press(await screen.findByRole('radio', { name: 'Deutsch' }));

  expect(await screen.findByText('Einstellungen')).toBeOnTheScreen();
});

test('sign-out says how many unsent and queued drafts it deletes', async () => {
  app.adapters.connectivity.setOnline(false);
  await storeDraft();
  await storeDraft({ status: 'queued' });
  await openSettings();

  await pressButton('Sign out');

  expect(await screen.findByText(/deletes 2 unsent drafts.*1 submitted form/)).toBeOnTheScreen();
});

test('a confirmed sign-out leads to Welcome', async () => {
  await openSettings();

  await pressButton('Sign out');
  await pressButton('Sign out now');

  expect(await screen.findByText('Connect to my workspace')).toBeOnTheScreen();
});

test('"Delete local drafts" is disabled without drafts', async () => {
  await openSettings();

  expect(getButton(/Delete local drafts/)).toBeDisabled();
});

test('"Delete local drafts" keeps the drafts of another member', async () => {
  const otherDraft = await storeDraft();
  app.principal = await signInMember(app, { ...TEST_MEMBER, id: 'member-2' });
  await storeDraft();
  await openSettings();

  await pressButton(/Delete local drafts/);
  await pressButton('Delete');
  await screen.findByText('Drafts deleted');

  expect([...(await app.services.drafts.listStoredDraftIds())]).toEqual([otherDraft.id]);
});
