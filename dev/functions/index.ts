import path from 'node:path';
import { createFunctions } from '../../functions/src/createFunctions';
import { DEV_PORTS, LOOPBACK_HOST } from '../environment';
import { createDevMediaBucket } from '../media/createDevMediaBucket';
import { createDevServerConfig } from './createDevServerConfig';
import { createFakeWeatherProvider } from './FakeWeatherProvider';

const publicHost = process.env.FANTAIL_DEV_HOST ?? LOOPBACK_HOST;

module.exports = createFunctions(() => ({
  config: createDevServerConfig(publicHost, path.join(__dirname, 'assets')),
  mediaBucket: createDevMediaBucket(`http://${publicHost}:${DEV_PORTS.media}`),
  weatherProvider: createFakeWeatherProvider(),
}));
