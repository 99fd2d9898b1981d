import {
  denyLocationPermission,
  IN_ZURICH,
  openAreaMap,
  tapVertices,
} from './pages/areaMapPage.js';
import { expectSent } from './pages/confirmationPage.js';
import { getButton } from './pages/controls.js';
import { addRow, closeRow, fillField, getCard, submitForm } from './pages/formFillPage.js';
import { openForm } from './pages/formListPage.js';
import { dragAcross } from './pages/mediaPage.js';
import { expect, test } from './support/fixtures.js';

const SQUARE = [
  [0.25, 0.25],
  [0.75, 0.25],
  [0.75, 0.75],
  [0.25, 0.75],
];

let phone;

test.beforeEach(async ({ createMember, openPhone, publishForm }) => {
  const columns = [{ id: 'plot', type: 'area', required: true }];
  await publishForm({
    fields: [
      { id: 'position', type: 'gps' },
      { id: 'remarks', type: 'text', required: true },
      { id: 'plots', type: 'table', columns },
    ],
  });
  phone = await openPhone({ member: await createMember(), ...IN_ZURICH });
});

async function openMapOfNewRow() {
  await openForm(phone, 'Test form');
  await fillField(phone, 'remarks', 'Excavation');
  await addRow(phone, 'plots');
  await openAreaMap(phone);
}

const getAreaText = () => phone.page.getByText(/m²$/).filter({ visible: true }).last();

test('acceptance 12: a denied location disables only the GPS field', async () => {
  await denyLocationPermission(phone);
  await openForm(phone, 'Test form');

  await expect(getCard(phone, 'position').getByRole('button')).toHaveText(['Open Settings']);
  await fillField(phone, 'remarks', 'No position needed');
  await submitForm(phone);

  await expectSent(phone);
});

test('an area walked corner by corner is measured and submitted', async () => {
  await openMapOfNewRow();

  // A right triangle with legs of 20 m.
  const corners = [
    [47.3769, 8.5417],
    [47.3769, 8.541964832],
    [47.377079891, 8.5417],
  ];
  for (const [index, [latitude, longitude]] of corners.entries()) {
    await phone.context.setGeolocation({ latitude, longitude, accuracy: 3 });
    await getButton(phone, 'location:map.addPosition').click();
    await expect(phone.page.getByTestId('area-vertex')).toHaveCount(index + 1);
  }
  await getButton(phone, 'location:map.close').click();
  await getButton(phone, 'common:done').click();

  await expect(getCard(phone, 'plot')).toContainText('199.9 m²');
  await closeRow(phone);
  await submitForm(phone);
  await expectSent(phone);
});

test('Undo reverts a dragged vertex', async () => {
  await openMapOfNewRow();
  await tapVertices(phone, SQUARE);
  const initialArea = await getAreaText().textContent();

  await dragAcross(phone, phone.page.getByTestId('area-canvas'), [SQUARE[2], [0.9, 0.9]]);
  await expect(getAreaText()).not.toHaveText(initialArea);
  await getButton(phone, 'common:undo').click();

  await expect(getAreaText()).toHaveText(initialArea);
});

test('regression 18: an outline that crosses itself cannot be closed', async () => {
  await openMapOfNewRow();

  await tapVertices(phone, [SQUARE[0], SQUARE[2], SQUARE[1], SQUARE[3]]);

  await expect(phone.page.getByRole('alert')).toContainText('The outline crosses itself');
  await expect(getButton(phone, 'location:map.close')).toBeDisabled();
});
