import sharp from 'sharp';
import { expectSent } from './pages/confirmationPage.js';
import { getButton } from './pages/controls.js';
import { fillField, getCard, getInput, selectSection, submitForm } from './pages/formFillPage.js';
import { openForm } from './pages/formListPage.js';
import { drawSignature, getPad, saveSignature, signField } from './pages/signaturePage.js';
import { expect, test } from './support/fixtures.js';

let phone;

test.beforeEach(async ({ createMember, openPhone, publishForm }) => {
  await publishForm({
    fields: [
      { id: 'tenant', type: 'text' },
      { id: 'signature', type: 'signature', required: true },
      { id: 'remarks', type: 'text' },
    ],
    sections: [{ id: 'closing', title: 'Closing', firstFieldId: 'remarks' }],
  });
  phone = await openPhone({ member: await createMember(), colorScheme: 'dark' });
  await openForm(phone, 'Test form');
  await fillField(phone, 'tenant', 'Rossi');
});

test('the signature is saved as a PNG of dark ink on white, also in the dark theme', async () => {
  await signField(phone, getCard(phone, 'signature'), 'Luca Rossi');

  const bytes = await getCard(phone, 'signature')
    .locator('img')
    .evaluate(async ({ src }) => [...(await (await fetch(src)).bytes())]);
  const image = sharp(Buffer.from(bytes));
  const [red] = (await image.stats()).channels;

  expect((await image.metadata()).format).toBe('png');
  expect(red.min).toBeLessThan(40);
  expect(red.mean).toBeGreaterThan(235);
});

test('a changed answer blocks Submit until the form is signed again', async () => {
  await signField(phone, getCard(phone, 'signature'), 'Luca Rossi');
  await fillField(phone, 'tenant', 'Keller');
  await getButton(phone, 'review:signature.editConfirm').click();
  await submitForm(phone);
  await expect(getCard(phone, 'signature')).toContainText('Changed since signing');

  await getButton(phone, 'review:signature.signAgain').click();
  await drawSignature(phone);
  await saveSignature(phone);
  await submitForm(phone);

  await expectSent(phone);
});

test('regression 15: the strokes stay inside the pad when the phone is rotated', async () => {
  await getButton(phone, 'review:signature.sign').click();
  await drawSignature(phone);

  await phone.page.setViewportSize({ width: 844, height: 390 });

  await expect.poll(async () => (await getPad(phone).boundingBox()).width).toBeGreaterThan(400);
  await expect(getPad(phone).locator('path')).toBeInViewport({ ratio: 1 });
});

test('a row of the review jumps to its field', async () => {
  await selectSection(phone, 'Closing');
  await getButton(phone, 'formFill:review').click();

  await phone.page.getByRole('button', { name: 'tenant Rossi' }).click();

  await expect(getInput(phone, 'tenant')).toBeInViewport();
});
