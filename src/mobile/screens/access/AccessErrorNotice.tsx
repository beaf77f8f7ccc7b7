import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { describeErrorCode } from '../../locales/error-text';

/** For a failure that does not belong to one field. */
export function AccessErrorNotice({
  errorCode,
}: {
  errorCode: string;
}): ReactNode {
  const { t } = useTranslation();
  const message = describeErrorCode(t, errorCode);
  switch (errorCode) {
    case 'account_disabled':
      return (
        <Notice
          tone="red"
          icon="account-cancel-outline"
          title={t('signIn.disabled')}
          message={message}
        />
      );
    case 'invalid_token':
      return (
        <Notice
          tone="blue"
          icon="lock-clock"
          title={t('signIn.expired')}
          message={message}
        />
      );
    case 'too_many_attempts':
      return (
        <Notice
          tone="yellow"
          icon="timer-sand"
          title={t('signIn.tooManyAttempts')}
          message={message}
        />
      );
    case 'network_error':
      return (
        <Notice
          tone="yellow"
          icon="cloud-off-outline"
          title={t('signIn.unreachable')}
          message={message}
        />
      );
    default:
      return (
        <Notice
          tone="red"
          icon="alert-circle-outline"
          title={t('signIn.failed')}
          message={message}
        />
      );
  }
}
