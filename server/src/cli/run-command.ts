import { type Context, closeContext, openContext } from '../context';
import { findRecordedTimeZone } from '../database/recorded-time-zone';
import { parseSettings } from '../settings';

/** Runs `command` on the migrated database that the environment names. */
export async function runCommand(command: (context: Context) => Promise<unknown>): Promise<void> {
  const context = await openContext(parseSettings(process.env));
  try {
    const { database, settings } = context;
    const timeZone =
      process.env.TIME_ZONE || (await findRecordedTimeZone(database)) || settings.timeZone;
    await command({ ...context, settings: { ...settings, timeZone } });
  } finally {
    await closeContext(context);
  }
}
