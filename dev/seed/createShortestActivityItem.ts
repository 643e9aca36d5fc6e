import { getPlace } from './getPlace';
import type { SeedItem } from './seedListItems';

export function createShortestActivityItem(slug: string): SeedItem {
  const { id, title } = getPlace(slug).activities.reduce((shortest, activity) =>
    activity.durationMinutes < shortest.durationMinutes ? activity : shortest,
  );
  return { slug, id, activityId: id, title };
}
