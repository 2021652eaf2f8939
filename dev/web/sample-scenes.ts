import { openWebcam } from '../../src/platform/web/camera';

export type SceneSource = HTMLVideoElement | HTMLImageElement | null;

async function playVideo(source: string | MediaStream): Promise<HTMLVideoElement> {
  const video = Object.assign(document.createElement('video'), { muted: true, loop: true });
  if (typeof source === 'string') video.src = source;
  else video.srcObject = source;
  await video.play();
  return video;
}

function loadFirstFrame(url: string): Promise<HTMLVideoElement> {
  const video = Object.assign(document.createElement('video'), { src: url, currentTime: 0.02 });
  return new Promise((resolve, reject) => {
    video.onseeked = () => resolve(video);
    video.onerror = () => reject(new Error(`Cannot decode ${url}`));
  });
}

async function loadImage(url: string): Promise<HTMLImageElement> {
  const image = Object.assign(new Image(), { src: url });
  await image.decode();
  return image;
}

/** The names are invented. Each person is enrolled from other media than the camera shows. */
export const SAMPLE_PEOPLE = [
  {
    name: 'Anders Holm',
    loadEnrollment: () => loadFirstFrame('/personAVideo.webm'),
    loadScene: () => playVideo('/personASecondVideo.webm'),
  },
  {
    name: 'Luc Moreau',
    loadEnrollment: () => loadImage('/personBPhoto.jpg'),
    loadScene: () => playVideo('/personBVideo.webm'),
  },
];

export const PRINT_SCENE = 'Simulated print';

export const SCENES: Record<string, () => Promise<SceneSource>> = {
  ...Object.fromEntries(SAMPLE_PEOPLE.map(({ name, loadScene }) => [name, loadScene])),
  Nobody: async () => null,
  Stranger: () => loadImage('/personDPhoto.jpg'),
  [PRINT_SCENE]: () => loadImage('/simulatedPrint.png'),
  Webcam: () => openWebcam('front').then(playVideo),
};
