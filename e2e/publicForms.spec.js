import { WORKSPACE_HOST } from '../dev/localInstance.js';
import { runAdminCommand } from '../dev/testing/serverCli.js';
import { getResponse } from '../functions/responses/responseStore.js';
import { closeConfirmation, expectQueued, expectSent } from './pages/confirmationPage.js';
import { getButton } from './pages/controls.js';
import { fillField, getInput, showCard, submitForm } from './pages/formFillPage.js';
import { getDraft, getForm, openDraft } from './pages/formListPage.js';
import { addFromGallery } from './pages/mediaPage.js';
import { createSamplePhotos } from './pages/sampleMedia.js';
import { openScannerFromWelcome, scanImage } from './pages/scannerPage.js';
import { pickSuggestion } from './pages/swissFieldsPage.js';
import { expect, test as baseTest } from './support/fixtures.js';

const test = baseTest.extend({
  /** A public form with a link and a QR image, both from the operator CLI. */
  publicForm: async ({ publishForm, serverContext }, provide, testInfo) => {
    const form = await publishForm({
      isPublic: true,
      titleFieldId: 'damage',
      fields: [
        { id: 'damage', type: 'text', required: true },
        { id: 'address', type: 'address' },
        { id: 'photos', type: 'photo' },
      ],
    });
    const runLinksCommand = (...words) => runAdminCommand(serverContext, 'links', ...words);
    const createLink = () => runLinksCommand('create', form.id, '--output', testInfo.outputDir);
    const output = await createLink();
    const readOutputLine = label => new RegExp(`${label}: +(.+)`).exec(output)[1];
    const responses = serverContext.firestore
      .collection('responses')
      .where('formId', '==', form.id);

    await provide({
      url: readOutputLine('Link'),
      qrImagePath: readOutputLine('QR code'),
      revokeLink: () => runLinksCommand('revoke', readOutputLine('Token')),
      createOtherUrl: async () => /Link: +(.+)/.exec(await createLink())[1],
      async listResponses() {
        const { docs } = await responses.get();
        return Promise.all(docs.map(({ id }) => getResponse(serverContext, id)));
      },
    });
  },
});

test('acceptance 9: a person without an account scans a public form and submits it', async ({
  openPhone,
  publicForm,
}) => {
  const phone = await openPhone();

  await openScannerFromWelcome(phone);
  await scanImage(phone, publicForm.qrImagePath);
  await fillField(phone, 'damage', 'Broken lamp');
  await expect(phone.page.getByRole('status').filter({ hasText: 'Goes to' })).toContainText(
    WORKSPACE_HOST,
  );
  await submitForm(phone);

  await expectSent(phone);
  expect(await publicForm.listResponses()).toMatchObject([
    { anonymous: true, submittedBy: null, values: { damage: 'Broken lamp' } },
  ]);
  await phone.restart();
  await expect(phone.page.getByText(phone.t('welcome.title'))).toBeVisible();
  await expect(getDraft(phone, 'Broken lamp')).toBeHidden();
});

test('a public form with an address and a photo is queued offline and sent later', async ({
  openPhone,
  publicForm,
}) => {
  const phone = await openPhone({ link: publicForm.url });
  await fillField(phone, 'damage', 'Broken lamp');
  await pickSuggestion(phone, 'address', 'Bahnhofstr', 'Bahnhofstrasse');
  await addFromGallery(phone, await showCard(phone, 'photos'), await createSamplePhotos(1));

  await phone.setOffline(true);
  await submitForm(phone);
  await expectQueued(phone);
  await phone.restart();
  await expect(getDraft(phone, 'Broken lamp')).toContainText('Not sent');
  await phone.setOffline(false);

  await expect(getDraft(phone, 'Broken lamp')).toBeHidden();
  const [{ values }] = await publicForm.listResponses();
  expect(values.address.postcode).toMatch(/^\d{4}$/);
  expect(values.photos).toMatchObject([{ remoteKey: expect.any(String) }]);
});

test('a link that is revoked during filling gives the reason and keeps the draft', async ({
  openPhone,
  publicForm,
}) => {
  const phone = await openPhone({ link: publicForm.url });
  await fillField(phone, 'damage', 'Broken lamp');

  await publicForm.revokeLink();
  await submitForm(phone);
  await closeConfirmation(phone);

  await expect(getDraft(phone, 'Broken lamp')).toContainText('QR code is no longer valid');
  await openDraft(phone, 'Broken lamp');
  await expect(getInput(phone, 'damage')).toHaveValue('Broken lamp');
});

test('the open draft of a revoked link is sent with its photo through a new link', async ({
  openPhone,
  publicForm,
}) => {
  const phone = await openPhone({ link: publicForm.url });
  await fillField(phone, 'damage', 'Broken lamp');
  await addFromGallery(phone, await showCard(phone, 'photos'), await createSamplePhotos(1));
  // The photo has been uploaded under the old link by the time of this request.
  const revokeBeforeRequest = route => publicForm.revokeLink().then(() => route.fallback());
  await phone.page.route('**/api/responses/*', revokeBeforeRequest, { times: 1 });
  await submitForm(phone);
  await getButton(phone, 'formList:draft.open').click();
  await expect(getInput(phone, 'damage')).toBeVisible();

  await phone.openLink(await publicForm.createOtherUrl());
  await expect(phone.page.getByTestId('field-list')).toHaveCount(2);
  await submitForm(phone);

  await expectSent(phone);
  expect(await publicForm.listResponses()).toMatchObject([
    { values: { damage: 'Broken lamp', photos: [{ remoteKey: expect.any(String) }] } },
  ]);
});

test('a published form appears on an open Form List', async ({
  createMember,
  openPhone,
  publishForm,
}) => {
  const phone = await openPhone({ member: await createMember() });
  await expect(getForm(phone, 'Flat handover')).toBeVisible();

  await publishForm({ title: { en: 'Balcony check' }, fields: [{ id: 'note', type: 'text' }] });

  await expect(getForm(phone, 'Balcony check')).toBeVisible();
});
