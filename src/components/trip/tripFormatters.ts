import { formatNewZealandDate, type Trip } from '@fantail/domain';
import { formatCount } from '../../utils/formatters';

/** Formats as "2 Jan 2027 – 9 Jan 2027", or as one date for a trip of one day. */
export function formatTripPeriod({ startedAt, endedAt }: Trip): string {
  return [...new Set([startedAt, endedAt ?? startedAt].map(formatNewZealandDate))].join(' – ');
}

/** Formats as "5 places checked off", or as an empty string for 0. */
export function formatCheckOffCount(placeCount: number): string {
  return placeCount === 0 ? '' : `${formatCount(placeCount, 'place')} checked off`;
}
