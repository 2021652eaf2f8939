import { readFile, readdir } from 'node:fs/promises';
import { join, relative, resolve } from 'node:path';
import { build } from 'vite';
import { expect, test } from 'vitest';
import { TEST_LOGINS } from '../../dev/test-logins';

const listToolingFiles = paths =>
  paths.map(path => relative('.', path)).filter(path => /^(dev|test|bench)[\\/]/.test(path));

test('the web bundle and its worker take no module from dev/, test/ or bench/', async () => {
  const moduleIds = [];
  const createRecorder = () => [
    { name: 'recorder', transform: (_code, id) => void moduleIds.push(id) },
  ];
  await build({
    configFile: 'web/vite.config.ts',
    logLevel: 'error',
    plugins: createRecorder(),
    worker: { plugins: createRecorder },
    build: { write: false, minify: false },
  });
  expect(moduleIds).toContainEqual(expect.stringContaining('pipeline/analyze-frame'));
  expect(listToolingFiles(moduleIds)).toEqual([]);
});

test('the server bundle takes no module from dev/, test/ or bench/', async () => {
  const { sources } = JSON.parse(await readFile('dist/server/main.mjs.map', 'utf8'));
  expect(sources).toContainEqual(expect.stringContaining('server/src/main.ts'));
  expect(listToolingFiles(sources.map(source => resolve('dist/server', source)))).toEqual([]);
});

test('no built file holds a test login', async () => {
  const { cameraCode, backOfficeEmail, backOfficePassword } = TEST_LOGINS;
  const paths = (await readdir('dist', { recursive: true })).filter(path =>
    /\.(m?js|html)$/.test(path),
  );
  const text = (await Promise.all(paths.map(path => readFile(join('dist', path), 'utf8')))).join();
  expect(text).toContain('X-Camera-Code');
  expect(
    [cameraCode, backOfficeEmail, backOfficePassword].filter(login => text.includes(login)),
  ).toEqual([]);
});
