import { listThresholds, meetsThreshold } from '@lintel/contract';
import {
  computeCosineSimilarity,
  computeMatchScore,
  fuseEmbeddings,
  getErrorRates,
  normalizeEmbedding,
} from '@lintel/vision';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { fitFalseMatchTail } from '../../bench/calibration/tail';

const PROPERTY_OPTIONS = { seed: 915, numRuns: 2000 };
const similarities = fc.integer({ min: -10_000, max: 10_000 }).map(value => value / 10_000);
const gallerySizes = fc.integer({ min: 0, max: 100_000 });
const createOrderedPairs = (values: fc.Arbitrary<number>) =>
  fc.tuple(values, values).map(pair => pair.sort((first, second) => first - second));

describe('computeMatchScore', () => {
  test('is monotone in cosine similarity and stays in [0, 1]', () => {
    fc.assert(
      fc.property(createOrderedPairs(similarities), gallerySizes, (pair, gallerySize) => {
        const [lower, higher] = pair.map(similarity => computeMatchScore(similarity, gallerySize));
        expect(lower).toBeGreaterThanOrEqual(0);
        expect(higher).toBeGreaterThanOrEqual(lower);
        expect(higher).toBeLessThanOrEqual(1);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('a higher threshold or a larger gallery never accepts a face that was refused', () => {
    const thresholdPairs = createOrderedPairs(fc.constantFrom(...listThresholds()));
    fc.assert(
      fc.property(
        similarities,
        createOrderedPairs(gallerySizes),
        thresholdPairs,
        (similarity, sizes, thresholds) => {
          const [isLenientMatch, isStrictMatch] = [0, 1].map(index =>
            meetsThreshold(computeMatchScore(similarity, sizes[index]), thresholds[index]),
          );
          expect(isStrictMatch && !isLenientMatch).toBe(false);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('is corrected only above 400 people', () => {
    expect(computeMatchScore(0.56, 1)).toBe(computeMatchScore(0.56, 400));
    expect(computeMatchScore(0.56, 400)).toBeGreaterThan(0.915);
    expect(computeMatchScore(0.56, 4000)).toBeLessThan(0.915);
    expect(computeMatchScore(1, 50_000)).toBeGreaterThan(0.99);
  });

  test('gives 0 for NaN', () => {
    expect(computeMatchScore(NaN, 400)).toBe(0);
  });
});

test('the measured errors trade against each other over all 99 thresholds', () => {
  const rows = listThresholds().map(getErrorRates);
  expect(rows).toHaveLength(99);
  rows.slice(1).forEach((row, index) => {
    expect(row.acceptedImpostorCount).toBeLessThanOrEqual(rows[index].acceptedImpostorCount);
    expect(row.refusedMatedCount).toBeGreaterThanOrEqual(rows[index].refusedMatedCount);
  });
  expect(rows[0].acceptedImpostorCount).toBeGreaterThan(rows[98].acceptedImpostorCount);
  expect(rows[0].refusedMatedCount).toBeLessThan(rows[98].refusedMatedCount);
});

test('calibration recovers a known exponential tail', () => {
  const length = 200_000;
  const tail = fitFalseMatchTail(
    Array.from({ length }, (_, index) => -0.1 * Math.log10((index + 0.5) / length)),
  );
  expect(tail.startSimilarity).toBeCloseTo(0.3, 2);
  expect(tail.similarityPerDecade).toBeCloseTo(0.1, 2);
});

describe('embeddings', () => {
  test('cosine similarity ignores magnitude, and is 0 for a zero vector', () => {
    expect(computeCosineSimilarity([3, 4], Float32Array.of(8, 6))).toBeCloseTo(0.96);
    expect(computeCosineSimilarity([0, 0], [1, 0])).toBe(0);
  });

  test('fusion weights each embedding equally', () => {
    expect(
      fuseEmbeddings([
        [10, 0],
        [0, 1],
      ]),
    ).toEqual(normalizeEmbedding([1, 1]));
  });

  test('unequal lengths and an empty list are errors', () => {
    expect(() => computeCosineSimilarity([1], [1, 0])).toThrow('got 1 and 2');
    expect(() => fuseEmbeddings([[1], [1, 0]])).toThrow('got lengths [1,2]');
    expect(() => fuseEmbeddings([])).toThrow('one or more');
  });
});
