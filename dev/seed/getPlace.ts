import type { Place } from '@fantail/domain';
import { BUNDLED_CONTENT } from '../../content';

export function getPlace(slug: string): Place {
  const place = BUNDLED_CONTENT.places.find((candidate) => candidate.slug === slug);
  if (!place) throw new RangeError(`No bundled place has the slug "${slug}"`);
  return place;
}
