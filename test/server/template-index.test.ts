import { computeCosineSimilarity } from '@lintel/vision';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { AMBIGUITY_MARGIN, TemplateIndex } from '../../server/src/gallery/template-index';
import { createEmbedding, createSimilarEmbedding } from '../support/server-embeddings';

const probe = createEmbedding('probe');

test('the search gives the result of comparing every template in full', () => {
  // Multiples of 1/107 never tie, and never differ by exactly the margin.
  const numeratorsArbitrary = fc.uniqueArray(fc.integer({ min: -20, max: 106 }), {
    maxLength: 80,
    size: 'max',
  });
  const property = fc.property(numeratorsArbitrary, numerators => {
    const templates = numerators.map(numerator =>
      createSimilarEmbedding(probe, numerator / 107, String(numerator)),
    );
    const index = new TemplateIndex();
    templates.forEach((template, personIndex) =>
      index.setTemplate(String(personIndex), new Float32Array(template)),
    );
    const ranking = templates
      .map((template, personIndex) => ({
        personId: String(personIndex),
        similarity: computeCosineSimilarity(probe, template),
      }))
      .sort((first, second) => second.similarity - first.similarity);
    const expected = ranking
      .slice(0, 2)
      .filter(({ similarity }) => similarity > ranking[0].similarity - AMBIGUITY_MARGIN)
      .map(({ personId, similarity }) => ({
        personId,
        cosineSimilarity: expect.closeTo(similarity, 5),
      }));
    expect(index.findNearest(new Float32Array(probe))).toEqual({
      candidates: expected,
      gallerySize: templates.length,
    });
  });
  fc.assert(property, { seed: 1, numRuns: 60 });
});

test('an excluded or deleted person is no candidate', () => {
  const index = new TemplateIndex();
  for (const [personId, similarity] of Object.entries({
    excluded: 0.9,
    deleted: 0.8,
    other: 0.6,
  })) {
    index.setTemplate(
      personId,
      new Float32Array(createSimilarEmbedding(probe, similarity, personId)),
    );
  }
  index.deleteTemplate('deleted');
  expect(index.findNearest(new Float32Array(probe), 'excluded').candidates).toMatchObject([
    { personId: 'other' },
  ]);
});
