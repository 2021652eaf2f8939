import { z } from 'zod';
import { dateSchema } from '../fields';
import { CSV_FORMAT_NAMES } from './csv';

/** Small enough that a kiosk's request never waits long behind a batch. */
export const EXPORT_BATCH_SIZE = 100;

export const exportOptionsSchema = z
  .object({
    from: dateSchema,
    to: dateSchema,
    format: z.enum(CSV_FORMAT_NAMES).default('spreadsheet'),
  })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    message: 'The last day cannot be before the first.',
  });

export type ExportOptions = z.infer<typeof exportOptionsSchema>;
