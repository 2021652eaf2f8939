import {
  FACE_PART_NAME,
  attendancePartsSchema,
  attendanceReplySchema,
  errorReplySchema,
  guestEditRequestSchema,
  matchReplySchema,
  matchRequestSchema,
  pingReplySchema,
  reportRequestSchema,
} from '@lintel/contract';
import { z } from 'zod';

const ERROR_REPLIES = { '4xx': errorReplySchema, '5xx': errorReplySchema };
const EMPTY_REPLIES = { 204: z.null().describe('Stored'), ...ERROR_REPLIES };

const facePartSchema = z
  .custom<Buffer>(Buffer.isBuffer, 'must be a JPEG file')
  .meta({ type: 'string', format: 'binary' });

export const PING_SCHEMA = {
  summary: 'Check the camera code and read the server time',
  response: { 200: pingReplySchema, ...ERROR_REPLIES },
};

export const ATTENDANCE_SCHEMA = {
  summary: 'Match a face and record a check-in or check-out',
  consumes: ['multipart/form-data'],
  body: attendancePartsSchema.safeExtend({ [FACE_PART_NAME]: facePartSchema }),
  response: { 200: attendanceReplySchema, ...ERROR_REPLIES },
};

export const MATCH_SCHEMA = {
  summary: 'Score a face against the employees without recording it',
  body: matchRequestSchema,
  response: { 200: matchReplySchema, ...ERROR_REPLIES },
};

export const GUEST_EDIT_SCHEMA = {
  summary: "Update a guest's details",
  params: z.object({ guestId: z.string() }),
  body: guestEditRequestSchema,
  response: EMPTY_REPLIES,
};

export const REPORT_SCHEMA = {
  summary: 'Report a false recognition',
  body: reportRequestSchema,
  response: EMPTY_REPLIES,
};
