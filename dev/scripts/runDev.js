import path from 'node:path';
import { PUBLIC_FORM_LINK, WORKSPACE_HOST } from '../localInstance.js';
import { TEST_LOGIN } from '../seed/demoAccounts.js';
import { EMULATOR_LOG_PATH } from './emulators.js';
import { API_BASE_URL, EMULATOR_ENVIRONMENT, PREVIEW_URL } from './environment.js';
import { startDevelopmentPreview, startLocalInstance } from './localServers.js';

await startLocalInstance();
await startDevelopmentPreview();

const adminVariables = Object.entries(EMULATOR_ENVIRONMENT).map(entry => entry.join('='));
console.log(`
Constata is running. Press Ctrl-C to stop it.

  Preview            ${PREVIEW_URL}
  Workspace address  ${WORKSPACE_HOST}
  Sign-in            a demo account, or ${TEST_LOGIN.email} / ${TEST_LOGIN.password}
  API base URL       ${API_BASE_URL}
  Public form        ${PUBLIC_FORM_LINK}
    in the preview   ${PREVIEW_URL}/?link=${PUBLIC_FORM_LINK}
  Server log         ${path.relative(process.cwd(), EMULATOR_LOG_PATH)}

To point "npm run admin" at this workspace:
  export ${adminVariables.join(' ')}
`);
