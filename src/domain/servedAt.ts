import dayjs from 'dayjs';

import { bowlFormSchema } from './bowlForm';
import { MAX_FUTURE_MINUTES } from './bowlRecord';
import { DATE_FORMAT, formatWithDeviceOffset, getDateOf, parseLocalDateTime } from './dates';

const OFFSET_PATTERN = /(Z|[+-]\d\d:\d\d)$/;
const EXIF_DATE_PATTERN = /^(\d{4}):(\d\d):(\d\d) /;

function getOffset(servedAt: string): string {
  return servedAt.slice(servedAt.search(OFFSET_PATTERN)).replace('Z', '+00:00');
}

/** Returns the UTC offset of `servedAt`, or `null` when the phone's time zone has the same one. */
export function getForeignOffset(servedAt: string): string | null {
  const offset = getOffset(servedAt);
  return offset === getOffset(formatWithDeviceOffset(Date.parse(servedAt))) ? null : offset;
}

/** Returns the `Date` that shows the calendar fields of `servedAt` in the phone's time zone. */
export function getPickerDate(servedAt: string): Date {
  return dayjs(servedAt.replace(OFFSET_PATTERN, '')).toDate();
}

/** The inverse of `getPickerDate`: keeps the offset of `servedAt` and replaces the rest. */
export function applyPickerDate(servedAt: string, pickerDate: Date): string {
  return dayjs(pickerDate).format('YYYY-MM-DDTHH:mm:00') + getOffset(servedAt);
}

/** Returns the end of the last day that is valid at the offset of `servedAt`, as a picker date. */
export function getMaximumPickerDate(servedAt: string): Date {
  const offsetMs = parseLocalDateTime(servedAt).valueOf() - Date.parse(servedAt);
  const latestDateTime = dayjs.utc(Date.now() + offsetMs).add(MAX_FUTURE_MINUTES, 'minute');
  return dayjs(latestDateTime.format(DATE_FORMAT)).endOf('day').toDate();
}

/**
 * Returns a photo's capture time as a replacement for `servedAt`, or `null` when `exifDateTime` is
 * invalid, in the future or on the same day. EXIF has no time zone, so the offset is kept.
 */
export function suggestCaptureTime(servedAt: string, exifDateTime: string): string | null {
  const captureTime = exifDateTime.replace(EXIF_DATE_PATTERN, '$1-$2-$3T') + getOffset(servedAt);
  if (!bowlFormSchema.shape.servedAt.safeParse(captureTime).success) return null;
  return getDateOf(captureTime) === getDateOf(servedAt) ? null : captureTime;
}
