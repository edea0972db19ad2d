import { getDateOf } from '../dates';
import type { DateErrorCode } from './importErrors';

/** Spreadsheets count days from 1900 or 1904, and print a cell without a date in those years. */
const MIN_YEAR = 1905;
/** The POSIX rule: 69 is 1969, and 68 is 2068. */
const TWO_DIGIT_YEAR_PIVOT = 69;

const ERA_BASE_YEARS: Record<string, number> = { 令和: 2018, r: 2018, 平成: 1988, h: 1988 };
const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

const ERA_YEAR_PATTERN = /^(令和|平成|r|h)\s*(\d{1,2}|元)(?!\d)/;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
/** A count of days, which is four years off if the workbook counts from the other epoch. */
const SERIAL_NUMBER_PATTERN = /^\d{5}([.,]\d+)?$/;
const ORDINAL_PATTERN = /(\d)(?:st|nd|rd|th)\b/;
const SEPARATOR_PATTERN = /[\s,./年月日-]+/;

type DateFields = [year: string, month: string, day: string];

function convertEraYear(_match: string, era: string, year: string): string {
  return String((ERA_BASE_YEARS[era] ?? NaN) + (year === '元' ? 1 : Number(year)));
}

function parseYear(text: string): number {
  if (!/^(\d\d){1,2}$/.test(text)) return NaN;
  const year = Number(text);
  if (text.length === 4) return year;
  return year + (year < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900);
}

/** Returns 1 to 12, or 0 when `text` is not an English month name or its abbreviation. */
function parseMonthName(text: string): number {
  return MONTH_NAMES.findIndex((name) => text.length >= 3 && name.startsWith(text)) + 1;
}

function parseSmallInteger(text: string): number {
  return /^\d{1,2}$/.test(text) ? Number(text) : NaN;
}

/** Returns `YYYY-MM-DD`, or `null` when the calendar has no such date. */
function formatDateFields([yearText, monthText, dayText]: DateFields): string | null {
  const year = parseYear(yearText);
  const monthIndex = (parseMonthName(monthText) || parseSmallInteger(monthText)) - 1;
  const date = new Date(Date.UTC(year, monthIndex, parseSmallInteger(dayText)));
  const isValid = year >= MIN_YEAR && date.getUTCMonth() === monthIndex;
  return isValid ? getDateOf(date.toISOString()) : null;
}

function listFieldOrders(
  text: string,
  [first = '', second = '', third = '']: string[],
): DateFields[] {
  const yearFirst: DateFields = [first, second, third];
  const monthFirst: DateFields = [third, first, second];
  const dayFirst: DateFields = [third, second, first];
  if (/^\d{4}|年/.test(text)) return [yearFirst];
  return parseMonthName(second) ? [dayFirst] : [yearFirst, monthFirst, dayFirst];
}

/** Parses lower-case, NFKC-normalized `text`, provided that only one field order gives a date. */
export function parseDate(text: string): { date: string } | { code: DateErrorCode } {
  if (SERIAL_NUMBER_PATTERN.test(text)) return { code: 'dateSerial' };
  const gregorianText = text
    .replace(ERA_YEAR_PATTERN, convertEraYear)
    .replace(COMPACT_DATE_PATTERN, '$1-$2-$3')
    .replace(ORDINAL_PATTERN, '$1');
  const fields = gregorianText.split(SEPARATOR_PATTERN).filter((field) => field !== '');
  if (fields.length === 2 && /\d/.test(text) && !/\d{3}/.test(text)) return { code: 'yearMissing' };
  if (fields.length !== 3) return { code: 'dateInvalid' };

  const [date, ...alternatives] = listFieldOrders(gregorianText, fields)
    .map(formatDateFields)
    .filter((candidate) => candidate !== null);
  if (date === undefined) return { code: 'dateInvalid' };
  return alternatives.every((other) => other === date) ? { date } : { code: 'dateAmbiguous' };
}
