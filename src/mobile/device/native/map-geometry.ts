import type { Bounds, Position } from '@standfast/domain';
import type { BoundingBox, LatLng, Region } from 'react-native-maps';

export function convertPositionToLatLng({ lat, lng }: Position): LatLng {
  return { latitude: lat, longitude: lng };
}

export function convertBoundsToRegion(bounds: Bounds): Region {
  return {
    latitude: (bounds.north + bounds.south) / 2,
    longitude: (bounds.east + bounds.west) / 2,
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: bounds.east - bounds.west,
  };
}

export function convertRegionToBounds(region: Region): Bounds {
  return {
    north: region.latitude + region.latitudeDelta / 2,
    south: region.latitude - region.latitudeDelta / 2,
    east: region.longitude + region.longitudeDelta / 2,
    west: region.longitude - region.longitudeDelta / 2,
  };
}

export function convertBoundingBoxToBounds(box: BoundingBox): Bounds {
  return {
    north: box.northEast.latitude,
    south: box.southWest.latitude,
    east: box.northEast.longitude,
    west: box.southWest.longitude,
  };
}
