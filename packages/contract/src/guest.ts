import { z } from 'zod';
import { noteSchema } from './attendance';
import { MAX_NAME_LENGTH, createTextSchema } from './fields';

export const guestDetailsSchema = z.object({
  fullName: createTextSchema(MAX_NAME_LENGTH).min(1),
  company: createTextSchema(MAX_NAME_LENGTH).optional(),
  phone: createTextSchema(40).optional(),
  hostEmployee: createTextSchema(MAX_NAME_LENGTH).optional(),
  purpose: createTextSchema(200).optional(),
  note: noteSchema.optional(),
});

/** The body of `PATCH /guests/{guestId}`. An omitted field keeps its value. */
export const guestEditRequestSchema = guestDetailsSchema.extend({
  /** Idempotency key: a repeated edit does not overwrite a later one. */
  id: z.guid().optional(),
  eventId: z.guid().optional(),
});

export type GuestDetails = z.infer<typeof guestDetailsSchema>;
export type GuestEditRequest = z.infer<typeof guestEditRequestSchema>;
