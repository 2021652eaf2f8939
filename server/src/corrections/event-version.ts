import { z } from 'zod';

/** A form value that names an event and the version of it that the reviewer saw. */
export const eventVersionSchema = z.codec(
  z.string(),
  z.object({ id: z.guid(), version: z.number().int() }),
  {
    decode: text => ({ id: text.split(':')[0], version: Number(text.split(':')[1]) }),
    encode: ({ id, version }) => `${id}:${version}`,
  },
);

export type EventVersion = z.infer<typeof eventVersionSchema>;
