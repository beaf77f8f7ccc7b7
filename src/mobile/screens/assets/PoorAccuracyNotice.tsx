import { isAccuracyPoor } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { formatDistance } from '../../locales/formatters';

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
