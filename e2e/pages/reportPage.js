import { readFile } from 'node:fs/promises';
import { extractPdfText } from '../../dev/testing/extractPdfText.js';

/** Taps the PDF button with the string `buttonKey`, picks a language and returns the PDF's text. */
export async function downloadReportText({ page, t }, buttonKey, languageName) {
  const downloadEvent = page.waitForEvent('download', { timeout: 120_000 });
  await page.getByRole('button', { name: t(buttonKey) }).click();
  // A form in one language offers no choice.
  if (languageName) {
    await page.getByRole('button', { name: languageName, exact: true }).click();
  }
  return extractPdfText(await readFile(await (await downloadEvent).path()));
}
