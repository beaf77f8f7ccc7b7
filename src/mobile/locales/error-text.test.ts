import {
  assetFieldsSchema,
  ERROR_STATUSES,
  inviteAcceptanceInputSchema,
  loginInputSchema,
} from '@standfast/domain';
import { z } from 'zod';
import { NetworkError, ServerError } from '../services/api/request-errors';
import { describeError, describeErrorCode, describeIssue } from './error-text';
import { createI18n } from './i18n';

/** The sync services answer these with a new download, so no user sees them. */
const INTERNAL_CODES = ['cursor_generation_changed', 'cursor_scope_changed'];

const { t } = createI18n();

describe('describeErrorCode', () => {
  it('has specific text for every ErrorCode that a user can see', () => {
    const codesWithoutText = Object.keys(ERROR_STATUSES).filter(
      code => describeErrorCode(t, code) === t('errors.unknown'),
    );

    expect(codesWithoutText).toEqual(INTERNAL_CODES);
  });

  it('has general text for a code from a newer server', () => {
    expect(describeErrorCode(t, 'new_code')).toMatch(
      /^The server didn’t accept this/,
    );
  });
});

describe('describeError', () => {
  it.each([
    [
      new ServerError(413, {
        error: { code: 'photo_too_large', message: 'file is too large' },
      }),
      /over the 15 MB limit/,
    ],
    [new NetworkError('No response'), /Can’t reach the server/],
    [new Error('SQLITE_FULL'), /This phone couldn’t save/],
  ])('replaces the technical message of %s', (error, expectedText) => {
    expect(describeError(t, error)).toMatch(expectedText);
  });
});

describe('describeIssue', () => {
  const schema = z
    .object({
      ...assetFieldsSchema.shape,
      ...loginInputSchema.shape,
      ...inviteAcceptanceInputSchema.shape,
    })
    .partial();

  it.each([
    ['Enter a name.', { name: '  ' }],
    ['Choose a category.', { category: null }],
    ['Fill this in.', { lat: null }],
    ['Use no more than 120 characters.', { name: 'x'.repeat(121) }],
    ['Use at least 10 characters.', { password: 'short' }],
    ['That doesn’t look like an email address.', { email: 'priya' }],
    ['Check this value.', { lat: 91 }],
  ])('returns "%s"', (expectedMessage, input) => {
    const { error } = schema.safeParse(input, {
      error: issue => describeIssue(t, issue),
    });

    expect(error?.issues).toMatchObject([{ message: expectedMessage }]);
  });
});
