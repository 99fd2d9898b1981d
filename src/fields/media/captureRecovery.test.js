import { act, screen, waitFor } from '@testing-library/react-native';
import { findButton, pressButton } from '../../../dev/testing/buttons';
import { buildForm } from '../../../dev/testing/formBuilders';
import { renderFormFill } from '../../../dev/testing/formFillHarness';
import { signInMember } from '../../../dev/testing/signInMember';

const PHOTOS = { id: 'photos', type: 'photo' };

/** Opens a camera that never returns to this process, and sends the app to the background. */
async function openCamera({ adapters }) {
  const pickMedia = jest.spyOn(adapters.mediaPicker, 'pickMedia');
  pickMedia.mockReturnValue(new Promise(() => {}));
  await pressButton('Add a photo');
  await pressButton('Take a photo');
  await waitFor(() => expect(pickMedia).toHaveBeenCalled());
  await act(async () => adapters.appState.setActive(false));
}

async function takeOrphanedPhoto(app) {
  await openCamera(app);
  app.adapters.mediaPicker.writeOrphanedCapture('photo');
}

async function expectFormList() {
  await act(async () => {});
  expect(await findButton('Settings')).toBeOnTheScreen();
  expect(screen.queryByTestId('field-list')).not.toBeOnTheScreen();
}

test('a photo taken while the app was killed becomes the first answer of its draft', async () => {
  const app = await renderFormFill([PHOTOS]);
  await takeOrphanedPhoto(app);

  await app.restart();

  expect(await findButton('Photo 1')).toBeOnTheScreen();
});

test('a photo taken while the app was killed reaches its cell in a new row', async () => {
  const app = await renderFormFill([{ id: 'defects', type: 'table', columns: [PHOTOS] }]);
  await pressButton('Add row');
  await takeOrphanedPhoto(app);

  const { services } = await app.restart();
  await findButton('Photo 1');

  const [row] = services.drafts.findOpenEditor(app.editor.draftId).getValue('defects');
  expect(row.cells.photos).toHaveLength(1);
});

test('a recovered photo is not recovered again', async () => {
  const app = await renderFormFill([PHOTOS]);
  await takeOrphanedPhoto(app);
  const relaunchedApp = await app.restart();
  await findButton('Photo 1');

  await relaunchedApp.restart();

  await expectFormList();
});

test('a kill behind a camera that took no photo launches to Form List', async () => {
  const app = await renderFormFill([PHOTOS]);
  await openCamera(app);

  await app.restart();

  await expectFormList();
});

test("a member's photo is not recovered without that member's account", async () => {
  const app = await renderFormFill([PHOTOS]);
  await takeOrphanedPhoto(app);
  app.adapters.keyValueStorage.entries.delete('account');

  const { services } = await app.restart();
  await findButton('Connect to my workspace');

  expect(services.drafts.getDraft(app.editor.draftId)).toBeUndefined();
});

test('a photo is recovered once its member has signed in again', async () => {
  const app = await renderFormFill([PHOTOS]);
  await takeOrphanedPhoto(app);
  app.adapters.keyValueStorage.entries.delete('account');
  const relaunchedApp = await (await app.restart()).restart();

  await act(() => signInMember(relaunchedApp));

  expect(await findButton('Photo 1')).toBeOnTheScreen();
});

test('the draft opens if a form update has removed the field of the photo', async () => {
  const app = await renderFormFill([PHOTOS]);
  app.instance.publishForm(buildForm([{ id: 'note', type: 'text' }], { version: 2 }));
  await act(() => app.services.forms.syncCatalog(app.principal));
  await takeOrphanedPhoto(app);

  await app.restart();

  expect(await screen.findByTestId('field-note')).toBeOnTheScreen();
});
