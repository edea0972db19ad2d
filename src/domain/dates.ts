import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** Japan has no daylight saving, so a fixed offset replaces a time zone database. */
const JAPAN_OFFSET_MINUTES = 9 * 60;

export const DATE_FORMAT = 'YYYY-MM-DD';
export const MONTH_FORMAT = 'YYYY-MM';
const LOCAL_DATE_TIME_FORMAT = 'YYYY-MM-DDTHH:mm:ss';

/** Formats `instant` as ISO 8601 with the phone's UTC offset, the form of `servedAt`. */
export function formatWithDeviceOffset(instant: Date | number): string {
  return dayjs(instant).format(`${LOCAL_DATE_TIME_FORMAT}Z`);
}

/**
 * Returns the calendar fields written in an ISO 8601 month, date or date-time, ignoring its offset.
 * The result is in UTC mode, so the phone's time zone cannot change it.
 */
export function parseLocalDateTime(isoText: string): Dayjs {
  return dayjs.utc(isoText.slice(0, LOCAL_DATE_TIME_FORMAT.length));
}

/** Returns the calendar fields of `instant` in Japan, in UTC mode. */
export function getJapanDateTime(instant: string | number): Dayjs {
  return dayjs.utc(new Date(instant)).add(JAPAN_OFFSET_MINUTES, 'minute');
}

export function getJapanDate(instant: string | number): string {
  return getJapanDateTime(instant).format(DATE_FORMAT);
}

export function getDeviceDate(instantMs: number): string {
  return dayjs(instantMs).format(DATE_FORMAT);
}

export function getMonthOf(isoText: string): string {
  return isoText.slice(0, MONTH_FORMAT.length);
}

export function getDateOf(isoText: string): string {
  return isoText.slice(0, DATE_FORMAT.length);
}
