// Usage: npm run screenshots -- [feature…] [-t title pattern] [--variant name]…
import { parseArgs } from 'node:util';
import { execa } from 'execa';
import { DEFAULT_VARIANT_NAMES } from '../../e2e/support/variants.js';
import { ROOT_DIRECTORY } from './environment.js';
import { startBuiltPreview, startLocalInstance } from './localServers.js';

const { values: options, positionals: featureNames } = parseArgs({
  allowPositionals: true,
  options: {
    title: { type: 'string', short: 't', default: '.' },
    variant: { type: 'string', multiple: true, default: DEFAULT_VARIANT_NAMES },
    workers: { type: 'string', default: '1' },
  },
});

const servers = [await startLocalInstance(), await startBuiltPreview()];
const { failed } = await execa(
  'playwright',
  [
    'test',
    ...featureNames.map(name => `e2e/screenshots/${name}`),
    ...options.variant.map(name => `--project=${name}`),
    `--grep=${options.title}`,
    `--workers=${options.workers}`,
  ],
  { cwd: ROOT_DIRECTORY, preferLocal: true, stdio: 'inherit', reject: false },
);
await Promise.all(servers.map(server => server.stop()));
process.exitCode = failed ? 1 : 0;
