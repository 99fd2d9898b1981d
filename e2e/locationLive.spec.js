import { getResponse } from '../functions/responses/responseStore.js';
import { IN_ZURICH, openAreaMap, tapVertices } from './pages/areaMapPage.js';
import { expectSent } from './pages/confirmationPage.js';
import { getButton } from './pages/controls.js';
import { addRow, getCard, getRow, submitForm } from './pages/formFillPage.js';
import { openForm } from './pages/formListPage.js';
import { joinAsGuest, returnToForm, startSession, waitUntilLive } from './pages/liveSessionPage.js';
import { signField } from './pages/signaturePage.js';
import { expect, test } from './support/fixtures.js';

const COLUMNS = [
  { id: 'position', type: 'gps' },
  { id: 'plot', type: 'area' },
  { id: 'signature', type: 'signature' },
];
const TRIANGLE = [
  [0.25, 0.25],
  [0.75, 0.5],
  [0.25, 0.75],
];

async function fillNewRow(phone) {
  await addRow(phone, 'plots');
  await getButton(phone, 'location:position.record').click();
  await expect(getButton(phone, 'location:position.update')).toBeVisible();
  await openAreaMap(phone);
  await tapVertices(phone, TRIANGLE);
  await getButton(phone, 'location:map.close').click();
  await getButton(phone, 'common:done').click();
  await signField(phone, getCard(phone, 'signature'), 'Luca Rossi');
}

test("a guest's position, area and signature in a table row are submitted by the host", async ({
  createMember,
  openPhone,
  publishForm,
  serverContext,
}) => {
  const form = await publishForm({ fields: [{ id: 'plots', type: 'table', columns: COLUMNS }] });
  const host = await openPhone({ member: await createMember() });
  const guest = await openPhone(IN_ZURICH);
  await openForm(host, 'Test form');
  await joinAsGuest(guest, await startSession(host));
  await waitUntilLive(guest);
  await returnToForm(host);

  await fillNewRow(guest);
  await expect(getRow(host, 'plots', 1)).toContainText('signature:');
  await submitForm(host);
  await expectSent(host);

  const query = serverContext.firestore.collection('responses').where('formId', '==', form.id);
  const { values } = await getResponse(serverContext, (await query.get()).docs[0].id);
  expect(values.plots[0].cells).toMatchObject({
    position: { lat: 47.3769, lon: 8.5417, accuracyM: 4 },
    plot: { areaM2: expect.any(Number) },
    signature: [{ signing: { signerName: 'Luca Rossi' } }],
  });
});
