import { FUNCTIONS_REGION } from '@fantail/domain';
import { version } from '../package.json';
import type { AppConfig } from '../src/config/AppConfig';
import { DEV_PORTS, DEV_PROJECT_ID } from './environment';

/** `host` is the address at which a phone or a browser reaches the development machine. */
export function createDevAppConfig(host: string): AppConfig {
  return {
    pagesBaseUrl: `http://${host}:${DEV_PORTS.functions}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}/servePages`,
    mediaBaseUrl: `http://${host}:${DEV_PORTS.media}`,
    contactEmail: 'hello@fantail.example',
    appVersion: version,
    hasGoogleMapsKey: false,
  };
}
