import fc from 'fast-check';
import { DateTime } from 'luxon';
import { describe, expect, test } from 'vitest';
import { resolveTimeline } from '../../server/src/attendance/resolve-timeline';
import { computeDailyHours } from '../../server/src/hours/daily-hours';
import { parsePastLocalTime, toLocalTimestamp, toTimeRange } from '../../server/src/local-time';
import { predictDeclineEffect } from '../../server/src/special/decline-effect';

const POLICY = { timeZone: 'Europe/Berlin', minEventIntervalSec: 120 };

function parseTime(text: string) {
  return DateTime.fromISO(`2025-03-${text}`, { zone: POLICY.timeZone }).toJSDate();
}

/** Each description is a day and time in March 2025, followed by flags. */
function resolveDescriptions(descriptions: string[]) {
  const events = descriptions.map((description, index) => {
    const [time, ...flags] = description.split(' ');
    return {
      id: `event-${index}`,
      occurredAt: parseTime(time),
      direction: (['in', 'out'] as const).find(flag => flags.includes(flag)) ?? ('auto' as const),
      isSpecial: flags.includes('special'),
      isManualEntry: flags.includes('entry'),
      isExcluded: flags.includes('excluded'),
    };
  });
  return resolveTimeline(events, POLICY);
}

describe('resolveTimeline', () => {
  test.each([
    ['alternates', ['10T08:00', '10T12:00', '10T13:00', '10T17:00'], 'in out in out'],
    ['checks out just under 16 h', ['10T06:00', '10T21:59:59'], 'in out'],
    ['checks in at 16 h', ['10T06:00', '10T22:00'], 'in in'],
    ['checks out just under 13 h across 04:00', ['10T19:00', '11T07:59:59'], 'in out'],
    ['checks in at 13 h across 04:00', ['10T19:00', '11T08:00'], 'in in'],
    ['allows 16 h across midnight', ['10T12:30', '11T03:59'], 'in out'],
    ['recovers from a missed check-in', ['10T17:30', '11T08:00', '11T17:00'], 'in in out'],
    ['recovers from a missed check-out', ['10T08:00', '11T08:00', '11T17:00'], 'in in out'],
    ['measures elapsed time when the clocks go forward', ['29T19:00', '30T08:30'], 'in out'],
    [
      'measures the interval from the counted event',
      ['10T08:00', '10T08:01:59', '10T08:02'],
      'in duplicate out',
    ],
    ['marks a repeated manual direction', ['10T08:00', '10T08:01 in'], 'in duplicate'],
    ['counts the opposite manual direction', ['10T08:00', '10T08:01 out'], 'in out'],
    [
      'never changes a manual direction',
      ['10T08:00 out', '10T09:00 out', '10T10:00 in', '10T11:00 in'],
      'out out in in',
    ],
    [
      'keeps the direction for a special event in the interval',
      ['10T08:00', '10T08:01 special', '10T17:00'],
      'in in out',
    ],
    ['skips an excluded event', ['10T08:00', '10T12:00 excluded', '10T17:00'], 'in null out'],
  ])('%s', (_name, descriptions, expected) => {
    const outcomes = resolveDescriptions(descriptions).map(event =>
      event.isDuplicate ? 'duplicate' : String(event.resolvedDirection),
    );
    expect(outcomes.join(' ')).toBe(expected);
  });

  test.each([
    ['joins a special repeat to its shift', ['10T08:00', '10T08:01 special', '10T17:00'], 1],
    ['does not pair a check-out tapped the next morning', ['10T09:00', '11T08:30 out'], 2],
    ['pairs a manual entry within 24 h', ['10T09:00', '11T08:30 out entry'], 1],
    ['does not pair a manual entry after 24 h', ['10T09:00', '11T17:00 out entry'], 2],
  ])('%s', (_name, descriptions, expectedShiftCount) => {
    expect(new Set(resolveDescriptions(descriptions).map(event => event.shiftId)).size).toBe(
      expectedShiftCount,
    );
  });

  test('gives the same result in any order, and from any counted event on', () => {
    const eventArbitrary = fc.record({
      id: fc.uuid(),
      occurredAt: fc
        .tuple(fc.nat(40), fc.nat(3))
        .map(([hours, minutes]) => new Date(Date.UTC(2025, 2, 29, hours, minutes))),
      direction: fc.constantFrom('auto', 'auto', 'in', 'out'),
      isSpecial: fc.boolean(),
      isManualEntry: fc.boolean(),
      isExcluded: fc.constantFrom(false, false, true),
    });
    const eventsArbitrary = fc.uniqueArray(eventArbitrary, { selector: event => event.id });
    const property = fc.property(eventsArbitrary, fc.nat(8), (events, index) => {
      const expected = resolveTimeline(events, POLICY);
      expect(resolveTimeline(events.toReversed(), POLICY)).toEqual(expected);
      const precedingEvent = expected.slice(0, index).findLast(event => event.shiftId);
      expect(resolveTimeline(expected.slice(index), POLICY, precedingEvent)).toEqual(
        expected.slice(index),
      );
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('predictDeclineEffect', () => {
  test.each([
    [['10T08:00', '10T21:00 special'], { kind: 'removes_check_out' }],
    [
      ['10T08:00', '10T12:00 special', '10T17:00'],
      { kind: 'changes_event', changedEvent: { id: 'event-2', resolvedDirection: 'out' } },
    ],
  ])('names the effect on %j', (descriptions, expected) => {
    expect(
      predictDeclineEffect('event-1', resolveDescriptions(descriptions), POLICY),
    ).toMatchObject(expected);
  });

  test('finds none for a special repeat of a check-in', () => {
    const events = resolveDescriptions(['10T08:00', '10T08:01 special', '10T17:00']);
    expect(predictDeclineEffect('event-1', events, POLICY)).toBeUndefined();
  });
});

describe('when the clocks change', () => {
  test('a night shift counts the elapsed time, on its first day', () => {
    const shift = {
      id: 'shift',
      personId: 'person',
      code: 'E1',
      name: 'Ada',
      startedAt: parseTime('29T22:00'),
      hasCheckIn: true,
      checkedOutAt: parseTime('30T06:00'),
    };
    expect(computeDailyHours([shift], new Date(), POLICY.timeZone)).toMatchObject([
      { date: '2025-03-29', workedMinutes: 420, states: ['complete'] },
    ]);
  });

  test('local times and day limits follow', () => {
    expect(toLocalTimestamp(new Date('2025-03-30T00:59:59Z'), POLICY.timeZone)).toBe(
      '2025-03-30 01:59:59',
    );
    expect(toLocalTimestamp(new Date('2025-03-30T01:00:00Z'), POLICY.timeZone)).toBe(
      '2025-03-30 03:00:00',
    );
    expect(toTimeRange({ from: '2025-03-30', to: '2025-03-30' }, POLICY.timeZone)).toEqual({
      start: new Date('2025-03-29T23:00:00Z'),
      end: new Date('2025-03-30T22:00:00Z'),
    });
  });

  test('a typed time that is skipped is refused, and one that repeats is the first', () => {
    expect(() =>
      parsePastLocalTime({ date: '2025-03-30', time: '02:30' }, POLICY.timeZone),
    ).toThrow('skip');
    expect(parsePastLocalTime({ date: '2024-10-27', time: '02:30' }, POLICY.timeZone)).toEqual(
      new Date('2024-10-27T00:30:00Z'),
    );
  });
});
