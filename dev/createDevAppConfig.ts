import { FUNCTIONS_REGION } from '@fantail/domain';
import { version } from '../package.json';
import type { AppConfig } from '../src/config/AppConfig';
import { DEV_PROJECT_ID, getDevOrigin } from './environment';

/** `host` is the address at which a phone or a browser reaches the development machine. */
export function createDevAppConfig(host: string): AppConfig {
  return {
    pagesBaseUrl: `${getDevOrigin('functions', host)}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}/servePages`,
    mediaBaseUrl: getDevOrigin('media', host),
    contactEmail: 'hello@fantail.example',
    appVersion: version,
    hasGoogleMapsKey: false,
  };
}
