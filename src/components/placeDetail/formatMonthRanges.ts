import { MONTH_NAMES } from '@fantail/domain';

function getNextMonth(month: number): number {
  return (month % MONTH_NAMES.length) + 1;
}

/** Formats months from 1 to 12 as "July, October to April". A range can span the new year. */
export function formatMonthRanges(months: number[]): string {
  const monthSet = new Set(months);
  if (monthSet.size === MONTH_NAMES.length) return 'All year';

  const successorMonths = new Set(months.map(getNextMonth));
  return [...monthSet]
    .filter((month) => !successorMonths.has(month))
    .sort((first, second) => first - second)
    .map((startMonth) => {
      let endMonth = startMonth;
      while (monthSet.has(getNextMonth(endMonth))) endMonth = getNextMonth(endMonth);
      const startName = MONTH_NAMES[startMonth - 1];
      return endMonth === startMonth ? startName : `${startName} to ${MONTH_NAMES[endMonth - 1]}`;
    })
    .join(', ');
}
