import { z } from 'zod';
import {
  MAX_NOTE_LENGTH,
  createJsonPartSchema,
  createTextSchema,
  scoreSchema,
  serverIdSchema,
  timestampSchema,
} from './fields';
import { thresholdSchema } from './threshold';

export const FACE_PART_NAME = 'face';
export const MAX_FACE_IMAGE_BYTES = 1024 * 1024;

export const subjectTypeSchema = z.enum(['employee', 'guest']);
export const directionSchema = z.enum(['auto', 'in', 'out']);
export const resolvedDirectionSchema = directionSchema.exclude(['auto']);
export const specialReasonSchema = z.enum([
  'out_of_hours',
  'business_trip',
  'device_fault',
  'other',
]);
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

/** The required length depends on the model, so the server checks it after `embeddingModel`. */
export const embeddingSchema = z.array(z.number()).min(1).max(4096);
export const embeddingModelSchema = createTextSchema(100);

/** The text parts of `POST /attendance`. The server decodes with it and the kiosk encodes. */
export const attendancePartsSchema = z
  .object({
    id: z.guid(),
    capturedAt: timestampSchema,
    subjectType: subjectTypeSchema,
    direction: directionSchema,
    isSpecial: z.stringbool(),
    specialReason: specialReasonSchema.optional(),
    specialNote: noteSchema.optional(),
    livenessScore: createJsonPartSchema(scoreSchema),
    recognitionThreshold: createJsonPartSchema(thresholdSchema),
    embedding: createJsonPartSchema(embeddingSchema),
    embeddingModel: embeddingModelSchema.optional(),
    sentAt: timestampSchema.optional(),
  })
  .refine(parts => !parts.isSpecial || parts.specialReason !== undefined, {
    path: ['specialReason'],
    message: 'is required when isSpecial is true',
  });

export const attendanceReplySchema = z.object({
  serverEventId: serverIdSchema.nullish(),
  serverTime: timestampSchema,
  matchedPersonId: serverIdSchema.nullish(),
  matchedName: z.string().nullish(),
  // An invalid score does not invalidate the reply: the event was delivered, and matched nobody.
  matchScore: scoreSchema.nullish().catch(null),
  resolvedDirection: resolvedDirectionSchema.nullish(),
  isDuplicate: z.boolean().nullish(),
  guestId: serverIdSchema.nullish(),
  isNewGuest: z.boolean().nullish(),
});

export type SubjectType = z.infer<typeof subjectTypeSchema>;
export type Direction = z.infer<typeof directionSchema>;
export type ResolvedDirection = z.infer<typeof resolvedDirectionSchema>;
export type SpecialReason = z.infer<typeof specialReasonSchema>;
export type AttendanceRequest = z.infer<typeof attendancePartsSchema>;
export type AttendanceReply = z.infer<typeof attendanceReplySchema>;
