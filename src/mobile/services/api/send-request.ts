import { errorResponseSchema } from '@standfast/domain';
import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios';
import type { z } from 'zod';
import { NetworkError, ServerError } from './request-errors';

const DEFAULT_TIMEOUT_MS = 20_000;

export interface RequestConfig extends AxiosRequestConfig {
  url: string;
  /** A null value omits that header. */
  headers?: Record<string, string | null>;
}

/** Resolves with the response whatever its status. Throws `NetworkError` when there is none. */
export async function sendRequest(
  httpClient: AxiosInstance,
  config: RequestConfig,
): Promise<AxiosResponse<unknown>> {
  try {
    return await httpClient.request({
      timeout: DEFAULT_TIMEOUT_MS,
      ...config,
      validateStatus: null,
    });
  } catch (error) {
    throw new NetworkError(`No response from ${config.url}`, { cause: error });
  }
}

export function parseResponse<Body>(
  { status, data }: AxiosResponse<unknown>,
  schema: z.ZodType<Body>,
): Body {
  if (status >= 400) {
    const errorResponse = errorResponseSchema.safeParse(data);
    throw errorResponse.success
      ? new ServerError(status, errorResponse.data)
      : new NetworkError(`Response with status ${status} is not an API error`);
  }
  const body = schema.safeParse(data);
  if (!body.success) {
    throw new NetworkError(
      `Response with status ${status} does not match the contract`,
      { cause: body.error },
    );
  }
  return body.data;
}
