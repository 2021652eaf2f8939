import type { Context } from '../context';
import { acquireEditingLock } from '../database/locks';
import { decideMatch, getGuestThreshold } from '../gallery/match-rules';
import { createGuest } from '../guests/guests';

export interface Identification {
  personId: string | null;
  matchScore: number;
  /** The threshold that was applied. */
  threshold: number;
  /** The employees whom the face matches. */
  employeeIds: string[];
  isNewGuest: boolean;
}

export async function identifyEmployee(
  { database, gallery }: Context,
  probe: Float32Array,
  threshold: number,
): Promise<Identification> {
  const indexes = await gallery.loadIndexes(database);
  const { matchScore, personIds } = decideMatch(indexes.employee.findNearest(probe), threshold);
  const personId = personIds.length === 1 ? personIds[0] : null;
  return { personId, matchScore, threshold, employeeIds: personIds, isNewGuest: false };
}

/** Creates a guest for an unknown face. The lock keeps two kiosks from creating the same one. */
export async function identifyGuest(
  { database, gallery }: Context,
  probe: Float32Array,
  recognitionThreshold: number,
): Promise<Identification> {
  await acquireEditingLock(database);
  const indexes = await gallery.loadIndexes(database);
  const threshold = getGuestThreshold(recognitionThreshold);
  const { matchScore, personIds } = decideMatch(indexes.guest.findNearest(probe), threshold);
  const employeeMatch = decideMatch(indexes.employee.findNearest(probe), recognitionThreshold);
  const isNewGuest = personIds.length === 0;
  // Two guests who score alike are nearly always one visitor, so the better one is taken.
  const personId = isNewGuest ? await createGuest(database, probe) : personIds[0];
  return { personId, matchScore, threshold, employeeIds: employeeMatch.personIds, isNewGuest };
}
