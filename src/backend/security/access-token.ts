import { subtle } from 'node:crypto';
import dayjs from 'dayjs';
import { errors, jwtVerify, SignJWT, type CryptoKey } from 'jose';
import { ApiError } from '../api-error';

const ALGORITHM = 'HS256';
const LIFETIME_MINUTES = 15;

export function importAccessTokenKey(tokenSecret: string): Promise<CryptoKey> {
  return subtle.importKey(
    'raw',
    Buffer.from(tokenSecret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );
}

/** The token carries no role: each request reads it from the database. */
export function signAccessToken(
  key: CryptoKey,
  signIn: { id: string; userId: string },
  now: Date,
): Promise<string> {
  return new SignJWT({ sid: signIn.id })
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(signIn.userId)
    .setIssuedAt(now)
    .setExpirationTime(dayjs(now).add(LIFETIME_MINUTES, 'minute').toDate())
    .sign(key);
}

export async function verifyAccessToken(
  key: CryptoKey,
  accessToken: string,
  now: Date,
): Promise<{ signInId: string }> {
  try {
    const { payload } = await jwtVerify<{ sid: string }>(accessToken, key, {
      algorithms: [ALGORITHM],
      requiredClaims: ['sid', 'exp'],
      currentDate: now,
    });
    return { signInId: payload.sid };
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      throw new ApiError(
        'invalid_token',
        `access token is invalid: ${error.code}`,
      );
    }
    throw error;
  }
}
