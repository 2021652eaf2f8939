import { bytesToHex } from '@noble/hashes/utils.js';
import type { DeviceAdapter } from '../../platform';

export type RandomSource = Pick<DeviceAdapter, 'getRandomBytes'>;

/** 32 characters, so that a byte modulo its length is uniform; no 0, O, 1 or I. */
const RECOVERY_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const RECOVERY_CODE_LENGTH = 12;

export function createSalt(source: RandomSource): string {
  return bytesToHex(source.getRandomBytes(16));
}

/** For example `K7QM-2XWD-9HRT`. */
export function createRecoveryCode(source: RandomSource): string {
  return [...source.getRandomBytes(RECOVERY_CODE_LENGTH)]
    .map(byte => RECOVERY_CODE_ALPHABET[byte % RECOVERY_CODE_ALPHABET.length])
    .join('')
    .replace(/(.{4})(?=.)/g, '$1-');
}

export function normalizeRecoveryCode(code: string): string {
  return code.toUpperCase().replace(/[\s-]/g, '');
}
