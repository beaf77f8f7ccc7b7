import { describe, expect } from 'vitest';
import { expectError } from '../../../tests/support/api/assertions';
import { SMALL_JPEG } from '../../../tests/support/api/requests';
import { it } from '../../../tests/support/fixtures/api-fixtures';

const HEADER = 'Name,Latitude,Longitude,Address';
const CSV_FILE = Buffer.from(
  `${HEADER}\nKarama Clinic,-12.4,130.9,Kalymnos Drive`,
);

describe.for(['/assets/import', '/assets/import/layout'])('POST %s', url => {
  it.for([
    ['an image', SMALL_JPEG],
    ['an empty file', Buffer.alloc(0)],
    ['a ZIP signature alone', Buffer.from('PK\x03\x04')],
  ] as const)('returns 4xx for %s', async ([, file], { coordinator }) => {
    const response = await coordinator
      .post(url)
      .attach('file', file, 'assets.csv');

    expect(response.clientError, response.text).toBe(true);
  });

  it('returns 400 for a malformed multipart body', async ({ coordinator }) => {
    const response = await coordinator
      .post(url)
      .type('multipart/form-data; boundary=part')
      .send('--part\r\n');

    expectError(response, 400, 'invalid_input', ['body']);
  });
});

it.for([
  ['registerName', 'Schools\0'],
  ['registerName', 'a'.repeat(100_000)],
  ['registerName[999999999]', 'Schools'],
  ['columnMapping', 'null'],
  ['columnMapping', '{"name":"\\ud83d"}'],
] as const)(
  'POST /assets/import returns 4xx for an invalid %s',
  async ([name, value], { coordinator }) => {
    const response = await coordinator
      .post('/assets/import')
      .field(name, value)
      .attach('file', CSV_FILE, 'assets.csv');

    expect(response.clientError, response.text).toBe(true);
  },
);

it('POST /assets/import stores a NUL character in a cell as a space', async ({
  coordinator,
}) => {
  const file = Buffer.from(`${HEADER}\nKarama\0Clinic,-12.4,130.9,`);

  await coordinator
    .post('/assets/import')
    .attach('file', file, 'assets.csv')
    .expect(200);

  const { body } = await coordinator.get('/assets');
  expect(body.items).toMatchObject([{ name: 'Karama Clinic' }]);
});
