import type { Context } from '../context';
import type { Database } from '../database/schema';
import { RefusalError } from '../errors';
import { decodeEmbedding } from '../gallery/embedding-codec';
import { computeSha256 } from '../hashing';
import type { Face } from '../photos/photo-analyzer';
import { removePhoto } from './enrollment';

/** A kiosk capture as an enrollment photo. The kiosk has already checked its quality. */
export async function getCapturedFace(database: Database, eventId: string): Promise<Face> {
  const face = await database
    .selectFrom('eventFaces')
    .select(['image', 'embedding'])
    .where('eventId', '=', eventId)
    .executeTakeFirstOrThrow(
      () => new RefusalError('The picture of this capture has been deleted.'),
    );
  return {
    ...face,
    embedding: decodeEmbedding(face.embedding),
    sourceHash: computeSha256(eventId),
  };
}

/** Removes the capture from the employee's photos, if it was added to them. */
export async function withdrawCapture(
  context: Context,
  employeeId: string,
  eventId: string,
): Promise<void> {
  const photo = await context.database
    .selectFrom('enrollmentPhotos')
    .select('id')
    .where('personId', '=', employeeId)
    .where('sourceHash', '=', computeSha256(eventId))
    .executeTakeFirst();
  if (photo) await removePhoto(context, employeeId, photo.id);
}
