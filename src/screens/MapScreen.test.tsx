import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildBowlRecord } from '../../dev/testing/builders';
import { MockMapView } from '../../dev/testing/MockMapView';
import { openTab, pressButton, pressControl, renderApp } from '../../dev/testing/renderApp';
import { getShop } from '../domain/catalog';
import { TOKYO_CAMERA } from '../domain/mapCamera';
import type { MapViewProps } from '../platform/MapView';

const MITA_PIN = 'Ramen Jiro Mita Honten, visited';
const MEGURO_PIN = 'Ramen Jiro Meguro, not visited';
const KYOTO = { lat: 35.01, lng: 135.77 };

/** Opens Map with one bowl logged at Mita Honten. */
async function openMap(MapView: typeof MockMapView | null = MockMapView) {
  const context = await renderApp({ records: [buildBowlRecord()], overrides: { MapView } });
  await openTab('Map');
  await screen.findByLabelText('Legend');
  return context;
}

function getMapProps() {
  return screen.UNSAFE_getByType(MockMapView).props as MapViewProps;
}

async function searchShops(query: string) {
  fireEvent.changeText(await screen.findByLabelText('Search shops'), query);
}

describe('map', () => {
  it('labels each pin with its shop and visit state', async () => {
    await openMap();

    expect(screen.getByLabelText(MITA_PIN)).toBeOnTheScreen();
    expect(screen.getByLabelText(MEGURO_PIN)).toBeOnTheScreen();
  });

  it('shows only the pins that match the filters', async () => {
    await openMap();

    await pressControl('checkbox', 'Visited');

    expect(getMapProps().markers.map(({ label }) => label)).toEqual([MITA_PIN]);
  });

  it('offers to clear filters that match no shop', async () => {
    await openMap();
    await pressControl('checkbox', 'Visited');
    await pressControl('checkbox', 'Inspired');

    await pressButton('Show all shops');

    expect(screen.getByLabelText(MEGURO_PIN)).toBeOnTheScreen();
  });

  it('opens Shop Detail through a pin and its card', async () => {
    await openMap();

    await pressButton(MEGURO_PIN);
    await pressControl('link', /Ramen Jiro Meguro/);

    expect(await screen.findByText(getShop('jiro-meguro').address)).toBeOnTheScreen();
  });

  it('gives a marker a new key when it is selected', async () => {
    await openMap();
    const getKey = () => getMapProps().markers.find(({ label }) => label === MEGURO_PIN)!.key;
    const unselectedKey = getKey();

    await pressButton(MEGURO_PIN);

    expect(getKey()).not.toBe(unselectedKey);
  });

  it('closes the card on a background press', async () => {
    await openMap();
    await pressButton(MEGURO_PIN);

    await pressButton('Map background');

    expect(screen.queryByText('Ramen Jiro Meguro')).not.toBeOnTheScreen();
  });

  it('hides the card when a filter hides its pin', async () => {
    await openMap();
    await pressButton(MEGURO_PIN);

    await pressControl('checkbox', 'Inspired');

    expect(screen.queryByText('Ramen Jiro Meguro')).not.toBeOnTheScreen();
  });

  it('splits a pressed cluster into pins', async () => {
    const records = [buildBowlRecord({ shopId: 'jiro-kyoto' })];
    await renderApp({ records, overrides: { MapView: MockMapView } });
    await openTab('Map');

    await pressButton('3 shops, 1 visited. Zoom in');

    expect(await screen.findByLabelText('Ramen Jiro Kyoto, visited')).toBeOnTheScreen();
  });

  it('lists visited shops per lineage in the legend', async () => {
    await openMap();

    await pressButton('Legend');

    expect(await screen.findByText('Mita line')).toBeOnTheScreen();
    expect(screen.getByText('1/23')).toBeOnTheScreen();
  });
});

describe('leaving the tab', () => {
  afterEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it.each([
    ['android', 0],
    ['ios', 1],
  ] as const)('on %s keeps %i maps mounted', async (platform, expectedMapCount) => {
    await openMap();
    jest.replaceProperty(Platform, 'OS', platform);

    await openTab('Home');

    expect(screen.UNSAFE_queryAllByType(MockMapView)).toHaveLength(expectedMapCount);
  });

  it('preserves the camera', async () => {
    const pannedCamera = { center: KYOTO, zoom: 13 };
    await openMap();
    fireEvent(screen.getByLabelText('Map background'), 'cameraChange', pannedCamera);

    await openTab('Home');
    await openTab('Map');

    expect(getMapProps().targetCamera).toEqual(pannedCamera);
  });
});

describe('location', () => {
  it('is not requested when the map opens', async () => {
    const { locationProvider } = await renderApp({ overrides: { MapView: MockMapView } });
    const requestPermission = jest.spyOn(locationProvider, 'requestPermission');

    await openTab('Map');
    await screen.findByLabelText(MEGURO_PIN);

    expect(requestPermission).not.toHaveBeenCalled();
  });

  it('centers the map on the user', async () => {
    const { locationProvider } = await openMap();
    locationProvider.requestPermission = async () => true;
    locationProvider.getCurrentPosition = async () => KYOTO;

    await pressButton('Show my location');

    await waitFor(() => expect(getMapProps().userPosition).toEqual(KYOTO));
    expect(getMapProps().targetCamera.center).toEqual(KYOTO);
  });

  it('leaves the map on Tokyo without a dot when it is unavailable', async () => {
    const { locationProvider } = await openMap();
    locationProvider.requestPermission = async () => true;

    await pressButton('Show my location');

    expect(await screen.findByText('Couldn’t find your location.')).toBeOnTheScreen();
    expect(getMapProps().targetCamera).toEqual(TOKYO_CAMERA);
    expect(getMapProps().userPosition).toBeNull();
  });

  it('returns the map to Tokyo when it is denied', async () => {
    await openMap();
    await pressControl('radio', 'List');
    await searchShops('jiro kyoto');
    await pressButton('Show Ramen Jiro Kyoto on the map');

    await pressButton('Show my location');

    await waitFor(() => expect(getMapProps().targetCamera).toEqual(TOKYO_CAMERA));
  });

  it('links to the system settings when it is denied', async () => {
    const { linkOpener } = await openMap();
    const openSystemSettings = jest.spyOn(linkOpener, 'openSystemSettings');

    await pressButton('Show my location');
    await pressButton('Open Settings');

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });
});

describe('list', () => {
  it('shares the filters with the map', async () => {
    await openMap();
    await pressControl('checkbox', 'Direct');

    await pressControl('radio', 'List');

    expect(await screen.findByText('46 shops')).toBeOnTheScreen();
  });

  it('shows a clustered shop on the map with its own pin', async () => {
    await openMap();
    await pressControl('radio', 'List');
    await searchShops('jiro kyoto');

    await pressButton('Show Ramen Jiro Kyoto on the map');

    expect(await screen.findByLabelText('Ramen Jiro Kyoto, not visited')).toBeOnTheScreen();
  });

  it('replaces the map in a build without a Google Maps key', async () => {
    await openMap(null);

    expect(await screen.findByText('94 shops')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Map' })).not.toBeOnTheScreen();
  });

  it('offers to clear a search that matches no shop', async () => {
    await openMap(null);
    await searchShops('no such shop');

    await pressButton('Show all shops');

    expect(await screen.findByText('94 shops')).toBeOnTheScreen();
  });
});
