import type { Bounds } from '@standfast/domain';
import * as L from 'leaflet';
import { addBaseLayers } from './base-layers';

const ANIMATION_SECONDS = 0.4;

export interface MapController {
  map: L.Map;
  showBounds: (bounds: Bounds) => void;
  destroy: () => void;
}

function convertToLeafletBounds(bounds: Bounds): L.LatLngBounds {
  return L.latLngBounds(
    [bounds.south, bounds.west],
    [bounds.north, bounds.east],
  );
}

export function getVisibleBounds(map: L.Map): Bounds {
  const bounds = map.getBounds();
  return {
    north: bounds.getNorth(),
    south: bounds.getSouth(),
    east: bounds.getEast(),
    west: bounds.getWest(),
  };
}

/**
 * A covered screen has `display: none`, and Leaflet computes NaN from a size of
 * zero. The controller therefore defers every change of view until `container` has a size.
 */
export function createMapController(
  container: HTMLElement,
  initialBounds: Bounds,
): MapController {
  const map = L.map(container, {
    attributionControl: false,
    zoomControl: false,
    trackResize: false,
    minZoom: 3,
    maxZoom: 20,
    zoomSnap: 0,
    // Leaflet's zoom transition throws if the map is removed before it ends.
    zoomAnimation: false,
    renderer: L.svg({ padding: 2 }),
  });
  addBaseLayers(map);

  let pendingBounds: Bounds | null = initialBounds;

  function hasSize(): boolean {
    return container.clientWidth > 0 && container.clientHeight > 0;
  }

  const resizeObserver = new ResizeObserver(() => {
    if (!hasSize()) {
      return;
    }
    map.invalidateSize();
    if (pendingBounds !== null) {
      const bounds = convertToLeafletBounds(pendingBounds);
      pendingBounds = null;
      map.fitBounds(bounds, { animate: false });
    }
  });
  resizeObserver.observe(container);

  return {
    map,
    showBounds(bounds) {
      if (hasSize() && pendingBounds === null) {
        map.flyToBounds(convertToLeafletBounds(bounds), {
          duration: ANIMATION_SECONDS,
        });
      } else {
        pendingBounds = bounds;
      }
    },
    destroy() {
      resizeObserver.disconnect();
      map.remove();
    },
  };
}
