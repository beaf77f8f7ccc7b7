import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncFailure } from '../../hooks/sync';
import { Notice } from '../Notice';

/** For a file transfer, which cannot be queued. Renders nothing while the server is reachable. */
export function ConnectionNotice({ message }: { message: string }): ReactNode {
  const { t } = useTranslation();
  const failure = useSyncFailure();
  if (failure === null || failure === 'storage') {
    return null;
  }
  return (
    <Notice
      tone="yellow"
      icon="cloud-off-outline"
      title={t(`sync.errors.${failure}`)}
      message={message}
    />
  );
}
