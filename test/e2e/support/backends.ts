// The real server and the fake behind one interface, each with the same two people enrolled.
import { loadModelRunner } from '@lintel/inference/node';
import { PHOTO_MODEL_NAMES, analyzePhoto } from '@lintel/vision';
import { randomUUID } from 'node:crypto';
import { prepareSamples } from '../../../dev/samples/prepare-samples';
import { MODELS_DIRECTORY } from '../../../scripts/model-manifest';
import { FakeAttendanceServer } from '../../fakes/fake-attendance-server';
import { injectFaults } from '../../fakes/faults';
import { serveOverHttp } from '../../fakes/http-server';
import { removeOptionalAdditions } from '../../fakes/minimal-api';
import { getSampleFramePaths } from '../../support/sample-frames';
import { readImage } from '../../support/sample-images';
import { startTestServer } from '../../support/server';

export const PERSON_A = 'Anders Holm';
export const PERSON_B = 'Luc Moreau';

/** Neither photo comes from the recording that the camera shows. */
export async function getEnrollmentPhotos() {
  const [personAPhoto] = await getSampleFramePaths('personAVideo');
  return { [PERSON_A]: personAPhoto, [PERSON_B]: (await prepareSamples()).personBPhoto };
}

async function computeEnrollments() {
  const runner = await loadModelRunner(MODELS_DIRECTORY, PHOTO_MODEL_NAMES);
  return Promise.all(
    Object.entries(await getEnrollmentPhotos()).map(async ([name, path]) => {
      const { result } = await runner.run(analyzePhoto(await readImage(path)));
      return { name, embedding: result.embedding };
    }),
  );
}

let enrollments;
const getEnrollments = () => (enrollments ??= computeEnrollments());

export function startProductionServer() {
  return startTestServer({
    environment: { MIN_EVENT_INTERVAL_SEC: '0' },
  });
}

async function startRealBackend() {
  const server = await startProductionServer();
  for (const [index, { name, embedding }] of (await getEnrollments()).entries()) {
    await server.enrollEmbedding(`E${index + 1}`, name, embedding);
  }
  return {
    ...server,
    listEvents: () =>
      server.query(`select name, resolved_direction "direction", captured_at "capturedAt", is_special "isSpecial"
        from events left join people on people.id = person_id order by received_at`),
    listGuests: () =>
      server.query(`select name "fullName", company from people where subject_type = 'guest'`),
    listReports: () =>
      server.query(`select kind "type" from review_items where kind = 'wrong_person'`),
  };
}

async function startFakeBackend(wrapApi = api => api) {
  const fake = new FakeAttendanceServer();
  for (const { name, embedding } of await getEnrollments()) fake.enrollEmployee(name, embedding);
  const backend = {
    fake,
    cameraCode: randomUUID(),
    getFault: () => undefined,
    stop: () => (backend.getFault = () => ({ failure: 'no_reply' })),
    start: () => (backend.getFault = () => undefined),
    listEvents: () =>
      [...fake.events.values()].map(({ request, reply }) => ({
        name: reply.matchedName,
        direction: reply.resolvedDirection,
        capturedAt: new Date(request.capturedAt),
        isSpecial: request.isSpecial,
      })),
    listGuests: () =>
      fake.people.filter(person => person.subjectType === 'guest').map(guest => guest.details),
    listReports: () => fake.reports,
  };
  const api = injectFaults(wrapApi(fake), callName => backend.getFault(callName));
  return Object.assign(backend, await serveOverHttp(api, backend.cameraCode));
}

export const BACKENDS = {
  real: startRealBackend,
  fake: startFakeBackend,
  minimal: () => startFakeBackend(removeOptionalAdditions),
};
