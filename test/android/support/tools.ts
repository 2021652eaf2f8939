import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll } from 'vitest';

export async function runProgram(program, ...args) {
  // Vitest's NODE_ENV would change Babel's output.
  const env = { ...process.env, NODE_ENV: undefined };
  const { stdout } = await promisify(execFile)(program, args, { env, maxBuffer: 2 ** 26 });
  return stdout;
}

export function runNodeModule(modulePath, ...args) {
  return runProgram(process.execPath, `node_modules/${modulePath}`, ...args);
}

/** Deleted after the tests of the calling file. */
export function createOutputDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'lintel-android-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  return directory;
}
