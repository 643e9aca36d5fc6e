export function createFakeWeatherProvider(): any {
  return {};
}
