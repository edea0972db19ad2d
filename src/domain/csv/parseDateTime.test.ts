import { parseDateTime } from './parseDateTime';

it.each([
  '2024-05-13',
  '2024/5/13',
  '2024.5.13',
  '20240513',
  '２０２４／５／１３',
  '2024年5月13日',
  '2024年5月13日（月）',
  '2024年5月13日 月曜日',
  '24年5月13日',
  '令和6年5月13日',
  'R6.5.13',
  '13/5/2024',
  '5/13/2024',
  '5/13/24',
  '13-May-24',
  'Monday, May 13th, 2024',
  '2024/5/13 0:00',
  '5/13/2024 12:00:00 AM',
])('reads %s as noon in Japan', (text) => {
  expect(parseDateTime(text)).toEqual({ dateTime: '2024-05-13T12:00:00+09:00' });
});

it.each([
  ['9:05', '09:05:00+09:00'],
  ['6:30:15 PM', '18:30:15+09:00'],
  ['at 6:30\u202fPM', '18:30:00+09:00'],
  ['12:30 AM', '00:30:00+09:00'],
  ['12:30 PM', '12:30:00+09:00'],
  ['6pm', '18:00:00+09:00'],
  ['午後0:30', '12:30:00+09:00'],
  ['午後6時半', '18:30:00+09:00'],
  ['18時5分', '18:05:00+09:00'],
  ['11:40 JST', '11:40:00+09:00'],
  ['11:40 UTC', '11:40:00Z'],
  ['11:40:00-0500', '11:40:00-05:00'],
  ['00:00:00+09:00', '00:00:00+09:00'],
])('reads the time %s as %s', (text, expected) => {
  expect(parseDateTime(`2024/5/13 ${text}`)).toEqual({ dateTime: `2024-05-13T${expected}` });
});

it('takes the time from a separate cell', () => {
  expect(parseDateTime('2024/5/13', '18:05')).toEqual({ dateTime: '2024-05-13T18:05:00+09:00' });
});

it('accepts a day that equals its month, because the order cannot matter', () => {
  expect(parseDateTime('5/5/2024')).toEqual({ dateTime: '2024-05-05T12:00:00+09:00' });
});

it.each([
  ['3/4/2024', 'dateAmbiguous'],
  ['03.04.2024 11:40', 'dateAmbiguous'],
  ['24/05/13', 'dateAmbiguous'],
  ['5月13日', 'yearMissing'],
  ['13-May', 'yearMissing'],
  ['45425.5', 'dateSerial'],
  ['2023-02-29', 'dateInvalid'],
  ['2024-13-05', 'dateInvalid'],
  ['2024年5月', 'dateInvalid'],
  ['1899-12-30 11:40', 'dateInvalid'],
  ['Total', 'dateInvalid'],
  ['2024-05-13 25:30', 'timeInvalid'],
  ['2024-05-13 11:40 EST', 'timeInvalid'],
  ['2024-05-13 11:00-11:30', 'timeInvalid'],
])('rejects %s with %s', (text, code) => {
  expect(parseDateTime(text)).toEqual({ code });
});
