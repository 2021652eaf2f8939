import type { RgbaImage } from '@lintel/vision';
import { chromium } from '@playwright/test';
import { existsSync } from 'node:fs';
import { mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  prepareSamples,
  type SampleName,
  SAMPLES_DIRECTORY,
} from '../../dev/samples/prepare-samples';
import { writeFileAtomically } from '../../scripts/package-files';
import { findChromium } from './chromium';
import { readImage } from './sample-images';

type SampleVideoName = Extract<SampleName, `${string}Video`>;

const SAMPLE_FRAMES_PER_SEC = 25;
const FRAMES_DIRECTORY = join(SAMPLES_DIRECTORY, 'frames');

/** Runs in the page. Returns a base64 PNG for each time. */
async function captureVideoFrames([videoBase64, timesSec]: [string, number[]]): Promise<string[]> {
  const video = document.createElement('video');
  const response = await fetch(`data:video/webm;base64,${videoBase64}`);
  video.src = URL.createObjectURL(await response.blob());
  await new Promise((resolve, reject) => {
    video.onloadeddata = resolve;
    video.onerror = reject;
  });
  const canvas = document.createElement('canvas');
  canvas.width = video.videoWidth;
  canvas.height = video.videoHeight;
  const frames: string[] = [];
  for (const timeSec of timesSec) {
    video.currentTime = timeSec;
    await new Promise(resolve => (video.onseeked = resolve));
    canvas.getContext('2d')?.drawImage(video, 0, 0);
    frames.push(canvas.toDataURL('image/png').split(',')[1]);
  }
  return frames;
}

function getFramePath(name: SampleVideoName, frameIndex: number): string {
  return join(FRAMES_DIRECTORY, `${name}-${frameIndex}.png`);
}

async function decodeFrames(name: SampleVideoName, frameIndices: number[]): Promise<void> {
  const videoBase64 = await readFile((await prepareSamples())[name], 'base64');
  const timesSec = frameIndices.map(index => (index + 0.5) / SAMPLE_FRAMES_PER_SEC);
  await mkdir(FRAMES_DIRECTORY, { recursive: true });
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    const frames = await page.evaluate(captureVideoFrames, [videoBase64, timesSec] as [
      string,
      number[],
    ]);
    for (const [index, frame] of frames.entries()) {
      await writeFileAtomically(
        getFramePath(name, frameIndices[index]),
        Buffer.from(frame, 'base64'),
      );
    }
  } finally {
    await browser.close();
  }
}

/** Paths of cached PNG files with consecutive frames of a sample video. */
export async function getSampleFramePaths(
  name: SampleVideoName,
  startSec = 0,
  frameCount = 1,
): Promise<string[]> {
  const firstIndex = Math.round(startSec * SAMPLE_FRAMES_PER_SEC);
  const frameIndices = Array.from({ length: frameCount }, (_, offset) => firstIndex + offset);
  const missingIndices = frameIndices.filter(index => !existsSync(getFramePath(name, index)));
  if (missingIndices.length > 0) await decodeFrames(name, missingIndices);
  return frameIndices.map(index => getFramePath(name, index));
}

export async function loadSampleFrames(
  name: SampleVideoName,
  startSec = 0,
  frameCount = 1,
): Promise<RgbaImage[]> {
  return Promise.all((await getSampleFramePaths(name, startSec, frameCount)).map(readImage));
}
