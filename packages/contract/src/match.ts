import { z } from 'zod';
import { embeddingModelSchema, embeddingSchema } from './attendance';
import { scoreSchema } from './fields';

/** The body of `POST /match`, which scores a face against the employees and records nothing. */
export const matchRequestSchema = z.object({
  embedding: embeddingSchema,
  embeddingModel: embeddingModelSchema.optional(),
});

export const matchReplySchema = z.object({ matchScore: scoreSchema });

export type MatchRequest = z.infer<typeof matchRequestSchema>;
export type MatchReply = z.infer<typeof matchReplySchema>;
