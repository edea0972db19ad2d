import type { DateErrorCode } from './importErrors';
import { parseDate } from './parseDate';

const DEFAULT_TIME = '12:00';
const JAPAN_OFFSET = '+09:00';

const WEEKDAY_PATTERN =
  /\([月火水木金土日祝曜・]+\)|[月火水木金土日]曜日?|\(?\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*\)?/;
/** Captures a time of day and everything after it. */
const TIME_SUFFIX_PATTERN = /(?:t|\bat )?((?:午[前後]\s*)?\d{1,2}(?:[:時]|\s*[ap]m).*)$/;
const TIME_PATTERN = /^(\d{1,2}):(\d{1,2})(?::(\d{1,2})(?:(\.\d{1,3})\d*)?)?\s*([ap]m)?\s*(.*)$/;
const OFFSET_PATTERN = /^(?:utc|gmt)?([+-])(0?\d|1[0-4])(?::?([0-5]\d))?$/;
/** What a spreadsheet prints for a date without a time, in a column that is formatted with one. */
const ZERO_TIME_PATTERN = /^(0?0:00(:00)?|12:00(:00)?\s*am)$/;

function normalizeText(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(WEEKDAY_PATTERN, ' ').trim();
}

function padField(value: string | number): string {
  return String(value).padStart(2, '0');
}

/** Rewrites `午後6時半` and `6 pm` in the form of `6:30 pm`. */
function convertToColonForm(text: string): string {
  return text
    .replace('時半', ':30')
    .replace(/時$/, ':00')
    .replace(/[分秒]$/, '')
    .replace(/[時分]/g, ':')
    .replace(/^午前\s*(.*)/, '$1 am')
    .replace(/^午後\s*(.*)/, '$1 pm')
    .replace(/^(\d+)\s*([ap]m)/, '$1:00 $2');
}

function parseOffset(text: string): string | null {
  if (text === '' || text === 'jst') return JAPAN_OFFSET;
  if (['z', 'utc', 'gmt'].includes(text)) return 'Z';
  const [, sign, hours = '', minutes = '00'] = OFFSET_PATTERN.exec(text) ?? [];
  return sign ? `${sign}${padField(hours)}:${minutes}` : null;
}

function convertTo24Hours(hour: number, meridiem: string | undefined): number {
  if (meridiem === 'pm' && hour < 12) return hour + 12;
  return meridiem === 'am' && hour === 12 ? 0 : hour;
}

/** Returns the part of an ISO 8601 date-time that follows the `T`, or `null`. */
function parseTime(text: string): string | null {
  const match = TIME_PATTERN.exec(convertToColonForm(text));
  if (!match) return null;
  const [, hourText, minute = '', second = '', fraction = '', meridiem, zone = ''] = match;
  // `11:00-11:30` is a time range, not a UTC offset.
  if (second === '' && zone.startsWith('-')) return null;

  const hour = convertTo24Hours(Number(hourText), meridiem);
  const offset = parseOffset(zone);
  if (hour > 23 || Number(minute) > 59 || Number(second) > 59 || offset === null) return null;
  return `${[hour, minute, second].map(padField).join(':')}${fraction}${offset}`;
}

/**
 * Converts a date as people and spreadsheets write it to ISO 8601 with an offset.
 * `timeText` applies when `text` has no time. The defaults are noon and Japan time.
 */
export function parseDateTime(
  text: string,
  timeText = '',
): { dateTime: string } | { code: DateErrorCode } {
  const [datePart = '', timePart = ''] = normalizeText(text).split(TIME_SUFFIX_PATTERN);
  const result = parseDate(datePart.trim());
  if ('code' in result) return result;

  const time = parseTime(
    timePart.replace(ZERO_TIME_PATTERN, '') || normalizeText(timeText) || DEFAULT_TIME,
  );
  return time === null ? { code: 'timeInvalid' } : { dateTime: `${result.date}T${time}` };
}
