import { expect } from '@playwright/test';
import { getButton } from './controls.js';

// `card` is a result of getCard in formFillPage.js.

/** Returns the tile of the photo or video `number` (1-based), whatever its caption. */
export function getTile({ t }, card, fieldType, number) {
  return card.getByRole('button', {
    name: new RegExp(`^${t(`media:${fieldType}.name`, { number })}(:|$)`),
  });
}

/** Picks `files` of sampleMedia.js from the gallery and waits until they are attached. */
export async function addFromGallery(phone, card, files, fieldType = 'photo') {
  const previousCount = await getTile(phone, card, fieldType, '\\d+').count();
  await getButton(phone, `media:${fieldType}.add`, {}, card).click();
  const chooserEvent = phone.page.waitForEvent('filechooser');
  await getButton(phone, 'media:chooseFromGallery').click();
  await (await chooserEvent).setFiles(files);
  await expect(getTile(phone, card, fieldType, previousCount + files.length)).toBeVisible();
}

export async function startRecording(phone, card, minSeconds) {
  await getButton(phone, 'media:voice.capture', {}, card).click();
  const getSeconds = async () =>
    Number((await phone.page.getByRole('timer').textContent()).split(':')[1]);
  await expect.poll(getSeconds, { intervals: [200] }).toBeGreaterThanOrEqual(minSeconds);
}

/** Drags through `points`, each `[x, y]` as fractions of the size of `locator`. */
export async function dragAcross({ page }, locator, points) {
  const box = await locator.boundingBox();
  const moveTo = ([x, y]) =>
    page.mouse.move(box.x + x * box.width, box.y + y * box.height, { steps: 4 });
  await moveTo(points[0]);
  await page.mouse.down();
  for (const point of points.slice(1)) {
    await moveTo(point);
  }
  await page.mouse.up();
}

export async function drawAnnotation(phone, shape, points) {
  const { page, t } = phone;
  await page.getByRole('radio', { name: t(`media:annotation.shapes.${shape}`) }).click();
  await dragAcross(phone, page.getByRole('img', { name: t('media:annotation.canvas') }), points);
}
