/** Babel replaces these expressions with their values at bundle time: see babel.config.js. */
declare const process: {
  env: { STANDFAST_API_URL?: string; GOOGLE_MAPS_API_KEY?: string };
};

export function getApiUrl(): string {
  const apiUrl = process.env.STANDFAST_API_URL;
  if (apiUrl) {
    return apiUrl;
  }
  if (__DEV__) {
    return 'http://localhost:4000';
  }
  throw new Error('STANDFAST_API_URL was not set when this bundle was built');
}

export function hasGoogleMapsApiKey(): boolean {
  return Boolean(process.env.GOOGLE_MAPS_API_KEY);
}
