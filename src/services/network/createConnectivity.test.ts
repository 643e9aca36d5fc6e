import { enableNetwork } from 'firebase/firestore';
import { createFakeNetworkMonitor } from '../../../test/support/device/createFakeNetworkMonitor';
import { createLifecycle } from '../createLifecycle';
import { createConnectivity } from './createConnectivity';

jest.mock('firebase/firestore', () => ({
  disableNetwork: jest.fn(async () => undefined),
  enableNetwork: jest.fn(async () => undefined),
}));
jest.useFakeTimers();
beforeEach(() => jest.mocked(enableNetwork).mockClear());

test.each([
  [1000, 1],
  [20_000, 2],
  [-3_600_000, 2],
])(
  'two stalls %d ms apart on the device’s clock reopen the streams %d time(s)',
  (offsetMs, expectedCount) => {
    const crashReporter = { recordError: jest.fn() };
    const connectivity = createConnectivity({
      device: { network: createFakeNetworkMonitor() },
      firebase: {},
      crashReporter,
      lifecycle: createLifecycle(crashReporter),
    });

    connectivity.recoverFromStall();
    jest.setSystemTime(Date.now() + offsetMs);
    connectivity.recoverFromStall();

    expect(enableNetwork).toHaveBeenCalledTimes(expectedCount);
  },
);
