import { z } from 'zod';
import { noteSchema } from './attendance';
import { timestampSchema } from './fields';

export const reportTypeSchema = z.enum(['wrong_person', 'not_recognised', 'fake_accepted']);

/** The body of `POST /reports`. */
export const reportRequestSchema = z.object({
  /** Idempotency key. */
  id: z.guid().optional(),
  /** The `id` part of the attendance request. */
  eventId: z.guid(),
  type: reportTypeSchema,
  note: noteSchema.optional(),
  createdAt: timestampSchema.optional(),
});

export type ReportType = z.infer<typeof reportTypeSchema>;
export type ReportRequest = z.infer<typeof reportRequestSchema>;
