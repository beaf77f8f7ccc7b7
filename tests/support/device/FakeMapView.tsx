import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { MapViewProps } from '../../../src/mobile/device/map-view';

/** For Jest. Press a position with `fireEvent(map, 'press', position)`. */
export function FakeMapView({
  accessibilityLabel,
  markers,
}: MapViewProps): ReactNode {
  return (
    <View aria-label={accessibilityLabel}>
      {markers.map(marker => (
        <Pressable
          key={marker.key}
          aria-label={marker.accessibilityLabel}
          onPress={marker.onPress}
        >
          {marker.element}
        </Pressable>
      ))}
    </View>
  );
}
