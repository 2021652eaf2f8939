import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { HttpError } from '../errors';
import { dateSchema, searchSchema } from '../fields';

export const HOME_URL = '/office/attendance';

/** Only an address inside the back office, so that a link cannot redirect elsewhere. */
export const returnUrlSchema = z
  .string()
  .regex(/^\/office\/[\x21-\x7e]*$/)
  .catch(HOME_URL);

export const optionalIdSchema = z.guid().optional().catch(undefined);

/** The query of a list page. An invalid value counts as absent. */
export const listQuerySchema = z.object({
  page: z.coerce.number().int().min(1).max(100_000).catch(1),
  search: searchSchema.catch(undefined),
  from: dateSchema.optional().catch(undefined),
  to: dateSchema.optional().catch(undefined),
});

export type ListQuery = z.infer<typeof listQuerySchema>;

/** `url` with `changes` applied to its query. An undefined value removes the parameter. */
export function buildUrl(
  url: string,
  changes: Record<string, string | number | undefined>,
): string {
  const { pathname, searchParams } = new URL(url, 'http://localhost');
  for (const [name, value] of Object.entries(changes)) {
    if (value === undefined) searchParams.delete(name);
    else searchParams.set(name, String(value));
  }
  return searchParams.size > 0 ? `${pathname}?${searchParams}` : pathname;
}

export function getIdParameter(request: FastifyRequest, name = 'id'): string {
  const { data } = z.object({ [name]: z.guid() }).safeParse(request.params);
  if (!data) throw new HttpError(404, `path parameter ${name} must be a UUID`);
  return data[name];
}
