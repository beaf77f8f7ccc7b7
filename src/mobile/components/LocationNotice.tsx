import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecentFix, type LocationRequest } from '../hooks/location';
import { Notice } from './Notice';
import { useOpenSettingsAction } from './useOpenSettingsAction';

interface LocationNoticeProps {
  request: LocationRequest;
  /** What the lack of a fix means on this screen. */
  message: string;
  onDismiss?: () => void;
}

/** Renders nothing unless `request` failed. */
export function LocationNotice({
  request,
  ...noticeProps
}: LocationNoticeProps): ReactNode {
  const { t } = useTranslation();
  const openSettingsAction = useOpenSettingsAction();
  // A fix after a denial means that the user has since allowed location in Settings.
  const hasRecentFix = useRecentFix() !== null;

  if (request.status === 'denied' && !hasRecentFix) {
    return (
      <Notice
        tone="yellow"
        icon="map-marker-off-outline"
        title={t('position.denied')}
        {...noticeProps}
        action={openSettingsAction}
      />
    );
  }
  if (request.status === 'unavailable') {
    return (
      <Notice
        tone="yellow"
        icon="crosshairs-question"
        title={t('position.unavailable')}
        {...noticeProps}
        action={{ label: t('common.tryAgain'), onPress: request.requestFix }}
      />
    );
  }
  return null;
}
