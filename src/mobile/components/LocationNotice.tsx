import { isAccuracyPoor } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../contexts/SessionContext';
import { useRecentFix, type LocationRequest } from '../hooks/location';
import { formatDistance } from '../locales/formatters';
import { Notice } from './Notice';

interface LocationNoticeProps {
  request: LocationRequest;
  /** What the lack of a fix means on this screen. */
  message: string;
}

/** Renders nothing unless `request` failed. */
export function LocationNotice({
  request,
  message,
}: LocationNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { openSettings } = useSession().device;
  // A fix after a denial means that the user has since allowed location in Settings.
  const hasRecentFix = useRecentFix() !== null;

  if (request.status === 'denied' && !hasRecentFix) {
    return (
      <Notice
        tone="yellow"
        icon="map-marker-off-outline"
        title={t('position.denied')}
        message={message}
        action={{
          label: t('common.openSettings'),
          onPress: () => void openSettings(),
        }}
      />
    );
  }
  if (request.status === 'unavailable') {
    return (
      <Notice
        tone="yellow"
        icon="crosshairs-question"
        title={t('position.unavailable')}
        message={message}
        action={{ label: t('common.tryAgain'), onPress: request.requestFix }}
      />
    );
  }
  return null;
}

/** Renders nothing for an accurate fix, or for a position entered by hand. */
export function PoorAccuracyNotice({
  accuracyMetres,
}: {
  accuracyMetres: number | null;
}): ReactNode {
  const { t } = useTranslation();
  if (accuracyMetres === null || !isAccuracyPoor(accuracyMetres)) {
    return null;
  }
  return (
    <Notice
      tone="yellow"
      icon="crosshairs-question"
      title={t('position.poorAccuracy.title')}
      message={t('position.poorAccuracy.message', {
        distance: formatDistance(accuracyMetres),
      })}
    />
  );
}
