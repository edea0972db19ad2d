import {
  countRecordsByPeriod,
  getServedAtRange,
  listDayTotals,
  listVarianceGroups,
} from '../db/recordTotals';
import { type DayTotal, listMonthsUntil, type MonthTotal } from '../domain/calendar';
import { getMonthOf } from '../domain/dates';
import { tallyWeekdayVariance, type WeekdayVariance } from '../domain/weekdayVariance';
import type { ServiceContext } from './serviceContext';

const MONTHS_PER_YEAR = 12;

export interface CalendarMonth {
  month: string;
  days: DayTotal[];
  hasEarlierRecords: boolean;
  hasLaterRecords: boolean;
}

export async function loadWeekdayVariance(
  { database }: ServiceContext,
  shopId: string,
): Promise<WeekdayVariance[]> {
  return tallyWeekdayVariance(await listVarianceGroups(database, shopId));
}

export async function loadCalendarMonth(
  { database }: ServiceContext,
  month: string,
): Promise<CalendarMonth> {
  const [days, { first, last }] = await Promise.all([
    listDayTotals(database, month),
    getServedAtRange(database),
  ]);
  return {
    month,
    days,
    hasEarlierRecords: first !== null && getMonthOf(first) < month,
    hasLaterRecords: last !== null && getMonthOf(last) > month,
  };
}

/** Returns the twelve months that end with `lastMonth`, oldest first. */
export async function loadMonthTotals(
  { database }: ServiceContext,
  lastMonth: string,
): Promise<MonthTotal[]> {
  const months = listMonthsUntil(lastMonth, MONTHS_PER_YEAR);
  const recordCounts = await countRecordsByPeriod(database, months);
  return months.map((month) => ({ month, recordCount: recordCounts[month] ?? 0 }));
}
