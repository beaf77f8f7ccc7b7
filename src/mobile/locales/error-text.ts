import type { TFunction } from 'i18next';
import type { z } from 'zod';
import { getErrorCode } from '../services/api/request-errors';
import { en } from './en';

function hasErrorText(code: string): code is keyof typeof en.errors {
  return code in en.errors;
}

export function describeErrorCode(t: TFunction, code: string): string {
  return t(hasErrorText(code) ? `errors.${code}` : 'errors.unknown');
}

export function describeError(t: TFunction, error: unknown): string {
  return describeErrorCode(t, getErrorCode(error));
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
  if (issue.code === 'invalid_format' && issue.format === 'email') {
    return t('validation.email');
  }
  return t('validation.invalid');
}
