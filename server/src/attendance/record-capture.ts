import type { AttendanceReply, AttendanceRequest } from '@lintel/contract';
import { type Context, runInTransaction } from '../context';
import { insertIfAbsent } from '../database/insert-if-absent';
import { acquireTimelineLock } from '../database/locks';
import type { Database } from '../database/schema';
import { RefusalError } from '../errors';
import { encodeEmbedding } from '../gallery/embedding-codec';
import { addReviewItem } from '../review/review-items';
import { type CaptureTimes, listFindings } from '../review/review-rules';
import { getStoredName } from './event-queries';
import { type Identification, identifyEmployee, identifyGuest } from './identify-subject';
import { updateTimeline } from './update-timeline';

export interface Capture
  extends Omit<AttendanceRequest, keyof CaptureTimes | 'embedding'>, CaptureTimes {
  kioskId: string;
  face: Buffer;
  embedding: Float32Array;
}

const NO_MATCH = { matchedPersonId: null, matchedName: null, resolvedDirection: null };

/** The first reply to the event `id`, if the event is already stored. */
async function replayReply(database: Database, id: string): Promise<AttendanceReply | undefined> {
  const event = await database
    .selectFrom('events')
    .select(['reply', 'status', 'isSpecial'])
    .where('id', '=', id)
    .executeTakeFirst();
  // A kiosk repeats a request after showing "Saved offline", so the person never saw the refusal.
  if (event?.status === 'unrecognised' && !event.isSpecial) {
    await addReviewItem(database, { eventId: id, kind: 'unmatched_offline' });
  }
  return event?.reply ?? undefined;
}

/** Returns false when a concurrent request has stored the same id. */
async function insertCapture(
  database: Database,
  capture: Capture,
  { personId, matchScore, threshold, employeeIds }: Identification,
): Promise<boolean> {
  const { face, embedding, embeddingModel, specialReason, specialNote, ...columns } = capture;
  const event = {
    ...columns,
    ...(capture.isSpecial && { specialReason, specialNote, decision: 'pending' as const }),
    recognitionThreshold: threshold,
    matchScore,
    matchedPersonId: personId,
    personId,
    occurredAt: capture.capturedAt,
  };
  if (!(await insertIfAbsent(database, 'events', event))) return false;
  await database
    .insertInto('eventFaces')
    .values({ eventId: event.id, image: face, embedding: encodeEmbedding(embedding) })
    .execute();
  for (const finding of listFindings(event, employeeIds)) {
    await addReviewItem(database, { eventId: event.id, ...finding });
  }
  return true;
}

/** Adds the stored capture to the person's timeline and returns the reply's fields about them. */
async function addToTimeline(
  context: Context,
  capture: Capture,
  personId: string,
  isNewGuest: boolean,
): Promise<Partial<AttendanceReply>> {
  const events = await updateTimeline(context, personId, capture.capturedAt);
  const event = events.find(({ id }) => id === capture.id);
  return {
    matchedPersonId: isNewGuest ? null : personId,
    matchedName: await getStoredName(context.database, personId),
    resolvedDirection: event?.resolvedDirection,
    isDuplicate: event?.isDuplicate,
    ...(capture.subjectType === 'guest' && { guestId: personId, isNewGuest }),
  };
}

async function storeCapture(
  context: Context,
  capture: Capture,
): Promise<AttendanceReply | undefined> {
  const { database } = context;
  const identifySubject = capture.subjectType === 'guest' ? identifyGuest : identifyEmployee;
  const subject = await identifySubject(context, capture.embedding, capture.recognitionThreshold);
  const { personId, matchScore, isNewGuest } = subject;
  if (personId) await acquireTimelineLock(database, personId);
  if (!(await insertCapture(database, capture, subject))) return replayReply(database, capture.id);
  const reply = {
    serverEventId: capture.id,
    serverTime: capture.receivedAt.toISOString(),
    matchScore,
    ...(personId ? await addToTimeline(context, capture, personId, isNewGuest) : NO_MATCH),
  };
  await database
    .updateTable('events')
    .set({ reply: JSON.stringify(reply) })
    .where('id', '=', capture.id)
    .execute();
  return reply;
}

/** Stores a capture exactly once. The reply is returned only after the commit. */
export async function recordCapture(context: Context, capture: Capture): Promise<AttendanceReply> {
  const reply =
    (await replayReply(context.database, capture.id)) ??
    (await runInTransaction(context, transaction => storeCapture(transaction, capture)));
  if (!reply) throw new RefusalError(`id: ${capture.id} belongs to a manual entry`);
  return reply;
}
