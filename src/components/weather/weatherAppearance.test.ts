import { formatTemperature } from './weatherAppearance';

test.each([
  [14.5, '15°'],
  [-0.4, '0°'],
  [-3.2, '−3°'],
])('formats %d °C as %s', (temperatureC, expectedText) => {
  expect(formatTemperature(temperatureC)).toBe(expectedText);
});
