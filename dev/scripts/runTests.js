// Usage: npm test -- [path pattern…] [-t title pattern] [--workers count]
import { mkdir, readdir, readFile, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { execa } from 'execa';
import { DATA_EMULATORS, startEmulators } from './emulators.js';
import { CACHE_DIRECTORY, ROOT_DIRECTORY } from './environment.js';
import { startBuiltPreview, startLocalInstance } from './localServers.js';

const REPORT_PATH = path.join(CACHE_DIRECTORY, 'test-report.json');
const DEFAULT_WORKER_COUNT = Math.min(4, Math.ceil(os.availableParallelism() / 2));

const { values: options, positionals: pathPatterns } = parseArgs({
  allowPositionals: true,
  options: {
    title: { type: 'string', short: 't', default: '.' },
    workers: { type: 'string', default: String(DEFAULT_WORKER_COUNT) },
  },
});
const runCommand = execa({ cwd: ROOT_DIRECTORY, preferLocal: true });

async function hasServerTests() {
  const listOptions = ['--listTests', '--json', '--selectProjects', 'server'];
  const { stdout } = await runCommand('jest', [...pathPatterns, ...listOptions]);
  return JSON.parse(stdout).length > 0;
}

async function hasEndToEndTests() {
  const fileNames = await readdir(path.join(ROOT_DIRECTORY, 'e2e'));
  const pattern = new RegExp(pathPatterns.join('|'), 'i');
  return fileNames.some(name => name.endsWith('.spec.js') && pattern.test(`e2e/${name}`));
}

/** Runs a test runner that writes a JSON report to `REPORT_PATH`, and returns the report. */
async function runWithReport(command, commandArguments) {
  await rm(REPORT_PATH, { force: true });
  const { failed } = await runCommand(command, commandArguments, {
    env: { NODE_ENV: 'test', PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT_PATH },
    stdio: 'inherit',
    reject: false,
  });
  if (failed) {
    process.exitCode = 1;
  }
  return JSON.parse(await readFile(REPORT_PATH, 'utf8'));
}

async function runJest() {
  const report = await runWithReport('jest', [
    ...pathPatterns,
    `--testNamePattern=${options.title}`,
    `--maxWorkers=${options.workers}`,
    `--outputFile=${REPORT_PATH}`,
    '--json',
    '--passWithNoTests',
  ]);
  return {
    passedCount: report.numPassedTests,
    failedCount: report.numFailedTests + report.numRuntimeErrorTestSuites,
  };
}

async function runPlaywright(projectName) {
  const { stats, errors } = await runWithReport('playwright', [
    'test',
    ...pathPatterns,
    `--project=${projectName}`,
    `--grep=${options.title}`,
    `--workers=${options.workers}`,
    '--reporter=list,json',
    '--pass-with-no-tests',
  ]);
  return { passedCount: stats.expected, failedCount: stats.unexpected + errors.length };
}

await mkdir(CACHE_DIRECTORY, { recursive: true });
const servers = [];
const results = [];

if (await hasEndToEndTests()) {
  servers.push(await startLocalInstance(), await startBuiltPreview());
  results.push(await runJest(), await runPlaywright('parallel'), await runPlaywright('exclusive'));
} else {
  if (await hasServerTests()) {
    servers.push(await startEmulators(DATA_EMULATORS));
  }
  results.push(await runJest());
}
await Promise.all(servers.map(server => server.stop()));

const passedCount = results.reduce((sum, result) => sum + result.passedCount, 0);
const failedCount = results.reduce((sum, result) => sum + result.failedCount, 0);
if (passedCount + failedCount === 0) {
  console.error('No test matches the given patterns.');
  process.exitCode = 1;
}
console.log(`\n${passedCount} passed, ${failedCount} failed`);
