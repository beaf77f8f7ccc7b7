import { DEVICE_TIME_HEADER, type Clock } from '@standfast/domain';
import type { AxiosInstance, AxiosResponse } from 'axios';
import { z } from 'zod';
import type { CsvDocument } from '../../device/document-picker';
import type { TokenProvider } from '../auth/token-provider';
import { NetworkError } from './request-errors';
import { parseResponse, sendRequest, type RequestConfig } from './send-request';

const DOWNLOAD_TIMEOUT_MS = 120_000;

/** Sends requests as one user. */
export interface ApiClient {
  requestJson: <Body>(
    request: RequestConfig,
    schema: z.ZodType<Body>,
  ) => Promise<Body>;
  downloadImage: (url: string) => Promise<Uint8Array>;
  downloadCsv: (request: RequestConfig) => Promise<CsvDocument>;
}

interface ApiClientOptions {
  httpClient: AxiosInstance;
  tokenProvider: TokenProvider;
  clock: Clock;
  /** Aborts the requests in flight, and all later ones. */
  signal: AbortSignal;
}

/** Null unless `bytes` is JSON. Reads them as ASCII, which is enough for an error's `code`. */
function parseErrorBody(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(String.fromCharCode(...bytes));
  } catch {
    return null;
  }
}

export function createApiClient({
  httpClient,
  tokenProvider,
  clock,
  signal,
}: ApiClientOptions): ApiClient {
  function sendWithToken(
    request: RequestConfig,
    accessToken: string,
  ): Promise<AxiosResponse<unknown>> {
    return sendRequest(httpClient, {
      ...request,
      signal,
      headers: {
        Authorization: `Bearer ${accessToken}`,
        [DEVICE_TIME_HEADER]: clock.now().toISOString(),
        ...request.headers,
      },
    });
  }

  async function sendAuthenticated(
    request: RequestConfig,
  ): Promise<AxiosResponse<unknown>> {
    const accessToken = await tokenProvider.getAccessToken();
    const response = await sendWithToken(request, accessToken);
    if (response.status !== 401) {
      return response;
    }
    tokenProvider.invalidateAccessToken(accessToken);
    return sendWithToken(request, await tokenProvider.getAccessToken());
  }

  return {
    async requestJson(request, schema) {
      return parseResponse(await sendAuthenticated(request), schema);
    },

    async downloadImage(url) {
      const { status, headers, data } = await sendAuthenticated({
        url,
        responseType: 'arraybuffer',
        timeout: DOWNLOAD_TIMEOUT_MS,
      });
      const contentType = headers['content-type'];
      if (
        status !== 200 ||
        typeof contentType !== 'string' ||
        !contentType.startsWith('image/')
      ) {
        throw new NetworkError(
          `Response from ${url} with status ${status} is not an image`,
        );
      }
      return new Uint8Array(data as ArrayBuffer);
    },

    async downloadCsv(request) {
      const response = await sendAuthenticated({
        ...request,
        responseType: 'arraybuffer',
        timeout: DOWNLOAD_TIMEOUT_MS,
      });
      const bytes = new Uint8Array(response.data as ArrayBuffer);
      const disposition = String(response.headers['content-disposition']);
      const name = /filename="?([\w-]+\.csv)/.exec(disposition)?.[1];
      if (response.status === 200 && name !== undefined) {
        return { name, bytes };
      }
      // Throws `ServerError` for an API error, and `NetworkError` for any other body.
      return parseResponse(
        { ...response, data: parseErrorBody(bytes) },
        z.never(),
      );
    },
  };
}
