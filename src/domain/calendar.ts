import { DATE_FORMAT, MONTH_FORMAT, parseLocalDateTime } from './dates';
import { sumBy } from './sumBy';
import { getWeekdayIndex, WEEKDAYS } from './weekdayVariance';

/** A local date that has at least one record. */
export interface DayTotal {
  date: string;
  recordCount: number;
  lastShopId: string;
}

export interface MonthTotal {
  month: string;
  recordCount: number;
}

export function addMonths(month: string, monthCount: number): string {
  return parseLocalDateTime(month).add(monthCount, 'month').format(MONTH_FORMAT);
}

/** Returns `monthCount` consecutive months that end with `lastMonth`, oldest first. */
export function listMonthsUntil(lastMonth: string, monthCount: number): string[] {
  return Array.from({ length: monthCount }, (_, index) =>
    addMonths(lastMonth, index + 1 - monthCount),
  );
}

/** Returns the dates of `month` in rows from Monday to Sunday, with `null` outside the month. */
export function listCalendarWeeks(month: string): (string | null)[][] {
  const firstDay = parseLocalDateTime(month);
  const leadingCellCount = getWeekdayIndex(firstDay.day());
  const weekCount = Math.ceil((leadingCellCount + firstDay.daysInMonth()) / WEEKDAYS.length);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    WEEKDAYS.map((_weekday, weekdayIndex) => {
      const day = firstDay.add(weekIndex, 'week').add(weekdayIndex - leadingCellCount, 'day');
      return day.month() === firstDay.month() ? day.format(DATE_FORMAT) : null;
    }),
  );
}

export function sumRecordCounts(totals: (DayTotal | MonthTotal)[]): number {
  return sumBy(totals, (total) => total.recordCount);
}
