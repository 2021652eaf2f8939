import { handleFrameAnalysis, selectPipelineControl } from '../../../src/redux';
import { createEmbedding } from '../../support/server-embeddings';
import { CROP, advanceTime, startTestKiosk } from './test-kiosk';

const FRAME_INTERVAL_MS = 100;
const CHECK_FRAME_COUNT = 3;
const TRACK_SURVIVAL_FRAME_COUNT = 20;

/** Stands in for the frame runtime, and follows `PipelineControl` as its documentation says. */
function createScriptedPipeline() {
  const tracks = new Map();
  let trackCount = 0;
  let check = null;
  let finishedSequence = 0;

  return function analyzeFrame(name, control) {
    for (const [key, track] of tracks) {
      if (++track.missedFrameCount > TRACK_SURVIVAL_FRAME_COUNT) tracks.delete(key);
    }
    if (name) tracks.set(name, { id: tracks.get(name)?.id ?? ++trackCount, missedFrameCount: 0 });
    const trackId = tracks.get(name)?.id;
    const canCheck =
      name &&
      control.isCaptureEnabled &&
      control.sequence !== finishedSequence &&
      !control.excludedTrackIds.includes(trackId);
    const checkKey = `${trackId}:${control.sequence}`;
    check = canCheck && {
      checkKey,
      frameCount: check?.checkKey === checkKey ? check.frameCount + 1 : 1,
    };
    let outcome = null;
    if (check?.frameCount === CHECK_FRAME_COUNT) {
      finishedSequence = control.sequence;
      outcome =
        name === 'Photo'
          ? { kind: 'fake', trackId, livenessScore: 0.1 }
          : {
              kind: 'live',
              trackId,
              livenessScore: 0.9,
              embedding: createEmbedding(name),
              crop: CROP,
            };
    }
    return {
      controlSequence: control.sequence,
      trackIds: [...tracks.values()].map(track => track.id),
      face: name ? { trackId, status: { phase: canCheck ? 'checking' : 'tracking' } } : null,
      outcome,
    };
  };
}

/** A test kiosk with `show(name, durationMs)`. Null is nobody, and 'Photo' is a fake. */
export async function startKioskWithCamera(settings) {
  const kiosk = await startTestKiosk(settings);
  let pipeline = null;
  let pipelineStore = null;
  return Object.assign(kiosk, {
    getCapture: () => kiosk.getState().capture,
    getOutcome: () => kiosk.getCapture().overlay?.result.outcome,
    onAnalysis: () => undefined,

    restartPipeline() {
      pipeline = createScriptedPipeline();
      kiosk.send({ type: 'pipeline_stopped' });
    },

    async show(name, durationMs = 500) {
      if (pipelineStore !== kiosk.store)
        [pipeline, pipelineStore] = [createScriptedPipeline(), kiosk.store];
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_INTERVAL_MS) {
        kiosk.send({ type: 'time_passed' });
        const { sheet, isKioskFocused } = kiosk.getCapture();
        if (!sheet && isKioskFocused) {
          const analysis = pipeline(name, selectPipelineControl(kiosk.getState()));
          kiosk.onAnalysis(analysis);
          kiosk.store.dispatch(handleFrameAnalysis(analysis));
        }
        await advanceTime(FRAME_INTERVAL_MS);
      }
    },
  });
}
