import type { Bounds } from '@standfast/domain';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, type MapStyleElement } from 'react-native-maps';
import { colors } from '../../config/theme';
import type { MapMarker, MapViewProps } from '../map-view';
import {
  convertBoundingBoxToBounds,
  convertBoundsToRegion,
  convertPositionToLatLng,
  convertRegionToBounds,
} from './map-geometry';
import { NativeMapMarker } from './NativeMapMarker';

const METRES_PER_KILOMETRE = 1000;
const CIRCLE_STROKE_WIDTH = 2;

/** Google Maps ignores `showsPointsOfInterests`. */
const STYLE_WITHOUT_POINTS_OF_INTEREST: MapStyleElement[] = [
  {
    featureType: 'poi',
    elementType: 'labels',
    stylers: [{ visibility: 'off' }],
  },
];

export function NativeMapView({
  ref,
  accessibilityLabel,
  initialBounds,
  markers,
  circle,
  onBoundsChange,
  onPress,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const isReadyRef = useRef(false);
  // The native map discards camera commands until it is ready.
  const deferredBoundsRef = useRef<Bounds>(null);

  function showBounds(bounds: Bounds): void {
    if (isReadyRef.current) {
      mapRef.current?.animateToRegion(convertBoundsToRegion(bounds));
    } else {
      deferredBoundsRef.current = bounds;
    }
  }

  useImperativeHandle(ref, () => ({ showBounds }));

  function handleMapReady(): void {
    isReadyRef.current = true;
    // Apple Maps does not always emit `onRegionChangeComplete` for the initial region.
    void mapRef.current
      ?.getMapBoundaries()
      .then(convertBoundingBoxToBounds, () => initialBounds)
      .then(onBoundsChange);
    if (deferredBoundsRef.current) {
      showBounds(deferredBoundsRef.current);
    }
  }

  /** A native marker consumes the tap even if it has no handler. */
  function handleMarkerPress(marker: MapMarker): void {
    if (marker.onPress) {
      marker.onPress();
    } else {
      onPress?.(marker.position);
    }
  }

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={accessibilityLabel}
      style={StyleSheet.absoluteFill}
      initialRegion={convertBoundsToRegion(initialBounds)}
      userInterfaceStyle="light"
      customMapStyle={STYLE_WITHOUT_POINTS_OF_INTEREST}
      showsPointsOfInterests={false}
      poiClickEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={handleMapReady}
      onRegionChangeComplete={region =>
        onBoundsChange?.(convertRegionToBounds(region))
      }
      onPress={({ nativeEvent: { coordinate } }) =>
        onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
    >
      {circle && (
        <Circle
          center={convertPositionToLatLng(circle)}
          radius={circle.radiusKm * METRES_PER_KILOMETRE}
          fillColor={colors.areaFill}
          strokeColor={colors.primary}
          strokeWidth={CIRCLE_STROKE_WIDTH}
        />
      )}
      {markers.map(marker => (
        <NativeMapMarker
          key={marker.key}
          marker={marker}
          onPress={() => handleMarkerPress(marker)}
        />
      ))}
    </MapView>
  );
}
