import { type Context, runWithEditingLock } from '../context';
import { saveTemplate } from './gallery';

/** Removes a person's photos, capture pictures, embeddings and template. Their events stay. */
export function deleteFaceData(context: Context, personId: string): Promise<void> {
  return runWithEditingLock(context, async ({ database }) => {
    const person = await database
      .updateTable('people')
      .set({ consentDate: null, faceDataDeletedAt: new Date() })
      .where('id', '=', personId)
      .returning(['id', 'subjectType'])
      .executeTakeFirstOrThrow();
    const eventIds = database.selectFrom('events').select('id').where('personId', '=', personId);
    await database.deleteFrom('eventFaces').where('eventId', 'in', eventIds).execute();
    await database.deleteFrom('enrollmentPhotos').where('personId', '=', personId).execute();
    await saveTemplate(database, person, null);
  });
}
