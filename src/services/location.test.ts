import { createFakeContext } from '../../dev/fakes/createFakeDependencies';
import type { LocationProvider } from '../platform/locationProvider';
import { locateUser, LOCATION_TIMEOUT_MS } from './location';

const POSITION = { lat: 35.01, lng: 135.77 };

async function createContext(overrides: Partial<LocationProvider> = {}) {
  const context = await createFakeContext();
  Object.assign(context.locationProvider, {
    requestPermission: async () => true,
    getCurrentPosition: async () => POSITION,
    ...overrides,
  });
  return context;
}

afterEach(() => jest.useRealTimers());

it('returns the position when permission is granted', async () => {
  const context = await createContext();

  expect(await locateUser(context)).toEqual({ status: 'located', position: POSITION });
});

it('returns denied without reading the position', async () => {
  const getCurrentPosition = jest.fn();
  const context = await createContext({ requestPermission: async () => false, getCurrentPosition });

  expect(await locateUser(context)).toEqual({ status: 'denied' });
  expect(getCurrentPosition).not.toHaveBeenCalled();
});

it.each(['requestPermission', 'getCurrentPosition'])(
  'returns unavailable when %s rejects',
  async (method) => {
    const context = await createContext({ [method]: () => Promise.reject(new Error('Disabled')) });

    expect(await locateUser(context)).toEqual({ status: 'unavailable' });
  },
);

it('returns unavailable when the position request times out', async () => {
  const context = await createContext({ getCurrentPosition: () => new Promise(() => undefined) });
  jest.useFakeTimers();

  const result = locateUser(context);
  await jest.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS);

  expect(await result).toEqual({ status: 'unavailable' });
});

it('excludes the permission prompt from the timeout', async () => {
  const context = await createContext({
    requestPermission: () =>
      new Promise((resolve) => setTimeout(() => resolve(true), 2 * LOCATION_TIMEOUT_MS)),
  });
  jest.useFakeTimers();

  const result = locateUser(context);
  await jest.advanceTimersByTimeAsync(2 * LOCATION_TIMEOUT_MS);

  expect(await result).toMatchObject({ status: 'located' });
});
