import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text } from 'react-native';
import type { MapMarker, MapViewHandle, MapViewProps } from '../map-view';
import { NativeMapView } from './NativeMapView';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
}));

const TERRITORY_BOUNDS = { north: -10, south: -26, east: 138, west: 129 };
const TOWN_BOUNDS = { north: -12, south: -13, east: 132, west: 130 };
const TOWN_REGION = {
  latitude: -12.5,
  longitude: 131,
  latitudeDelta: 1,
  longitudeDelta: 2,
};
const MARKER: MapMarker = {
  key: 'clinic-red',
  position: { lat: -12.4, lng: 130.9 },
  element: <Text>Pin</Text>,
  size: 44,
  zIndex: 3,
  accessibilityLabel: 'Karama Health Clinic, unsafe',
};

function renderMap(props: Partial<MapViewProps>) {
  const nativeMap = {
    animateToRegion: jest.fn(),
    getMapBoundaries: jest.fn().mockResolvedValue({
      northEast: { latitude: -12, longitude: 132 },
      southWest: { latitude: -13, longitude: 130 },
    }),
  };
  render(
    <NativeMapView
      accessibilityLabel="Map"
      initialBounds={TERRITORY_BOUNDS}
      markers={[]}
      {...props}
    />,
    { createNodeMock: () => nativeMap },
  );
  return nativeMap;
}

function getMap() {
  return screen.getByLabelText('Map');
}

async function emitMapReady() {
  await act(async () => getMap().props.onMapReady());
}

describe('the camera', () => {
  it('starts at initialBounds', () => {
    renderMap({ initialBounds: TOWN_BOUNDS });

    expect(getMap()).toHaveProp('initialRegion', TOWN_REGION);
  });

  it('cannot rotate or pitch', () => {
    renderMap({});

    expect(getMap().props).toMatchObject({
      rotateEnabled: false,
      pitchEnabled: false,
    });
  });

  it('animates to the argument of showBounds', async () => {
    const ref = createRef<MapViewHandle>();
    const nativeMap = renderMap({ ref });
    await emitMapReady();

    ref.current?.showBounds(TOWN_BOUNDS);

    expect(nativeMap.animateToRegion).toHaveBeenCalledWith(TOWN_REGION);
  });

  it('defers showBounds until the map is ready', async () => {
    const ref = createRef<MapViewHandle>();
    const nativeMap = renderMap({ ref });

    ref.current?.showBounds(TOWN_BOUNDS);
    expect(nativeMap.animateToRegion).not.toHaveBeenCalled();

    await emitMapReady();
    expect(nativeMap.animateToRegion).toHaveBeenCalledWith(TOWN_REGION);
  });
});

describe('onBoundsChange', () => {
  it('receives the visible bounds when the map is ready', async () => {
    const onBoundsChange = jest.fn();
    renderMap({ onBoundsChange });

    await emitMapReady();

    expect(onBoundsChange).toHaveBeenCalledWith(TOWN_BOUNDS);
  });

  it('receives initialBounds when the visible bounds are unavailable', async () => {
    const onBoundsChange = jest.fn();
    const nativeMap = renderMap({ onBoundsChange });
    nativeMap.getMapBoundaries.mockRejectedValue(new Error('View not found'));

    await emitMapReady();

    expect(onBoundsChange).toHaveBeenCalledWith(TERRITORY_BOUNDS);
  });

  it('receives the bounds after a movement', () => {
    const onBoundsChange = jest.fn();
    renderMap({ onBoundsChange });

    fireEvent(getMap(), 'regionChangeComplete', TOWN_REGION);

    expect(onBoundsChange).toHaveBeenCalledWith(TOWN_BOUNDS);
  });
});

describe('onPress', () => {
  it('receives the position of a tap on the map', () => {
    const onPress = jest.fn();
    renderMap({ onPress });

    fireEvent.press(getMap(), {
      nativeEvent: { coordinate: { latitude: -14.5, longitude: 132.3 } },
    });

    expect(onPress).toHaveBeenCalledWith({ lat: -14.5, lng: 132.3 });
  });

  it('is not called for a tap on a pressable marker', () => {
    const onPress = jest.fn();
    const onMarkerPress = jest.fn();
    renderMap({ onPress, markers: [{ ...MARKER, onPress: onMarkerPress }] });

    fireEvent.press(
      screen.getByRole('button', { name: MARKER.accessibilityLabel }),
    );

    expect(onMarkerPress).toHaveBeenCalledTimes(1);
    expect(onPress).not.toHaveBeenCalled();
    expect(screen.UNSAFE_getByType('Marker')).toHaveProp(
      'stopPropagation',
      true,
    );
  });

  it('receives the position of a marker that is not pressable', () => {
    const onPress = jest.fn();
    renderMap({ onPress, markers: [MARKER] });

    fireEvent.press(screen.getByLabelText(MARKER.accessibilityLabel));

    expect(onPress).toHaveBeenCalledWith(MARKER.position);
  });
});

describe('overlays', () => {
  it('centres a marker on its position', () => {
    renderMap({ markers: [MARKER] });

    expect(screen.UNSAFE_getByType('Marker').props).toMatchObject({
      coordinate: { latitude: -12.4, longitude: 130.9 },
      anchor: { x: 0.5, y: 0.5 },
    });
  });

  it("converts the circle's radius to metres", () => {
    renderMap({ circle: { lat: -12.4, lng: 130.9, radiusKm: 25 } });

    expect(screen.UNSAFE_getByType('Circle')).toHaveProp('radius', 25_000);
  });
});
