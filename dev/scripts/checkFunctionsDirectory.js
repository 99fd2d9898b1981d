// Proves that functions/dist works as Cloud Build receives it: alone, outside the checkout, with
// only the dependencies that its own package.json declares.
import assert from 'node:assert/strict';
import { cp, mkdtemp, readdir, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { execa } from 'execa';
import { INSTANCE_ENVIRONMENT, ROOT_DIRECTORY } from './environment.js';

const EXPECTED_FUNCTION_NAMES = ['api', 'deleteExpiredData'];

Object.assign(process.env, INSTANCE_ENVIRONMENT);
const directory = await mkdtemp(path.join(os.tmpdir(), 'constata-functions-'));

function importModule(fileName) {
  return import(pathToFileURL(path.join(directory, fileName)));
}

try {
  await execa('npm', ['run', 'build', '-w', 'functions'], { cwd: ROOT_DIRECTORY });
  await cp(path.join(ROOT_DIRECTORY, 'functions', 'dist'), directory, { recursive: true });
  await execa('npm', ['install', '--prefer-offline', '--engine-strict=false', '--no-audit'], {
    cwd: directory,
  });

  // Includes the chunks that index.js loads only on demand.
  const fileNames = (await readdir(directory)).filter(fileName => fileName.endsWith('.js'));
  await Promise.all(fileNames.map(importModule));
  assert.deepEqual(Object.keys(await importModule('index.js')), EXPECTED_FUNCTION_NAMES);
  console.log(`functions/dist loads by itself and exports ${EXPECTED_FUNCTION_NAMES.join(', ')}.`);
} finally {
  await rm(directory, { recursive: true, force: true });
}
