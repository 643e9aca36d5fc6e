import type { RequestListener } from 'node:http';
import { createOpenMeteoProvider } from '../../functions/src/weather/createOpenMeteoProvider';
import { startLoopbackServer } from '../support/loopbackServer';
import { SAMPLE_OPEN_METEO_BODY, SAMPLE_READING } from '../support/weather';

const { current, daily } = SAMPLE_OPEN_METEO_BODY;
const COORDINATES = { lat: -44.7, lng: 169.13 };

function createJsonListener(body: unknown, statusCode = 200): RequestListener {
  return (_request, response) => response.writeHead(statusCode).end(JSON.stringify(body));
}

async function fetchFromServer(listener: RequestListener, settings = {}) {
  const { baseUrl } = await startLoopbackServer(listener);
  return createOpenMeteoProvider({ baseUrl, ...settings }).fetchWeather(COORDINATES);
}

async function captureRequestUrl(settings = {}) {
  const listener = jest.fn(createJsonListener(SAMPLE_OPEN_METEO_BODY));
  await fetchFromServer(listener, settings);
  return decodeURIComponent(listener.mock.lastCall?.[0].url ?? '');
}

describe('request', () => {
  test('asks for three days in New Zealand time at the coordinates', async () => {
    expect(await captureRequestUrl({ apiKey: '' })).toBe(
      '/v1/forecast?latitude=-44.7&longitude=169.13&current=temperature_2m,weather_code' +
        '&daily=weather_code,temperature_2m_max,temperature_2m_min&timezone=Pacific/Auckland&forecast_days=3',
    );
  });

  test('includes a configured API key', async () => {
    expect(await captureRequestUrl({ apiKey: 'test-key' })).toContain('&apikey=test-key');
  });

  test('has no default host', async () => {
    await expect(createOpenMeteoProvider({ baseUrl: '' }).fetchWeather(COORDINATES)).rejects.toThrow(
      'Invalid URL',
    );
  });
});

describe('valid response', () => {
  test('is converted to a reading', async () => {
    expect(await fetchFromServer(createJsonListener(SAMPLE_OPEN_METEO_BODY))).toEqual(SAMPLE_READING);
  });

  test.each([
    [0, 'clear'],
    [48, 'fog'],
    [57, 'freezing_rain'],
    [65, 'heavy_rain'],
    [86, 'snow'],
    [97, 'thunderstorm'],
    [42, 'unknown'],
    [null, 'unknown'],
  ])('maps weather code %s to %s', async (weatherCode, expectedCondition) => {
    const body = { current: { ...current, weather_code: weatherCode }, daily };

    expect((await fetchFromServer(createJsonListener(body))).condition).toBe(expectedCondition);
  });

  test('keeps a temperature of zero', async () => {
    const body = { current: { ...current, temperature_2m: 0 }, daily };

    expect((await fetchFromServer(createJsonListener(body))).tempC).toBe(0);
  });

  test('omits a day whose temperature is null', async () => {
    const body = { current, daily: { ...daily, temperature_2m_max: [16, null, 21] } };

    const { forecast } = await fetchFromServer(createJsonListener(body));

    expect(forecast.map((day) => day.date)).toEqual(['2027-01-09', '2027-01-11']);
  });
});

describe('failure', () => {
  test.each([400, 429, 503])('rejects HTTP %i', async (statusCode) => {
    const listener = createJsonListener({ error: true, reason: 'Refused' }, statusCode);

    await expect(fetchFromServer(listener)).rejects.toThrow(`HTTP ${statusCode}`);
  });

  test.each([
    ['a null temperature', { current: { ...current, temperature_2m: null }, daily }, 'temperature_2m'],
    ['an impossible temperature', { current: { ...current, temperature_2m: 287 }, daily }, 'tempC'],
    ['no daily values', { current }, 'daily'],
    ['arrays of different lengths', { current, daily: { ...daily, temperature_2m_min: [9] } }, 'minC'],
    ['a malformed date', { current, daily: { ...daily, time: ['9/1/2027'] } }, 'date'],
  ])('rejects a body with %s', async (_description, body, expectedFieldName) => {
    await expect(fetchFromServer(createJsonListener(body))).rejects.toThrow(expectedFieldName);
  });

  test('rejects invalid JSON with HTTP 200', async () => {
    await expect(fetchFromServer((_request, response) => response.end('{"current":'))).rejects.toThrow(
      'JSON',
    );
  });

  test.each<[string, RequestListener]>([
    ['before the headers', () => undefined],
    ['within the body', (_request, response) => response.writeHead(200).write('{')],
  ])('times out on a stall %s', async (_description, listener) => {
    await expect(fetchFromServer(listener, { timeoutMs: 200 })).rejects.toMatchObject({
      name: 'TimeoutError',
    });
  });
});
