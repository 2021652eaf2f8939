import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import type { CameraViewProps, Lens } from '../..';
import { getErrorMessage } from '../../../services/logger';
import { startFrameLoop } from './frame-loop';

interface StreamCameraViewProps extends CameraViewProps {
  openStream: (lens: Lens) => Promise<MediaStream>;
}

export function stopStream(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}

/** Shows a video stream and runs the pipeline on it. */
export function StreamCameraView({ openStream, ...props }: StreamCameraViewProps): ReactElement {
  const { lens, isActive } = props;
  const videoRef = useRef<HTMLVideoElement>(null);
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    const controller = new AbortController();
    startFrameLoop(videoRef.current!, () => getProps(), controller.signal);
    return () => controller.abort();
  }, []);

  useEffect(() => {
    if (!isActive) return;
    const video = videoRef.current!;
    const controller = new AbortController();
    const { signal } = controller;
    const reportFailure = (message: string): void => {
      if (!signal.aborted) getProps().onFailure({ source: 'camera', message });
    };
    async function playStream(): Promise<void> {
      const stream = await openStream(lens);
      if (signal.aborted) return stopStream(stream);
      signal.onabort = () => stopStream(stream);
      stream.getVideoTracks()[0].onended = () => reportFailure('The camera stream ended');
      video.srcObject = stream;
      await video.play();
    }
    playStream().catch(error => reportFailure(getErrorMessage(error)));
    return () => {
      video.pause();
      controller.abort();
    };
  }, [openStream, lens, isActive]);

  const transform = lens === 'front' ? 'scaleX(-1)' : undefined;
  return (
    <video
      ref={videoRef}
      aria-hidden
      muted
      playsInline
      disablePictureInPicture
      style={{ width: '100%', height: '100%', objectFit: 'cover', transform }}
    />
  );
}
