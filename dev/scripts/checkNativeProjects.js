// Runs the steps of a native build that need no SDK: autolinking and codegen.
import assert from 'node:assert/strict';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '@constata/core';
import { execa } from 'execa';
import { CACHE_DIRECTORY, ROOT_DIRECTORY } from './environment.js';

const CODEGEN_DIRECTORY = path.join(CACHE_DIRECTORY, 'codegen');
// Codegen leaves one directory per library in TMPDIR.
const TEMPORARY_DIRECTORY = path.join(CACHE_DIRECTORY, 'codegen-temporary');
const PERMISSION_PATTERN = /android\.permission\.\w+/g;
const PURPOSE_KEY_PATTERN = /NS\w+UsageDescription/g;

const runCommand = execa({ cwd: ROOT_DIRECTORY, preferLocal: true });
const readText = (...segments) => readFileSync(path.resolve(ROOT_DIRECTORY, ...segments), 'utf8');
const listMatches = (text, pattern) => (text.match(pattern) ?? []).sort();

function isNativeLibrary(packageName) {
  const fileNames = readdirSync(path.join(ROOT_DIRECTORY, 'node_modules', packageName));
  return (
    packageName !== 'react-native' && fileNames.some(fileName => fileName.endsWith('.podspec'))
  );
}

function checkAutolinking({ project, dependencies: libraries }) {
  const packageNames = Object.keys(JSON.parse(readText('package.json')).dependencies);
  for (const platform of ['android', 'ios']) {
    assert(project[platform], `The CLI finds no ${platform} project`);
    for (const name of packageNames.filter(isNativeLibrary)) {
      assert(libraries[name]?.platforms[platform], `${name} is not autolinked on ${platform}`);
    }
  }
}

async function checkCodegen(libraries) {
  rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
  mkdirSync(TEMPORARY_DIRECTORY, { recursive: true });
  const codegenArguments = ['codegen', '--platform', 'all', '--outputPath', CODEGEN_DIRECTORY];
  await runCommand('react-native', codegenArguments, { env: { TMPDIR: TEMPORARY_DIRECTORY } });
  rmSync(TEMPORARY_DIRECTORY, { recursive: true });
  const generatedPaths = readdirSync(CODEGEN_DIRECTORY, { recursive: true });
  for (const { name, root } of libraries) {
    const { codegenConfig } = JSON.parse(readText(root, 'package.json'));
    if (codegenConfig && !codegenConfig.includesGeneratedCode) {
      const hasOutput = generatedPaths.some(filePath => filePath.includes(codegenConfig.name));
      assert(hasOutput, `Codegen wrote no file for ${codegenConfig.name} of ${name}`);
    }
  }
}

/** Gradle merges every library's permissions into the app unless its manifest removes them. */
function checkAndroidPermissions(libraries) {
  const appManifest = readText('android/app/src/main/AndroidManifest.xml');
  const listedPermissions = listMatches(appManifest, PERMISSION_PATTERN);
  for (const { name, platforms } of libraries) {
    const manifestPath = path.join(platforms.android.sourceDir, 'src/main/AndroidManifest.xml');
    const manifest = existsSync(manifestPath) ? readText(manifestPath) : '';
    for (const permission of listMatches(manifest, PERMISSION_PATTERN)) {
      assert(
        listedPermissions.includes(permission),
        `${name} adds ${permission}, which the app's manifest neither declares nor removes`,
      );
    }
  }
}

function checkIosPurposeTexts() {
  const expectedKeys = listMatches(readText('ios/Constata/Info.plist'), PURPOSE_KEY_PATTERN);
  for (const language of LANGUAGES) {
    const stringsPath = `ios/Constata/${language}.lproj/InfoPlist.strings`;
    const keys = listMatches(readText(stringsPath), PURPOSE_KEY_PATTERN);
    assert.deepEqual(keys, expectedKeys, `${stringsPath} must have the keys ${expectedKeys}`);
  }
}

function checkFontReferences() {
  const xcodeProject = readText('ios/Constata.xcodeproj/project.pbxproj');
  for (const fontPath of listMatches(xcodeProject, /node_modules\/[^"]+\.ttf/g)) {
    assert(existsSync(path.join(ROOT_DIRECTORY, fontPath)), `${fontPath} does not exist`);
  }
}

const config = JSON.parse((await runCommand`react-native config`).stdout);
const nativeLibraries = Object.values(config.dependencies);
checkAutolinking(config);
checkAndroidPermissions(nativeLibraries);
checkIosPurposeTexts();
checkFontReferences();
await checkCodegen(nativeLibraries);
console.log(`Autolinking, codegen and permissions pass for ${nativeLibraries.length} libraries.`);
