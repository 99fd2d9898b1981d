// Writes dist/, the directory that the emulator runs and `firebase deploy` uploads. It holds
// core/ as bundled code, because Cloud Build cannot install a workspace package.
import { copyFile, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';

const sourceDirectory = import.meta.dirname;
const outputDirectory = path.join(sourceDirectory, 'dist');

const manifest = JSON.parse(await readFile(path.join(sourceDirectory, 'package.json'), 'utf8'));
const { '@constata/core': _bundledCore, ...dependencies } = manifest.dependencies;

await rm(outputDirectory, { recursive: true, force: true });
await build({
  entryPoints: [path.join(sourceDirectory, 'index.js')],
  outdir: outputDirectory,
  bundle: true,
  // Keeps modules behind `await import()` out of the cold start.
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  external: Object.keys(dependencies),
  logLevel: 'warning',
});

const deployedManifest = {
  name: 'constata-functions',
  version: manifest.version,
  private: true,
  type: 'module',
  main: 'index.js',
  engines: { node: '22' },
  dependencies,
};
await writeFile(
  path.join(outputDirectory, 'package.json'),
  `${JSON.stringify(deployedManifest, null, 2)}\n`,
);

// The Firebase CLI reads `.env.<projectId>` from the directory that it deploys.
for (const fileName of await readdir(sourceDirectory)) {
  if (fileName.startsWith('.env')) {
    await copyFile(path.join(sourceDirectory, fileName), path.join(outputDirectory, fileName));
  }
}
