import { getButton, goBack } from '../pages/controls.js';
import { showCard, submitForm } from '../pages/formFillPage.js';
import { openDraft, openForm } from '../pages/formListPage.js';
import { closeConfirmation, expectSent } from '../pages/confirmationPage.js';
import { returnToForm, startSession } from '../pages/liveSessionPage.js';
import { addFromGallery, drawAnnotation, getTile, startRecording } from '../pages/mediaPage.js';
import { createSamplePhotos, createSampleVideo } from '../pages/sampleMedia.js';
import { captureScreenshot, expect, test } from '../support/fixtures.js';

const FORM = {
  title: {
    en: 'Damage record',
    de: 'Schadenaufnahme',
    fr: 'Constat de dégâts',
    it: 'Rilievo dei danni',
  },
  fields: [
    {
      id: 'photos',
      type: 'photo',
      label: {
        en: 'Photos of the defect',
        de: 'Fotos des Mangels',
        fr: 'Photos du défaut',
        it: 'Foto del difetto',
      },
    },
    { id: 'video', type: 'video', label: { en: 'Video', de: 'Video', fr: 'Vidéo', it: 'Video' } },
    {
      id: 'note',
      type: 'voice',
      label: { en: 'Voice note', de: 'Sprachnotiz', fr: 'Note vocale', it: 'Nota vocale' },
    },
  ],
};

let member;
let phone;

test.beforeEach(async ({ createMember, openPhone, publishForm }) => {
  await publishForm(FORM);
  member = await createMember();
  phone = await openPhone({ member });
  await openForm(phone, FORM.title[phone.language]);
});

test('photos', async () => {
  const { page, t } = phone;
  const card = await showCard(phone, 'photos');
  await captureScreenshot(phone, 'empty');
  await addFromGallery(phone, card, await createSamplePhotos(4));

  await getTile(phone, card, 'photo', 1).click();
  await getButton(phone, 'media:annotation.title').click();
  await drawAnnotation(phone, 'circle', [
    [0.51, 0.17],
    [0.74, 0.6],
  ]);
  await page.getByRole('radio', { name: t('media:annotation.colors.blue') }).click();
  await drawAnnotation(phone, 'arrow', [
    [0.28, 0.85],
    [0.52, 0.57],
  ]);
  await page.getByRole('radio', { name: t('media:annotation.colors.yellow') }).click();
  await drawAnnotation(phone, 'freehand', [
    [0.6, 0.88],
    [0.66, 0.82],
    [0.72, 0.9],
    [0.8, 0.84],
  ]);
  await captureScreenshot(phone, 'annotation');
  await getButton(phone, 'common:done').click();
  await page.getByRole('textbox').fill('Fissure, 40 cm');
  await captureScreenshot(phone, 'viewer');
  await getButton(phone, 'common:close').click();
  await captureScreenshot(phone, 'photos');

  await getButton(phone, 'media:photo.remove', { number: 4 }).click();
  await captureScreenshot(phone, 'removed');
});

test('many photos', async () => {
  const card = await showCard(phone, 'photos');
  await addFromGallery(phone, card, await createSamplePhotos(25));
  await getButton(phone, 'media:showEarlier', { number: 3 }).scrollIntoViewIfNeeded();
  await captureScreenshot(phone, 'many-photos');
});

test('preparing a video', async () => {
  await showCard(phone, 'video');
  await getButton(phone, 'media:video.add').click();
  const chooserEvent = phone.page.waitForEvent('filechooser');
  await getButton(phone, 'media:chooseFromGallery').click();
  await chooserEvent;
  await phone.page.getByText(phone.t('media:video.preparing')).scrollIntoViewIfNeeded();
  await captureScreenshot(phone, 'video-preparing');
});

