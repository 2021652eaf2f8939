import { type Context, closeContext, openContext } from '../context';
import { parseSettings } from '../settings';

/** Runs `command` on the migrated database that the environment names. */
export async function runCommand(command: (context: Context) => Promise<unknown>): Promise<void> {
  const context = await openContext(parseSettings(process.env));
  try {
    await command(context);
  } finally {
    await closeContext(context);
  }
}
