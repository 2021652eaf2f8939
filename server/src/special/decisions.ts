import { type Context, runWithEditingLock } from '../context';
import { type Author, applyChange, getUnchangedEvent } from '../corrections/event-changes';
import type { EventVersion } from '../corrections/event-version';
import type { Decision } from '../database/schema';
import { RefusalError, getRefusalMessage } from '../errors';

interface DecisionResult {
  decidedCount: number;
  refusals: string[];
}

async function decideEvent(
  transaction: Context,
  target: EventVersion,
  decision: Decision,
  author: Author,
): Promise<void> {
  const event = await getUnchangedEvent(transaction.database, target);
  if (!event.isSpecial) throw new RefusalError('Only special timekeeping takes a decision.');
  if (decision === 'approved' && !event.personId) {
    throw new RefusalError(
      'An event was not recognised. Assign it to a person before approving it.',
    );
  }
  if (event.decision === decision) return;
  await applyChange(transaction, event, { action: decision, decision }, author);
}

/** Decides each event on its own, so that one which a colleague has just decided holds up no other. */
export async function decideEvents(
  context: Context,
  targets: EventVersion[],
  decision: Decision,
  author: Author,
): Promise<DecisionResult> {
  const refusals = [];
  for (const target of targets) {
    try {
      await runWithEditingLock(context, transaction =>
        decideEvent(transaction, target, decision, author),
      );
    } catch (error) {
      refusals.push(getRefusalMessage(error));
    }
  }
  return { decidedCount: targets.length - refusals.length, refusals };
}
