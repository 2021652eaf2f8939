import { randomUUID } from 'node:crypto';
import type { Selectable } from 'kysely';
import { z } from 'zod';
import { insertIfAbsent } from '../database/insert-if-absent';
import type { Database, KiosksTable } from '../database/schema';
import { nameSchema } from '../fields';
import { hashCameraCode } from './camera-code';

const LAST_SEEN_RESOLUTION_MS = 30_000;

/** A form supplies `id`, so that submitting it twice creates one kiosk. */
export const newKioskSchema = z.object({
  id: z.guid().default(() => randomUUID()),
  name: nameSchema,
});

export type Kiosk = Selectable<KiosksTable>;

/** Returns false when a kiosk already has this id or camera code. */
export async function createKiosk(
  database: Database,
  kiosk: z.infer<typeof newKioskSchema>,
  cameraCode: string,
): Promise<boolean> {
  return insertIfAbsent(database, 'kiosks', { ...kiosk, codeHash: hashCameraCode(cameraCode) });
}

export function findKiosk(database: Database, cameraCode: string): Promise<Kiosk | undefined> {
  return database
    .selectFrom('kiosks')
    .selectAll()
    .where('codeHash', '=', hashCameraCode(cameraCode))
    .executeTakeFirst();
}

export function listKiosks(database: Database): Promise<Kiosk[]> {
  return database
    .selectFrom('kiosks')
    .selectAll()
    .orderBy('revokedAt', order => order.desc().nullsFirst())
    .orderBy('name')
    .execute();
}

export async function recordKioskContact(database: Database, kiosk: Kiosk): Promise<void> {
  if (Date.now() - (kiosk.lastSeenAt?.getTime() ?? 0) < LAST_SEEN_RESOLUTION_MS) return;
  await database
    .updateTable('kiosks')
    .set({ lastSeenAt: new Date() })
    .where('id', '=', kiosk.id)
    .execute();
}

export async function revokeKiosk(database: Database, id: string): Promise<void> {
  await database
    .updateTable('kiosks')
    .set({ revokedAt: new Date() })
    .where('id', '=', id)
    .where('revokedAt', 'is', null)
    .execute();
}
