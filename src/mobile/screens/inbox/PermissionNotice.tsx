import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useOpenSettingsAction } from '../../components/useOpenSettingsAction';
import { useIsNotificationPermissionDenied } from '../../hooks/notifications';

/** Renders nothing while the app may display notifications. */
export function PermissionNotice(): ReactNode {
  const { t } = useTranslation();
  const openSettingsAction = useOpenSettingsAction();
  const isDenied = useIsNotificationPermissionDenied();
  return (
    isDenied && (
      <Notice
        tone="yellow"
        icon="bell-off-outline"
        title={t('inbox.permissionDenied.title')}
        message={t('inbox.permissionDenied.message')}
        action={openSettingsAction}
      />
    )
  );
}
