import { addMinutes } from 'date-fns/addMinutes';
import { getPlace } from '../../../dev/seed/getPlace';
import { createInMemoryStorage } from '../../../test/support/createInMemoryStorage';
import { SAMPLE_FETCH_TIME, SAMPLE_READING } from '../../../test/support/weather';
import { createQueryStore } from '../queries/createQueryStore';
import { createLocalStore } from '../storage/createLocalStore';
import { getWeatherQuery } from './weatherQuery';

const PLACE_ID = getPlace('piha').id;
const RESPONSE_AGED_20_MINUTES = {
  ...SAMPLE_READING,
  placeId: PLACE_ID,
  locationName: 'Piha',
  fetchedAt: SAMPLE_FETCH_TIME.toISOString(),
  ageMs: 1_200_000,
};

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

describe.each([0, -180, 180])('with a device clock skew of %i minutes', (skewMinutes) => {
  test.each([
    { ageMinutes: 29, expectedCallCount: 1 },
    { ageMinutes: 31, expectedCallCount: 2 },
  ])(
    'has made $expectedCallCount calls $ageMinutes minutes after the provider fetch',
    async ({ ageMinutes, expectedCallCount }) => {
      const localStore = createLocalStore(createInMemoryStorage(), { recordError: jest.fn() });
      const queryStore = createQueryStore(localStore, { assertOnline: jest.fn() });
      const callFunction = jest.fn().mockResolvedValue(RESPONSE_AGED_20_MINUTES);
      const query = getWeatherQuery({ callFunction }, PLACE_ID);
      jest.setSystemTime(addMinutes(SAMPLE_FETCH_TIME, 20 + skewMinutes));
      await queryStore.refreshValue(query);

      jest.setSystemTime(addMinutes(SAMPLE_FETCH_TIME, ageMinutes + skewMinutes));
      await queryStore.refreshValue(query);

      expect(callFunction).toHaveBeenCalledTimes(expectedCallCount);
    },
  );
});
