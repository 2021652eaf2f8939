import type { CameraViewProps } from '../..';
import type { WorkerReply, WorkerRequest } from './worker-messages';

/** Sends the newest frame of `video` to a new pipeline worker whenever it is idle, until `signal`. */
export function startFrameLoop(
  video: HTMLVideoElement,
  getProps: () => CameraViewProps,
  signal: AbortSignal,
): void {
  const worker = new Worker(new URL('./pipeline-worker.ts', import.meta.url), { type: 'module' });
  let isWorkerIdle = false;
  let hasNewFrame = false;
  let lastFrameMs = -Infinity;

  function sendFrame(): void {
    const { isActive, minFrameIntervalMs, control } = getProps();
    const timestampMs = performance.now();
    const isDue = isActive && timestampMs - lastFrameMs >= minFrameIntervalMs;
    const isReadable = hasNewFrame && video.readyState >= video.HAVE_CURRENT_DATA;
    if (!isWorkerIdle || !isDue || !isReadable) return;
    const request: WorkerRequest = { videoFrame: new VideoFrame(video), timestampMs, control };
    worker.postMessage(request, [request.videoFrame]);
    isWorkerIdle = false;
    hasNewFrame = false;
    lastFrameMs = timestampMs;
  }

  function handleVideoFrame(): void {
    if (signal.aborted) return;
    video.requestVideoFrameCallback(handleVideoFrame);
    hasNewFrame = true;
    sendFrame();
  }

  worker.onmessage = ({ data: reply }: MessageEvent<WorkerReply>) => {
    if (reply.type === 'failure') return getProps().onFailure(reply);
    isWorkerIdle = true;
    sendFrame();
    if (reply.type === 'analysis') getProps().onAnalysis(reply.result, reply.durationsMs);
  };
  worker.onerror = ({ message = 'The pipeline worker did not load' }) =>
    getProps().onFailure({ source: 'pipeline', message });
  video.requestVideoFrameCallback(handleVideoFrame);
  signal.addEventListener('abort', () => worker.terminate());
}
