import { formatWithDeviceOffset } from './dates';
import {
  applyPickerDate,
  getForeignOffset,
  getMaximumPickerDate,
  getPickerDate,
  suggestCaptureTime,
} from './servedAt';

const SERVED_AT = '2024-05-06T23:40:00-09:30';

afterEach(() => jest.restoreAllMocks());

it('shows the logged calendar fields in the picker', () => {
  expect(getPickerDate(SERVED_AT)).toEqual(new Date(2024, 4, 6, 23, 40));
});

it.each([
  [SERVED_AT, '2024-01-02T03:04:00-09:30'],
  ['2024-05-06T23:40:00.000Z', '2024-01-02T03:04:00+00:00'],
])('keeps the offset of %s for a picked time', (servedAt, expected) => {
  expect(applyPickerDate(servedAt, new Date(2024, 0, 2, 3, 4, 5))).toBe(expected);
});

it.each([
  ['2024-06-01T14:49:00Z', 1],
  ['2024-06-01T14:50:00Z', 2],
])('at %s lets the picker reach June %i in Japan', (now, expectedDay) => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(now));

  expect(getMaximumPickerDate('2024-05-06T11:40:00+09:00')).toEqual(
    new Date(2024, 5, expectedDay, 23, 59, 59, 999),
  );
});

it('reports an offset only when it differs from that of the phone', () => {
  expect(getForeignOffset(SERVED_AT)).toBe('-09:30');
  expect(getForeignOffset(formatWithDeviceOffset(Date.parse(SERVED_AT)))).toBeNull();
});

describe('suggestCaptureTime', () => {
  it('returns a time from another day at the offset of servedAt', () => {
    expect(suggestCaptureTime(SERVED_AT, '2024:05:03 18:20:05')).toBe('2024-05-03T18:20:05-09:30');
  });

  it.each([
    ['the same day', '2024:05:06 00:00:00'],
    ['a future day', '2999:01:01 12:00:00'],
    ['an unset camera clock', '0000:00:00 00:00:00'],
    ['an impossible date', '2023:02:30 12:00:00'],
    ['a blank value', '    :  :     :  :  '],
  ])('returns null for %s', (_description, exifDateTime) => {
    expect(suggestCaptureTime(SERVED_AT, exifDateTime)).toBeNull();
  });
});
