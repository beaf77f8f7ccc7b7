import { setImmediate } from 'node:timers/promises';
import axios, {
  AxiosHeaders,
  type AxiosInstance,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { FakeConnectivity } from './fake-connectivity';
import {
  createHold,
  dropRequest,
  type ForwardOverrides,
  type Hold,
  type NetworkFault,
} from './network-faults';

export interface FaultScope {
  /** A method and a path, such as `POST /assessments`. Defaults to every route. */
  route?: string;
  /** The number of matching requests that pass before the fault applies. */
  skipCount?: number;
  /** The number of requests that the fault applies to. Defaults to all. */
  count?: number;
}

export interface RequestLogEntry {
  route: string;
  /** The `id` field of the request body, if it has one. */
  recordId: string | undefined;
}

export interface FakeNetwork {
  httpClient: AxiosInstance;
  /** Every request that the app has attempted, in order. */
  requestLog: RequestLogEntry[];
  countRequests: (route: string) => number;
  /** Of the faults that match a request, the one injected first applies. */
  injectFault: (fault: NetworkFault, scope?: FaultScope) => void;
  clearFaults: () => void;
  /** Null makes the server unreachable. */
  setServerUrl: (url: string | null) => void;
  holdNextRequest: (route: string) => Hold;
  holdNextResponse: (route: string) => Hold;
  /**
   * Resolves when no request is in flight, apart from held ones. The fake SQL driver and
   * file stores complete in microtasks, so by then every sync run has finished or is held.
   */
  waitUntilIdle: () => Promise<void>;
}

interface FaultRule {
  fault: NetworkFault;
  route: string | undefined;
  skipCount: number;
  count: number;
}

function findRecordId(data: unknown): string | undefined {
  if (data instanceof FormData) {
    return data.get('id')?.toString();
  }
  return typeof data === 'string' ? JSON.parse(data).id : undefined;
}

/** Without a server URL, every request that no fault answers is dropped. */
export function createFakeNetwork(
  initialServerUrl: string | null,
  connectivity: FakeConnectivity,
): FakeNetwork {
  const requestLog: RequestLogEntry[] = [];
  const responsesInFlight = new Set<Promise<AxiosResponse>>();
  let rules: FaultRule[] = [];
  let serverUrl = initialServerUrl;

  function injectFault(
    fault: NetworkFault,
    { route, skipCount = 0, count = Infinity }: FaultScope = {},
  ): void {
    rules.push({ fault, route, skipCount, count });
  }

  function injectHold(hold: Hold, route: string): Hold {
    injectFault(hold.fault, { route, count: 1 });
    return hold;
  }

  function consumeFault(route: string): NetworkFault | null {
    const rule = rules.find(
      candidate => candidate.count > 0 && (candidate.route ?? route) === route,
    );
    if (!rule) {
      return null;
    }
    if (rule.skipCount > 0) {
      rule.skipCount -= 1;
      return null;
    }
    rule.count -= 1;
    return rule.fault;
  }

  async function forwardRequest(
    config: InternalAxiosRequestConfig,
    { adapter = 'http', ...overrides }: ForwardOverrides = {},
  ): Promise<AxiosResponse> {
    if (serverUrl === null) {
      return dropRequest(config);
    }
    const response = axios.getAdapter(adapter)({
      ...config,
      ...overrides,
      baseURL: serverUrl,
      // The adapter writes its multipart boundary into the headers.
      headers: new AxiosHeaders(config.headers),
    });
    responsesInFlight.add(response);
    return response.finally(() => responsesInFlight.delete(response));
  }

  function handleRequest(
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> {
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    requestLog.push({ route, recordId: findRecordId(config.data) });
    if (!connectivity.isConnected) {
      return dropRequest(config);
    }
    const fault = consumeFault(route);
    return fault
      ? fault(config, overrides => forwardRequest(config, overrides))
      : forwardRequest(config);
  }

  return {
    httpClient: axios.create({
      baseURL: serverUrl ?? undefined,
      adapter: handleRequest,
      proxy: false,
    }),
    requestLog,
    countRequests: route =>
      requestLog.filter(entry => entry.route === route).length,
    injectFault,
    clearFaults() {
      rules = [];
    },
    setServerUrl(url) {
      serverUrl = url;
    },
    holdNextRequest: route => injectHold(createHold('request'), route),
    holdNextResponse: route => injectHold(createHold('response'), route),
    async waitUntilIdle() {
      do {
        await Promise.allSettled(responsesInFlight);
        await setImmediate();
      } while (responsesInFlight.size > 0);
    },
  };
}
