import { CAR_SPOT_QUERY, type CarSpot } from '../../services/carSpot/carSpotSchemas';
import { useStoredValue } from '../common/useStoredValue';

/** Returns undefined until storage has been read, and null when no spot is saved. */
export function useCarSpot(): CarSpot | null | undefined {
  return useStoredValue(CAR_SPOT_QUERY);
}
