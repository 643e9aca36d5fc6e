import { addMinutes } from 'date-fns/addMinutes';
import { randomUUID } from 'node:crypto';
import { getEmulatorAdmin } from '../../dev/seed/emulatorAdmin';
import { getPlace } from '../../dev/seed/getPlace';
import { getWeather } from '../../functions/src/weather/getWeather';
import { createIsolatedProjectId } from '../support/admin';
import { invokeCallable } from '../support/callables';
import { createTestContext } from '../support/createTestContext';
import { SAMPLE_FETCH_TIME, SAMPLE_READING } from '../support/weather';

jest.mock('firebase-functions/logger');

const { firestore } = getEmulatorAdmin(createIsolatedProjectId());
const ACCESS_POINT = { name: 'Wānaka', lat: -44.7, lng: 169.13 };

async function createWeatherFixture(placeFields = {}) {
  const placeId = randomUUID();
  const placeReference = firestore.doc(`places/${placeId}`);
  await placeReference.set({ ...getPlace('piha'), id: placeId, accessPoint: ACCESS_POINT, ...placeFields });
  const fetchWeather = jest.fn(async () => SAMPLE_READING);

  function requestWeather(elapsedMinutes = 0) {
    const getNow = () => addMinutes(SAMPLE_FETCH_TIME, elapsedMinutes);
    const context = createTestContext({ firestore, weatherProvider: { fetchWeather }, getNow });
    return getWeather(context, { data: { placeId }, caller: null });
  }

  return { placeId, placeReference, fetchWeather, requestWeather };
}

describe('location', () => {
  test('returns the reading at the access point', async () => {
    const { placeId, fetchWeather, requestWeather } = await createWeatherFixture();

    expect(await requestWeather()).toEqual({
      ...SAMPLE_READING,
      placeId,
      locationName: 'Wānaka',
      fetchedAt: '2027-01-09T01:00:00.000Z',
      ageMs: 0,
    });
    expect(fetchWeather).toHaveBeenCalledWith({ lat: -44.7, lng: 169.13 });
  });

  test('uses the coordinates of a place that has no access point', async () => {
    const { fetchWeather, requestWeather } = await createWeatherFixture({
      accessPoint: null,
      lat: -37,
      lng: 174,
    });

    expect((await requestWeather()).locationName).toBe('Piha');
    expect(fetchWeather).toHaveBeenCalledWith({ lat: -37, lng: 174 });
  });

  test('refuses an unpublished place even when it has a cached snapshot', async () => {
    const { placeReference, requestWeather } = await createWeatherFixture();
    await requestWeather();

    await placeReference.update({ status: 'draft' });

    await expect(requestWeather()).rejects.toMatchObject({ code: 'not-found' });
  });
});

describe('cache', () => {
  test.each([
    { elapsedMinutes: 29, expectedFetchCount: 1, expectedAgeMs: 1_740_000 },
    { elapsedMinutes: 30, expectedFetchCount: 2, expectedAgeMs: 0 },
  ])(
    'serves a reading of age $expectedAgeMs ms after $elapsedMinutes minutes',
    async ({ elapsedMinutes, expectedFetchCount, expectedAgeMs }) => {
      const { fetchWeather, requestWeather } = await createWeatherFixture();
      await requestWeather();

      expect((await requestWeather(elapsedMinutes)).ageMs).toBe(expectedAgeMs);
      expect(fetchWeather).toHaveBeenCalledTimes(expectedFetchCount);
    },
  );

  test('is ignored after an editor moves the access point', async () => {
    const { placeReference, requestWeather } = await createWeatherFixture();
    await requestWeather();

    await placeReference.update({ accessPoint: { name: 'Glenorchy', lat: -44.85, lng: 168.38 } });

    expect(await requestWeather(1)).toMatchObject({ locationName: 'Glenorchy', ageMs: 0 });
  });

  test('is replaced when its document is malformed', async () => {
    const { placeId, requestWeather } = await createWeatherFixture();
    await firestore.doc(`weatherCache/${placeId}`).set({ ...ACCESS_POINT, snapshot: { tempC: null } });

    expect((await requestWeather()).tempC).toBe(14.2);
  });
});

describe('provider outage', () => {
  test('is reported as unavailable when nothing is cached', async () => {
    const { fetchWeather, requestWeather } = await createWeatherFixture();
    fetchWeather.mockRejectedValue(new Error('HTTP 503'));

    await expect(requestWeather()).rejects.toMatchObject({
      code: 'unavailable',
      message: 'Weather unavailable',
    });
  });

  test('returns the expired snapshot with its true age', async () => {
    const { fetchWeather, requestWeather } = await createWeatherFixture();
    await requestWeather();
    fetchWeather.mockRejectedValue(new Error('HTTP 503'));

    expect(await requestWeather(120)).toMatchObject({
      fetchedAt: '2027-01-09T01:00:00.000Z',
      ageMs: 7_200_000,
    });
  });
});

describe('callable', () => {
  test('serves a signed-out caller', async () => {
    const { forecast } = await invokeCallable('getWeather', null, { placeId: getPlace('piha').id });

    expect(forecast).toHaveLength(3);
  });

  test.each([
    ['an unknown placeId', { placeId: randomUUID() }, 'not-found'],
    ['a placeId that is not a UUID', { placeId: 'piha/articles/1' }, 'invalid-argument'],
    ['coordinates instead of a placeId', { lat: -37, lng: 174 }, 'invalid-argument'],
  ])('refuses %s', async (_description, data, expectedCode) => {
    await expect(invokeCallable('getWeather', null, data)).rejects.toMatchObject({ code: expectedCode });
  });
});
