import type { ReactNode } from 'react';
import { CATEGORY_ICONS } from '../../config/icons';
import { RATING_TONES } from '../../config/theme';
import { useCurrentRating, type DisplayedAsset } from '../../hooks/assets';
import { IconTile } from '../IconTile';

export function AssetTile({ asset }: { asset: DisplayedAsset }): ReactNode {
  const { rating } = useCurrentRating(asset);
  return (
    <IconTile
      icon={CATEGORY_ICONS[asset.category]}
      tone={RATING_TONES[rating]}
    />
  );
}
