import { createHash } from 'node:crypto';

/** An unsalted SHA-256 digest: enough for random tokens, not for passwords. */
export function computeDigest(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}
