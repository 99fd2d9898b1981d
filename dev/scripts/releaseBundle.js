import { mkdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { execa } from 'execa';
import { WORKSPACE_HOST } from '../localInstance.js';
import { DEMO_ACCOUNTS, TEST_LOGIN } from '../seed/demoAccounts.js';
import { ROOT_DIRECTORY } from './environment.js';

export const PLATFORMS = ['android', 'ios'];

const HERMESC_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' };
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;
const FORBIDDEN_SOURCE_PATTERN = /^(dev|e2e|bench|functions)\/|\.test\.js$|\/react-native-web\//;
const FORBIDDEN_STRINGS = [
  WORKSPACE_HOST,
  TEST_LOGIN.password,
  ...[TEST_LOGIN, ...DEMO_ACCOUNTS].map(account => account.email),
];

const runCommand = execa({ cwd: ROOT_DIRECTORY, preferLocal: true });

async function assertNoDevelopmentContent(bundlePath) {
  const code = await readFile(bundlePath, 'utf8');
  const { sources } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
  const findings = [
    ...sources
      .map(source => path.relative(ROOT_DIRECTORY, source))
      .filter(source => FORBIDDEN_SOURCE_PATTERN.test(source)),
    ...FORBIDDEN_STRINGS.filter(text => code.includes(text)),
  ];
  if (findings.length > 0) {
    throw new Error(`${bundlePath} contains development content:\n${findings.join('\n')}`);
  }
}

/** Builds, checks and compiles the release bundle of `platform`. Returns the bytecode's size. */
export async function buildBundle(platform) {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'dist', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  await mkdir(outputDirectory, { recursive: true });

  // As in the Gradle and Xcode builds, minification is left to Hermes.
  await runCommand`react-native bundle --platform ${platform} --entry-file index.js
    --dev false --minify false --bundle-output ${bundlePath}
    --sourcemap-output ${bundlePath}.map --assets-dest ${outputDirectory}`;
  await assertNoDevelopmentContent(bundlePath);
  await runCommand`${HERMESC_PATH} -O -w -emit-binary -output-source-map
    -out ${bytecodePath} ${bundlePath}`;

  return { bytecodePath, byteCount: (await stat(bytecodePath)).size };
}
