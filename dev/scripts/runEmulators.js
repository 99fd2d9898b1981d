// Keeps emulators running for repeated test runs. Arguments: the emulator names (default: all).
import { ALL_EMULATORS, EMULATOR_LOG_PATH, startEmulators } from './emulators.js';

const names = process.argv.slice(2);
await startEmulators(names.length > 0 ? names : ALL_EMULATORS);
console.log(`The emulators are ready. Log: ${EMULATOR_LOG_PATH}`);
