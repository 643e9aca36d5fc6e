import { Linking } from 'react-native';
import { createLinkingOptions } from './linking';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('keeps a launch link that the system reports after a second', async () => {
  jest
    .mocked(Linking.getInitialURL)
    .mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 1000, 'fantail://car')));

  const initialUrl = createLinkingOptions('https://pages.example.com').getInitialURL?.();
  await jest.advanceTimersByTimeAsync(1000);

  expect(await initialUrl).toBe('fantail://car');
});
