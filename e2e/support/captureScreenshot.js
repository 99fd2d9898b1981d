import path from 'node:path';
import { readFile } from 'node:fs/promises';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { ROOT_DIRECTORY } from '../../dev/scripts/environment.js';

const SERIOUS_IMPACTS = ['serious', 'critical'];
const SYSTEM_BARS_PATH = path.join(import.meta.dirname, 'systemBars.css');
// Animations in JavaScript, which Playwright cannot skip, last at most 250 ms.
const ANIMATION_DURATION_MS = 350;

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`));
}

/**
 * Writes the screen of `phone` to screenshots/<variant>/<feature>-<name>.png, where <feature> is
 * the name of the scenario file. A serious axe finding fails the scenario without ending it.
 */
export async function captureScreenshot({ page }, name) {
  const { file, project } = test.info();
  const [feature] = path.basename(file).split('.');
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({
    path: path.join(ROOT_DIRECTORY, 'screenshots', project.name, `${feature}-${name}.png`),
    style: await readFile(SYSTEM_BARS_PATH, 'utf8'),
  });
  expect.soft(await listSeriousViolations(page), `axe findings in "${name}"`).toEqual([]);
}
