import { addCalendarDays, getNewZealandDate, getNewZealandInstant } from '@fantail/domain';
import type { SeedEvent, SeedTrip } from './seedTrip';
import { storeSamplePhoto } from './storeSamplePhoto';

/** Returns a week in the South Island that ended yesterday. Its photo is stored on the media server. */
export async function createSampleTrip(): Promise<SeedTrip & { events: SeedEvent[] }> {
  const today = getNewZealandDate(new Date());
  const getTime = (daysAgo: number, hours: number) =>
    getNewZealandInstant(addCalendarDays(today, -daysAgo), hours * 60).toISOString();
  return {
    startedAt: getTime(7, 9),
    updatedAt: getTime(7, 9),
    events: [
      {
        text: 'Heading into the hills tomorrow. Packs are heavy, spirits are high.',
        occurredAt: getTime(1, 20.2),
      },
      { slug: 'aoraki-mount-cook-national-park', occurredAt: getTime(1, 16.7) },
      {
        slug: 'lake-tekapo',
        text: 'Mum, you would love the lupins. The water really is this colour!',
        photoKey: await storeSamplePhoto('lake-tekapo'),
        occurredAt: getTime(2, 13.1),
      },
      { slug: 'kaikoura', occurredAt: getTime(4, 10.5) },
      { slug: 'abel-tasman-national-park', occurredAt: getTime(6, 15.25) },
    ],
  };
}
