import {
  isSaferRating,
  type Assessment,
  type Asset,
  type Rating,
} from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsset, useCurrentRating } from '../../hooks/assets';
import { AppText } from '../AppText';
import { RatingPill } from '../ratings/RatingPill';

/** Plain text, so that a colour cannot be read as the asset's state. */
export function PastRating({ rating }: { rating: Rating }): ReactNode {
  const { t } = useTranslation();
  return (
    <AppText variant="caption">
      {t('voiding.wasRated', { rating: t(`ratings.${rating}.label`) })}
    </AppText>
  );
}

function ComparedRating({
  asset,
  assessedRating,
}: {
  asset: Asset;
  assessedRating: Rating;
}): ReactNode {
  const { t } = useTranslation();
  const { rating, label } = useCurrentRating(asset);
  const isLessSafeNow =
    isSaferRating(assessedRating, asset.latestRating) ||
    (assessedRating === 'green' && rating !== 'green');
  if (!isLessSafeNow) {
    return <RatingPill rating={assessedRating} />;
  }
  return (
    <>
      <RatingPill
        rating={rating}
        label={t('assessment.outdated.title', { rating: label })}
      />
      <PastRating rating={assessedRating} />
    </>
  );
}

/** An assessment's rating beside its asset's name. The asset's state leads when it is less safe. */
export function ListedRating({
  assessment: { assetId, rating },
}: {
  assessment: Pick<Assessment, 'assetId' | 'rating'>;
}): ReactNode {
  const { data: asset } = useAsset(assetId);
  return asset ? (
    <ComparedRating asset={asset} assessedRating={rating} />
  ) : (
    <PastRating rating={rating} />
  );
}
