import { randomInt } from 'node:crypto';
import { computeDigest } from './digest';

/** Omits 0, 1, I, L, O and U, which are mistaken for other characters. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
const GROUP_COUNT = 3;
const GROUP_LENGTH = 4;

function generateGroup(): string {
  return Array.from({ length: GROUP_LENGTH }, () =>
    ALPHABET.charAt(randomInt(ALPHABET.length)),
  ).join('');
}

/** Returns a code such as K7QM-2XRD-9HTW, with 58 bits of entropy. */
export function generateInviteCode(): string {
  return Array.from({ length: GROUP_COUNT }, generateGroup).join('-');
}

/** Ignores letter case, white space and dashes. */
export function hashInviteCode(code: string): string {
  return computeDigest(code.toUpperCase().replace(/[\s\p{Dash}]/gu, ''));
}
