import type { Variance } from './bowlRecord';

/** In display order. Each is also a key of the `stats.weekdays` messages. */
export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;

export type Weekday = (typeof WEEKDAYS)[number];

/** The number of records that share a weekday and a variance. */
export interface VarianceGroup {
  /** From 0 for Sunday to 6 for Saturday. */
  dayOfWeek: number;
  variance: Variance;
  recordCount: number;
}

export interface WeekdayVariance extends Record<Variance, number> {
  weekday: Weekday;
}

/** Converts SQLite's and dayjs's Sunday-based `dayOfWeek` to an index of `WEEKDAYS`. */
export function getWeekdayIndex(dayOfWeek: number): number {
  return (dayOfWeek + WEEKDAYS.length - 1) % WEEKDAYS.length;
}

/** Returns seven rows, Monday to Sunday, with zeros where there is no group. */
export function tallyWeekdayVariance(groups: VarianceGroup[]): WeekdayVariance[] {
  return WEEKDAYS.map((weekday, index) => {
    const tally = { weekday, above: 0, normal: 0, below: 0 };
    for (const { dayOfWeek, variance, recordCount } of groups) {
      if (getWeekdayIndex(dayOfWeek) === index) tally[variance] = recordCount;
    }
    return tally;
  });
}
