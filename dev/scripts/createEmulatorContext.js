import { createContextFromEnvironment } from '../../functions/context.js';
import { EMULATOR_ENVIRONMENT } from './environment.js';

/** Returns the server context of the local instance. Call it once per process. */
export function createEmulatorContext() {
  return createContextFromEnvironment(Object.assign(process.env, EMULATOR_ENVIRONMENT));
}
