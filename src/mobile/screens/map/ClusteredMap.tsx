import {
  DISPLAY_RATINGS,
  sumRatingCounts,
  type AreaCircle,
  type Bounds,
} from '@standfast/domain';
import {
  useMemo,
  useState,
  type ComponentType,
  type ReactNode,
  type RefObject,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { ListRow } from '../../components/ListRow';
import {
  createAssetMarker,
  createDeviceMarker,
  RATING_Z_INDEXES,
} from '../../components/map/markers';
import { RatingPill } from '../../components/ratings/RatingPill';
import { Sheet } from '../../components/sheets/Sheet';
import { useSheetState } from '../../components/sheets/useSheetState';
import type { AssetPin } from '../../database/assets';
import type {
  MapMarker,
  MapViewHandle,
  MapViewProps,
} from '../../device/map-view';
import { useRecentFix } from '../../hooks/location';
import { useAppNavigation } from '../../navigation/routes';
import { createClusterIndex, type AssetCluster } from './clustering';
import { CLUSTER_MARKER_SIZE, ClusterRing } from './ClusterRing';

interface ClusteredMapProps {
  MapView: ComponentType<MapViewProps>;
  mapRef: RefObject<MapViewHandle | null>;
  initialBounds: Bounds;
  pins: AssetPin[] | undefined;
  circle: AreaCircle | null;
}

export function ClusteredMap({
  MapView,
  mapRef,
  initialBounds,
  pins,
  circle,
}: ClusteredMapProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { width } = useSafeAreaFrame();
  const recentFix = useRecentFix();
  const clusterIndex = useMemo(() => createClusterIndex(pins ?? []), [pins]);
  const [bounds, setBounds] = useState(initialBounds);
  const [overlappingIds, setOverlappingIds] = useState<string[]>([]);
  const overlapSheet = useSheetState();

  function openAsset(assetId: string): void {
    overlapSheet.closeSheet();
    navigation.navigate('AssetDetail', { assetId });
  }

  function openCluster(cluster: AssetCluster): void {
    const expansionBounds = clusterIndex.findExpansionBounds(cluster);
    if (expansionBounds) {
      mapRef.current?.showBounds(expansionBounds);
    } else {
      setOverlappingIds(
        clusterIndex.listClusterPins(cluster).map(pin => pin.id),
      );
      overlapSheet.openSheet();
    }
  }

  function createMarker(item: AssetPin | AssetCluster): MapMarker {
    if ('id' in item) {
      return {
        ...createAssetMarker(t, item),
        onPress: () => openAsset(item.id),
      };
    }
    const { counts } = item;
    const ratingCounts = DISPLAY_RATINGS.filter(
      rating => counts[rating] > 0,
    ).map(rating => `${counts[rating]} ${t(`ratings.${rating}.label`)}`);
    const accessibilityLabel = `${t('map.assetCount', { count: sumRatingCounts(counts) })}: ${ratingCounts.join(', ')}`;
    return {
      key: `${item.clusterId}-${accessibilityLabel}`,
      position: item,
      element: <ClusterRing counts={counts} />,
      size: CLUSTER_MARKER_SIZE,
      zIndex: RATING_Z_INDEXES.yellow,
      accessibilityLabel,
      onPress: () => openCluster(item),
    };
  }

  const markers = clusterIndex
    .listVisibleItems(bounds, width)
    .map(createMarker);
  return (
    <>
      <MapView
        ref={mapRef}
        accessibilityLabel={t('map.label')}
        initialBounds={initialBounds}
        markers={
          recentFix ? [...markers, createDeviceMarker(t, recentFix)] : markers
        }
        circle={circle}
        onBoundsChange={setBounds}
      />
      <Sheet
        state={overlapSheet}
        title={t('map.overlapTitle', { count: overlappingIds.length })}
      >
        <View>
          {pins
            ?.filter(pin => overlappingIds.includes(pin.id))
            .map(pin => (
              <ListRow
                key={pin.id}
                title={pin.name}
                onPress={() => openAsset(pin.id)}
              >
                <RatingPill rating={pin.rating} />
              </ListRow>
            ))}
        </View>
      </Sheet>
    </>
  );
}
