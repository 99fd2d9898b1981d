import { Command, Option } from 'commander';
import { addFormCommands } from './formCommands.js';
import { addImportCommands } from './importCommands.js';
import { addInstanceCommands } from './instanceCommands.js';
import { addLinkCommands } from './linkCommands.js';
import { addMemberCommands } from './memberCommands.js';
import { addResponseCommands } from './responseCommands.js';

const COMMAND_GROUPS = [
  addInstanceCommands,
  addMemberCommands,
  addImportCommands,
  addFormCommands,
  addLinkCommands,
  addResponseCommands,
];

/**
 * Returns the operator CLI. Each command group receives the program and `{ getContext, print }`.
 * `getContext()` connects on first use, so `--help` needs no project.
 */
export function createProgram({ connectToProject, print }) {
  const program = new Command('npm run admin --')
    .description('Operates a Constata instance.')
    .addOption(new Option('-p, --project <id>', 'Firebase project id').env('GCLOUD_PROJECT'))
    .showHelpAfterError();

  let context;
  function getContext() {
    context ??= connectToProject(program.opts().project);
    return context;
  }

  COMMAND_GROUPS.forEach(addCommands => addCommands(program, { getContext, print }));
  return program;
}

/** Returns the message of `error`, followed by a line for each of its `details.issues`. */
export function formatError(error) {
  const issues = error.details?.issues ?? [];
  const issueLines = issues.map(({ path, message }) => `  ${path ? `${path}: ` : ''}${message}`);
  return [`Error: ${error.message}`, ...issueLines].join('\n');
}
