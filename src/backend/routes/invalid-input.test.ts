import { randomUUID } from 'node:crypto';
import { idSchema, MAX_NOTE_LENGTH } from '@standfast/domain';
import { describe, expect } from 'vitest';
import { listAppRoutes } from '../../../tests/support/api/app-routes';
import { expectError } from '../../../tests/support/api/assertions';
import { createSignedInClient } from '../../../tests/support/api/requests';
import {
  sendWriteRequest,
  type JsonBody,
} from '../../../tests/support/api/write-requests';
import { WRITE_ROUTES } from '../../../tests/support/api/write-routes';
import { it } from '../../../tests/support/fixtures/api-fixtures';

/** Longer than the limit of any list. */
const LONG_LIST_LENGTH = 2001;
const MAX_BODY_BYTES = 100 * 1024;

const ROUTES_WITHOUT_JSON_BODY = [
  'POST /assessments/:id/review',
  'POST /assets/import',
  'POST /assets/import/layout',
  'POST /events/:id/close',
  'POST /events/:id/reopen',
  'POST /photos',
  'POST /users/:id/invite',
];

function isUuid(value: unknown): boolean {
  return idSchema.safeParse(value).success;
}

/** By description, invalid replacements for a valid `value`. */
function getInvalidValues(path: string, value: unknown): JsonBody {
  if (Array.isArray(value)) {
    const itemBytes = JSON.stringify(value[0]).length + 1;
    const length = Math.min(
      LONG_LIST_LENGTH,
      Math.floor((MAX_BODY_BYTES * 0.9) / itemBytes),
    );
    return { 'long list': Array(length).fill(value[0]), text: 'a' };
  }
  if (typeof value === 'number') {
    return { 'negative overflow': -1e308, text: '1' };
  }
  if (typeof value !== 'string') {
    return { text: 'a' };
  }
  const invalidValues = {
    'long text': '1'.repeat(MAX_NOTE_LENGTH + 1),
    object: {},
  };
  // A password is only hashed, so it can hold any character.
  if (/password/i.test(path)) {
    return invalidValues;
  }
  if (/^\d{4}-\d\d-\d\d/.test(value)) {
    return {
      ...invalidValues,
      '30 February': `2025-02-30${value.slice(10)}`,
      'year 0': `0000${value.slice(4)}`,
      'year 10000': `10000${value.slice(4)}`,
    };
  }
  if (isUuid(value)) {
    return { ...invalidValues, 'truncated UUID': value.slice(1) };
  }
  return {
    ...invalidValues,
    NUL: `${value}\0`,
    'lone surrogate': `${value}\uD83D`,
  };
}

/** Every nested field and list item, each with its dotted path. */
function listFields(value: unknown, prefix = ''): [string, unknown][] {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  return Object.entries(value).flatMap(([name, child]) => [
    [prefix + name, child],
    ...listFields(child, `${prefix}${name}.`),
  ]);
}

function replaceField(body: JsonBody, path: string, value: unknown): JsonBody {
  const copy = structuredClone(body);
  const names = path.split('.');
  const parent = names
    .slice(0, -1)
    .reduce((object, name) => object[name] as JsonBody, copy);
  parent[String(names.at(-1))] = value;
  return copy;
}

it('has an entry in WRITE_ROUTES for every route with a JSON body', ({
  server,
}) => {
  const expectedRoutes = listAppRoutes(server.dependencies).filter(
    route =>
      !route.startsWith('GET ') && !ROUTES_WITHOUT_JSON_BODY.includes(route),
  );

  expect(new Set(WRITE_ROUTES.map(([route]) => route))).toEqual(
    new Set(expectedRoutes),
  );
});

describe.for(WRITE_ROUTES)('%s', ([route, role, createRequest]) => {
  it('returns 400 naming the field for each invalid value', async ({
    server,
    database,
  }) => {
    const client = await createSignedInClient(server, { role });
    const request = await createRequest(database, client);

    for (const [path, validValue] of listFields(request.body)) {
      for (const [description, value] of Object.entries(
        getInvalidValues(path, validValue),
      )) {
        const { status, body } = await sendWriteRequest(client, route, {
          ...request,
          body: replaceField(request.body, path, value),
        });

        expect
          .soft(
            { status, fields: body.error?.fields },
            `${path}: ${description}`,
          )
          .toMatchObject({
            status: 400,
            fields: { [path]: expect.any(String) },
          });
      }
    }

    const response = await sendWriteRequest(client, route, request);
    expect(response.ok, `the valid request: ${response.text}`).toBe(true);
  });

  it('returns 400 for malformed JSON', async ({ anonymous }) => {
    const response = await sendWriteRequest(anonymous, route, {
      recordId: randomUUID(),
      body: '{"id":',
    });

    expectError(response, 400, 'invalid_input', ['body']);
  });

  it('returns 413 for an oversized body', async ({ anonymous }) => {
    const response = await sendWriteRequest(anonymous, route, {
      recordId: randomUUID(),
      body: ' '.repeat(MAX_BODY_BYTES + 1),
    });

    expectError(response, 413, 'body_too_large', ['body']);
  });
});

it('returns 4xx for a reference to an unknown record in any route', async ({
  server,
  database,
}) => {
  for (const [route, role, createRequest] of WRITE_ROUTES) {
    const client = await createSignedInClient(server, { role });
    const request = await createRequest(database, client);
    const references = listFields(request.body).filter(
      ([path, value]) => /(Id|Ids\.0)$/.test(path) && isUuid(value),
    );

    for (const [path] of references) {
      const response = await sendWriteRequest(client, route, {
        ...request,
        body: replaceField(request.body, path, randomUUID()),
      });

      expect
        .soft(response.clientError, `${route} ${path}: ${response.status}`)
        .toBe(true);
    }
  }
});

it('returns no 5xx for a number that overflows a column in any route', async ({
  server,
  database,
}) => {
  for (const [route, role, createRequest] of WRITE_ROUTES) {
    const client = await createSignedInClient(server, { role });
    let request = await createRequest(database, client);
    const numberFields = listFields(request.body).filter(
      ([, value]) => typeof value === 'number',
    );

    for (const [path] of numberFields) {
      for (const value of [
        Number.MIN_VALUE,
        2 ** 15,
        2 ** 31,
        Number.MAX_VALUE,
      ]) {
        const { status, ok } = await sendWriteRequest(client, route, {
          ...request,
          body: replaceField(request.body, path, value),
        });

        expect.soft(status, `${route} ${path}: ${value}`).toBeLessThan(500);
        // A repeat of a stored write would not reach the column.
        request = ok ? await createRequest(database, client) : request;
      }
    }
  }
});
