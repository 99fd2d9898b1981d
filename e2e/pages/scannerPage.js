export function openScannerFromWelcome({ page, t }) {
  return page.getByRole('button', { name: t('welcome.scan') }).click();
}

/** Holds `imageFile`, a path or a Playwright file payload, in front of the preview's camera. */
export function scanImage({ page }, imageFile) {
  return page.getByLabel('QR image').setInputFiles(imageFile);
}
