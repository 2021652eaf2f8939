import { KIOSK_MODEL_NAMES } from '@lintel/vision';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { relative } from 'node:path';
import { runInNewContext } from 'node:vm';
import { beforeAll, expect, test } from 'vitest';
import { createOutputDirectory, runNodeModule, runProgram } from './support/tools';

const HERMESC_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' };
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;
const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;

const outputDirectory = createOutputDirectory();
const bundlePath = `${outputDirectory}/index.android.bundle`;
let bundle;

/** Unoptimised, which accepts the same programs in a fifth of the time. */
async function expectHermesToCompile(sourcePath) {
  await runProgram(HERMESC, '-w', '-O0', '-emit-binary', '-out', `${sourcePath}.hbc`, sourcePath);
  expect(readFileSync(`${sourcePath}.hbc`).readBigUInt64LE()).toBe(HERMES_MAGIC_NUMBER);
}

// The command that React Native's Gradle plugin runs for a release.
beforeAll(async () => {
  await runNodeModule(
    'react-native/cli.js',
    ...['bundle', '--platform', 'android', '--dev', 'false', '--minify', 'false'],
    ...['--entry-file', 'index.js', '--bundle-output', bundlePath, '--max-workers', '2'],
    ...['--assets-dest', outputDirectory, '--sourcemap-output', `${bundlePath}.map`],
  );
  bundle = readFileSync(bundlePath, 'utf8');
});

test('hermesc compiles the release bundle', () => expectHermesToCompile(bundlePath));

test('hermesc compiles the worklets, which the bundle holds as strings', async () => {
  const worklets = [...bundle.matchAll(/_init_data = \{\s+code: (".*")/g)].map(([, literal]) =>
    runInNewContext(literal),
  );
  const declarations = worklets.map(code => code.split('_')[0]);
  expect(declarations).toContain('function*analyzeFrame');
  expect(declarations).toContain('function processFrame');
  const sourcePath = `${outputDirectory}/worklets.js`;
  writeFileSync(sourcePath, `globalThis.worklets = [${worklets.join(',\n')}];`);
  await expectHermesToCompile(sourcePath);
});

test('the raw resources are the kiosk models and the sounds, unchanged', () => {
  const paths = [
    ...readdirSync('assets/sounds').map(fileName => `assets/sounds/${fileName}`),
    ...KIOSK_MODEL_NAMES.map(name => `models/${name}.tflite`),
  ].sort();
  const resourceNames = paths.map(path => path.replaceAll('/', '_'));
  const rawDirectory = `${outputDirectory}/raw`;
  expect(readdirSync(rawDirectory).filter(name => name !== 'keep.xml')).toEqual(resourceNames);
  paths.forEach((path, index) => {
    const resource = readFileSync(`${rawDirectory}/${resourceNames[index]}`);
    expect(resource.equals(readFileSync(path)), path).toBe(true);
  });
});

test('Gradle copies a font file for every font family in the bundle', () => {
  const gradleScript = readFileSync('android/app/build.gradle', 'utf8');
  const weights = JSON.parse(gradleScript.match(/(\[.+\])\.each \{ weight/)[1]);
  const pathTemplate = gradleScript.match(/node_modules\/.+\.ttf/)[0];
  const families = [...new Set(bundle.match(/NotoSans_\w+/g))].sort();

  expect(families).toEqual(weights.map(weight => `NotoSans_${weight}`));
  for (const weight of weights) {
    expect(statSync(pathTemplate.replaceAll('${weight}', weight)).isFile()).toBe(true);
  }
});

test('the bundle holds nothing from dev/, test/, bench/, the server, the browser or Expo', () => {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const paths = sources.map(source => relative('.', source).replaceAll('\\', '/'));
  const forbiddenSource = /^(dev|test|bench|server|web|src\/platform\/web|packages\/inference)\//;
  const forbiddenPackage = /node_modules\/(@?expo[^/]*|react-native-web|react-dom|idb|@litertjs)\//;
  expect(paths).toContain('src/platform/android/index.ts');
  expect(paths.filter(path => forbiddenSource.test(path) || forbiddenPackage.test(path))).toEqual([]);
});
