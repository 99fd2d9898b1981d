import { existsSync } from 'node:fs';
import path from 'node:path';

// The headless shell has no browser UI to render, which makes each new context much cheaper.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

function findExecutableOnPath() {
  const directories = process.env.PATH.split(path.delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  );
  return candidates.find(existsSync);
}

/** Returns Playwright's launch options for the Chromium in `CHROMIUM_PATH` or on `PATH`. */
export function getChromiumLaunchOptions() {
  const executablePath = process.env.CHROMIUM_PATH ?? findExecutableOnPath();
  if (!executablePath) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Set CHROMIUM_PATH.`);
  }
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-gpu',
      '--disable-quic',
      '--font-render-hinting=none',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      '--no-proxy-server',
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
    ],
  };
}
