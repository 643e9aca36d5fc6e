import { addCalendarDays, GET_WEATHER, getNewZealandDate } from '@fantail/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { subMinutes } from 'date-fns/subMinutes';
import express from 'express';
import { connectFunctionsEmulator } from 'firebase/functions';
import { getEmulatorAdmin } from '../../dev/seed/emulatorAdmin';
import { LOOPBACK_HOST } from '../../dev/environment';
import { getPlace } from '../../dev/seed/getPlace';
import { createCallable } from '../../functions/src/common/createCallable';
import { getWeather } from '../../functions/src/weather/getWeather';
import { getWeatherQuery } from '../../src/services/weather/weatherQuery';
import { createIsolatedProjectId } from '../support/admin';
import { createTestContext } from '../support/createTestContext';
import type { TestPhone } from '../support/createTestPhone';
import { startLoopbackServer } from '../support/loopbackServer';
import { renderApp, restartApp } from '../support/renderApp';
import { openPlace, pressControl } from '../support/userActions';
import { SAMPLE_READING } from '../support/weather';

jest.mock('firebase-functions/logger');

const PLACE = getPlace('milford-sound');
const FORECAST_DAY_LABEL = /, high \d+°, low \d+°$/;

function createReading(fetchTime: Date) {
  const forecast = SAMPLE_READING.forecast.map((day, index) => ({
    ...day,
    date: addCalendarDays(getNewZealandDate(fetchTime), index),
  }));
  return { ...SAMPLE_READING, forecast };
}

/** Renders the app against the real `getWeather` function, served in process with an empty cache. */
async function renderWithWeatherServer() {
  const { firestore } = getEmulatorAdmin(createIsolatedProjectId());
  await firestore.doc(`places/${PLACE.id}`).set(PLACE);
  const fetchWeather = jest.fn(async () => createReading(new Date()));
  const context = createTestContext({ firestore, weatherProvider: { fetchWeather } });
  const callable = createCallable(() => context, GET_WEATHER, getWeather);
  const { port } = await startLoopbackServer(
    express().use(express.json(), (request, response) =>
      callable(Object.assign(request, { rawBody: Buffer.alloc(0) }), response),
    ),
  );

  const phone = await renderApp();
  connectFunctionsEmulator(phone.services.firebase.functions, LOOPBACK_HOST, port);
  return { phone, fetchWeather };
}

function storeSnapshot({ services }: TestPhone, ageMinutes: number) {
  const fetchTime = subMinutes(new Date(), ageMinutes);
  return services.queryStore.saveValue(getWeatherQuery(services, PLACE.id), {
    ...createReading(fetchTime),
    tempC: 7,
    placeId: PLACE.id,
    locationName: 'Milford Sound',
    fetchedAt: fetchTime.toISOString(),
  });
}

describe('provider reachable', () => {
  test('shows a signed-out traveller the location, conditions, three days and attribution', async () => {
    await renderWithWeatherServer();

    await openPlace(PLACE.slug);

    expect(await screen.findByText('14°')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Weather at Milford Sound' })).toBeOnTheScreen();
    expect(screen.getByText('Showers')).toBeOnTheScreen();
    expect(screen.getByLabelText('Today: Rain, high 16°, low 9°')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(FORECAST_DAY_LABEL)).toHaveLength(3);
    expect(screen.getByRole('link', { name: 'Open-Meteo' })).toBeOnTheScreen();
    expect(screen.queryByText(/updated .* ago/)).not.toBeOnTheScreen();
  });

  test('refreshes a snapshot that reaches 30 minutes while it is on screen', async () => {
    const { phone } = await renderWithWeatherServer();
    await storeSnapshot(phone, 0);
    await openPlace(PLACE.slug);
    await screen.findByText('7°');

    await storeSnapshot(phone, 29.99);

    expect(await screen.findByText('14°')).toBeOnTheScreen();
  });
});

describe('provider unreachable', () => {
  test('shows "Weather unavailable" and the rest of the page when no cache exists', async () => {
    const { phone, fetchWeather } = await renderWithWeatherServer();
    fetchWeather.mockRejectedValue(new TypeError('fetch failed'));

    await openPlace(PLACE.slug);

    expect(await screen.findByText('Weather unavailable')).toBeOnTheScreen();
    expect(fetchWeather).toHaveBeenCalledTimes(1);
    expect(screen.getByRole('heading', { name: PLACE.name })).toBeOnTheScreen();
    expect(await screen.findByRole('tab', { name: 'Things to Do' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Check Off' })).toBeOnTheScreen();
    expect(phone.crashReporter.recordError).not.toHaveBeenCalled();
  });

  test('shows the last snapshot with its age', async () => {
    const { phone, fetchWeather } = await renderWithWeatherServer();
    fetchWeather.mockRejectedValue(new TypeError('fetch failed'));
    await storeSnapshot(phone, 130);

    await openPlace(PLACE.slug);
    await waitFor(() => expect(fetchWeather).toHaveBeenCalled());

    expect(await screen.findByText('Last updated 2 hours ago')).toBeOnTheScreen();
    expect(screen.getByText('7°')).toBeOnTheScreen();
  });

  test('loads the weather on a retry after the provider recovers', async () => {
    const { fetchWeather } = await renderWithWeatherServer();
    fetchWeather.mockRejectedValueOnce(new TypeError('fetch failed'));
    await openPlace(PLACE.slug);

    await pressControl('Refresh weather');

    expect(await screen.findByText('14°')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  test('shows a stored snapshot after a restart, without the days already past', async () => {
    const phone = await renderApp({ networkMode: 'offline' });
    await storeSnapshot(phone, 48 * 60);

    await restartApp(phone);
    await openPlace(PLACE.slug);

    expect(await screen.findByText('Last updated 2 days ago')).toBeOnTheScreen();
    expect(screen.getByLabelText(FORECAST_DAY_LABEL)).toHaveAccessibleName('Today: Clear, high 21°, low 11°');
  });

  test('shows sunrise and sunset without a snapshot', async () => {
    await renderApp({ networkMode: 'offline' });

    await openPlace(PLACE.slug);

    expect(await screen.findByText(/^Sunrise \d:\d\d am$/)).toBeOnTheScreen();
    expect(screen.getByText(/^Sunset \d:\d\d pm$/)).toBeOnTheScreen();
  });

  test('loads the weather on reconnect', async () => {
    const phone = await renderApp({ networkMode: 'offline' });
    await openPlace(PLACE.slug);
    await screen.findByText('Weather unavailable');

    phone.setNetworkMode('online');

    expect(await screen.findAllByLabelText(FORECAST_DAY_LABEL)).toHaveLength(3);
  });
});
