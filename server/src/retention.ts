import type { FastifyBaseLogger } from 'fastify';
import { type Context, runWithEditingLock } from './context';
import { saveTemplate } from './gallery/gallery';

const RETENTION_INTERVAL_MS = 3_600_000;
const IMPORT_RESULT_RETENTION_DAYS = 7;

function computeCutoff(retentionDays: number): Date {
  return new Date(Date.now() - retentionDays * 86_400_000);
}

/** A capture that awaits a review or a decision keeps its picture. */
async function deleteExpiredCaptures({ database, settings }: Context): Promise<void> {
  const reviewedEventIds = database
    .selectFrom('reviewItems')
    .select('eventId')
    .where('resolvedAt', 'is', null);
  const undecidedEventIds = database
    .selectFrom('events')
    .select('id')
    .where('decision', '=', 'pending')
    .where('isVoid', '=', false);
  await database
    .deleteFrom('eventFaces')
    .where('createdAt', '<', computeCutoff(settings.captureRetentionDays))
    .where('eventId', 'not in', reviewedEventIds)
    .where('eventId', 'not in', undecidedEventIds)
    .execute();
}

async function deleteExpiredGuestTemplates({ database, settings }: Context): Promise<void> {
  const guests = await database
    .selectFrom('templates')
    .select(['personId as id', 'subjectType'])
    .where('subjectType', '=', 'guest')
    .where('embedding', 'is not', null)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('events')
            .whereRef('events.personId', '=', 'templates.personId')
            .where('receivedAt', '>=', computeCutoff(settings.guestRetentionDays)),
        ),
      ),
    )
    .execute();
  for (const guest of guests) await saveTemplate(database, guest, null);
}

async function applyRetention(context: Context): Promise<void> {
  const { database } = context;
  await deleteExpiredCaptures(context);
  await runWithEditingLock(context, deleteExpiredGuestTemplates);
  await database.deleteFrom('userSessions').where('expiresAt', '<', new Date()).execute();
  await database
    .deleteFrom('imports')
    .where('updatedAt', '<', computeCutoff(IMPORT_RESULT_RETENTION_DAYS))
    .execute();
}

/** Deletes expired data now and every hour. Returns a function that stops the schedule. */
export function scheduleRetention(context: Context, log: FastifyBaseLogger): () => Promise<void> {
  const startRun = (): Promise<void> =>
    applyRetention(context).catch(error => log.error({ err: error }, 'retention failed'));
  let currentRun = startRun();
  const timer = setInterval(() => (currentRun = startRun()), RETENTION_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return currentRun;
  };
}
