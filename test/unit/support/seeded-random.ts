import { createHash } from 'node:crypto';

/** A reproducible generator, so that a failing seed can be run again. */
export function createRandom(seed) {
  let drawCount = 0;
  const next = () =>
    createHash('sha1').update(`${seed}:${drawCount++}`).digest().readUInt32LE() / 2 ** 32;
  return {
    nextInteger: limit => Math.floor(next() * limit),
    nextBoolean: probability => next() < probability,
    pick: values => values[Math.floor(next() * values.length)],
  };
}
