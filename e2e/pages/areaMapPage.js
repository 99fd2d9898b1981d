import { expect } from '@playwright/test';
import { getButton } from './controls.js';

/** Options of openPhone that give the browser a position in Zurich. */
export const IN_ZURICH = {
  permissions: ['geolocation'],
  geolocation: { latitude: 47.3769, longitude: 8.5417, accuracy: 4 },
};

/** Opens the map of an empty area field and waits until it shows the site. */
export async function openAreaMap(phone) {
  await getButton(phone, 'location:area.draw').click();
  await expect(
    phone.page.getByText(phone.t('location:map.gridScale', { meters: 10 })),
  ).toBeVisible();
}

/** Taps each of `points`, given as `[x, y]` fractions of the map's size. */
export async function tapVertices({ page }, points) {
  const canvas = page.getByTestId('area-canvas');
  for (const [x, y] of points) {
    const vertexCount = await page.getByTestId('area-vertex').count();
    const { width, height } = await canvas.boundingBox();
    await canvas.click({ position: { x: x * width, y: y * height } });
    await expect(page.getByTestId('area-vertex')).toHaveCount(vertexCount + 1);
  }
}

export async function denyLocationPermission({ page }) {
  await page.evaluate(() => localStorage.setItem('preview.deniedPermissions', 'location'));
}
