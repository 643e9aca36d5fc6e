import { DEFAULT_ILLUSTRATION_ID, type Place } from '@fantail/domain';
import { ILLUSTRATIONS } from '../../assets/illustrations';
import { useCategory } from './useCatalog';

/** Returns the id of the place's bundled illustration, or of its category's when this build has none for it. */
export function useIllustrationId(place: Pick<Place, 'illustrationId' | 'categoryId'> | undefined): string {
  const category = useCategory(place?.categoryId);
  const candidateIds = [place?.illustrationId, `category-${category?.slug}`];
  return candidateIds.find((id) => id && id in ILLUSTRATIONS) ?? DEFAULT_ILLUSTRATION_ID;
}
