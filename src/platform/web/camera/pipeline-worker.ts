import { createModelRunner, type ModelRunner } from '@lintel/inference';
import { analyzeFrame, createPipelineState, type RgbaImage } from '@lintel/vision';
import wasmUrl from '@litertjs/core/wasm/litert_wasm_internal.wasm?url';
import detectorUrl from '../../../../models/detector.tflite?url';
import embeddingUrl from '../../../../models/embedding.tflite?url';
import livenessUrl from '../../../../models/liveness.tflite?url';
import meshUrl from '../../../../models/mesh.tflite?url';
import { getErrorMessage } from '../../../services/logger';
import type { WorkerReply, WorkerRequest } from './worker-messages';

const state = createPipelineState();
let pixels = new Uint8Array(0);

function postReply(reply: WorkerReply): void {
  postMessage(reply);
}

async function fetchModel(url: string): Promise<Uint8Array> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`model file ${url} is missing: HTTP ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

async function loadRunner(): Promise<ModelRunner> {
  const urls = [detectorUrl, meshUrl, livenessUrl, embeddingUrl];
  const [detector, mesh, liveness, embedding] = await Promise.all(urls.map(fetchModel));
  return createModelRunner({ wasmUrl, modelBytes: { detector, mesh, liveness, embedding } });
}

async function readPixels(videoFrame: VideoFrame): Promise<RgbaImage> {
  try {
    const { width, height } = videoFrame.visibleRect!;
    const bytesPerRow = 4 * width;
    if (pixels.length !== bytesPerRow * height) pixels = new Uint8Array(bytesPerRow * height);
    await videoFrame.copyTo(pixels, { format: 'RGBA' });
    return { pixels, width, height, bytesPerRow };
  } finally {
    videoFrame.close();
  }
}

async function handleRequest(runner: ModelRunner, request: WorkerRequest): Promise<WorkerReply> {
  const { videoFrame, timestampMs, control } = request;
  try {
    const frame = { ...(await readPixels(videoFrame)), timestampMs, fieldOfViewDegrees: null };
    return { type: 'analysis', ...(await runner.run(analyzeFrame(state, frame, control))) };
  } catch (error) {
    return { type: 'failure', source: 'pipeline', message: getErrorMessage(error) };
  }
}

loadRunner().then(
  runner => {
    addEventListener('message', ({ data }) => void handleRequest(runner, data).then(postReply));
    postReply({ type: 'ready' });
  },
  error => postReply({ type: 'failure', source: 'models', message: getErrorMessage(error) }),
);
