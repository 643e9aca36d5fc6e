import { useServices } from '../../contexts/ServicesContext';
import { getPlaceRatingQuery } from '../../services/posts/postTotals';
import { useFetchedValue } from '../common/useFetchedValue';

/** Returns null when the place has no visible recommendation, or its rating is not known. */
export function usePlaceRating(placeId: string): { average: number; count: number } | null {
  const { value } = useFetchedValue(getPlaceRatingQuery(useServices(), placeId));
  return value?.ratingCount
    ? { average: value.ratingSum / value.ratingCount, count: value.ratingCount }
    : null;
}
