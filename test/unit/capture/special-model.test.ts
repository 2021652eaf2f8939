// Runs seeded command sequences against the kiosk and against a model that knows only one thing:
// which arming, if any, is in force.
import { expect, test } from 'vitest';
import { startKioskWithCamera } from '../support/scripted-pipeline';
import { createRandom } from '../support/seeded-random';
import { OFFLINE, advanceTime, shiftWallClock, useFakeClock } from '../support/test-kiosk';

const SEQUENCE_COUNT = 100;
const COMMAND_COUNT = 40;

useFakeClock();

async function runSequence(seed) {
  const random = createRandom(seed);
  const kiosk = await startKioskWithCamera();
  const model = { arming: null, armingCount: 0, expectedNotes: [] };

  kiosk.onAnalysis = ({ outcome }) => {
    if (outcome?.kind !== 'live' || !(performance.now() < model.arming?.expiresAtMs)) return;
    model.expectedNotes.push(model.arming.note);
    model.arming = null;
  };

  const showFor = (name, maxMs) => kiosk.show(name, random.nextInteger(maxMs));
  const commands = {
    arm() {
      model.arming = {
        note: `arming ${++model.armingCount}`,
        expiresAtMs: performance.now() + 60_000,
      };
      kiosk.send({ type: 'special_armed', request: { reason: 'other', note: model.arming.note } });
    },
    cancel() {
      model.arming = null;
      kiosk.send({ type: 'special_cancelled' });
    },
    async restart() {
      model.arming = null;
      await kiosk.restart();
    },
    async showUntilCaptured() {
      const { arming } = model;
      // Longer than a fake pause and a check: by then an armed kiosk must have taken the person.
      await kiosk.show('Ada', 6000);
      if (arming?.expiresAtMs > performance.now()) expect(model.arming, `seed ${seed}`).toBeNull();
    },
    async showTwoPeople() {
      for (const name of ['Ada', 'Ben', 'Ada', 'Ben']) await showFor(name, 900);
    },
    showEmployee: () => showFor(random.pick(['Ada', 'Ben']), 4000),
    showStranger: () => showFor('Stranger', 4000),
    showFake: () => showFor('Photo', 6000),
    showNobody: () => showFor(null, 3000),
    waitNearExpiry: () => advanceTime(55_000 + random.nextInteger(6000)),
    changeClock: () => shiftWallClock(random.pick([-86_400_000, -61_000, 61_000, 86_400_000])),
    changeNetwork: () =>
      (kiosk.getFault = random.pick([OFFLINE, () => undefined, () => ({ delayMs: 3000 })])),
    selectGuest: () => kiosk.send({ type: 'subject_selected', subjectType: 'guest' }),
    selectDirection: () =>
      kiosk.send({ type: 'direction_selected', direction: random.pick(['auto', 'in', 'out']) }),
  };
  const weightedCommands = [...Object.values(commands), commands.arm, commands.arm];
  for (let index = 0; index < COMMAND_COUNT; index++) await random.pick(weightedCommands)();

  kiosk.getFault = () => undefined;
  await kiosk.restart();
  const flaggedNotes = [...kiosk.server.events.values()]
    .filter(({ request }) => request.isSpecial)
    .map(({ request }) => request.specialNote);
  expect(flaggedNotes.sort(), `seed ${seed}`).toEqual(model.expectedNotes.sort());
  return flaggedNotes.length;
}

test('one arming flags at most one event, and no capture while armed is unflagged or dropped', async () => {
  let flaggedCount = 0;
  for (let seed = 0; seed < SEQUENCE_COUNT; seed++) flaggedCount += await runSequence(seed);
  expect(flaggedCount).toBeGreaterThan(2 * SEQUENCE_COUNT);
});
