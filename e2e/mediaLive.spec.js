import { getUploadBlobId } from '../functions/media/uploadStore.js';
import { getResponse } from '../functions/responses/responseStore.js';
import { expectSent } from './pages/confirmationPage.js';
import { getCard, showCard, submitForm } from './pages/formFillPage.js';
import { openForm } from './pages/formListPage.js';
import { joinAsGuest, returnToForm, startSession, waitUntilLive } from './pages/liveSessionPage.js';
import { addFromGallery } from './pages/mediaPage.js';
import { createSamplePhoto } from './pages/sampleMedia.js';
import { signField } from './pages/signaturePage.js';
import { expect, test } from './support/fixtures.js';

const HOST_PHOTO_WIDTH = 1200;
const GUEST_PHOTO_WIDTH = 800;

let form;
let host;
let guest;

test.beforeEach(async ({ createMember, openPhone, publishForm }) => {
  form = await publishForm({
    fields: [
      { id: 'photos', type: 'photo' },
      { id: 'signature', type: 'signature' },
    ],
  });
  host = await openPhone({ member: await createMember() });
  guest = await openPhone();
  await openForm(host, 'Test form');
  await joinAsGuest(guest, await startSession(host));
  await waitUntilLive(guest);
  await returnToForm(host);
});

const getPhotoCard = phone => getCard(phone, 'photos');

async function addPhoto(phone, width) {
  await addFromGallery(phone, getPhotoCard(phone), [await createSamplePhoto(0, { width })]);
}

async function submitAsHost(serverContext) {
  await submitForm(host);
  await expectSent(host);
  const query = serverContext.firestore.collection('responses').where('formId', '==', form.id);
  const { values } = await getResponse(serverContext, (await query.get()).docs[0].id);
  return values;
}

test('photos that host and guest add concurrently reach both phones and the response', async ({
  serverContext,
}) => {
  await Promise.all([addPhoto(host, HOST_PHOTO_WIDTH), addPhoto(guest, GUEST_PHOTO_WIDTH)]);
  await expect(getPhotoCard(host).locator('img')).toHaveCount(2);
  await expect(getPhotoCard(guest).locator('img')).toHaveCount(2);

  const values = await submitAsHost(serverContext);

  expect(new Set(values.photos.map(photo => photo.width))).toEqual(
    new Set([HOST_PHOTO_WIDTH, GUEST_PHOTO_WIDTH]),
  );
});

test("a guest's photo taken offline reaches the host when the connection returns", async () => {
  await guest.setOffline(true);
  await addPhoto(guest, GUEST_PHOTO_WIDTH);
  await expect(getPhotoCard(guest)).toContainText('Not shared yet');

  await guest.setOffline(false);

  await expect(getPhotoCard(host).locator('img')).toHaveCount(1);
});

test("the guest signs, the host submits, the stored PNG is the guest's", async ({
  serverContext,
}) => {
  const guestCard = await showCard(guest, 'signature');
  await signField(guest, guestCard);
  const guestBytes = await guestCard
    .locator('img')
    .evaluate(async ({ src }) => [...(await (await fetch(src)).bytes())]);
  await expect(getCard(host, 'signature').locator('img')).toHaveCount(1);

  const [{ remoteKey }] = (await submitAsHost(serverContext)).signature;

  const storedBytes = await serverContext.blobStore.readBlob(getUploadBlobId(remoteKey));
  expect(storedBytes).toEqual(Buffer.from(guestBytes));
});
