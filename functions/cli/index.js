import { existsSync } from 'node:fs';
import path from 'node:path';
import { createContextFromEnvironment } from '../context.js';
import { createProgram, formatError } from './program.js';

function connectToProject(projectId) {
  if (!projectId) {
    throw new Error('Name the Firebase project with --project or GCLOUD_PROJECT');
  }
  const environmentPath = path.join(import.meta.dirname, '..', `.env.${projectId}`);
  if (existsSync(environmentPath)) {
    process.loadEnvFile(environmentPath);
  }
  return createContextFromEnvironment({ ...process.env, GCLOUD_PROJECT: projectId });
}

// `npm run` starts in the repository root; file arguments are relative to where it was typed.
process.chdir(process.env.INIT_CWD ?? '.');

try {
  await createProgram({ connectToProject, print: console.log }).parseAsync();
} catch (error) {
  console.error(formatError(error));
  process.exitCode = 1;
}
