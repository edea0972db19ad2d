import { fireEvent, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, Text } from 'react-native';
import NativeMapView, { Marker } from 'react-native-maps';

import { TOKYO_CAMERA } from '../domain/mapCamera';
import { GOOGLE_MAP_STYLE } from '../theme/mapStyle';
import { type MapMarker, MapView, type MapViewProps } from './MapView';

jest.mock('expo-constants', () => ({
  expoConfig: { extra: { hasGoogleMapsKey: { ios: true, android: true } } },
}));

jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual('react');
  class MockMarker extends Component {
    render() {
      return this.props.children;
    }
  }
  class MockMapView extends MockMarker {
    animateCamera = jest.fn();
    getCamera = jest.fn();
  }
  return { __esModule: true, default: MockMapView, Marker: MockMarker, PROVIDER_GOOGLE: 'google' };
});

const GoogleMapView = MapView!;
const KYOTO_CAMERA = { center: { lat: 35.01, lng: 135.77 }, zoom: 14 };

function buildMarker(): MapMarker {
  return {
    key: 'kyoto',
    position: KYOTO_CAMERA.center,
    label: 'Kyoto, visited',
    pin: <Text>Pin</Text>,
    onPress: jest.fn(),
  };
}

async function renderMap(overrides: Partial<MapViewProps> = {}) {
  const props: MapViewProps = {
    targetCamera: TOKYO_CAMERA,
    markers: [buildMarker()],
    userPosition: null,
    onCameraChange: jest.fn(),
    onBackgroundPress: jest.fn(),
    ...overrides,
  };
  await renderAsync(<GoogleMapView {...props} />);
  return props;
}

const getNativeMap = () => screen.UNSAFE_getByType(NativeMapView);
const getNativeMarker = () => screen.UNSAFE_getByType(Marker);

describe('camera', () => {
  it('opens a dark Google map at targetCamera', async () => {
    await renderMap({ targetCamera: KYOTO_CAMERA });

    expect(getNativeMap().props).toMatchObject({
      provider: 'google',
      customMapStyle: GOOGLE_MAP_STYLE,
      initialCamera: {
        center: { latitude: 35.01, longitude: 135.77 },
        zoom: 14,
        heading: 0,
        pitch: 0,
      },
    });
  });

  it('animates to a new targetCamera', async () => {
    const props = await renderMap();
    fireEvent(getNativeMap(), 'mapReady');

    await screen.rerenderAsync(<GoogleMapView {...props} targetCamera={KYOTO_CAMERA} />);

    expect(getNativeMap().instance.animateCamera).toHaveBeenLastCalledWith(
      expect.objectContaining({ zoom: 14 }),
      { duration: 400 },
    );
  });

  it('defers a camera move until the map is ready', async () => {
    const props = await renderMap();
    await screen.rerenderAsync(<GoogleMapView {...props} targetCamera={KYOTO_CAMERA} />);

    fireEvent(getNativeMap(), 'mapReady');

    expect(getNativeMap().instance.animateCamera.mock.calls).toEqual([
      [expect.objectContaining({ zoom: 14 }), expect.anything()],
    ]);
  });

  it('does not move when only the markers change', async () => {
    const props = await renderMap();
    fireEvent(getNativeMap(), 'mapReady');
    getNativeMap().instance.animateCamera.mockClear();

    await screen.rerenderAsync(<GoogleMapView {...props} markers={[buildMarker()]} />);

    expect(getNativeMap().instance.animateCamera).not.toHaveBeenCalled();
  });

  it('reports the camera when it stops', async () => {
    const { onCameraChange } = await renderMap();
    getNativeMap().instance.getCamera.mockResolvedValue({
      center: { latitude: 35.01, longitude: 135.77 },
      zoom: 14,
    });

    fireEvent(getNativeMap(), 'regionChangeComplete');

    await waitFor(() => expect(onCameraChange).toHaveBeenCalledWith(KYOTO_CAMERA));
  });
});

describe('markers', () => {
  it('anchors a tracked marker at its center', async () => {
    await renderMap();

    expect(getNativeMarker().props).toMatchObject({
      coordinate: { latitude: 35.01, longitude: 135.77 },
      anchor: { x: 0.5, y: 0.5 },
      tracksViewChanges: true,
    });
  });

  it('wraps the pin in one view that cannot be flattened', async () => {
    const marker = buildMarker();

    await renderMap({ markers: [marker] });

    expect(getNativeMarker().props.children.props).toMatchObject({
      collapsable: false,
      children: marker.pin,
    });
  });

  it('forwards a marker press', async () => {
    const marker = buildMarker();
    await renderMap({ markers: [marker] });

    fireEvent.press(screen.getByText('Pin'));

    expect(marker.onPress).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['press', 1],
    ['marker-press', 0],
  ])('calls onBackgroundPress for a "%s" event %d times', async (action, expectedCallCount) => {
    const { onBackgroundPress } = await renderMap();

    fireEvent.press(getNativeMap(), { nativeEvent: { action } });

    expect(onBackgroundPress).toHaveBeenCalledTimes(expectedCallCount);
  });

  it.each([
    [true, 'Kyoto, visited'],
    [false, undefined],
  ])('with isScreenReaderEnabled=%s sets the title to %p', async (isEnabled, expectedTitle) => {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(isEnabled);

    await renderMap();

    expect(getNativeMarker().props.title).toBe(expectedTitle);
  });
});

describe('user location', () => {
  it('is hidden without userPosition', async () => {
    await renderMap();

    expect(getNativeMap().props.showsUserLocation).toBe(false);
  });

  it('is shown with userPosition', async () => {
    await renderMap({ userPosition: KYOTO_CAMERA.center });

    expect(getNativeMap().props.showsUserLocation).toBe(true);
  });
});

it.each([
  [
    'only the other platform has a key',
    { hasGoogleMapsKey: { ios: true, android: true, [Platform.OS]: false } },
  ],
  ['the configuration has no extra values', undefined],
])('exports null when %s', (_description, extra) => {
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig: { extra } }));

  expect(jest.requireActual('./MapView').MapView).toBeNull();
});
