import type { CoreServices } from '../createCoreServices';
import { acquirePosition } from '../device/acquirePosition';
import { CAR_SPOT_QUERY, type CarSpot, type CarSpotDetails } from './carSpotSchemas';

const TARGET_ACCURACY_M = 15;

/**
 * The spot exists only on the device. Its photo is not deleted with it, because an Undo can restore the spot;
 * `deleteUnreferencedPhotos` removes the file at the next launch.
 */
export interface CarSpotService {
  /** Resolves with an unsaved spot at the current position, or with null without a fix or when `signal` aborts. */
  locateSpot(details: CarSpotDetails, signal?: AbortSignal): Promise<CarSpot | null>;
  /** Stores `spot`, or clears the spot when it is null. Resolves with the previous spot. */
  replaceSpot(spot: CarSpot | null): Promise<CarSpot | null>;
}

export function createCarSpotService({ device, queryStore }: CoreServices): CarSpotService {
  return {
    async locateSpot(details, signal) {
      const position = await acquirePosition(device.location, {
        accuracy: 'highest',
        targetAccuracyM: TARGET_ACCURACY_M,
        signal,
      });
      return position && { ...position, ...details, savedAt: new Date().toISOString() };
    },
    async replaceSpot(spot) {
      const previousSpot = await queryStore.loadValue(CAR_SPOT_QUERY);
      await queryStore.saveValue(CAR_SPOT_QUERY, spot);
      return previousSpot;
    },
  };
}
