import type { FeatureCollection } from 'geojson';
import * as L from 'leaflet';
import type { Locality } from '../../data/localities';
import coastlineJson from '../../data/nt-coastline.geojson?raw';
import { LOCALITIES } from '../localities';

/** A schematic outline of the other states, so that land borders don't look like coast. */
const INTERSTATE_OUTLINE: L.LatLngTuple[] = [
  [-14.88, 129],
  [-14.8, 128.2],
  [-13.8, 126.9],
  [-15.2, 124.9],
  [-18, 122.2],
  [-19.6, 121],
  [-21.9, 114.1],
  [-26.2, 113.3],
  [-34.3, 115.2],
  [-33.9, 123.5],
  [-31.5, 131.1],
  [-38.4, 141.5],
  [-37.6, 149.9],
  [-28.6, 153.6],
  [-24.9, 152.5],
  [-18.9, 146.3],
  [-14.9, 145.3],
  [-10.7, 142.5],
  [-12.6, 141.6],
  [-15.2, 141.6],
  [-17.4, 140.8],
  [-17.7, 139.9],
  [-16.55, 138],
  [-20, 133.5],
];

const REGIONAL_CENTRES = [
  'Darwin',
  'Katherine',
  'Nhulunbuy',
  'Tennant Creek',
  'Alice Springs',
  'Yulara',
];

/** The lowest zoom at which the label does not overlap its neighbours. */
function getMinLabelZoom({ name, kind }: Locality): number {
  if (REGIONAL_CENTRES.includes(name)) {
    return 0;
  }
  if (name === 'Palmerston') {
    return 9.5;
  }
  return kind === 'town or community' ? 7.5 : 12.5;
}

function addLocalityLabel(map: L.Map, locality: Locality): void {
  const label = L.marker(locality, {
    icon: L.divIcon({
      className: 'map-label',
      html: locality.name,
      iconSize: [120, 16],
      // Below the position, where the locality's own cluster does not cover it.
      iconAnchor: [60, -26],
    }),
    pane: 'shadowPane',
    interactive: false,
    keyboard: false,
  });
  map.on('zoomend', () => {
    if (map.getZoom() >= getMinLabelZoom(locality)) {
      label.addTo(map);
    } else {
      label.remove();
    }
  });
}

export function addBaseLayers(map: L.Map): void {
  L.polygon(INTERSTATE_OUTLINE, {
    className: 'map-interstate-land',
    interactive: false,
  }).addTo(map);
  L.geoJSON(JSON.parse(coastlineJson) as FeatureCollection, {
    style: { className: 'map-land' },
    interactive: false,
  }).addTo(map);
  LOCALITIES.forEach(locality => addLocalityLabel(map, locality));
}
