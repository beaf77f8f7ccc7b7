import type { ReactNode } from 'react';
import { CATEGORY_ICONS, RATING_ICONS } from '../../config/icons';
import { RATING_TONES } from '../../config/theme';
import { useCurrentRating, type DisplayedAsset } from '../../hooks/assets';
import { IconTile } from '../IconTile';
import { Pill } from '../Pill';

export function AssetTile({ asset }: { asset: DisplayedAsset }): ReactNode {
  const { rating } = useCurrentRating(asset);
  return (
    <IconTile
      icon={CATEGORY_ICONS[asset.category]}
      tone={RATING_TONES[rating]}
    />
  );
}

export function AssetRatingPill({
  asset,
}: {
  asset: DisplayedAsset;
}): ReactNode {
  const { rating, label } = useCurrentRating(asset);
  return (
    <Pill
      tone={RATING_TONES[rating]}
      icon={RATING_ICONS[rating]}
      label={label}
    />
  );
}
