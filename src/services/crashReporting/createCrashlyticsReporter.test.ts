import { recordError } from '@react-native-firebase/crashlytics';
import { createCrashlyticsReporter } from './createCrashlyticsReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'crashlytics',
  recordError: jest.fn(),
}));

const enablePromiseRejectionTracker = jest.fn();
globalThis.HermesInternal = { enablePromiseRejectionTracker };

test('tracks rejections of every error class', () => {
  createCrashlyticsReporter();

  expect(enablePromiseRejectionTracker.mock.lastCall).toMatchObject([{ allRejections: true }]);
});

test.each([new Error('The write failed'), 'The write failed'])(
  'records the unhandled rejection %p as an Error',
  (reason) => {
    createCrashlyticsReporter();

    enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(0, reason);

    expect(recordError).toHaveBeenLastCalledWith('crashlytics', new Error('The write failed'));
  },
);
