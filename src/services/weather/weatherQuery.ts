import { GET_WEATHER, isWeatherFresh, weatherSnapshotSchema, type WeatherSnapshot } from '@fantail/domain';
import type { CoreServices } from '../createCoreServices';
import type { FetchedQuery } from '../queries/StoredQuery';
import { getCacheKey } from '../storage/storageKeys';

export function getWeatherQuery(
  { callFunction }: Pick<CoreServices, 'callFunction'>,
  placeId: string,
): FetchedQuery<WeatherSnapshot> {
  return {
    key: getCacheKey(`weather/${placeId}`),
    schema: weatherSnapshotSchema,
    // The age of the snapshot alone decides on a request, because it includes the time in the server's cache.
    staleTimeMs: 0,
    isFresh: (snapshot) => isWeatherFresh(snapshot, new Date()),
    async fetchValue() {
      const requestTimeMs = Date.now();
      const { ageMs, ...snapshot } = await callFunction(GET_WEATHER, { placeId });
      // `fetchedAt` is converted to the device's clock, so that clock skew does not change the age.
      return { ...snapshot, fetchedAt: new Date(requestTimeMs - ageMs).toISOString() };
    },
  };
}
