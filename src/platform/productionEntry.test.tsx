import '../../index';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { openTab, pressButton } from '../../dev/testing/renderApp';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-splash-screen');
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.requireActual('../../dev/fakes/sqlConnection').openMemoryConnection,
}));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: false }),
  addNetworkStateListener: () => ({ remove: jest.fn() }),
}));
// These look up their native modules on import.
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('react-native-maps', () => ({}));

beforeEach(() => AsyncStorage.clear());

function renderRegisteredRoot() {
  const [RootComponent] = jest.mocked(registerRootComponent).mock.calls[0]!;
  render(<RootComponent />);
}

it('starts at onboarding and continues to Home', async () => {
  renderRegisteredRoot();

  await pressButton('Continue');

  expect(await screen.findByText('No bowls yet')).toBeOnTheScreen();
});

it('hides the splash screen once the first screen is ready', async () => {
  jest.mocked(SplashScreen.hide).mockClear();

  renderRegisteredRoot();

  expect(SplashScreen.hide).not.toHaveBeenCalled();
  await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalled());
});

it('shows the shop list on the Map tab without a Google Maps key', async () => {
  renderRegisteredRoot();
  await pressButton('Continue');

  await openTab('Map');

  expect(await screen.findByText('Ramen Jiro Mita Honten')).toBeOnTheScreen();
});
