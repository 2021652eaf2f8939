import { z } from 'zod';
import { timestampSchema } from './fields';

export const CAMERA_CODE_HEADER = 'X-Camera-Code';

/** The server implements `POST /match`. */
export const MATCH_CAPABILITY = 'match';
/** The server's matchScore is `computeMatchScore`, so the measured error rates apply to it. */
export const SCORE_SCALE_CAPABILITY = 'score-scale:lintel-1';

export const pingReplySchema = z.object({
  serverTime: timestampSchema,
  capabilities: z.array(z.string()).optional(),
});

export const errorReplySchema = z.object({ message: z.string() });

export type PingReply = z.infer<typeof pingReplySchema>;
