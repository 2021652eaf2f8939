import {
  attendanceReplySchema,
  formatScore,
  listThresholds,
  meetsThreshold,
  snapThreshold,
} from '@lintel/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { saveConfigChanges } from '../../src/redux';
import { getEventOutcome } from '../../src/services/capture';
import { applyAttendanceReply } from '../../src/services/outbox/recognition';
import {
  collectEvidence,
  countRefusedCaptures,
  describeFrequency,
  suggestThreshold,
  wouldPrevent,
} from '../../src/services/threshold';
import { startTestKiosk, useFakeClock } from './support/test-kiosk';

fc.configureGlobal({ seed: 915, numRuns: 500 });
useFakeClock();

const thresholds = fc.constantFrom(...listThresholds());
const scoresAtThresholds = fc
  .tuple(thresholds, fc.constantFrom(-1e-12, 0, 1e-12))
  .map(([value, offset]) => value + offset);
const scores = fc.oneof(
  fc.nat(1e6).map(value => value / 1e6),
  scoresAtThresholds,
);

function replayEvent(matchScore, recognitionThreshold) {
  const reply = attendanceReplySchema.parse({
    serverEventId: 1,
    serverTime: '2027-03-01T08:00:00+07:00',
    matchedPersonId: 7,
    matchedName: 'Ada',
    resolvedDirection: 'in',
    matchScore,
  });
  const event = {
    kind: 'event',
    status: 'sent',
    subjectType: 'employee',
    direction: 'auto',
    recognitionThreshold,
  };
  return applyAttendanceReply(event, reply);
}

const isRefused = (score, threshold) =>
  getEventOutcome(replayEvent(score, threshold)).kind === 'not_recognised';

test('all 99 values step, store and display exactly, and each change is listed', async () => {
  const kiosk = await startTestKiosk();
  let threshold = 0.5;
  for (let thousandths = 500; thousandths <= 990; thousandths += 5) {
    await kiosk.store.dispatch(saveConfigChanges({ recognitionThreshold: threshold }));
    await kiosk.restart();
    const stored = kiosk.getState().config.recognitionThreshold;
    expect([stored, formatScore(stored)]).toEqual([Number(`0.${thousandths}`), `0.${thousandths}`]);
    threshold = snapThreshold(stored + 0.005);
  }
  const { thresholdChanges } = kiosk.getState().config;
  expect(thresholdChanges).toHaveLength(99);
  expect(thresholdChanges[0]).toMatchObject({ oldValue: 0.985, newValue: 0.99 });
});

test('a score equal to the threshold matches; below it the name is not stored', () => {
  expect(replayEvent(0.915, 0.915)).toMatchObject({ matchedName: 'Ada', matchedPersonId: '7' });
  expect(JSON.stringify(replayEvent(0.9149, 0.915))).not.toContain('Ada');
});

test.each([undefined, null, NaN, -0.2, 1.01, 95, Infinity, '0.99'])(
  'matchScore %s never shows a match',
  score => {
    expect(isRefused(score, 0.5)).toBe(true);
  },
);

test('a displayed score is on the same side of the threshold as the score', () => {
  fc.assert(
    fc.property(scores, thresholds, (score, threshold) => {
      expect(Number(formatScore(score)) >= threshold).toBe(meetsThreshold(score, threshold));
    }),
  );
});

test('raising the threshold never accepts a face that was refused', () => {
  fc.assert(
    fc.property(scores, thresholds, thresholds, (score, first, second) => {
      fc.pre(isRefused(score, Math.min(first, second)));
      expect(isRefused(score, Math.max(first, second))).toBe(true);
    }),
  );
});

test("the preview's count equals a replay of the events", () => {
  fc.assert(
    fc.property(
      fc.array(scores, { maxLength: 100, size: 'max' }),
      thresholds,
      (eventScores, threshold) => {
        const evidence = collectEvidence(eventScores.map(score => replayEvent(score, 0.915)));
        expect(countRefusedCaptures(evidence, threshold)).toBe(
          eventScores.filter(score => isRefused(score, threshold)).length,
        );
      },
    ),
  );
});

describe('reports', () => {
  const collectReported = (type, ...reportedScores) =>
    reportedScores.flatMap(score => [
      { kind: 'report', type, eventId: `${score}` },
      { ...replayEvent(score, 0.915), id: `${score}` },
    ]);

  test('say which errors a value would have prevented', () => {
    const { reportedCaptures } = collectEvidence([
      ...collectReported('wrong_person', 0.93),
      ...collectReported('not_recognised', 0.9),
    ]);
    const listPrevented = threshold =>
      reportedCaptures.map(capture => wouldPrevent(capture, threshold));
    expect([0.9, 0.93, 0.935].map(listPrevented)).toEqual([
      [false, true],
      [false, false],
      [true, false],
    ]);
  });

  test.each([
    ['nothing from four', collectReported('wrong_person', 0.92, 0.921, 0.922, 0.923), null],
    [
      'the least value above wrong matches',
      collectReported('wrong_person', 0.92, 0.921, 0.922, 0.923, 0.94),
      0.945,
    ],
    [
      'a lower value for near misses',
      collectReported('not_recognised', 0.3, 0.891, 0.9, 0.905, 0.91),
      0.89,
    ],
    [
      'no value below the relaxed preset',
      collectReported('not_recognised', 0.6, 0.61, 0.62, 0.7, 0.8),
      0.915,
    ],
    [
      'safety first',
      [
        ...collectReported('not_recognised', 0.9, 0.901, 0.902, 0.903),
        ...collectReported('wrong_person', 0.92),
      ],
      0.925,
    ],
  ])('suggest %s', (_name, records, expected) => {
    expect(suggestThreshold(collectEvidence(records), 0.915)).toBe(expected);
  });
});

test.each([
  [0, 992, { kind: 'fewerThan', value: 990 }],
  [3, 992, { kind: 'oneIn', value: 330 }],
  [70, 768, { kind: 'oneIn', value: 11 }],
  [338, 768, { kind: 'perHundred', value: 44 }],
])('%i errors in %i trials are worded as %o', (errorCount, trialCount, expected) => {
  expect(describeFrequency(errorCount, trialCount)).toEqual(expected);
});
