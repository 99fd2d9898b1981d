import net from 'node:net';
import path from 'node:path';
import { pipeline } from 'node:stream';
import { build, createServer, preview } from 'vite';
import { seedLocalInstance } from '../seed/seedInstance.js';
import { createEmulatorContext } from './createEmulatorContext.js';
import { FUNCTION_WORKER_COUNT, startEmulators } from './emulators.js';
import { API_BASE_URL, LOOPBACK_HOST, PORTS, ROOT_DIRECTORY } from './environment.js';

const VITE_OPTIONS = {
  configFile: path.join(ROOT_DIRECTORY, 'dev/preview/vite.config.mjs'),
  configLoader: 'native',
};

async function requestInstance() {
  const response = await fetch(`${API_BASE_URL}/instance`);
  if (!response.ok) {
    throw new Error(`GET /instance returned ${response.status}: ${await response.text()}`);
  }
}

/** Starts all emulators, seeds them and returns `{ context, stop }` once the API answers. */
export async function startLocalInstance() {
  const { stop } = await startEmulators();
  const context = createEmulatorContext();
  await seedLocalInstance(context);
  // Concurrent requests start every worker, so that no later request waits for a cold start.
  await Promise.all(Array.from({ length: FUNCTION_WORKER_COUNT }, requestInstance));
  return { context, stop };
}

function forwardToPreview(socket) {
  pipeline(socket, net.connect(PORTS.preview, LOOPBACK_HOST), socket, () => socket.destroy());
}

/** Serves the preview at `PREVIEW_URL`, and reloads it when a source file changes. */
export async function startDevelopmentPreview() {
  const server = await createServer(VITE_OPTIONS);
  await server.listen();
  // A browser keeps storage per origin, so the second phone loads the preview from another port.
  net.createServer(forwardToPreview).listen(PORTS.secondPhonePreview, LOOPBACK_HOST);
}

/** Serves a production build of the preview at `BUILT_PREVIEW_URL` and returns `{ stop }`. */
export async function startBuiltPreview() {
  await build(VITE_OPTIONS);
  const server = await preview(VITE_OPTIONS);
  return { stop: () => server.close() };
}
