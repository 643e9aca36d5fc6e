import fc from 'fast-check';
import {
  addCalendarDays,
  countDaysBetween,
  formatNewZealandDate,
  formatNewZealandTime,
  formatWeekday,
  getNewZealandDate,
  getNewZealandInstant,
} from './newZealandTime';

test.each([
  ['2027-01-09T10:59:00.000Z', '9 Jan 2027'],
  ['2027-01-09T11:00:00.000Z', '10 Jan 2027'],
  ['2027-07-09T11:59:00.000Z', '9 Jul 2027'],
  ['2026-12-31T11:00:00.000Z', '1 Jan 2027'],
])('formats %s as the date %s', (instant, expectedText) => {
  expect(formatNewZealandDate(instant)).toBe(expectedText);
});

test.each([
  ['2027-01-09T11:00:00.000Z', '12:00 am'],
  ['2027-01-08T23:05:00.000Z', '12:05 pm'],
  ['2027-04-03T13:59:00.000Z', '2:59 am'],
  ['2027-04-03T14:00:00.000Z', '2:00 am'],
  ['2027-09-25T13:59:00.000Z', '1:59 am'],
  ['2027-09-25T14:00:00.000Z', '3:00 am'],
])('formats %s as the time %s', (instant, expectedText) => {
  expect(formatNewZealandTime(instant)).toBe(expectedText);
});

test('agrees with the time zone database', () => {
  const formatter = new Intl.DateTimeFormat('en-CA', { timeZone: 'Pacific/Auckland' });
  const instants = fc.date({ min: new Date('2010-01-01'), max: new Date('2040-01-01'), noInvalidDate: true });

  fc.assert(
    fc.property(instants, (instant) => {
      expect(getNewZealandDate(instant)).toBe(formatter.format(instant));
    }),
    { numRuns: 5000, seed: 1 },
  );
});

test.each([
  ['2027-01-09', '2027-01-08T23:00:00.000Z'],
  ['2027-07-09', '2027-07-09T00:00:00.000Z'],
])('converts noon on %s to %s', (date, expectedInstant) => {
  expect(getNewZealandInstant(date, 720).toISOString()).toBe(expectedInstant);
});

test('adds days across a year end', () => {
  expect(addCalendarDays('2026-12-30', 3)).toBe('2027-01-02');
});

test('counts whole days across a daylight saving change', () => {
  expect(countDaysBetween('2027-04-01', '2027-04-08')).toBe(7);
});

test('names the weekday', () => {
  expect(formatWeekday('2027-01-09')).toBe('Saturday');
});
