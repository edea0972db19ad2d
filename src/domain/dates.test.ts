import { formatWithDeviceOffset, getJapanDate, parseLocalDateTime } from './dates';

it.each([
  ['2024-05-06T14:59:59Z', '2024-05-06'],
  ['2024-05-06T15:00:00Z', '2024-05-07'],
  ['2024-05-06T08:00:00-07:00', '2024-05-07'],
])('assigns %s to the Japan date %s', (instant, expectedDate) => {
  expect(getJapanDate(instant)).toBe(expectedDate);
});

it.each(['+09:00', '-10:00', 'Z'])('reads the clock time as logged with offset %s', (offset) => {
  expect(parseLocalDateTime(`2024-05-06T00:30:00${offset}`).format('ddd HH:mm')).toBe('Mon 00:30');
});

it('keeps the instant when it adds the offset of the device', () => {
  const instantMs = Date.parse('2024-05-06T03:00:00Z');

  expect(Date.parse(formatWithDeviceOffset(instantMs))).toBe(instantMs);
});
