// Checks the product against the public test vectors in REFERENCE_DATA_DIRECTORY.
// Each module in referenceChecks/ exports `listCases({ directory, readVectors })`, which resolves
// to `[{ name, actual, expected }]`. A case passes if `actual` deeply equals `expected`.
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

const directory = process.env.REFERENCE_DATA_DIRECTORY;
if (!directory) {
  console.error('REFERENCE_DATA_DIRECTORY is not set. See docs/reference-data.md.');
  process.exit(1);
}

async function readVectors(fileName) {
  return JSON.parse(await readFile(path.join(directory, 'vectors', fileName), 'utf8'));
}

for (const fileName of await readdir(path.join(import.meta.dirname, 'referenceChecks'))) {
  const { listCases } = await import(`./referenceChecks/${fileName}`);
  const cases = await listCases({ directory, readVectors });
  const failures = cases.filter(({ actual, expected }) => !isDeepStrictEqual(actual, expected));
  const passedCount = cases.length - failures.length;
  console.log(`${path.basename(fileName, '.js')}: ${passedCount} of ${cases.length} cases pass`);
  failures.forEach(failure => console.error(failure));
  if (failures.length > 0 || cases.length === 0) {
    process.exitCode = 1;
  }
}
