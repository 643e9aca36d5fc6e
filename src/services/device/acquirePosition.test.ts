import { createFakeLocationProvider } from '../../../dev/fakes/createFakeLocationProvider';
import { acquirePosition, POSITION_TIMEOUT_MS, REFINEMENT_TIMEOUT_MS } from './acquirePosition';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startRequest() {
  const location = createFakeLocationProvider();
  const controller = new AbortController();
  location.setState({ position: null });
  return {
    location,
    controller,
    request: acquirePosition(location, {
      accuracy: 'highest',
      targetAccuracyM: 15,
      signal: controller.signal,
    }),
    emitFix: (accuracyM: number | null) => location.setState({ position: { lat: -41, lng: 174, accuracyM } }),
  };
}

test('resolves with the first fix that meets the target, and removes its watch', async () => {
  const { location, request, emitFix } = startRequest();

  [65, 15].forEach(emitFix);

  expect(await request).toEqual({ lat: -41, lng: 174, accuracyM: 15 });
  expect(location.getActiveWatchCount()).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
});

test('resolves with the most accurate fix when none meets the target', async () => {
  const { request, emitFix } = startRequest();

  [null, 70, 120].forEach(emitFix);
  jest.advanceTimersByTime(REFINEMENT_TIMEOUT_MS);

  expect(await request).toMatchObject({ accuracyM: 70 });
});

test('resolves with null when no fix arrives before the timeout', async () => {
  const { location, request } = startRequest();

  jest.advanceTimersByTime(POSITION_TIMEOUT_MS);

  expect(await request).toBeNull();
  expect(location.getActiveWatchCount()).toBe(0);
});

test('discards its fixes when it is aborted', async () => {
  const { controller, request, emitFix } = startRequest();
  emitFix(70);

  controller.abort();

  expect(await request).toBeNull();
});
