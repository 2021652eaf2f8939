import type { Size } from '@lintel/vision';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findChromium } from '../../support/chromium';
import { getClipPath } from './camera-clips';

export type FakeCamera = Awaited<ReturnType<typeof createFakeCamera>>;

/** A file that Chromium plays as its camera. Overwriting it changes what an open stream shows. */
export async function createFakeCamera(size: Size, framesPerSecond: number) {
  const directory = await mkdtemp(join(tmpdir(), 'lintel-camera-'));
  const path = join(directory, 'camera.y4m');
  const header = `YUV4MPEG2 W${size.width} H${size.height} F${framesPerSecond}:1 Ip A1:1 C420jpeg\n`;
  const readClip = async (sceneName: string) => readFile(await getClipPath(sceneName, size));
  const playClip = (clip: Buffer) => writeFile(path, [header, clip], { flag: 'r+' });
  await writeFile(path, [header, await readClip('nobody')]);
  return {
    launchOptions: {
      executablePath: findChromium(),
      // Without a GPU, Chromium's software compositor costs far less than emulating one.
      args: [
        '--disable-gpu',
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${path}`,
      ],
    },
    playClip,
    show: async (sceneName: string) => playClip(await readClip(sceneName)),
    close: () => rm(directory, { recursive: true }),
  };
}
