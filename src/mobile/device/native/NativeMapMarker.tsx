import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarker } from '../map-view';
import { convertPositionToLatLng } from './map-geometry';

/** Google Maps anchors a marker at its bottom edge by default; Apple Maps, at its centre. */
const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };

interface NativeMapMarkerProps {
  marker: MapMarker;
  onPress: () => void;
}

export function NativeMapMarker({
  marker,
  onPress,
}: NativeMapMarkerProps): ReactElement {
  return (
    <Marker
      coordinate={convertPositionToLatLng(marker.position)}
      anchor={CENTRE_ANCHOR}
      zIndex={marker.zIndex}
      // Android draws the children into a bitmap, which is blank if they have no layout yet.
      // Tracking redraws it for a few frames after each layout, then stops by itself.
      tracksViewChanges
      // Otherwise the event bubbles to the map's `onPress`.
      stopPropagation
      onPress={onPress}
    >
      <View
        accessible
        accessibilityLabel={marker.accessibilityLabel}
        accessibilityRole={marker.onPress ? 'button' : 'image'}
        collapsable={false}
        style={[styles.content, { width: marker.size, height: marker.size }]}
      >
        {marker.element}
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
});
