import {
  directionSchema,
  guestDetailsSchema,
  reportTypeSchema,
  resolvedDirectionSchema,
  scoreSchema,
  specialReasonSchema,
  subjectTypeSchema,
  thresholdSchema,
  timestampSchema,
} from '@lintel/contract';
import { z } from 'zod';

export const deliveryStatusSchema = z.enum(['pending', 'sending', 'sent', 'rejected', 'failed']);

const deliverySchema = z.object({
  id: z.string(),
  /** Creation order. Timestamps cannot give it, because the device's clock may change. */
  sequence: z.int(),
  status: deliveryStatusSchema,
  attempts: z.int(),
  errorMessage: z.string().optional(),
  /** The status of the latest 4xx or 5xx reply. */
  httpStatus: z.int().optional(),
  /** When the record became `sent` or `rejected`. Retention counts from here. */
  settledAt: timestampSchema.optional(),
});

const attendanceEventSchema = deliverySchema.extend({
  kind: z.literal('event'),
  capturedAt: timestampSchema,
  subjectType: subjectTypeSchema,
  direction: directionSchema,
  isSpecial: z.boolean(),
  specialReason: specialReasonSchema.optional(),
  specialNote: z.string().optional(),
  livenessScore: scoreSchema,
  recognitionThreshold: thresholdSchema,
  /** Null once the image and the embedding are deleted. */
  faceImagePath: z.string().nullable(),
  serverEventId: z.string().nullish(),
  serverTime: timestampSchema.optional(),
  matchedPersonId: z.string().nullish(),
  matchedName: z.string().nullish(),
  matchScore: scoreSchema.nullish(),
  resolvedDirection: resolvedDirectionSchema.nullish(),
  isDuplicate: z.boolean().nullish(),
  guestId: z.string().nullish(),
});

const guestEditSchema = deliverySchema.extend({
  kind: z.literal('guest_edit'),
  eventId: z.string(),
  ...guestDetailsSchema.shape,
});

const falseReportSchema = deliverySchema.extend({
  kind: z.literal('report'),
  eventId: z.string(),
  type: reportTypeSchema,
  note: z.string().optional(),
  createdAt: timestampSchema,
});

export const outboxRecordSchema = z.discriminatedUnion('kind', [
  attendanceEventSchema,
  guestEditSchema,
  falseReportSchema,
]);

export type DeliveryStatus = z.infer<typeof deliveryStatusSchema>;
export type Delivery = z.infer<typeof deliverySchema>;
export type AttendanceEvent = z.infer<typeof attendanceEventSchema>;
export type GuestEdit = z.infer<typeof guestEditSchema>;
export type FalseReport = z.infer<typeof falseReportSchema>;
/** A record that refers to an event, and is sent after it. */
export type DependentRecord = GuestEdit | FalseReport;
export type OutboxRecord = AttendanceEvent | DependentRecord;
