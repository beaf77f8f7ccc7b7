import * as L from 'leaflet';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarker } from '../../../src/mobile/device/map-view';

/** Leaflet adds a marker's y coordinate in pixels to its offset; this outweighs it. */
const Z_INDEX_SCALE = 10_000;

interface MarkerPortalProps {
  map: L.Map;
  marker: MapMarker;
}

export function MarkerPortal({ map, marker }: MarkerPortalProps): ReactElement {
  const { position, size, zIndex, accessibilityLabel, element, onPress } =
    marker;
  const [container] = useState(() => document.createElement('div'));
  const isPressable = onPress !== undefined;
  const handleClick = useEffectEvent(() => onPress?.());

  useEffect(() => {
    const layer = L.marker([position.lat, position.lng], {
      icon: L.divIcon({
        html: container,
        className: '',
        iconSize: [size, size],
      }),
      zIndexOffset: zIndex * Z_INDEX_SCALE,
      interactive: isPressable,
      keyboard: false,
    });
    // Unlike React's click event, Leaflet's does not fire at the end of a drag.
    layer.on('click', () => handleClick()).addTo(map);
    return () => {
      layer.remove();
    };
  }, [map, container, position.lat, position.lng, size, zIndex, isPressable]);

  const Tag = isPressable ? 'button' : 'div';
  return createPortal(
    <Tag
      className="map-marker"
      role={isPressable ? 'button' : 'img'}
      aria-label={accessibilityLabel}
      style={{ width: size, height: size }}
    >
      {element}
    </Tag>,
    container,
  );
}
