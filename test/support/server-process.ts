import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { bundleServer } from '../../server/bundle-server';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const MAX_LOG_LINE_COUNT = 500;

export type Environment = Record<string, string>;

function spawnNode(args: string[], environment: Environment) {
  return spawn(process.execPath, args, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...environment },
  });
}

/** Builds the production bundle in a directory of its own, starts it and waits until it listens. */
export async function startServerProcess(environment: Environment) {
  const directory = join(PROJECT_DIRECTORY, '.cache', `server-${randomUUID()}`);
  await bundleServer(directory);
  const child = spawnNode(['--enable-source-maps', join(directory, 'main.mjs')], environment);
  const cleanUp = () => {
    process.off('exit', cleanUp);
    child.kill('SIGKILL');
    rmSync(directory, { recursive: true });
  };
  process.on('exit', cleanUp);
  const exit = once(child, 'close').finally(cleanUp);
  const logLines: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', line => {
        if (logLines.push(line) > MAX_LOG_LINE_COUNT) logLines.shift();
        const address = /Server listening at ([^"]+)/.exec(line);
        if (address) resolve(address[1]);
      });
    }
    exit.then(() => reject(new Error(`server exited: ${logLines.join('\n')}`)), reject);
  });
  return {
    url,
    pid: child.pid!,
    logLines,
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}

export async function runAdminCommand(environment: Environment, args: string[], stdin = '') {
  const child = spawnNode(['--import', 'tsx', 'server/src/cli/main.ts', ...args], environment);
  child.stdin.end(stdin);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    buffer(child.stdout),
    buffer(child.stderr),
    once(child, 'close'),
  ]);
  return { exitCode: exitCode as number, stdout: stdout.toString(), stderr: stderr.toString() };
}
