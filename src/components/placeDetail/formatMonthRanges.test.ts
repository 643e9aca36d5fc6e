import { formatMonthRanges } from './formatMonthRanges';

test.each([
  [[6, 7, 8, 9], 'June to September'],
  [[1, 2, 3, 11, 12], 'November to March'],
  [[12, 7, 1, 2], 'July, December to February'],
  [[3, 4, 9, 10, 10], 'March to April, September to October'],
  [[1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12], 'All year'],
])('formats months %j as "%s"', (months, expectedText) => {
  expect(formatMonthRanges(months)).toBe(expectedText);
});
