export const LOOPBACK_HOST = '127.0.0.1';

export const API_PORT = 4000;
export const PREVIEW_PORT = 5173;
export const METRO_PORT = 8081;

/** The path under which the preview's origin serves the API, so that no request is cross-origin. */
export const PREVIEW_API_PATH = '/api';

export function getLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}
