import { credentialsSchema, type Credentials } from '@standfast/domain';
import type { AxiosInstance } from 'axios';
import { decodeJwt } from 'jose/jwt/decode';
import { NetworkError } from '../api/request-errors';
import {
  parseResponse,
  sendRequest,
  type RequestConfig,
} from '../api/send-request';

export interface CheckedCredentials extends Credentials {
  /** A duration, because a phone with a wrong clock would misread an absolute expiry. */
  accessTokenLifetimeMs: number;
  /** On the server's clock. */
  issuedAt: Date;
}

/** Checks the token's claims. Only the server holds the secret that verifies its signature. */
export async function requestCredentials(
  httpClient: AxiosInstance,
  config: RequestConfig,
): Promise<CheckedCredentials> {
  const response = await sendRequest(httpClient, { ...config, method: 'POST' });
  const credentials = parseResponse(response, credentialsSchema);
  const { sub, iat, exp } = decodeJwt(credentials.accessToken);
  if (sub !== credentials.user.id || iat === undefined || exp === undefined) {
    throw new NetworkError(
      `accessToken lacks valid sub, iat and exp claims for user ${credentials.user.id}`,
    );
  }
  return {
    ...credentials,
    accessTokenLifetimeMs: (exp - iat) * 1000,
    issuedAt: new Date(iat * 1000),
  };
}

/** Never rejects: without a connection, the token is left to expire. */
export async function revokeRefreshToken(
  httpClient: AxiosInstance,
  refreshToken: string,
): Promise<void> {
  await Promise.allSettled([
    sendRequest(httpClient, {
      method: 'POST',
      url: '/auth/logout',
      data: { refreshToken },
    }),
  ]);
}
