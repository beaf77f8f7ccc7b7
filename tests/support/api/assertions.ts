import { errorResponseSchema, type ErrorCode } from '@standfast/domain';
import type supertest from 'supertest';
import { expect } from 'vitest';

/** Asserts an error in the contract's shape, whose `fields` and message name `fieldNames`. */
export function expectError(
  response: supertest.Response,
  expectedStatus: number,
  expectedCode: ErrorCode,
  fieldNames: string[] = [],
): void {
  expect(response.status).toBe(expectedStatus);
  const { error } = errorResponseSchema.parse(response.body);
  expect(error.code).toBe(expectedCode);
  expect(Object.keys(error.fields ?? {})).toEqual(fieldNames);
  for (const fieldName of fieldNames) {
    expect(error.message).toContain(fieldName);
  }
}
