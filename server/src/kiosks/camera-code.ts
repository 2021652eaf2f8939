import { randomInt } from 'node:crypto';
import { computeSha256 } from '../hashing';

/** No 0, 1, I, L, O or U, which are mistaken for other characters. 16 of these hold 78 bits. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';

function generateGroup(): string {
  return Array.from({ length: 4 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}

export function generateCameraCode(): string {
  return Array.from({ length: 4 }, generateGroup).join('-');
}

/** Ignores case, dashes and spaces. A random code of this length needs no slow hash. */
export function hashCameraCode(cameraCode: string): Buffer {
  return computeSha256(cameraCode.replace(/[\s-]/g, '').toUpperCase());
}
