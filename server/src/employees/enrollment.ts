import { EMBEDDING_MODEL_ID, fuseEmbeddings } from '@lintel/vision';
import { type Context, runWithEditingLock } from '../context';
import type { Database } from '../database/schema';
import { RefusalError } from '../errors';
import { decodeEmbedding, encodeEmbedding } from '../gallery/embedding-codec';
import { saveTemplate } from '../gallery/gallery';
import { toLocalDate } from '../local-time';
import type { Face } from '../photos/photo-analyzer';
import { type EmployeeDetails, findOrCreateEmployee, getEmployee } from './employees';
import { findOtherOwnerId, isSamePerson } from './enrollment-rules';

type StoredFace = Omit<Face, 'image'>;

export async function listFaces(database: Database, employeeId: string): Promise<StoredFace[]> {
  const photos = await database
    .selectFrom('enrollmentPhotos')
    .select(['embedding', 'sourceHash'])
    .where('personId', '=', employeeId)
    .execute();
  return photos.map(photo => ({ ...photo, embedding: decodeEmbedding(photo.embedding) }));
}

async function assertFaceIsFree(
  { database, gallery }: Context,
  employeeId: string,
  face: StoredFace,
  fieldName?: string,
): Promise<void> {
  const indexes = await gallery.loadIndexes(database);
  const ownerId = findOtherOwnerId(indexes.employee, face.embedding, employeeId);
  if (!ownerId) return;
  const { name, code } = await getEmployee(database, ownerId);
  throw new RefusalError(`This face is already enrolled as ${name} (${code}).`, fieldName);
}

/** An employee has a template while they are active and have a photo. */
async function rebuildTemplate(transaction: Database, id: string): Promise<void> {
  const { isActive } = await getEmployee(transaction, id);
  const embeddings = (await listFaces(transaction, id)).map(face => face.embedding);
  const template =
    isActive && embeddings.length > 0 ? new Float32Array(fuseEmbeddings(embeddings)) : null;
  await saveTemplate(transaction, { id, subjectType: 'employee' }, template);
}

async function recordConsent(
  { database, settings }: Context,
  employeeId: string,
  consentDate: string | undefined,
): Promise<void> {
  const today = toLocalDate(new Date(), settings.timeZone);
  await database
    .updateTable('people')
    .set(({ fn, val }) => ({
      consentDate: consentDate ?? fn.coalesce('consentDate', val(today)),
      faceDataDeletedAt: null,
    }))
    .where('id', '=', employeeId)
    .execute();
}

/** Returns false for a photo that the employee already has. */
async function insertFace(context: Context, employeeId: string, face: Face): Promise<boolean> {
  const ownFaces = await listFaces(context.database, employeeId);
  if (ownFaces.some(({ sourceHash }) => sourceHash.equals(face.sourceHash))) return false;
  await assertFaceIsFree(context, employeeId, face, 'photos');
  const ownEmbeddings = ownFaces.map(({ embedding }) => embedding);
  if (!isSamePerson(face.embedding, ownEmbeddings)) {
    throw new RefusalError("This face does not match the employee's other photos.", 'photos');
  }
  await context.database
    .insertInto('enrollmentPhotos')
    .values({
      ...face,
      personId: employeeId,
      embedding: encodeEmbedding(face.embedding),
      embeddingModel: EMBEDDING_MODEL_ID,
    })
    .execute();
  return true;
}

/** Adds all of `faces` or none. `consentDate` defaults to the recorded date, or else today. */
export function enrollFaces(
  context: Context,
  employeeId: string,
  faces: Face[],
  consentDate?: string,
): Promise<void> {
  return runWithEditingLock(context, async transaction => {
    let addedCount = 0;
    for (const face of faces) if (await insertFace(transaction, employeeId, face)) addedCount++;
    if (addedCount === 0) return;
    await recordConsent(transaction, employeeId, consentDate);
    await rebuildTemplate(transaction.database, employeeId);
  });
}

/** Creates the employee if the code is new, and returns their id. */
export function enrollEmployee(
  context: Context,
  details: EmployeeDetails,
  faces: Face[],
  consentDate?: string,
): Promise<string> {
  return runWithEditingLock(context, async transaction => {
    const { id } = await findOrCreateEmployee(transaction.database, details);
    await enrollFaces(transaction, id, faces, consentDate);
    return id;
  });
}

export function removePhoto(context: Context, employeeId: string, photoId: string): Promise<void> {
  return runWithEditingLock(context, async ({ database }) => {
    await database
      .deleteFrom('enrollmentPhotos')
      .where('id', '=', photoId)
      .where('personId', '=', employeeId)
      .execute();
    await rebuildTemplate(database, employeeId);
  });
}

export function setEmployeeActive(context: Context, id: string, isActive: boolean): Promise<void> {
  return runWithEditingLock(context, async transaction => {
    const { database } = transaction;
    // The face may have been enrolled under another code while this employee was inactive.
    const faces = isActive ? await listFaces(database, id) : [];
    for (const face of faces) await assertFaceIsFree(transaction, id, face);
    await database.updateTable('people').set({ isActive }).where('id', '=', id).execute();
    await rebuildTemplate(database, id);
  });
}
