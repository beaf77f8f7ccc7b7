import { MAX_INTERVAL_MONTHS, MIN_INTERVAL_MONTHS } from '@standfast/domain';
import type { TFunction } from 'i18next';
import type { z } from 'zod';
import { getErrorCode, ServerError } from '../services/api/request-errors';
import { en } from './en';

const PHONE_FIELD_NAMES = ['phone', 'contactPhone'];

function hasErrorText(code: string): code is keyof typeof en.errors {
  return code in en.errors;
}

export function describeErrorCode(t: TFunction, code: string): string {
  return t(hasErrorText(code) ? `errors.${code}` : 'errors.unknown');
}

export function describeError(t: TFunction, error: unknown): string {
  return describeErrorCode(t, getErrorCode(error));
}

/** Undefined unless `error` is a server error that names `fieldName`. */
export function describeFieldError(
  t: TFunction,
  error: unknown,
  fieldName: string,
): string | undefined {
  if (!(error instanceof ServerError && fieldName in error.fields)) {
    return undefined;
  }
  return error.code === 'invalid_input'
    ? t('validation.invalid')
    : describeErrorCode(t, error.code);
}

function hasRequiredText(
  fieldName: string,
): fieldName is keyof typeof en.validation.required {
  return fieldName in en.validation.required;
}

/** Words a validation issue from a domain schema for display beside its field. */
export function describeIssue(
  t: TFunction,
  issue: z.core.$ZodRawIssue,
): string {
  const fieldName = String(issue.path?.at(-1));
  if (issue.input === null || issue.input === undefined || issue.input === '') {
    return t(
      `validation.required.${hasRequiredText(fieldName) ? fieldName : 'default'}`,
    );
  }
  if (issue.code === 'too_small' && issue.origin === 'string') {
    return t('validation.tooShort', { minimum: Number(issue.minimum) });
  }
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return t('validation.tooLong', { maximum: Number(issue.maximum) });
  }
  if (issue.code === 'too_big' && issue.origin === 'array') {
    return t('validation.tooMany', { maximum: Number(issue.maximum) });
  }
  if (issue.code === 'invalid_format' && issue.format === 'email') {
    return t('validation.email');
  }
  if (PHONE_FIELD_NAMES.includes(fieldName)) {
    return t('validation.phone');
  }
  if (fieldName === 'intervalMonths') {
    return t('validation.intervalMonths', {
      minimum: MIN_INTERVAL_MONTHS,
      maximum: MAX_INTERVAL_MONTHS,
    });
  }
  if (fieldName === 'nextDue') {
    return t('validation.date');
  }
  return t('validation.invalid');
}
