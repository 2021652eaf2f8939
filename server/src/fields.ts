import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, createTextSchema } from '@lintel/contract';
import { z } from 'zod';

// Inputs that the back office, the import and the command line share. Their messages are for users.

function createLimitedTextSchema(maxLength: number): z.ZodType<string, string> {
  return z
    .string()
    .overwrite(text => text.normalize().trim())
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .pipe(createTextSchema(maxLength));
}

export function createLineSchema(maxLength: number, emptyMessage: string): z.ZodType<string> {
  return z
    .string(emptyMessage)
    .overwrite(text => text.replace(/\s+/g, ' ').trim())
    .min(1, emptyMessage)
    .pipe(createLimitedTextSchema(maxLength));
}

export const nameSchema = createLineSchema(MAX_NAME_LENGTH, 'Enter a name.');
export const commentSchema = createLimitedTextSchema(MAX_NOTE_LENGTH).optional();
export const searchSchema = createLimitedTextSchema(200).optional();

const DATE_MESSAGE = 'Enter a date such as 2026-03-31.';
export const dateSchema = z.iso
  .date({ error: DATE_MESSAGE, abort: true })
  .regex(/^[12]/, DATE_MESSAGE);

export const localTimeSchema = z.object({
  date: dateSchema,
  time: z.iso.time('Enter a time such as 08:30.'),
});
