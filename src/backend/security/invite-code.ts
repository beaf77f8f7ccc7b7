import { createHmac, randomInt } from 'node:crypto';
import { computeDigest } from './digest';

/** Omits 0, 1, I, L, O and U, which are mistaken for other characters. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
const GROUP_COUNT = 3;
const GROUP_LENGTH = 4;

function buildCode(
  getAlphabetIndex: (characterIndex: number) => number,
): string {
  const characters = Array.from(
    { length: GROUP_COUNT * GROUP_LENGTH },
    (_, index) => {
      const separator = index > 0 && index % GROUP_LENGTH === 0 ? '-' : '';
      return separator + ALPHABET.charAt(getAlphabetIndex(index));
    },
  );
  return characters.join('');
}

/** Returns a code such as K7QM-2XRD-9HTW, with 58 bits of entropy. */
export function generateInviteCode(): string {
  return buildCode(() => randomInt(ALPHABET.length));
}

/** Returns the code of a user's first invite, which is unpredictable without `secret`. */
export function deriveInviteCode(secret: string, userId: string): string {
  const digest = createHmac('sha512', secret)
    .update(`invite:${userId}`)
    .digest();
  return buildCode(
    index =>
      digest.readUInt32BE(index * Uint32Array.BYTES_PER_ELEMENT) %
      ALPHABET.length,
  );
}

/** Ignores letter case, white space and dashes. */
export function hashInviteCode(code: string): string {
  return computeDigest(code.toUpperCase().replace(/[\s\p{Dash}]/gu, ''));
}
