import type { AreaCircle, Bounds, Position } from '@standfast/domain';
import type { ReactElement, Ref } from 'react';

export interface MapMarker {
  /** Must change whenever `element` does: a native map draws each marker only once. */
  key: string;
  position: Position;
  /** Drawn centred on `position`, in a square of `size` points. */
  element: ReactElement;
  size: number;
  /** Of overlapping markers, the one with the highest value is on top. */
  zIndex: number;
  accessibilityLabel: string;
  onPress?: () => void;
}

export interface MapViewHandle {
  /** Animates to the closest view that contains `bounds`. */
  showBounds: (bounds: Bounds) => void;
}

/** The map fills its parent. North is always up. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  accessibilityLabel: string;
  initialBounds: Bounds;
  markers: MapMarker[];
  circle?: AreaCircle | null;
  /** Called with the visible bounds after the first layout and after every movement. */
  onBoundsChange?: (bounds: Bounds) => void;
  /** Called for a tap that is not on a pressable marker. */
  onPress?: (position: Position) => void;
}
