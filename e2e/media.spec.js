import sharp from 'sharp';
import { getUploadBlobId } from '../functions/media/uploadStore.js';
import { getResponse } from '../functions/responses/responseStore.js';
import { expectQueued, expectSent } from './pages/confirmationPage.js';
import { getButton } from './pages/controls.js';
import {
  addRow,
  closeRow,
  getCard,
  showCard,
  submitForm,
  waitUntilSaved,
} from './pages/formFillPage.js';
import { openDraft, openForm } from './pages/formListPage.js';
import {
  addFromGallery,
  dragAcross,
  drawAnnotation,
  getTile,
  startRecording,
} from './pages/mediaPage.js';
import { createSamplePhoto, createSamplePhotos, createSampleVideo } from './pages/sampleMedia.js';
import { expect, test } from './support/fixtures.js';

const MEDIA_FIELDS = [
  { id: 'photos', type: 'photo' },
  { id: 'video', type: 'video' },
  { id: 'note', type: 'voice' },
];

let phone;
let findStoredValues;
let readUpload;

test.beforeEach(async ({ createMember, openPhone, publishForm, serverContext }) => {
  const form = await publishForm({
    fields: [...MEDIA_FIELDS, { id: 'defects', type: 'table', columns: MEDIA_FIELDS }],
  });
  phone = await openPhone({ member: await createMember() });
  await openForm(phone, 'Test form');

  readUpload = ({ remoteKey }) => serverContext.blobStore.readBlob(getUploadBlobId(remoteKey));
  findStoredValues = async () => {
    const query = serverContext.firestore.collection('responses').where('formId', '==', form.id);
    const [snapshot] = (await query.get()).docs;
    return snapshot && (await getResponse(serverContext, snapshot.id)).values;
  };
});

async function submitAndReadValues() {
  await submitForm(phone);
  await expectSent(phone);
  return findStoredValues();
}

async function openViewer(photoCount) {
  const card = await showCard(phone, 'photos');
  await addFromGallery(phone, card, await createSamplePhotos(photoCount));
  await getTile(phone, card, 'photo', 1).click();
  return phone.page.getByRole('img', { name: 'Photo 1' });
}

async function recordNote(minSeconds) {
  await startRecording(phone, await showCard(phone, 'note'), minSeconds);
  await getButton(phone, 'media:recorder.save').click();
  await expect(phone.page.getByRole('slider')).toBeVisible();
}

test('photos taken offline survive a kill and arrive when the connection returns', async () => {
  await phone.setOffline(true);
  await addFromGallery(phone, await showCard(phone, 'photos'), await createSamplePhotos(5));
  await waitUntilSaved(phone);
  await phone.restart();
  await openDraft(phone, 'Test form');
  await expect(getCard(phone, 'photos').locator('img')).toHaveCount(5);
  await submitForm(phone);
  await expectQueued(phone);

  await phone.setOffline(false);

  await expect.poll(async () => (await findStoredValues())?.photos.length).toBe(5);
});

test('regression 14: a JPEG with EXIF orientation 6 is stored upright and resized', async () => {
  const file = await createSamplePhoto(0, { width: 4000, orientation: 6 });
  await addFromGallery(phone, await showCard(phone, 'photos'), [file]);

  const [photo] = (await submitAndReadValues()).photos;

  const expectedSize = { width: 1875, height: 2500 };
  expect(photo).toMatchObject(expectedSize);
  expect((await sharp(await readUpload(photo)).metadata()).autoOrient).toEqual(expectedSize);
});

test('a photo, a video and a voice note in a table row are submitted', async () => {
  const videoFile = await createSampleVideo(phone);
  await addRow(phone, 'defects');
  await addFromGallery(phone, await showCard(phone, 'photos'), await createSamplePhotos(1));
  await addFromGallery(phone, await showCard(phone, 'video'), [videoFile], 'video');
  await recordNote(1);
  await closeRow(phone);

  const [{ cells }] = (await submitAndReadValues()).defects;

  expect(cells).toMatchObject({ photos: [{ mime: 'image/jpeg' }], note: [{ mime: 'audio/mp4' }] });
  expect(await readUpload(cells.video[0])).toEqual(videoFile.buffer);
});

test('a caption and the marks that were not undone are submitted', async () => {
  await openViewer(1);
  await phone.page.getByRole('textbox', { name: 'Caption' }).fill('Crack above the socket');
  await getButton(phone, 'media:annotation.title').click();
  await drawAnnotation(phone, 'circle', [
    [0.5, 0.2],
    [0.75, 0.6],
  ]);
  await drawAnnotation(phone, 'arrow', [
    [0.1, 0.9],
    [0.5, 0.6],
  ]);
  await getButton(phone, 'common:undo').click();
  await getButton(phone, 'common:done').click();
  await getButton(phone, 'common:close').click();

  const [photo] = (await submitAndReadValues()).photos;

  const expectCloseTo = value => expect.closeTo(value, -1);
  expect(photo).toMatchObject({
    caption: 'Crack above the socket',
    annotations: [
      {
        shape: 'circle',
        points: [
          { x: expectCloseTo(600), y: expectCloseTo(180) },
          { x: expectCloseTo(900), y: expectCloseTo(540) },
        ],
      },
    ],
  });
});

test('a double tap zooms the photo', async () => {
  const image = await openViewer(1);
  const { width } = await image.boundingBox();

  await image.dblclick();

  await expect.poll(async () => (await image.boundingBox()).width).toBeCloseTo(2.5 * width);
});

test('a swipe shows the next photo', async () => {
  const image = await openViewer(2);

  await dragAcross(phone, image, [
    [0.9, 0.5],
    [0.1, 0.5],
  ]);

  await expect(phone.page.getByRole('img', { name: 'Photo 2' })).toBeVisible();
});

test('a voice note plays from the position to which it is dragged', async () => {
  await recordNote(5);
  const slider = phone.page.getByRole('slider');
  const getPositionSeconds = async () => Number(await slider.getAttribute('aria-valuenow'));

  await dragAcross(phone, slider, [
    [0.1, 0.5],
    [0.5, 0.5],
  ]);
  const soughtSeconds = await getPositionSeconds();
  await getButton(phone, 'media:voice.play', { number: 1 }).click();

  expect(soughtSeconds).toBeGreaterThanOrEqual(2);
  await expect.poll(getPositionSeconds, { intervals: [100] }).toBeGreaterThan(soughtSeconds);
});
