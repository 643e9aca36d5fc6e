import path from 'node:path';
import { DEV_PORTS, LOOPBACK_HOST } from '../../dev/environment';
import { createDevServerConfig } from '../../dev/functions/createDevServerConfig';
import { createFakeWeatherProvider } from '../../dev/functions/FakeWeatherProvider';
import { createDevMediaBucket } from '../../dev/media/createDevMediaBucket';
import type { FunctionContext } from '../../functions/src/common/FunctionContext';
import { admin } from './admin';

/** Returns a context for calling a function's handler in the test process, for example with a fixed clock. */
export function createTestContext(overrides: Partial<FunctionContext> = {}): FunctionContext {
  return {
    ...admin,
    config: createDevServerConfig(LOOPBACK_HOST, path.resolve('dev/functions/lib/assets')),
    mediaBucket: createDevMediaBucket(`http://${LOOPBACK_HOST}:${DEV_PORTS.media}`),
    weatherProvider: createFakeWeatherProvider(),
    getNow: () => new Date(),
    ...overrides,
  };
}
