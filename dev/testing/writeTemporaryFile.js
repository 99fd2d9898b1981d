/* eslint-env jest */
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const directory = mkdtempSync(path.join(os.tmpdir(), 'constata-test-'));

afterAll(() => rmSync(directory, { recursive: true }));

/** Writes `content` to a file that is deleted after the test suite, and returns its path. */
export function writeTemporaryFile(fileName, content) {
  const filePath = path.join(directory, fileName);
  writeFileSync(filePath, content);
  return filePath;
}
