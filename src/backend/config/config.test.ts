import { describe, expect, it } from 'vitest';
import { loadConfig } from './config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://standfast@database.test/standfast',
  TOKEN_SECRET: 'x'.repeat(32),
  PUBLIC_URL: 'https://standfast.test/',
  PHOTO_DIRECTORY: '/var/lib/standfast',
};

describe('loadConfig', () => {
  it('applies defaults to unset and empty variables', () => {
    expect(loadConfig({ ...REQUIRED_VARIABLES, PORT: '' })).toMatchObject({
      host: '127.0.0.1',
      port: 4000,
      proxyHopCount: 0,
    });
  });

  it('removes the trailing slash of PUBLIC_URL', () => {
    expect(loadConfig(REQUIRED_VARIABLES).publicUrl).toBe(
      'https://standfast.test',
    );
  });

  it('reads the territory settings', () => {
    const { territory } = loadConfig({
      ...REQUIRED_VARIABLES,
      TERRITORY_NAME: 'Norfolk Island',
      TERRITORY_TIME_ZONE: 'Pacific/Norfolk',
      TERRITORY_BOUNDS: '167.9, -29.2, 168, -28.9',
    });

    expect(territory).toEqual({
      name: 'Norfolk Island',
      timeZone: 'Pacific/Norfolk',
      bounds: { west: 167.9, south: -29.2, east: 168, north: -28.9 },
    });
  });

  it.for(Object.keys(REQUIRED_VARIABLES))(
    'reports that %s is required',
    name => {
      expect(() => loadConfig({})).toThrow(`${name} is required`);
    },
  );

  it.for([
    ['DATABASE_URL', 'mysql://database.test', 'must be a postgres:// URL'],
    ['TOKEN_SECRET', 'short', 'must have at least 32 characters'],
    ['PUBLIC_URL', 'standfast.test', 'must be an http(s) URL'],
    ['PORT', '70000', 'must be an integer from 0 to 65535'],
    ['TRUST_PROXY', 'true', 'must be an integer from 0 to 10'],
    ['TERRITORY_TIME_ZONE', 'Darwin', 'must be an IANA time zone'],
    ['TERRITORY_BOUNDS', '129,-26,138', 'must be "west,south,east,north"'],
    ['TERRITORY_BOUNDS', '138,-26,129,-10', 'must be "west,south,east,north"'],
  ] as const)('rejects %s=%s', ([name, value, expectedMessage]) => {
    expect(() => loadConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(
      `${name} ${expectedMessage}`,
    );
  });
});
