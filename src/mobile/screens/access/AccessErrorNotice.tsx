import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ErrorNotice,
  type ErrorNoticeProps,
} from '../../components/ErrorNotice';
import { describeErrorCode } from '../../locales/error-text';

function getNoticeProps(
  t: TFunction,
  errorCode: string,
): Omit<ErrorNoticeProps, 'message'> {
  switch (errorCode) {
    case 'account_disabled':
      return { title: t('signIn.disabled'), icon: 'account-cancel-outline' };
    case 'invalid_token':
      return { title: t('signIn.expired'), icon: 'lock-clock', tone: 'blue' };
    case 'too_many_attempts':
      return {
        title: t('signIn.tooManyAttempts'),
        icon: 'timer-sand',
        tone: 'yellow',
      };
    case 'network_error':
      return {
        title: t('signIn.unreachable'),
        icon: 'cloud-off-outline',
        tone: 'yellow',
      };
    default:
      return { title: t('signIn.failed') };
  }
}

/** For a failure that does not belong to one field. */
export function AccessErrorNotice({
  errorCode,
}: {
  errorCode: string;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ErrorNotice
      {...getNoticeProps(t, errorCode)}
      message={describeErrorCode(t, errorCode)}
    />
  );
}
