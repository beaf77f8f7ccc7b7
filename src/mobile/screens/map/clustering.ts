import {
  createRatingCounts,
  DISPLAY_RATINGS,
  type Bounds,
  type Position,
  type RatingCounts,
} from '@standfast/domain';
import Supercluster from 'supercluster';
import { getPaddedBounds } from '../../components/map/view-bounds';
import type { AssetPin } from '../../database/assets';

const TILE_SIZE = 256;
/** Keeps markers far enough apart not to overlap, which also limits how many are on screen. */
const CLUSTER_RADIUS = 64;
/** Pins that still overlap at this zoom level are within some 35 m of each other. */
const MAX_ZOOM = 18;

export interface AssetCluster extends Position {
  clusterId: number;
  counts: RatingCounts;
}

export interface ClusterIndex {
  /** The pins and clusters for a map that is `mapWidth` points wide and shows `bounds`. */
  listVisibleItems: (
    bounds: Bounds,
    mapWidth: number,
  ) => (AssetPin | AssetCluster)[];
  listClusterPins: (cluster: AssetCluster) => AssetPin[];
  /** The view that splits `cluster`, or null when its pins overlap at every zoom level. */
  findExpansionBounds: (cluster: AssetCluster) => Bounds | null;
}

export function createClusterIndex(pins: AssetPin[]): ClusterIndex {
  const index = new Supercluster<AssetPin, RatingCounts>({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_ZOOM,
    map: pin => createRatingCounts({ [pin.rating]: 1 }),
    reduce(totals, counts) {
      for (const rating of DISPLAY_RATINGS) {
        totals[rating] += counts[rating];
      }
    },
  }).load(
    pins.map(pin => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
      properties: pin,
    })),
  );

  function listClusterPins({ clusterId }: AssetCluster): AssetPin[] {
    return index.getLeaves(clusterId, Infinity).map(leaf => leaf.properties);
  }

  return {
    listClusterPins,

    listVisibleItems({ north, south, east, west }, mapWidth) {
      const zoom = Math.log2((360 * mapWidth) / (TILE_SIZE * (east - west)));
      return index
        .getClusters(
          [west, south, east, north],
          Math.min(Math.round(zoom), MAX_ZOOM),
        )
        .map(({ geometry, properties }) => {
          const [lng, lat] = geometry.coordinates as [number, number];
          return 'cluster' in properties
            ? { clusterId: properties.cluster_id, lat, lng, counts: properties }
            : properties;
        });
    },

    findExpansionBounds: cluster =>
      index.getClusterExpansionZoom(cluster.clusterId) > MAX_ZOOM
        ? null
        : getPaddedBounds(listClusterPins(cluster)),
  };
}
