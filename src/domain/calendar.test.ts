import { listCalendarWeeks, listMonthsUntil } from './calendar';

it('lists months across a year boundary, oldest first', () => {
  expect(listMonthsUntil('2025-02', 3)).toEqual(['2024-12', '2025-01', '2025-02']);
});

it('puts a first day that is a Sunday in the last column', () => {
  const [firstWeek] = listCalendarWeeks('2024-09');

  expect(firstWeek).toEqual([null, null, null, null, null, null, '2024-09-01']);
});

it('ends February of a leap year on the 29th', () => {
  const lastWeek = listCalendarWeeks('2024-02').at(-1);

  expect(lastWeek).toEqual([
    '2024-02-26',
    '2024-02-27',
    '2024-02-28',
    '2024-02-29',
    null,
    null,
    null,
  ]);
});

it.each([
  ['2021-02', 4],
  ['2024-05', 5],
  ['2024-09', 6],
])('lays out %s in %d weeks', (month, expected) => {
  expect(listCalendarWeeks(month)).toHaveLength(expected);
});
