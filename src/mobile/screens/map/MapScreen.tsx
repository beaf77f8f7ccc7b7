import { useIsFocused } from '@react-navigation/native';
import {
  useEffect,
  useRef,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AssetFilterChips } from '../../components/assets/AssetFilterChips';
import { FilterBar } from '../../components/filters/FilterBar';
import { IconButton } from '../../components/IconButton';
import { LocationNotice } from '../../components/LocationNotice';
import {
  getCircleViewBounds,
  getDistrictViewBounds,
  getPinViewBounds,
  padForLocationNotice,
  padForOverlays,
} from '../../components/map/view-bounds';
import { Notice } from '../../components/Notice';
import { SyncNotice } from '../../components/sync/SyncNotice';
import { spacing } from '../../config/theme';
import { useAccount } from '../../contexts/AccountContext';
import { useSession } from '../../contexts/SessionContext';
import type { MapViewHandle, MapViewProps } from '../../device/map-view';
import { useEvent } from '../../hooks/account';
import { useAssetPins, type AssetCriteria } from '../../hooks/assets';
import { useLocationRequest } from '../../hooks/location';
import { AssetBrowser } from '../assets/AssetBrowser';
import { ClusteredMap } from './ClusteredMap';
import { MapLegend } from './MapLegend';

function AssetMap({
  MapView,
}: {
  MapView: ComponentType<MapViewProps>;
}): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { territory } = useAccount();
  const mapRef = useRef<MapViewHandle>(null);
  const [criteria, setCriteria] = useState<AssetCriteria>({});
  const [isLocationNoticeShown, setIsLocationNoticeShown] = useState(true);
  const { data: pins, isPlaceholderData } = useAssetPins(criteria);
  const assignedPins =
    criteria.assessorId !== undefined && !isPlaceholderData ? pins : undefined;
  const circle = useEvent(criteria.eventId)?.areaCircle ?? null;
  const isLocatePressedRef = useRef(false);
  const locationRequest = useLocationRequest(fix => {
    // The initial fix must not move a map that a filter has already positioned.
    if (isLocatePressedRef.current || !(circle || assignedPins)) {
      mapRef.current?.showBounds(
        padForOverlays(getDistrictViewBounds(fix, territory)),
      );
    }
  });
  const isLocationDenied = locationRequest.status === 'denied';
  const { requestFix } = locationRequest;

  useEffect(() => requestFix(), [requestFix]);

  useEffect(() => {
    if (isLocationDenied) {
      mapRef.current?.showBounds(padForLocationNotice(territory.bounds));
    }
  }, [isLocationDenied, territory.bounds]);

  useEffect(() => {
    if (circle) {
      mapRef.current?.showBounds(getCircleViewBounds(circle));
    }
  }, [circle]);

  useEffect(() => {
    if (assignedPins?.length) {
      mapRef.current?.showBounds(getPinViewBounds(assignedPins));
    }
  }, [assignedPins]);

  function locateDevice(): void {
    isLocatePressedRef.current = true;
    setIsLocationNoticeShown(true);
    requestFix();
  }

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar barStyle="dark-content" />}
      <ClusteredMap
        MapView={MapView}
        mapRef={mapRef}
        initialBounds={padForOverlays(territory.bounds)}
        pins={pins}
        circle={circle}
      />
      <View style={[styles.overlay, { top: insets.top }]}>
        <FilterBar>
          <AssetFilterChips criteria={criteria} onChange={setCriteria} />
        </FilterBar>
        <View style={styles.stack}>
          {isLocationNoticeShown && (
            <LocationNotice
              request={locationRequest}
              message={t('map.withoutLocation')}
              onDismiss={() => setIsLocationNoticeShown(false)}
            />
          )}
          <SyncNotice concern="staleRatings" />
        </View>
      </View>
      <View style={[styles.overlay, styles.stack, styles.bottomOverlay]}>
        <View style={styles.locateButton}>
          <IconButton
            variant="floating"
            icon="crosshairs-gps"
            label={t('map.locate')}
            onPress={locateDevice}
          />
        </View>
        <MapLegend criteria={criteria} onClear={() => setCriteria({})} />
      </View>
    </View>
  );
}

export function MapScreen(): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useSession().device;
  if (MapView) {
    return <AssetMap MapView={MapView} />;
  }
  return (
    <AssetBrowser
      exit="none"
      notice={
        <Notice
          tone="blue"
          icon="map-marker-off-outline"
          title={t('map.unavailable')}
          message={t('map.listInstead')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
  // Leaves the map provider's logo and legal link uncovered, as their terms require.
  bottomOverlay: { bottom: spacing.xxl },
  stack: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  locateButton: { alignSelf: 'flex-end', marginBottom: spacing.sm },
});
