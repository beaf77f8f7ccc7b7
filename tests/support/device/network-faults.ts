import { once } from 'node:events';
import { request as requestHttp } from 'node:http';
import type { ErrorResponse } from '@standfast/domain';
import {
  AxiosError,
  CanceledError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

export type ForwardOverrides = Pick<
  InternalAxiosRequestConfig,
  'adapter' | 'signal'
>;

/** Handles a request in place of the network. `forwardRequest` sends it to the server. */
export type NetworkFault = (
  config: InternalAxiosRequestConfig,
  forwardRequest: (overrides?: ForwardOverrides) => Promise<AxiosResponse>,
) => Promise<AxiosResponse>;

export function dropRequest(
  config: InternalAxiosRequestConfig,
): Promise<never> {
  return Promise.reject(
    new AxiosError('Network Error', AxiosError.ERR_NETWORK, config),
  );
}

/** The server handles the request, and the phone gets a network error. */
export const loseResponse: NetworkFault = async (config, forwardRequest) => {
  await forwardRequest();
  return dropRequest(config);
};

/** The server handles two copies in parallel, and the phone gets the response to the second. */
export const duplicateRequest: NetworkFault = async (
  _config,
  forwardRequest,
) => {
  const [, response] = await Promise.all([forwardRequest(), forwardRequest()]);
  return response;
};

/** Long enough for the server to start reading the body. */
const TRUNCATION_DELAY_MS = 10;
const TRUNCATION_RATIO = 0.9;

async function sendTruncatedRequest(
  config: InternalAxiosRequestConfig,
): Promise<never> {
  const content = new Response(config.data);
  const body = Buffer.from(await content.arrayBuffer());
  config.headers.setContentLength(body.length);
  if (config.data instanceof FormData) {
    config.headers.setContentType(content.headers.get('Content-Type'));
  }
  const request = requestHttp(`${config.baseURL}${config.url}`, {
    method: config.method,
    headers: config.headers.toJSON(true),
    signal: AbortSignal.timeout(TRUNCATION_DELAY_MS),
  });
  request.write(body.subarray(0, body.length * TRUNCATION_RATIO));
  await Promise.allSettled([once(request, 'close')]);
  return dropRequest(config);
}

/** The connection closes when the server has received only part of the body. */
export const truncateRequest: NetworkFault = (config, forwardRequest) =>
  config.data === undefined
    ? dropRequest(config)
    : forwardRequest({ adapter: sendTruncatedRequest });

function createResponseFault(
  status: number,
  contentType: string,
  data: unknown,
): NetworkFault {
  const headers = { 'content-type': contentType };
  return async config => ({ config, status, statusText: '', headers, data });
}

export function respondAsCaptivePortal(status: number): NetworkFault {
  return createResponseFault(
    status,
    'text/html',
    '<h1>Sign in to use this Wi-Fi</h1>',
  );
}

/** Responds in the API's error format, without reaching the server. */
export function respondWithError(status: number, code: string): NetworkFault {
  const body: ErrorResponse = { error: { code, message: 'injected fault' } };
  return createResponseFault(status, 'application/json', body);
}

export interface Hold {
  fault: NetworkFault;
  /** Resolves when a request or response is being held. */
  waitUntilHeld: () => Promise<void>;
  release: () => void;
}

function createDeferred(): { promise: Promise<void>; resolve: () => void } {
  let resolve = (): void => undefined;
  const promise = new Promise<void>(resolvePromise => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}

/** Delays a request before it reaches the server, or its response, until released or aborted. */
export function createHold(phase: 'request' | 'response'): Hold {
  const held = createDeferred();
  const released = createDeferred();

  return {
    async fault({ signal }, forwardRequest) {
      const response = phase === 'response' ? await forwardRequest() : null;
      held.resolve();
      await new Promise((resolve, reject) => {
        signal?.addEventListener?.('abort', () => reject(new CanceledError()));
        void released.promise.then(resolve);
      });
      return response ?? forwardRequest();
    },
    waitUntilHeld: () => held.promise,
    release: released.resolve,
  };
}
