import type { ServerConfig } from '../../functions/src/common/FunctionContext';
import { createDevAppConfig } from '../createDevAppConfig';
import { DEV_API_KEY, DEV_PORTS, LOOPBACK_HOST } from '../environment';

/** `publicHost` is the address at which a phone or a browser reaches this machine. */
export function createDevServerConfig(publicHost: string, assetsDirectory: string): ServerConfig {
  const { pagesBaseUrl, contactEmail } = createDevAppConfig(publicHost);
  return {
    pagesBaseUrl,
    assetsDirectory,
    contactEmail,
    identityToolkit: {
      baseUrl: `http://${LOOPBACK_HOST}:${DEV_PORTS.auth}/identitytoolkit.googleapis.com`,
      apiKey: DEV_API_KEY,
    },
    appLinks: {
      appleAppId: 'TEAMID.nz.fantail.app.dev',
      androidPackageName: 'nz.fantail.app.dev',
      androidCertificateFingerprints: [],
    },
  };
}
