import { isSaferRating, type Assessment } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RATING_ICONS } from '../../config/icons';
import { RATING_TONES } from '../../config/theme';
import { useAsset } from '../../hooks/assets';
import { Pill } from '../Pill';

/** Shows the asset's rating when it is more severe than the assessment's, and otherwise nothing. */
export function CurrentRatingPill({
  assessment: { assetId, rating },
}: {
  assessment: Pick<Assessment, 'assetId' | 'rating'>;
}): ReactNode {
  const { t } = useTranslation();
  const currentRating = useAsset(assetId).data?.latestRating;
  if (!currentRating || !isSaferRating(rating, currentRating)) {
    return null;
  }
  return (
    <Pill
      tone={RATING_TONES[currentRating]}
      icon={RATING_ICONS[currentRating]}
      label={t('assessment.outdated.title', {
        rating: t(`ratings.${currentRating}.label`),
      })}
    />
  );
}
