import type { ServerAdapters } from '../../functions/src/common/FunctionContext';
import { createDevAppConfig } from '../createDevAppConfig';
import { DEV_API_KEY, getDevOrigin } from '../environment';
import { createDevMediaBucket } from '../media/createDevMediaBucket';
import { createFakeWeatherProvider } from './createFakeWeatherProvider';

/** `publicHost` is the address at which a phone or a browser reaches this machine. */
export function createDevServerAdapters(publicHost: string, assetsDirectory: string): ServerAdapters {
  const { pagesBaseUrl, mediaBaseUrl, contactEmail } = createDevAppConfig(publicHost);
  return {
    config: {
      pagesBaseUrl,
      assetsDirectory,
      contactEmail,
      identityToolkit: {
        baseUrl: `${getDevOrigin('auth')}/identitytoolkit.googleapis.com`,
        apiKey: DEV_API_KEY,
      },
      appLinks: {
        appleAppId: 'TEAMID.nz.fantail.app.dev',
        androidPackageName: 'nz.fantail.app.dev',
        androidCertificateFingerprints: [],
      },
    },
    mediaBucket: createDevMediaBucket(mediaBaseUrl),
    weatherProvider: createFakeWeatherProvider(),
  };
}
