import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { networkMonitor } from './networkMonitor';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

it.each([
  { state: { isConnected: true, isInternetReachable: true }, expected: true },
  { state: { isConnected: true }, expected: true },
  { state: { isConnected: true, isInternetReachable: false }, expected: false },
  { state: { isConnected: false }, expected: false },
])('isOnline is $expected for $state', async ({ state, expected }) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);

  expect(await networkMonitor.isOnline()).toBe(expected);
});

it('passes a change of the network state to its listener', () => {
  const listener = jest.fn();
  networkMonitor.subscribe(listener);
  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall!;

  emitState({ isConnected: false });

  expect(listener).toHaveBeenCalledWith(false);
});
