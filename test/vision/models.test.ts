import { loadModelRunner } from '@lintel/inference/node';
import { verifyModel } from '@lintel/vision';
import { createHash } from 'node:crypto';
import { copyFile, mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { MODELS_DIRECTORY } from '../../scripts/model-manifest';
import { preparePackageFiles } from '../../scripts/package-files';

let directory: string;
beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'lintel-models-'));
  vi.spyOn(console, 'error').mockImplementation(() => undefined);
});
afterEach(() => rm(directory, { recursive: true }));

describe('loadModelRunner', () => {
  test('names a missing file', async () => {
    await expect(loadModelRunner(directory, ['mesh'])).rejects.toThrow(
      /mesh\.tflite is missing.*npm run models/,
    );
  });

  test.each([
    ['truncated', bytes => bytes.subarray(0, 100_000)],
    ['partly zeroed', bytes => bytes.fill(0, 100_000, 200_000)],
  ])('names a %s file', async (_, damage) => {
    const bytes = await readFile(join(MODELS_DIRECTORY, 'liveness.tflite'));
    await writeFile(join(directory, 'liveness.tflite'), damage(bytes));
    await expect(loadModelRunner(directory, ['liveness'])).rejects.toThrow(
      'liveness.tflite is damaged',
    );
  });

  test('refuses another model with the same input size', async () => {
    await copyFile(join(MODELS_DIRECTORY, 'detector.tflite'), join(directory, 'liveness.tflite'));
    await expect(loadModelRunner(directory, ['liveness'])).rejects.toThrow(
      'must have 3 values, got 14336',
    );
  });

  test('runs one task at a time, also after a failure', async () => {
    const runner = await loadModelRunner(MODELS_DIRECTORY, ['detector']);
    const events = [];
    function* recordTask(name: string) {
      events.push(`start ${name}`);
      yield* verifyModel('detector');
      events.push(`end ${name}`);
    }
    const runs = await Promise.allSettled(
      [recordTask('first'), verifyModel('mesh'), recordTask('second')].map(runner.run),
    );
    expect(events).toEqual(['start first', 'end first', 'start second', 'end second']);
    expect(runs[1].reason.message).toContain('model mesh is not among the loaded');
  });
});

describe('preparePackageFiles', () => {
  const hashText = (text: string) => createHash('sha256').update(text).digest('hex');

  /** A package in a local directory, which `npm pack` takes without a registry. */
  async function createPackageFile() {
    const packageSpec = join(directory, 'source');
    await mkdir(packageSpec);
    await writeFile(join(packageSpec, 'package.json'), '{"name":"weights","version":"1.0.0"}');
    await writeFile(join(packageSpec, 'data.bin'), '..weights..');
    return {
      packageSpec,
      path: 'data.bin',
      byteRange: [2, 9],
      sha256: hashText('weights'),
      outputName: 'model',
    };
  }

  test('repairs a damaged file, and needs no package while the file is intact', async () => {
    const file = await createPackageFile();
    await writeFile(join(directory, 'model'), 'damaged');
    await preparePackageFiles([file], directory);
    await rm(file.packageSpec, { recursive: true });
    await preparePackageFiles([file], directory);
    expect(await readFile(join(directory, 'model'), 'utf8')).toBe('weights');
    expect(await readdir(directory)).toEqual(['model']);
  });

  test('writes nothing when the checksum differs', async () => {
    const file = { ...(await createPackageFile()), sha256: hashText('other') };
    await expect(preparePackageFiles([file], directory)).rejects.toThrow('sha256 of data.bin');
    expect(await readdir(directory)).toEqual(['source']);
  });

  test('names a package that cannot be fetched', async () => {
    const file = { ...(await createPackageFile()), packageSpec: join(directory, 'absent') };
    await expect(preparePackageFiles([file], directory)).rejects.toThrow(
      /cannot download .*absent/,
    );
  });
});
