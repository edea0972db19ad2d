import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getDeviceDate, getJapanDate } from '../domain/dates';

const CLOCK_POLL_INTERVAL_MS = 5_000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, CLOCK_POLL_INTERVAL_MS);
  // Timers pause in the background.
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns today's `YYYY-MM-DD` on the phone. The caller re-renders only when the date changes. */
export function useDeviceDate(): string {
  return useSyncExternalStore(subscribeToClock, () => getDeviceDate(Date.now()));
}

/** Returns today's `YYYY-MM-DD` in Japan. The caller re-renders only when the date changes. */
export function useJapanDate(): string {
  return useSyncExternalStore(subscribeToClock, () => getJapanDate(Date.now()));
}
