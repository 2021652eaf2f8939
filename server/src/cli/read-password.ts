import { createInterface } from 'node:readline';
import { RefusalError } from '../errors';

/** Asks twice without echo on a terminal, and otherwise reads the first line of standard input. */
export async function readPassword(): Promise<string> {
  // With no output stream, readline handles the keys and echoes nothing.
  const reader = createInterface({ input: process.stdin, terminal: process.stdin.isTTY });
  reader.on('SIGINT', () => process.exit(130));
  const lines = reader[Symbol.asyncIterator]();
  const readLine = async (): Promise<string> => (await lines.next()).value ?? '';
  try {
    if (!process.stdin.isTTY) return await readLine();
    process.stderr.write('Password: ');
    const password = await readLine();
    process.stderr.write('\nRepeat the password: ');
    const repeatedPassword = await readLine();
    process.stderr.write('\n');
    if (password !== repeatedPassword) throw new RefusalError('The passwords differ.');
    return password;
  } finally {
    reader.close();
  }
}