test('video and voice note', async () => {
  const videoCard = await showCard(phone, 'video');
  await addFromGallery(phone, videoCard, [await createSampleVideo(phone)], 'video');
  await getButton(phone, 'media:video.add').click();
  await captureScreenshot(phone, 'source-menu');
  await getButton(phone, 'common:close').click();
  await getTile(phone, videoCard, 'video', 1).click();
  await expect(phone.page.locator('video')).toBeVisible();
  await captureScreenshot(phone, 'video-viewer');
  await phone.page.locator('video').dispatchEvent('error');
  await expect(phone.page.getByText(phone.t('media:viewer.unplayableTitle'))).toBeVisible();
  await captureScreenshot(phone, 'video-unplayable');
  await getButton(phone, 'common:close').click();

  await startRecording(phone, await showCard(phone, 'note'), 4);
  await captureScreenshot(phone, 'recording');
  await getButton(phone, 'media:recorder.save').click();
  await phone.page.getByRole('slider').click();
  await showCard(phone, 'note');
  await captureScreenshot(phone, 'voice-note');
});

test('denied permissions', async () => {
  await showCard(phone, 'photos');
  await phone.page.evaluate(() =>
    localStorage.setItem('preview.deniedPermissions', 'camera,microphone'),
  );
  await phone.setActive(true);
  await captureScreenshot(phone, 'denied');
});

test('uploading', async () => {
  const { page, t } = phone;
  await addFromGallery(phone, await showCard(phone, 'photos'), await createSamplePhotos(3));
  let stalledUrl;
  await page.route('**/api/media/*/chunks/*', (route, request) => {
    stalledUrl ??= request.url();
    return request.url() !== stalledUrl && route.continue();
  });
  await submitForm(phone);
  const progressText = t('media:uploadProgress', { uploadedCount: 2, count: 3 });
  await expect(page.getByText(progressText).last()).toBeVisible();
  await captureScreenshot(phone, 'uploading');
  await closeConfirmation(phone);
  await captureScreenshot(phone, 'uploading-draft');
  await openDraft(phone, progressText);
  const card = await showCard(phone, 'photos');
  await captureScreenshot(phone, 'read-only');
  await getTile(phone, card, 'photo', 1).click();
  await expect(getButton(phone, 'media:viewer.next')).toBeVisible();
  await captureScreenshot(phone, 'viewer-read-only');
});

test('downloading', async ({ openPhone }) => {
  await addFromGallery(phone, await showCard(phone, 'photos'), await createSamplePhotos(2));
  await submitForm(phone);
  await expectSent(phone);

  const secondPhone = await openPhone({ member });
  const { page, t, language } = secondPhone;
  await page.route('**/api/media/*', () => {});
  await getButton(secondPhone, 'sent:title').click();
  await page.getByRole('button', { name: new RegExp(`${FORM.title[language]}.*\\d:\\d`) }).click();
  const tile = getTile(secondPhone, page, 'photo', 1);
  await expect(tile).toBeVisible();
  await captureScreenshot(secondPhone, 'downloading');
  await tile.click();
  await expect(page.getByText(t('loading')).last()).toBeVisible();
  await captureScreenshot(secondPhone, 'viewer-downloading');
});

test('missing file', async () => {
  const { page, t, language } = phone;
  await addFromGallery(phone, await showCard(phone, 'photos'), await createSamplePhotos(1));
  await page.evaluate(() => window.services.adapters.fileSystem.deletePath('media'));
  await submitForm(phone);
  await expect(page.getByText(t('formList:refusals.mediaMissing')).last()).toBeVisible();
  await phone.restart();
  await openDraft(phone, FORM.title[language]);
  const card = await showCard(phone, 'photos');
  await captureScreenshot(phone, 'missing-file');
  await getTile(phone, card, 'photo', 1).click();
  await captureScreenshot(phone, 'viewer-failed');
});

test('not shared yet', async () => {
  await startSession(phone);
  await returnToForm(phone);
  await phone.setOffline(true);
  const card = await showCard(phone, 'photos');
  await addFromGallery(phone, card, await createSamplePhotos(1));
  await expect(card).toContainText(phone.t('media:sharing.failed'));
  await captureScreenshot(phone, 'not-shared');

  await goBack(phone);
  await expect(getButton(phone, 'formList:draft.options')).toBeVisible();
  await captureScreenshot(phone, 'live-draft');
});
