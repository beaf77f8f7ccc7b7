const NodeTextDecoder = globalThis.TextDecoder;

function encodeJwt(payload: Buffer): string {
  return `header.${payload.toString('base64url')}.signature`;
}

beforeEach(() => {
  jest.resetModules();
  delete globalThis.TextDecoder;
  delete globalThis.crypto;
});

it('is required to import jose without a native TextDecoder', () => {
  expect(() => require('jose')).toThrow('TextDecoder is not defined');
});

it('lets jose decode claims with multi-byte characters', () => {
  require('./polyfills');
  const claims = { name: 'Zoë Yunupiŋu 李 𠮷', exp: 1_800_000_000 };

  const token = encodeJwt(Buffer.from(JSON.stringify(claims)));

  expect(require('jose').decodeJwt(token)).toEqual(claims);
});

it('lets jose reject claims that are not valid UTF-8', () => {
  require('./polyfills');

  const token = encodeJwt(Buffer.from('{"name":"\xff"}', 'latin1'));

  expect(() => require('jose').decodeJwt(token)).toThrow('Failed to parse');
});

it('keeps a native TextDecoder', () => {
  globalThis.TextDecoder = NodeTextDecoder;

  require('./polyfills');

  expect(globalThis.TextDecoder).toBe(NodeTextDecoder);
});

it('lets uuid read random bytes from the native module', () => {
  const { TurboModuleRegistry } = require('react-native');
  jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue({
    getRandomBase64: byteCount =>
      Buffer.alloc(byteCount, 0xaa).toString('base64'),
  });
  // Without this global, the library assumes a remote debugger and uses Math.random.
  globalThis.RN$Bridgeless = true;

  require('./polyfills');

  expect(require('uuid').v4()).toBe('aaaaaaaa-aaaa-4aaa-aaaa-aaaaaaaaaaaa');
});
