import {
  isSaferRating,
  type Assessment,
  type Asset,
  type Rating,
} from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsset, useCurrentRating } from '../../hooks/assets';
import { RatingPill } from '../ratings/RatingPill';

function ChangedRatingPill({
  asset,
  assessedRating,
}: {
  asset: Asset;
  assessedRating: Rating;
}): ReactNode {
  const { t } = useTranslation();
  const { rating, label, isOutdated } = useCurrentRating(asset);
  const isLessSafeNow =
    isSaferRating(assessedRating, asset.latestRating) ||
    (isOutdated && assessedRating === 'green');
  return (
    isLessSafeNow && (
      <RatingPill
        rating={rating}
        label={t('assessment.outdated.title', { rating: label })}
      />
    )
  );
}

/** Shows the asset's state when the assessment would make it look safer, and otherwise nothing. */
export function CurrentRatingPill({
  assessment: { assetId, rating },
}: {
  assessment: Pick<Assessment, 'assetId' | 'rating'>;
}): ReactNode {
  const { data: asset } = useAsset(assetId);
  return asset && <ChangedRatingPill asset={asset} assessedRating={rating} />;
}
