import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import MapView, { UrlTile } from 'react-native-maps';
import { createStore } from 'zustand/vanilla';

import { mapColors } from '@/lib/design/mapColors';
import { projectCoordinate } from '@/lib/map/projection';

import AppleMapView from '../AppleMapView';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  return {
    __esModule: true,
    default: function MapView({ ref, children }: { ref: unknown; children: unknown }) {
      useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
      return children;
    },
    Marker: 'Marker',
    Polyline: 'Polyline',
    UrlTile: 'UrlTile',
  };
});

const COORDINATE = { latitude: 40, longitude: -105 };

function renderMap() {
  const point = projectCoordinate(COORDINATE);
  const props = {
    cameraStore: createStore(() => ({ ...point, zoom: 10 })),
    size: { width: 390, height: 600 },
    tiles: { getTileUri: (tileName: string) => `file:///tiles/${tileName}.png` },
    colors: mapColors.light,
    pins: [{ id: 'spring', number: 1, label: 'Pin 1, Spring', coordinate: COORDINATE, point }],
    selectedPinId: 'spring',
    fixCoordinate: undefined,
    onSelectPin: jest.fn(),
    onMovePin: jest.fn(async () => undefined),
  };
  render(createElement(AppleMapView, props));
  return props;
}

beforeEach(() => mockAnimateToRegion.mockClear());

test('local tiles and the grid replace Apple’s map', () => {
  renderMap();

  expect(screen.UNSAFE_getAllByType(UrlTile).map(({ props }) => props)).toMatchObject([
    { urlTemplate: 'file:///tiles/{z}-{x}-{y}.png', maximumZ: 7, shouldReplaceMapContent: true },
    { urlTemplate: 'file:///tiles/grid.png', minimumZ: 8, shouldReplaceMapContent: true },
  ]);
});

test('dropping a marker reports its new coordinate', async () => {
  const { onMovePin } = renderMap();
  const coordinate = { latitude: 41, longitude: -104 };

  await act(async () =>
    fireEvent(screen.getByLabelText('Pin 1, Spring'), 'dragEnd', { nativeEvent: { coordinate } }),
  );

  expect(onMovePin).toHaveBeenCalledWith('spring', coordinate);
});

test('a change of the camera store moves the map', () => {
  renderMap().cameraStore.setState({ zoom: 11 });

  expect(mockAnimateToRegion).toHaveBeenCalledTimes(1);
});

test('a region that the map reports is not sent back to it', () => {
  renderMap();

  const region = { ...COORDINATE, latitudeDelta: 1, longitudeDelta: 1 };
  fireEvent(screen.UNSAFE_getByType(MapView), 'regionChange', region);

  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});
