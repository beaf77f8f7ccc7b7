import type { Asset, Rating } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { RATING_ICONS } from '../../config/icons';
import { RATING_TONES } from '../../config/theme';
import { useUncheckedEvent } from '../../hooks/assets';

/** Prevents an earlier assessment's `rating` from being read as the asset's state today. */
export function OutdatedRatingNotice({
  asset,
  rating,
}: {
  asset: Asset;
  rating: Rating;
}): ReactNode {
  const { t } = useTranslation();
  const uncheckedEvent = useUncheckedEvent(asset);
  const currentRating = uncheckedEvent
    ? 'unassessed'
    : (asset.latestRating ?? 'unassessed');

  if (currentRating === rating) {
    return null;
  }
  return (
    <Notice
      tone={RATING_TONES[currentRating]}
      icon={RATING_ICONS[currentRating]}
      title={
        uncheckedEvent
          ? t('assets.notCheckedSince', { eventName: uncheckedEvent.name })
          : t('assessment.outdated.title', {
              rating: t(`ratings.${currentRating}.label`),
            })
      }
      message={t('assessment.outdated.message')}
    />
  );
}
