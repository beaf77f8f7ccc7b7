import {
  getBoundsAround,
  getDistanceMetres,
  type Asset,
  type Position,
} from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AssetLoader } from '../../components/assets/AssetLoader';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/layout/Screen';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ListRow } from '../../components/ListRow';
import { MapPanel } from '../../components/map/MapPanel';
import {
  createDeviceMarker,
  createPositionMarker,
} from '../../components/map/markers';
import { useRecentFix } from '../../hooks/location';
import {
  formatCoordinates,
  formatDistance,
  formatOffset,
  joinDetails,
} from '../../locales/formatters';
import type { ScreenProps } from '../../navigation/routes';
import { useAssetMarker } from './useAssetMarker';

const VIEW_MARGIN_METRES = 400;
const VIEW_MARGIN_FACTOR = 1.2;

interface AssetLocationProps {
  asset: Asset;
  /** Where an assessment of the asset was made. */
  recordedPosition?: Position;
}

function AssetLocation({
  asset,
  recordedPosition,
}: AssetLocationProps): ReactNode {
  const { t } = useTranslation();
  const recentFix = useRecentFix();
  const assetMarker = useAssetMarker(asset);
  const recordedDistanceMetres = getDistanceMetres(
    asset,
    recordedPosition ?? asset,
  );

  return (
    <Screen>
      <ScreenHeader title={asset.name} subtitle={asset.code} />
      <MapPanel
        accessibilityLabel={t('map.label')}
        initialBounds={getBoundsAround(
          asset,
          VIEW_MARGIN_FACTOR * recordedDistanceMetres + VIEW_MARGIN_METRES,
        )}
        markers={[
          assetMarker,
          ...(recordedPosition
            ? [
                {
                  ...createPositionMarker(t, recordedPosition),
                  zIndex: assetMarker.zIndex - 1,
                },
              ]
            : []),
          ...(recentFix ? [createDeviceMarker(t, recentFix)] : []),
        ]}
        unavailableMessage={t('map.coordinatesInstead')}
      />
      <ScreenFooter>
        {recordedPosition ? (
          <ListRow
            title={t('assessment.distanceFromAsset', {
              distance: formatDistance(recordedDistanceMetres),
            })}
            subtitle={formatCoordinates(recordedPosition)}
            leading={<IconTile icon="crosshairs" tone="blue" />}
          />
        ) : (
          <ListRow
            title={asset.addressText || t('assets.noAddress')}
            subtitle={joinDetails(
              formatCoordinates(asset),
              recentFix && formatOffset(t, recentFix, asset),
            )}
            leading={<IconTile icon="map-marker-outline" tone="blue" />}
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}

export function AssetLocationScreen({
  route,
}: ScreenProps<'AssetLocation'>): ReactNode {
  const { assetId, recordedPosition } = route.params;
  return (
    <AssetLoader assetId={assetId}>
      {asset => (
        <AssetLocation asset={asset} recordedPosition={recordedPosition} />
      )}
    </AssetLoader>
  );
}
