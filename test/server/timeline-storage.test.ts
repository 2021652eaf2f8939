import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { getEvent } from '../../server/src/attendance/event-queries';
import { resolveTimeline } from '../../server/src/attendance/resolve-timeline';
import { selectTimeline } from '../../server/src/attendance/update-timeline';
import { type Context, closeContext, openContext } from '../../server/src/context';
import { addManualEntry, correctEvent } from '../../server/src/corrections/corrections';
import { enrollEmployee } from '../../server/src/employees/enrollment';
import { parseSettings } from '../../server/src/settings';
import { createTestDatabase } from '../support/database';

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'entered',
    'entered',
    'entered',
    'assigned',
    'retimed',
    'voided',
    'restored',
  ),
  eventIndex: fc.nat(20),
  personIndex: fc.nat(1),
  direction: fc.constantFrom('auto', 'auto', 'in', 'out'),
  occurredAt: fc
    .tuple(fc.nat(6), fc.nat(2))
    .map(([slot, minutes]) => new Date(Date.UTC(2025, 0, 1, 5 * slot, minutes))),
});

async function expectStoredTimelineToBeResolved({ database, settings }: Context, personId: string) {
  const storedEvents = await selectTimeline(database, personId)
    .select('isUnpaired')
    .orderBy('occurredAt')
    .orderBy('id')
    .execute();
  const resolvedEvents = resolveTimeline(storedEvents, settings);
  const countDirections = (shiftId: string) =>
    new Set(
      resolvedEvents
        .filter(event => event.shiftId === shiftId)
        .map(event => event.resolvedDirection),
    ).size;
  expect(storedEvents).toEqual(
    resolvedEvents.map(event => ({ ...event, isUnpaired: countDirections(event.id) === 1 })),
  );
}

test('after any sequence of corrections, the stored timelines equal a resolution from scratch', async () => {
  const database = await createTestDatabase();
  const context = await openContext(
    parseSettings({ DATABASE_URL: database.url, TIME_ZONE: 'UTC' }),
  );
  onTestFinished(() => closeContext(context).then(database.drop));

  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 12, maxLength: 20 }),
    async steps => {
      const personIds = await Promise.all(
        [0, 1].map(() => enrollEmployee(context, { code: randomUUID(), name: 'Ada' }, [])),
      );
      const eventIds: string[] = [];
      const author = { userEmail: 'ann@example.com' };
      for (const { action, eventIndex, personIndex, direction, occurredAt } of steps) {
        const personId = personIds[personIndex];
        if (action === 'entered' || eventIds.length === 0) {
          eventIds.unshift(randomUUID());
          await addManualEntry(
            context,
            { id: eventIds[0], personId, occurredAt, direction },
            author,
          );
        } else {
          const event = await getEvent(context.database, eventIds[eventIndex % eventIds.length]);
          const values = {
            assigned: { personId },
            retimed: { occurredAt },
            voided: { isVoid: true },
            restored: { isVoid: false },
          };
          await correctEvent(context, { ...event, ...author }, { action, ...values[action] });
        }
      }
      for (const personId of personIds) await expectStoredTimelineToBeResolved(context, personId);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 12 });
});
