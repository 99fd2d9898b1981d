import {
  denyLocationPermission,
  IN_ZURICH,
  openAreaMap,
  tapVertices,
} from '../pages/areaMapPage.js';
import { closeConfirmation, expectQueued } from '../pages/confirmationPage.js';
import { getButton } from '../pages/controls.js';
import { showCard, submitForm } from '../pages/formFillPage.js';
import { openDraft, openForm } from '../pages/formListPage.js';
import { captureScreenshot, expect, test } from '../support/fixtures.js';

const FORM = {
  title: {
    en: 'Site survey',
    de: 'Geländeaufnahme',
    fr: 'Relevé du terrain',
    it: 'Rilievo del terreno',
  },
  fields: [
    {
      id: 'position',
      type: 'gps',
      label: { en: 'Position', de: 'Standort', fr: 'Position', it: 'Posizione' },
    },
    {
      id: 'plot',
      type: 'area',
      label: {
        en: 'Excavated area',
        de: 'Aushubfläche',
        fr: 'Surface excavée',
        it: 'Area di scavo',
      },
    },
  ],
};

test('position and area', async ({ createMember, openPhone, publishForm }) => {
  await publishForm(FORM);
  const phone = await openPhone({ member: await createMember(), ...IN_ZURICH });
  const { page, t } = phone;
  await openForm(phone, FORM.title[phone.language]);
  await expect(getButton(phone, 'location:position.record')).toBeVisible();
  await captureScreenshot(phone, 'empty');

  await getButton(phone, 'location:position.record').click();
  await expect(getButton(phone, 'location:position.update')).toBeVisible();
  await openAreaMap(phone);
  await captureScreenshot(phone, 'map-empty');
  await tapVertices(phone, [
    [0.2, 0.2],
    [0.65, 0.15],
    [0.85, 0.5],
    [0.6, 0.8],
    [0.25, 0.65],
  ]);
  await captureScreenshot(phone, 'map-open');
  await tapVertices(phone, [[0.9, 0.75]]);
  await captureScreenshot(phone, 'map-crossing');
  await getButton(phone, 'common:undo').click();
  await getButton(phone, 'location:map.close').click();
  await captureScreenshot(phone, 'map-closed');
  await getButton(phone, 'common:done').click();
  await expect(page.getByTestId('area-canvas')).toHaveCount(0);
  await captureScreenshot(phone, 'filled');

  await phone.setOffline(true);
  await submitForm(phone);
  await expectQueued(phone);
  await closeConfirmation(phone);
  await openDraft(phone, t('formList:delivery.offline'));
  await showCard(phone, 'position');
  await captureScreenshot(phone, 'read-only');
  await getButton(phone, 'formFill:editAgain').click();

  // A receiver without a signal, until the test makes it time out.
  await page.evaluate(() => {
    const timeout = new Promise(resolve => {
      window.timeOutSearch = resolve;
    });
    window.services.adapters.geolocation.watchPosition = ({ onError }) => {
      timeout.then(() => onError('timeout'));
      return () => {};
    };
  });
  await getButton(phone, 'location:position.update').click();
  await expect(page.getByText(t('location:position.searching'))).toBeVisible();
  await captureScreenshot(phone, 'searching');
  await page.evaluate(() => window.timeOutSearch());
  await expect(page.getByText(t('location:position.timeout'))).toBeVisible();
  await captureScreenshot(phone, 'timeout');

  await denyLocationPermission(phone);
  await getButton(phone, 'location:position.remove').click();
  await getButton(phone, 'common:retry').click();
  await expect(getButton(phone, 'common:openSettings')).toBeVisible();
  await captureScreenshot(phone, 'denied');
});
