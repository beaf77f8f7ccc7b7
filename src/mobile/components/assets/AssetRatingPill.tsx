import type { ReactNode } from 'react';
import { useCurrentRating, type DisplayedAsset } from '../../hooks/assets';
import { RatingPill } from '../ratings/RatingPill';

export function AssetRatingPill({
  asset,
}: {
  asset: DisplayedAsset;
}): ReactNode {
  const { rating, label } = useCurrentRating(asset);
  return <RatingPill rating={rating} label={label} />;
}
