import { getInstanceHost } from '../config.js';
import { getInstanceSettings, updateInstanceSettings } from '../instance/instanceStore.js';

function formatSettings(context, { name, languages, requires2fa, isDemo }) {
  return [
    `Name:               ${name}`,
    `Workspace address:  ${getInstanceHost(context)}`,
    `Languages:          ${languages.join(', ')}`,
    `Second factor:      ${requires2fa ? 'required' : 'not required'}`,
    `Demo workspace:     ${isDemo ? 'yes' : 'no'}`,
  ].join('\n');
}

function parseLanguages(text) {
  return [...new Set(text.toLowerCase().match(/[^\s,]+/g))];
}

export function addInstanceCommands(program, { getContext, print }) {
  const instance = program.command('instance').description('configure the instance');

  instance
    .command('configure')
    .description('change the given settings; the first call needs --name')
    .option('--name <name>', 'name of the organisation')
    .option('--languages <list>', 'any of de,fr,it,en; the main language first', parseLanguages)
    .option('--require-2fa', 'require a second factor, also of members who are signed in')
    .option('--no-require-2fa', 'do not require a second factor')
    .option('--demo', 'let anyone sign in with a demo account')
    .option('--no-demo', 'refuse demo accounts')
    .action(async ({ name, languages, require2fa, demo }) => {
      const entries = Object.entries({ name, languages, requires2fa: require2fa, isDemo: demo });
      const changes = Object.fromEntries(entries.filter(([, value]) => value !== undefined));
      print(formatSettings(getContext(), await updateInstanceSettings(getContext(), changes)));
    });

  instance
    .command('show')
    .description('print the settings')
    .action(async () => {
      print(formatSettings(getContext(), await getInstanceSettings(getContext())));
    });
}
