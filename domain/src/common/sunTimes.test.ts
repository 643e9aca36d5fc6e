import { formatNewZealandTime, getNewZealandDate } from './newZealandTime';
import { calculateSunTimes } from './sunTimes';

test('calculates a midsummer sunset in Wellington shortly before 9 pm', () => {
  const { sunset } = calculateSunTimes({ lat: -41.29, lng: 174.78 }, '2027-01-09');

  expect(formatNewZealandTime(sunset)).toMatch(/^8:5\d pm$/);
});

test.each([167.9, -176.56])('keeps both times on the requested date at longitude %d', (lng) => {
  const { sunrise, sunset } = calculateSunTimes({ lat: -44, lng }, '2027-06-21');

  expect([sunrise, sunset].map(getNewZealandDate)).toEqual(['2027-06-21', '2027-06-21']);
});
