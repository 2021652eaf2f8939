import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const MAX_LOG_LINE_COUNT = 500;

export type Environment = Record<string, string>;

function spawnEntryPoint(entryPoint: string, args: string[], environment: Environment) {
  const loaderArgs = entryPoint.endsWith('.ts') ? ['--import', 'tsx'] : [];
  return spawn(process.execPath, [...loaderArgs, entryPoint, ...args], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...environment },
  });
}

/** Starts the server and waits until it listens. */
export async function startServerProcess(
  environment: Environment,
  entryPoint = 'server/src/main.ts',
) {
  const child = spawnEntryPoint(entryPoint, [], environment);
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  const exit = once(child, 'close').finally(() => process.off('exit', killChild));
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
  const child = spawnEntryPoint('server/src/cli/main.ts', args, environment);
  child.stdin.end(stdin);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    buffer(child.stdout),
    buffer(child.stderr),
    once(child, 'close'),
  ]);
  return { exitCode: exitCode as number, stdout: stdout.toString(), stderr: stderr.toString() };
}
