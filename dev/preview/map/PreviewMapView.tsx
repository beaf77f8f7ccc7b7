import 'leaflet/dist/leaflet.css';
import './map.css';
import * as L from 'leaflet';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { colors } from '../../../src/mobile/config/theme';
import type { MapViewProps } from '../../../src/mobile/device/map-view';
import {
  createMapController,
  getVisibleBounds,
  type MapController,
} from './map-controller';
import { MarkerPortal } from './MarkerPortal';

export function PreviewMapView({
  ref,
  accessibilityLabel,
  initialBounds,
  markers,
  circle,
  onBoundsChange,
  onPress,
}: MapViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const controllerRef = useRef<MapController>(null);
  const [map, setMap] = useState<L.Map | null>(null);
  const [boundsAtMount] = useState(initialBounds);

  const handleMoveEnd = useEffectEvent((movedMap: L.Map) =>
    onBoundsChange?.(getVisibleBounds(movedMap)),
  );
  const handleClick = useEffectEvent(({ lat, lng }: L.LatLng) =>
    onPress?.({ lat, lng }),
  );

  useLayoutEffect(() => {
    if (containerRef.current === null) {
      return;
    }
    const controller = createMapController(containerRef.current, boundsAtMount);
    controller.map.on('moveend', () => handleMoveEnd(controller.map));
    controller.map.on('click', event => handleClick(event.latlng.wrap()));
    controllerRef.current = controller;
    setMap(controller.map);
    return controller.destroy;
  }, [boundsAtMount]);

  useImperativeHandle(
    ref,
    () => ({ showBounds: bounds => controllerRef.current?.showBounds(bounds) }),
    [],
  );

  useEffect(() => {
    if (map === null || !circle) {
      return;
    }
    const layer = L.circle(circle, {
      radius: circle.radiusKm * 1000,
      color: colors.primary,
      weight: 2,
      fillColor: colors.areaFill,
      fillOpacity: 1,
      interactive: false,
    }).addTo(map);
    return () => {
      layer.remove();
    };
  }, [map, circle]);

  return (
    <>
      <div
        ref={containerRef}
        className="map"
        role="region"
        aria-label={accessibilityLabel}
      />
      {map !== null &&
        markers.map(marker => (
          <MarkerPortal key={marker.key} map={map} marker={marker} />
        ))}
    </>
  );
}
