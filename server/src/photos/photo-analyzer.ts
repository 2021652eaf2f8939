import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { extname } from 'node:path';
import { RefusalError } from '../errors';
import { computeSha256 } from '../hashing';
import { MAX_PHOTO_BYTES, PHOTO_REFUSAL_MESSAGES, type PhotoResult } from './photo-protocol';

/** The worker lies beside this module both as source and in the bundle. */
const WORKER_URL = new URL(`photo-worker${extname(import.meta.url)}`, import.meta.url);
const WORKER_IDLE_TIMEOUT_MS = 60_000;

export interface Face {
  embedding: Float32Array;
  /** A JPEG of the head. */
  image: Buffer;
  sourceHash: Buffer;
}

async function waitForResult(worker: ChildProcess): Promise<PhotoResult> {
  const controller = new AbortController();
  try {
    const [result] = await Promise.race([
      once(worker, 'message', controller),
      once(worker, 'exit', controller).then(([exitCode, signal]) => {
        throw new Error(`photo worker exited with ${signal ?? `code ${exitCode}`}`);
      }),
    ]);
    return result;
  } finally {
    controller.abort();
  }
}

/**
 * Analyses photos one at a time in a child process, so that inference never blocks a
 * kiosk's request and the models occupy memory only while they are in use.
 */
export class PhotoAnalyzer {
  private worker?: ChildProcess;
  private idleTimer?: NodeJS.Timeout;
  private queue: Promise<unknown> = Promise.resolve();

  /** Throws a RefusalError when the photo does not show one usable face. */
  async extractFace(bytes: Uint8Array): Promise<Face> {
    const pendingResult = this.queue.then(() => this.runWorker(bytes));
    this.queue = pendingResult.catch(() => undefined);
    const result = await pendingResult;
    if (result.kind === 'error') throw new Error(result.message);
    if (result.kind === 'refused') {
      throw new RefusalError(PHOTO_REFUSAL_MESSAGES[result.reason], 'photos');
    }
    return { embedding: result.embedding, image: result.image, sourceHash: computeSha256(bytes) };
  }

  stopWorker(): void {
    clearTimeout(this.idleTimer);
    this.worker?.kill();
    this.worker = undefined;
  }

  private async runWorker(bytes: Uint8Array): Promise<PhotoResult> {
    if (bytes.length > MAX_PHOTO_BYTES) return { kind: 'refused', reason: 'too_large' };
    clearTimeout(this.idleTimer);
    if (!this.worker?.connected) {
      this.worker = fork(WORKER_URL, { serialization: 'advanced' });
    }
    this.worker.send(bytes);
    const result = await waitForResult(this.worker);
    this.idleTimer = setTimeout(() => this.stopWorker(), WORKER_IDLE_TIMEOUT_MS);
    return result;
  }
}
