import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { mapColorsByScheme } from '../../../theme/colors';
import type { MapMarker, MapProps } from '../../map';
import { NativeMap } from './NativeMap';

const mockFitToCoordinates = jest.fn();

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  function MapView({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => ({ fitToCoordinates: mockFitToCoordinates }));
    return createElement('MapView', { ...props, testID: 'map' });
  }
  return { __esModule: true, default: MapView, Marker: 'Marker', Polyline: 'Polyline' };
});

const START = { lat: 47.5, lon: 11.2 };
const PADDING = { top: 10, right: 20, bottom: 30, left: 40 };
const MARKER: MapMarker = {
  id: 'start',
  coordinate: START,
  anchor: { x: 0.5, y: 1 },
  content: <Text>Pin</Text>,
  accessibilityLabel: 'Start',
};

function renderMap(props: Partial<MapProps> = {}) {
  render(
    <NativeMap
      lines={[]}
      markers={[]}
      viewport={{ coordinates: [START], padding: PADDING }}
      colorScheme="dark"
      colors={mapColorsByScheme.dark}
      isInteractive
      {...props}
    />,
  );
  fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: { height: 400 } } });
}

function layOutMarker() {
  const nativeEvent = { layout: { width: 80, height: 60 } };
  fireEvent(screen.getByText('Pin'), 'layout', { nativeEvent });
}

beforeEach(() => {
  jest.useFakeTimers();
  mockFitToCoordinates.mockClear();
});

afterEach(() => jest.useRealTimers());

test('fits the viewport only once the map is ready', () => {
  renderMap();
  expect(mockFitToCoordinates).not.toHaveBeenCalled();

  fireEvent(screen.getByTestId('map'), 'mapReady');

  expect(mockFitToCoordinates).toHaveBeenCalledWith(
    expect.arrayContaining([{ latitude: 47.5, longitude: 11.2 }]),
    { edgePadding: PADDING, animated: false },
  );
});

test('raises the attribution only once the map is ready, without moving the viewport', () => {
  renderMap({ attributionInset: 24 });
  expect(screen.getByTestId('map').props.mapPadding).toBeUndefined();

  fireEvent(screen.getByTestId('map'), 'mapReady');

  expect(screen.getByTestId('map')).toHaveProp(
    'mapPadding',
    expect.objectContaining({ bottom: 24 }),
  );
  expect(mockFitToCoordinates.mock.calls[0][1].edgePadding).toEqual({ ...PADDING, bottom: 6 });
});

test('does not fit an empty viewport', () => {
  renderMap({ viewport: { coordinates: [], padding: PADDING } });

  fireEvent(screen.getByTestId('map'), 'mapReady');

  expect(mockFitToCoordinates).not.toHaveBeenCalled();
});

test('gives Apple Maps the anchor as an offset from the centre', () => {
  renderMap({ markers: [MARKER] });

  layOutMarker();

  expect(screen.getByLabelText('Start')).toHaveProp('centerOffset', { x: 0, y: -30 });
});

test('stops rasterising a marker after its first layout', () => {
  renderMap({ markers: [MARKER] });
  layOutMarker();

  act(() => jest.advanceTimersByTime(1000));

  expect(screen.getByLabelText('Start')).toHaveProp('tracksViewChanges', false);
});

test('reports the coordinate of a dragged marker', () => {
  const onDrag = jest.fn();
  renderMap({ markers: [{ ...MARKER, onDrag }] });

  const nativeEvent = { coordinate: { latitude: 47.6, longitude: 11.3 } };
  fireEvent(screen.getByLabelText('Start'), 'dragEnd', { nativeEvent });

  expect(onDrag).toHaveBeenCalledWith({ lat: 47.6, lon: 11.3 });
});
