import { z } from 'zod';

export const MAX_NOTE_LENGTH = 500;
export const MAX_NAME_LENGTH = 120;

export const timestampSchema = z.iso.datetime({ offset: true });
export const scoreSchema = z.number().min(0).max(1);

/** An identifier that a server assigns. A numeric one is read as its decimal string. */
export const serverIdSchema = z.codec(z.union([z.string().min(1), z.number()]), z.string(), {
  decode: String,
  encode: id => id,
});

/**
 * Trimmed text of at most `maxLength` characters. A line break counts as one, although multipart
 * encoding sends CRLF. NUL is refused because PostgreSQL cannot store it.
 */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .overwrite(text => text.replace(/\r\n?/g, '\n'))
    .max(maxLength)
    .refine(text => !text.includes('\0'), 'must not contain a NUL character');
}

/** A multipart text part that holds the JSON encoding of a `valueSchema` value. */
export function createJsonPartSchema<Schema extends z.ZodType>(
  valueSchema: Schema,
): z.ZodCodec<z.ZodString, Schema> {
  return z.codec(z.string(), valueSchema, {
    decode: (text, context) => {
      try {
        return JSON.parse(text);
      } catch {
        context.issues.push({ code: 'custom', input: text, message: 'must be a JSON value' });
        return z.NEVER;
      }
    },
    encode: value => JSON.stringify(value),
  });
}
