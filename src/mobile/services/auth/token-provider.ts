import { Mutex } from 'async-mutex';
import type { DeviceServices } from '../../device/device-services';
import { getErrorCode } from '../api/request-errors';
import { requestCredentials, type CheckedCredentials } from './auth-requests';
import { storeSignIn } from './stored-sign-in';

/** Refreshing early avoids uploading a whole photo only to receive 401. */
const EXPIRY_MARGIN_MS = 60_000;

export type RevocationCode = 'invalid_token' | 'account_disabled';

export interface TokenProvider {
  /** Refreshes the token if needed. Concurrent callers share one refresh. */
  getAccessToken: () => Promise<string>;
  invalidateAccessToken: (accessToken: string) => void;
  /** The server's time at the last refresh; null before the first. */
  findLastIssueTime: () => Date | null;
  /** Resolves when no refresh is in progress. */
  waitUntilIdle: () => Promise<void>;
}

interface TokenProviderOptions {
  device: DeviceServices;
  initialRefreshToken: string;
  signal: AbortSignal;
  /** Called when the server refuses the refresh token. */
  onRevocation: (code: RevocationCode) => void;
}

export function createTokenProvider({
  device,
  initialRefreshToken,
  signal,
  onRevocation,
}: TokenProviderOptions): TokenProvider {
  const mutex = new Mutex();
  let refreshToken = initialRefreshToken;
  let cached: { accessToken: string; expiresAtMs: number } | null = null;
  let lastIssuedAt: Date | null = null;

  async function refreshCredentials(): Promise<CheckedCredentials> {
    try {
      return await requestCredentials(device.httpClient, {
        url: '/auth/refresh',
        data: { refreshToken },
        signal,
      });
    } catch (error) {
      const code = getErrorCode(error);
      if (code === 'invalid_token' || code === 'account_disabled') {
        onRevocation(code);
      }
      throw error;
    }
  }

  /**
   * The stored token stops working when its successor is used. A successor that cannot
   * be stored, as on a full disk, is therefore discarded, and the stored token stays in use.
   */
  async function storeRefreshToken(
    credentials: CheckedCredentials,
  ): Promise<void> {
    const signIn = await storeSignIn(device.secureStorage, credentials).catch(
      () => null,
    );
    refreshToken = signIn?.refreshToken ?? refreshToken;
  }

  async function getAccessToken(): Promise<string> {
    const nowMs = device.clock.now().getTime();
    if (cached && nowMs < cached.expiresAtMs) {
      return cached.accessToken;
    }
    const credentials = await refreshCredentials();
    await storeRefreshToken(credentials);
    lastIssuedAt = credentials.issuedAt;
    cached = {
      accessToken: credentials.accessToken,
      expiresAtMs: nowMs + credentials.accessTokenLifetimeMs - EXPIRY_MARGIN_MS,
    };
    return cached.accessToken;
  }

  return {
    getAccessToken: () => mutex.runExclusive(getAccessToken),
    invalidateAccessToken(accessToken) {
      if (cached?.accessToken === accessToken) {
        cached = null;
      }
    },
    findLastIssueTime: () => lastIssuedAt,
    waitUntilIdle: () => mutex.waitForUnlock(),
  };
}
