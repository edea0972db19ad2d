export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Japan has no daylight saving time, so the offset is constant.
const JAPAN_UTC_OFFSET_MS = 9 * HOUR_MS;

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** Returns the calendar date of `instant` in Japan, as YYYY-MM-DD. */
export function getJapanDay(instant: Date): string {
  return new Date(instant.getTime() + JAPAN_UTC_OFFSET_MS).toISOString().slice(0, 10);
}
