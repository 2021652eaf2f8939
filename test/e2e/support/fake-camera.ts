import { copyFile, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findChromium } from '../../support/chromium';
import { VGA, getClipPath } from './camera-clips';

export type FakeCamera = Awaited<ReturnType<typeof createFakeCamera>>;

/** A file that Chromium plays as its camera. Overwriting it changes what an open stream shows. */
export async function createFakeCamera(size = VGA) {
  const directory = await mkdtemp(join(tmpdir(), 'lintel-camera-'));
  const path = join(directory, 'camera.y4m');
  await copyFile(await getClipPath('nobody', size), path);
  const playClip = (bytes: Buffer) => writeFile(path, bytes, { flag: 'r+' });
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
    show: async (sceneName: string) => playClip(await readFile(await getClipPath(sceneName, size))),
    close: () => rm(directory, { recursive: true }),
  };
}
