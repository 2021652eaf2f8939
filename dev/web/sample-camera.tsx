import { useEffect, useState, type ReactElement } from 'react';
import type { CameraAdapter, CameraViewProps } from '../../src/platform';
import { StreamCameraView, stopStream } from '../../src/platform/web/camera/StreamCameraView';
import { PRINT_SCENE, SCENES, type SceneSource } from './sample-scenes';

const [WIDTH, HEIGHT] = [640, 480];
const FRAME_INTERVAL_MS = 1000 / 30;
const WALL_COLOR = '#3a3a38';

/** Draws `source` so that it covers a camera frame. */
export function drawScene(
  source: SceneSource,
  canvas = document.createElement('canvas'),
): HTMLCanvasElement {
  Object.assign(canvas, { width: WIDTH, height: HEIGHT });
  const context = canvas.getContext('2d', { alpha: false })!;
  context.fillStyle = WALL_COLOR;
  context.fillRect(0, 0, WIDTH, HEIGHT);
  if (source) {
    const aspectRatio =
      source instanceof HTMLVideoElement
        ? source.videoWidth / source.videoHeight
        : source.width / source.height;
    const width = Math.max(WIDTH, HEIGHT * aspectRatio);
    const height = width / aspectRatio;
    context.drawImage(source, (WIDTH - width) / 2, (HEIGHT - height) / 2, width, height);
  }
  return canvas;
}

interface SampleCamera {
  adapter: CameraAdapter;
  canvas: HTMLCanvasElement;
  showScene(name: string): Promise<void>;
}

/** A camera that films sample media. Its stream goes through the real view and pipeline. */
export function createSampleCamera(): SampleCamera {
  let source: SceneSource = null;
  let sceneName = '';
  const canvas = drawScene(source);
  const resetEvents = new EventTarget();
  const openStream = async (): Promise<MediaStream> => canvas.captureStream();
  setInterval(() => drawScene(source, canvas), FRAME_INTERVAL_MS);

  function SampleCameraView(props: CameraViewProps): ReactElement {
    const [resetCount, setResetCount] = useState(0);
    useEffect(() => {
      const reset = (): void => setResetCount(count => count + 1);
      resetEvents.addEventListener('reset', reset);
      return () => resetEvents.removeEventListener('reset', reset);
    }, []);
    return <StreamCameraView key={resetCount} {...props} openStream={openStream} />;
  }

  async function showScene(name: string): Promise<void> {
    const nextSource = await SCENES[name]();
    if (source instanceof HTMLVideoElement) {
      source.pause();
      if (source.srcObject instanceof MediaStream) stopStream(source.srcObject);
    }
    // After a fake the pipeline demands a head turn, which no recording can make.
    if (sceneName === PRINT_SCENE) resetEvents.dispatchEvent(new Event('reset'));
    [source, sceneName] = [nextSource, name];
  }

  const adapter: CameraAdapter = {
    CameraView: SampleCameraView,
    requestPermission: async () => 'granted',
    subscribeToPermission: () => () => undefined,
    openPermissionSettings: async () => false,
  };
  return { adapter, canvas, showScene };
}
