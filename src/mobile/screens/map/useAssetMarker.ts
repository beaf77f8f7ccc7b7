import type { Asset } from '@standfast/domain';
import { useTranslation } from 'react-i18next';
import { createAssetMarker } from '../../components/map/markers';
import type { MapMarker } from '../../device/map-view';
import { useCurrentRating } from '../../hooks/assets';

/** The marker for a map of one asset. Its colour matches the banner on the asset's own screen. */
export function useAssetMarker(asset: Asset): MapMarker {
  const { t } = useTranslation();
  const { rating } = useCurrentRating(asset);
  return createAssetMarker(t, { ...asset, rating });
}
