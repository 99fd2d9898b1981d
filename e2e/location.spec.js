import {
  denyLocationPermission,
  getLocationButton,
  IN_ZURICH,
  openAreaMap,
  tapVertices,
} from './pages/areaMapPage.js';
import { expectSent } from './pages/confirmationPage.js';
import { FormFillPage } from './pages/FormFillPage.js';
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
let formFill;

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
  formFill = new FormFillPage(phone);
});

async function openMapOfNewRow() {
  await openForm(phone, 'Test form');
  await formFill.fillField('remarks', 'Excavation');
  await formFill.addRow('plots');
  await openAreaMap(phone);
}

const getAreaText = () => phone.page.getByText(/m²$/).filter({ visible: true }).last();

test('acceptance 12: a denied location disables only the GPS field', async () => {
  await denyLocationPermission(phone);
  await openForm(phone, 'Test form');

  await expect(formFill.getCard('position').getByRole('button')).toHaveText(['Open Settings']);
  await formFill.fillField('remarks', 'No position needed');
  await formFill.submit();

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
    await getLocationButton(phone, 'map.addPosition').click();
    await expect(phone.page.getByTestId('area-vertex')).toHaveCount(index + 1);
  }
  await getLocationButton(phone, 'map.close').click();
  await formFill.getButton('common:done').click();

  await expect(formFill.getCard('plot')).toContainText('199.9 m²');
  await formFill.closeRow();
  await formFill.submit();
  await expectSent(phone);
});

test('Undo reverts a dragged vertex', async () => {
  await openMapOfNewRow();
  await tapVertices(phone, SQUARE);
  const initialArea = await getAreaText().textContent();

  await dragAcross(phone, phone.page.getByTestId('area-canvas'), [SQUARE[2], [0.9, 0.9]]);
  await expect(getAreaText()).not.toHaveText(initialArea);
  await formFill.getButton('common:undo').click();

  await expect(getAreaText()).toHaveText(initialArea);
});

test('regression 18: an outline that crosses itself cannot be closed', async () => {
  await openMapOfNewRow();

  await tapVertices(phone, [SQUARE[0], SQUARE[2], SQUARE[1], SQUARE[3]]);

  await expect(phone.page.getByRole('alert')).toContainText('The outline crosses itself');
  await expect(getLocationButton(phone, 'map.close')).toBeDisabled();
});
