import { createProgram, formatError } from '../../functions/cli/program.js';

/** Runs the operator CLI in this process and returns what it prints, errors included. */
export async function runAdminCommand(context, ...commandArguments) {
  const lines = [];
  const program = createProgram({
    connectToProject: () => context,
    print: line => lines.push(line),
  });
  try {
    await program.parseAsync(commandArguments, { from: 'user' });
  } catch (error) {
    lines.push(formatError(error));
  }
  return lines.join('\n');
}
