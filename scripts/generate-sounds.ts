// Synthesises the result sounds in assets/sounds as 16-bit mono WAV files.
import { writeFileSync } from 'node:fs';
import type { SoundName } from '../src/platform';

const SAMPLE_RATE_HZ = 22_050;
const NOTE_INTERVAL_SEC = 0.11;
const NOTE_DURATION_SEC = 0.32;

/** Check-in rises and check-out falls, so that they can be told apart without looking. */
const FREQUENCIES_HZ: Record<SoundName, number[]> = {
  check_in: [659, 831, 988],
  check_out: [988, 784, 587],
  notice: [784],
  failure: [330, 0, 311],
};

function sampleNote(frequencyHz: number, timeSec: number): number {
  if (timeSec < 0 || timeSec > NOTE_DURATION_SEC) return 0;
  const envelope = Math.min(1, timeSec / 0.008) * (1 - timeSec / NOTE_DURATION_SEC) ** 2;
  const phase = 2 * Math.PI * frequencyHz * timeSec;
  return envelope * (0.42 * Math.sin(phase) + 0.12 * Math.sin(2 * phase));
}

function synthesizeSamples(frequenciesHz: number[]): Int16Array {
  const durationSec = (frequenciesHz.length - 1) * NOTE_INTERVAL_SEC + NOTE_DURATION_SEC;
  return Int16Array.from({ length: Math.ceil(durationSec * SAMPLE_RATE_HZ) }, (_, sampleIndex) => {
    const timeSec = sampleIndex / SAMPLE_RATE_HZ;
    const amplitude = frequenciesHz.reduce(
      (sum, frequencyHz, index) =>
        sum + sampleNote(frequencyHz, timeSec - index * NOTE_INTERVAL_SEC),
      0,
    );
    return amplitude * 0x7fff;
  });
}

function encodeWav(samples: Int16Array): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(2 * SAMPLE_RATE_HZ, 28); // bytes per second
  header.writeUInt16LE(2, 32); // bytes per sample
  header.writeUInt16LE(16, 34); // bits per sample
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}

for (const [name, frequenciesHz] of Object.entries(FREQUENCIES_HZ)) {
  const outputUrl = new URL(`../assets/sounds/${name}.wav`, import.meta.url);
  writeFileSync(outputUrl, encodeWav(synthesizeSamples(frequenciesHz)));
}
