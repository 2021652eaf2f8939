import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { createSalt, type RandomSource } from './random';

/** Bounded by Hermes, which has no JIT. Each hash stores its count, so it can be raised. */
const ITERATION_COUNT = 2048;
/** Each yield to the event loop costs a display frame on Android. */
const YIELD_INTERVAL_MS = 100;

export const secretHashSchema = z.object({
  hash: z.string(),
  salt: z.string(),
  iterationCount: z.int().positive(),
});

export type SecretHash = z.infer<typeof secretHashSchema>;

async function deriveHash(secret: string, salt: string, iterationCount: number): Promise<string> {
  const options = { c: iterationCount, dkLen: 32, asyncTick: YIELD_INTERVAL_MS };
  return bytesToHex(await pbkdf2Async(sha256, secret, salt, options));
}

export async function hashSecret(secret: string, source: RandomSource): Promise<SecretHash> {
  const salt = createSalt(source);
  const hash = await deriveHash(secret, salt, ITERATION_COUNT);
  return { hash, salt, iterationCount: ITERATION_COUNT };
}

export async function matchesSecret(secret: string, expected: SecretHash): Promise<boolean> {
  return (await deriveHash(secret, expected.salt, expected.iterationCount)) === expected.hash;
}
