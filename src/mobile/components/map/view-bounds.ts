import {
  getBoundsAround,
  isWithinBounds,
  type AreaCircle,
  type Bounds,
  type Position,
  type Territory,
} from '@standfast/domain';

const CIRCLE_MARGIN_FACTOR = 1.15;
const OVERLAY_PADDING_FACTORS = { north: 0.55, south: 0.55 };
const NOTICE_PADDING_FACTORS = { north: 1.6, south: 1 };
/** Also leaves room for a marker that is centred on the edge of the bounds. */
const MARKER_PADDING_FACTORS = { north: 0.6, south: 1 };
const SITE_RADIUS_METRES = 250;
const DISTRICT_RADIUS_METRES = 5000;

export function getCircleViewBounds(circle: AreaCircle): Bounds {
  return getBoundsAround(circle, circle.radiusKm * 1000 * CIRCLE_MARGIN_FACTOR);
}

/** Close enough to tell one building from the next. */
export function getSiteViewBounds(centre: Position): Bounds {
  return getBoundsAround(centre, SITE_RADIUS_METRES);
}

/** The district around `position`, or the whole territory when that is unknown or outside it. */
export function getDistrictViewBounds(
  position: Position | null,
  territory: Territory,
): Bounds {
  return position && isWithinBounds(position, territory.bounds)
    ? getBoundsAround(position, DISTRICT_RADIUS_METRES)
    : territory.bounds;
}

/** Each of `factors` is a multiple of the latitude span of `bounds`. */
function padLatitudes(
  bounds: Bounds,
  factors: Pick<Bounds, 'north' | 'south'>,
): Bounds {
  const latitudeSpan = bounds.north - bounds.south;
  return {
    ...bounds,
    north: bounds.north + latitudeSpan * factors.north,
    south: bounds.south - latitudeSpan * factors.south,
  };
}

/** Extends `bounds` north and south, so that they fit between the filters and the legend that cover the map. */
export function padForOverlays(bounds: Bounds): Bounds {
  return padLatitudes(bounds, OVERLAY_PADDING_FACTORS);
}

/** Like `padForOverlays`, for when the location notice also covers the top of the map. */
export function padForLocationNotice(bounds: Bounds): Bounds {
  return padLatitudes(bounds, NOTICE_PADDING_FACTORS);
}

/** The closest view in which no marker at `positions` touches the filters or the legend. */
export function getPaddedBounds(positions: Position[]): Bounds {
  const extent = { north: -90, south: 90, east: -180, west: 180 };
  for (const { lat, lng } of positions) {
    extent.north = Math.max(extent.north, lat);
    extent.south = Math.min(extent.south, lat);
    extent.east = Math.max(extent.east, lng);
    extent.west = Math.min(extent.west, lng);
  }
  const longitudePadding = (extent.east - extent.west) / 6;
  return padLatitudes(
    {
      ...extent,
      east: extent.east + longitudePadding,
      west: extent.west - longitudePadding,
    },
    MARKER_PADDING_FACTORS,
  );
}

/** Like `getPaddedBounds`, but never closer than a site view. */
export function getPinViewBounds(positions: Position[]): Bounds {
  return getPaddedBounds(
    positions.map(getSiteViewBounds).flatMap(({ north, south, east, west }) => [
      { lat: north, lng: east },
      { lat: south, lng: west },
    ]),
  );
}
