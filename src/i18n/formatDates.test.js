import {formatDayAndTime} from './formatDates';

const TODAY = new Date('2027-01-15T00:00:00');

test.each([
  ['2027-01-15T09:02:00', 'сегодня в 09:02'],
  ['2027-01-14T23:59:00', 'вчера в 23:59'],
  ['2027-01-05T14:32:00', '5 января в 14:32'],
  ['2026-12-31T00:00:00', '31 декабря 2026 в 00:00'],
])('formats %s as «%s»', (time, expectedText) => {
  expect(formatDayAndTime(time, TODAY)).toBe(expectedText);
});
