import { act, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { useIsFocused } from 'expo-router';
import { Platform, Text, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { emitAppState } from '../../../test/deviceState';
import { useIsDarkTheme } from '../../ui/theme';
import { useIsScreenReaderEnabled } from '../../utils/useIsScreenReaderEnabled';
import { getDeviceMapView } from '../mapView';

jest.mock('react-native-maps', () => {
  class MockMapView extends jest.requireActual('react').Component {
    animateToRegion = jest.fn();

    render() {
      return this.props.children;
    }
  }
  return { __esModule: true, default: MockMapView, Marker: ({ children }) => children };
});
jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));
jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));
jest.mock('../../ui/theme');
jest.mock('../../utils/useIsScreenReaderEnabled');

const IS_ANDROID = Platform.OS === 'android';
const REGION = { latitude: 38.7, longitude: -9.1, latitudeDelta: 0.2, longitudeDelta: 0.1 };
const OTHER_REGION = { ...REGION, latitude: 41.1 };

function buildMarker(id, appearanceKey = 'default') {
  return {
    id,
    appearanceKey,
    coordinates: { lat: 38.72, lng: -9.14 },
    label: `Label ${id}`,
    content: <Text>{id}</Text>,
    onPress: jest.fn(),
  };
}

const getMap = () => screen.UNSAFE_getByType(MapView);
const getMarkers = () => screen.UNSAFE_getAllByType(Marker);

function renderMap(markers = []) {
  const DeviceMapView = getDeviceMapView();
  const props = {
    markers,
    region: REGION,
    padding: { top: 150, bottom: 98 },
    onRegionChange: jest.fn(),
    onBackgroundPress: jest.fn(),
  };
  render(<DeviceMapView {...props} />, { wrapper: View });
  const updateProps = (changes) => screen.rerender(<DeviceMapView {...props} {...changes} />);
  return { ...props, updateProps };
}

function renderReadyMap(markers) {
  const result = renderMap(markers);
  act(() => getMap().props.onMapReady());
  getMap().instance.animateToRegion.mockClear();
  return result;
}

beforeEach(() => {
  Constants.expoConfig.extra = { hasGoogleMapsKey: true };
  useIsFocused.mockReturnValue(true);
  [useReducedMotion, useIsDarkTheme, useIsScreenReaderEnabled].forEach((hook) =>
    hook.mockReturnValue(false),
  );
});

it('returns null without a Google Maps key on Android only', () => {
  Constants.expoConfig.extra = { hasGoogleMapsKey: false };

  expect(getDeviceMapView() === null).toBe(IS_ANDROID);
});

it('passes an uncontrolled, flat map that never reads the device location', () => {
  renderMap();

  expect(getMap().props).toMatchObject({
    initialRegion: REGION,
    mapType: IS_ANDROID ? 'standard' : 'mutedStandard',
    userInterfaceStyle: 'light',
    rotateEnabled: false,
    pitchEnabled: false,
    toolbarEnabled: false,
    moveOnMarkerPress: false,
    showsUserLocation: false,
  });
  expect(getMap().props).not.toHaveProperty('region');
});

it('defers mapPadding and the latest region until onMapReady', () => {
  renderMap().updateProps({ region: OTHER_REGION });
  expect(getMap().props.mapPadding).toBeUndefined();

  act(() => getMap().props.onMapReady());

  expect(getMap().props.mapPadding).toEqual({ top: 150, bottom: 98, left: 0, right: 0 });
  expect(getMap().instance.animateToRegion.mock.calls).toEqual([[OTHER_REGION, 0]]);
});

it('ignores a region that is reported before onMapReady', () => {
  const { onRegionChange } = renderMap();

  getMap().props.onRegionChangeComplete(OTHER_REGION);

  expect(onRegionChange).not.toHaveBeenCalled();
});

it.each([
  [350, false],
  [0, true],
])('moves to a new region in %d ms when reduced motion is %s', (expectedMs, isReduced) => {
  useReducedMotion.mockReturnValue(isReduced);

  renderReadyMap().updateProps({ region: OTHER_REGION });

  expect(getMap().instance.animateToRegion.mock.calls).toEqual([[OTHER_REGION, expectedMs]]);
});

it('does not animate to a region that it reported', () => {
  const { onRegionChange, updateProps } = renderReadyMap();

  getMap().props.onRegionChangeComplete(OTHER_REGION);
  updateProps({ region: onRegionChange.mock.lastCall[0] });

  expect(onRegionChange).toHaveBeenCalledWith(OTHER_REGION);
  expect(getMap().instance.animateToRegion).not.toHaveBeenCalled();
});

it('reports a positive longitudeDelta across the antimeridian', () => {
  const { onRegionChange } = renderReadyMap();

  getMap().props.onRegionChangeComplete({ ...REGION, longitude: 180, longitudeDelta: -358 });

  expect(onRegionChange).toHaveBeenCalledWith({ ...REGION, longitude: 180, longitudeDelta: 2 });
});

it.each([
  [1, undefined],
  [0, 'marker-press'],
])('calls onBackgroundPress %d times for a press with action %s', (expectedCount, action) => {
  const { onBackgroundPress } = renderReadyMap();

  getMap().props.onPress({ nativeEvent: { action } });

  expect(onBackgroundPress).toHaveBeenCalledTimes(expectedCount);
});

it('follows the dark theme, with a new view on Android', () => {
  const { updateProps } = renderReadyMap();
  const { instance } = getMap();

  useIsDarkTheme.mockReturnValue(true);
  updateProps();

  expect(getMap().props.userInterfaceStyle).toBe('dark');
  expect(getMap().instance !== instance).toBe(IS_ANDROID);
});

it.each([
  ['the screen loses focus', () => useIsFocused.mockReturnValue(false)],
  ['the app enters the background', () => act(() => emitAppState('background'))],
])('unmounts the Android map when %s', (_name, hideMap) => {
  const { updateProps } = renderReadyMap();

  hideMap();
  updateProps();

  expect(screen.UNSAFE_queryByType(MapView) === null).toBe(IS_ANDROID);
});

describe('a marker', () => {
  it('is centred on its coordinates, with labelled content that is not flattened', () => {
    const marker = buildMarker('a');

    renderReadyMap([marker]);

    expect(getMarkers()[0].props).toMatchObject({
      coordinate: { latitude: 38.72, longitude: -9.14 },
      anchor: { x: 0.5, y: 0.5 },
      title: undefined,
      onPress: marker.onPress,
    });
    expect(screen.getByRole('button', { name: 'Label a' })).toHaveProp('collapsable', false);
  });

  it('has its label as the title while a screen reader runs', () => {
    useIsScreenReaderEnabled.mockReturnValue(true);

    renderReadyMap([buildMarker('a')]);

    expect(getMarkers()[0].props.title).toBe('Label a');
  });

  it('remounts only when its appearanceKey changes', () => {
    const { updateProps } = renderReadyMap([buildMarker('a'), buildMarker('b')]);
    const previousMarkers = getMarkers();

    updateProps({ markers: [buildMarker('a'), buildMarker('b', 'selected')] });

    expect(getMarkers().map((marker) => previousMarkers.includes(marker))).toEqual([true, false]);
  });

  it('is appended after the mounted markers, which keep their order', () => {
    const { updateProps } = renderReadyMap(['a', 'b', 'c'].map((id) => buildMarker(id)));

    updateProps({ markers: ['d', 'c', 'a'].map((id) => buildMarker(id)) });

    const labels = screen.getAllByRole('button').map(({ props }) => props['aria-label']);
    expect(labels).toEqual(['Label a', 'Label c', 'Label d']);
  });
});
