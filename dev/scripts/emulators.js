import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { execa } from 'execa';
import { PROJECT_ID } from '../localInstance.js';
import {
  CACHE_DIRECTORY,
  FIREBASE_CONFIG,
  INSTANCE_ENVIRONMENT,
  LOOPBACK_HOST,
  PORTS,
  PORT_OFFSET,
  ROOT_DIRECTORY,
} from './environment.js';

export const DATA_EMULATORS = ['auth', 'firestore'];
export const ALL_EMULATORS = [...DATA_EMULATORS, 'functions'];
export const EMULATOR_LOG_PATH = path.join(CACHE_DIRECTORY, 'emulators.log');
/** The emulator starts one Node process per concurrent request; further requests wait. */
export const FUNCTION_WORKER_COUNT = 3;

// The CLI resolves paths relative to its configuration file, so the copy is in the root directory.
const CONFIG_PATH = path.join(ROOT_DIRECTORY, `.firebase-offset-${PORT_OFFSET}.json`);
// The CLI keeps one hub locator file per project id in TMPDIR. Socket paths in it must be short.
const TEMPORARY_DIRECTORY = path.join(os.tmpdir(), `constata-${PORT_OFFSET}`);
const HUB_URL = `http://${LOOPBACK_HOST}:${PORTS.hub}`;
const READY_MESSAGE = 'All emulators ready';

async function listRunningEmulators() {
  try {
    const response = await fetch(`${HUB_URL}/emulators`);
    return Object.keys(await response.json());
  } catch {
    return [];
  }
}

function spawnFirebaseCli(names) {
  const options = ['--only', names.join(), '--project', PROJECT_ID, '--config', CONFIG_PATH];
  return execa('firebase', ['emulators:start', ...options], {
    cwd: CACHE_DIRECTORY,
    env: {
      ...INSTANCE_ENVIRONMENT,
      TMPDIR: TEMPORARY_DIRECTORY,
      NO_UPDATE_NOTIFIER: 'true',
      FUNCTIONS_EMULATOR_PARALLEL: String(FUNCTION_WORKER_COUNT),
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
    // A second SIGINT makes the CLI exit without stopping Firestore's JVM. In its own process
    // group it receives only the one that `stop` sends, and not the terminal's.
    detached: true,
    stdin: 'ignore',
    stdout: ['pipe', { file: EMULATOR_LOG_PATH }],
    stderr: 'inherit',
    buffer: false,
    reject: false,
  });
}

async function describeExit(result) {
  if (result.code === 'ENOENT') {
    return 'The command "firebase" is not on PATH. See the prerequisites in README.md.';
  }
  return `The emulators exited:\n${await readFile(EMULATOR_LOG_PATH, 'utf8')}`;
}

async function launchEmulators(names) {
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await mkdir(TEMPORARY_DIRECTORY, { recursive: true });
  await writeFile(CONFIG_PATH, JSON.stringify(FIREBASE_CONFIG));
  const subprocess = spawnFirebaseCli(names);

  function interruptCli() {
    if (!subprocess.killed) {
      subprocess.kill('SIGINT');
    }
  }

  async function stopEmulators() {
    interruptCli();
    await subprocess;
    await rm(CONFIG_PATH, { force: true });
  }

  process.on('exit', interruptCli);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () =>
      stopEmulators().then(() => process.exit(128 + os.constants.signals[signal])),
    );
  }

  await new Promise((resolve, reject) => {
    subprocess.stdout.on('data', chunk => String(chunk).includes(READY_MESSAGE) && resolve());
    subprocess.then(async result => reject(new Error(await describeExit(result))));
  });
  return { stop: stopEmulators };
}

/**
 * Starts the emulators in `names` and returns `{ stop }`. Emulators that already run on this
 * checkout's ports are reused, and `stop` leaves them running.
 */
export async function startEmulators(names = ALL_EMULATORS) {
  if (names.includes('functions')) {
    await execa('npm', ['run', 'build', '-w', 'functions'], {
      cwd: ROOT_DIRECTORY,
      env: INSTANCE_ENVIRONMENT,
    });
  }

  const runningNames = await listRunningEmulators();
  if (runningNames.length === 0) {
    console.log(`Starting the emulators (${names.join(', ')})…`);
    return launchEmulators(names);
  }

  const missingNames = names.filter(name => !runningNames.includes(name));
  if (missingNames.length > 0) {
    throw new Error(
      `The running emulators lack ${missingNames.join(', ')}. Stop them or change PORT_OFFSET.`,
    );
  }
  console.log('Reusing the running emulators.');
  if (names.includes('functions')) {
    // Also makes the emulator replace its workers, which hold the previous build.
    await fetch(`${HUB_URL}/functions/enableBackgroundTriggers`, { method: 'PUT' });
  }
  return { stop: async () => {} };
}
