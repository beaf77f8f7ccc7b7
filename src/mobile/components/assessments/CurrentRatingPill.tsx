import { isSaferRating, type Assessment } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsset } from '../../hooks/assets';
import { RatingPill } from '../ratings/RatingPill';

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
    <RatingPill
      rating={currentRating}
      label={t('assessment.outdated.title', {
        rating: t(`ratings.${currentRating}.label`),
      })}
    />
  );
}
