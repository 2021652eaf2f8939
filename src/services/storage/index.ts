import type { z } from 'zod';
import type { KeyValueStore } from '../../platform';
import { getErrorMessage, type Logger } from '../logger';

/** The version of every stored value. A release that changes one migrates it in `parseStored`. */
export const FORMAT_VERSION = 1;

export function serializeStored(value: object): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...value });
}

/** @throws when `text` is not a `schema` value in a known format version. */
export function parseStored<Value>(schema: z.ZodType<Value>, text: string): Value {
  let stored;
  try {
    stored = JSON.parse(text);
  } catch {
    // The SyntaxError quotes its input, which must not reach the log.
    throw new Error('value is not JSON');
  }
  if (stored?.formatVersion !== FORMAT_VERSION) {
    throw new Error(`formatVersion must be ${FORMAT_VERSION}, got ${stored?.formatVersion}`);
  }
  const { data, error } = schema.safeParse(stored);
  if (error) throw new Error(`${error.issues[0].path.join('.')}: ${error.issues[0].message}`);
  return data;
}

/** Reads the values under `keyPrefix`. An invalid one is logged and moved to `corrupt:<key>`. */
export async function loadStoredValues<Value>(
  store: KeyValueStore,
  keyPrefix: string,
  schema: z.ZodType<Value>,
  log: Logger,
): Promise<Value[]> {
  const values: Value[] = [];
  for (const [key, text] of await store.getEntries(keyPrefix)) {
    try {
      values.push(parseStored(schema, text));
    } catch (error) {
      log('error', `Stored value ${key} is corrupt and was set aside: ${getErrorMessage(error)}`);
      await store
        .setItem(`corrupt:${key}`, text)
        .then(() => store.removeItem(key))
        .catch(moveError => log('error', `Cannot move ${key}: ${getErrorMessage(moveError)}`));
    }
  }
  return values;
}
