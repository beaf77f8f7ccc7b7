import { subtle } from 'node:crypto';
import dayjs from 'dayjs';
import { errors, jwtVerify, SignJWT, type CryptoKey } from 'jose';
import { LRUCache } from 'lru-cache';
import { ApiError } from '../api-error';

const ALGORITHM = 'HS256';
const LIFETIME_MINUTES = 15;
const MAX_CACHED_TOKEN_COUNT = 5000;

interface Claims {
  sid: string;
  exp: number;
}

export interface AccessTokenCodec {
  /** The token carries no role: each request reads it from the database. */
  signToken: (
    signIn: { id: string; userId: string },
    now: Date,
  ) => Promise<string>;
  /** Checks the signature and the expiry, but not whether the sign-in still exists. */
  verifyToken: (
    accessToken: string,
    now: Date,
  ) => Promise<{ signInId: string }>;
}

async function verifyClaims(
  key: CryptoKey,
  accessToken: string,
  now: Date,
): Promise<Claims> {
  try {
    const { payload } = await jwtVerify<Claims>(accessToken, key, {
      algorithms: [ALGORITHM],
      requiredClaims: ['sid', 'exp'],
      currentDate: now,
    });
    return payload;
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

export async function createAccessTokenCodec(
  tokenSecret: string,
): Promise<AccessTokenCodec> {
  const key = await subtle.importKey(
    'raw',
    Buffer.from(tokenSecret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );
  // WebCrypto runs in libuv's thread pool, where every request would wait behind photo decoding.
  const verifiedClaims = new LRUCache<string, Claims>({
    max: MAX_CACHED_TOKEN_COUNT,
  });

  return {
    signToken: (signIn, now) =>
      new SignJWT({ sid: signIn.id })
        .setProtectedHeader({ alg: ALGORITHM })
        .setSubject(signIn.userId)
        .setIssuedAt(now)
        .setExpirationTime(dayjs(now).add(LIFETIME_MINUTES, 'minute').toDate())
        .sign(key),

    async verifyToken(accessToken, now) {
      let claims = verifiedClaims.get(accessToken);
      if (claims === undefined || claims.exp <= dayjs(now).unix()) {
        claims = await verifyClaims(key, accessToken, now);
        verifiedClaims.set(accessToken, claims);
      }
      return { signInId: claims.sid };
    },
  };
}
