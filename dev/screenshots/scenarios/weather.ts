import { addCalendarDays, getNewZealandDate, type WeatherResponse } from '@fantail/domain';
import { getPlace } from '../../seed/getPlace';
import type { ScenariosByName } from '../Scenario';

const PLACE = getPlace('mount-aspiring-national-park');
const WEATHER_URL_PATTERN = /\/getWeather$/;
const ONE_DAY_MS = 86_400_000;

function createExpiredResponse(): WeatherResponse {
  const fetchedAt = new Date(Date.now() - ONE_DAY_MS).toISOString();
  const forecast = (['rain', 'snow', 'fog'] as const).map((condition, index) => ({
    date: addCalendarDays(getNewZealandDate(fetchedAt), index),
    minC: index - 4,
    maxC: index + 3,
    condition,
  }));
  const reading = { tempC: -2, condition: 'thunderstorm' as const, forecast };
  return { ...reading, placeId: PLACE.id, locationName: 'Wānaka', fetchedAt, ageMs: ONE_DAY_MS };
}

export const SCENARIOS: ScenariosByName = {
  async states(driver) {
    await driver.page.route(WEATHER_URL_PATTERN, () => undefined);
    await driver.openApp(`/places/${PLACE.id}`);
    await driver.scrollToText('Checking the forecast', 240);
    await driver.captureScreen('weather-loading');

    await driver.page.route(WEATHER_URL_PATTERN, (route) => route.abort());
    await driver.openApp(`/places/${PLACE.id}`);
    await driver.scrollToText('Weather unavailable', 240);
    await driver.captureScreen('weather-unavailable');
    await driver.setOffline(true);
    await driver.captureScreen('weather-offline');

    await driver.page.route(WEATHER_URL_PATTERN, (route) =>
      route.fulfill({ json: { result: createExpiredResponse() } }),
    );
    await driver.setOffline(false);
    await driver.captureAfterText('Last updated', 'weather-expired');
  },
};
