import { EMULATOR_ENVIRONMENT } from '../../scripts/environment.js';

Object.assign(process.env, EMULATOR_ENVIRONMENT);
