import type { GuestEditRequest } from '@lintel/contract';
import { z } from 'zod';
import { insertIfAbsent } from '../database/insert-if-absent';
import type { Database } from '../database/schema';
import { RefusalError } from '../errors';
import { saveTemplate } from '../gallery/gallery';
import { assertEventExists } from '../review/review-items';
import { toSearchText } from '../search-text';

export async function createGuest(transaction: Database, template: Float32Array): Promise<string> {
  const guest = await transaction
    .insertInto('people')
    .values({ subjectType: 'guest' })
    .returning(['id', 'subjectType'])
    .executeTakeFirstOrThrow();
  await saveTemplate(transaction, guest, template);
  return guest.id;
}

async function getGuestCompany(database: Database, guestId: string): Promise<string | null> {
  const guest =
    z.guid().safeParse(guestId).success &&
    (await database
      .selectFrom('people')
      .select('company')
      .where('id', '=', guestId)
      .where('subjectType', '=', 'guest')
      .executeTakeFirst());
  if (!guest) throw new RefusalError(`guestId: no guest has the id ${guestId}`);
  return guest.company;
}

/** A blank or omitted field keeps its value. An edit whose `id` was applied before is ignored. */
export function editGuest(
  database: Database,
  guestId: string,
  { id, eventId, fullName, ...details }: GuestEditRequest,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    const company = await getGuestCompany(transaction, guestId);
    if (eventId) await assertEventExists(transaction, eventId);
    if (id && !(await insertIfAbsent(transaction, 'guestEdits', { id, guestId }))) return;
    await transaction
      .updateTable('people')
      .set({
        ...Object.fromEntries(Object.entries(details).filter(([, value]) => value)),
        name: fullName,
        searchText: toSearchText(fullName, details.company || company),
      })
      .where('id', '=', guestId)
      .execute();
  });
}
