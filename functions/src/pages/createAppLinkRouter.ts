import { Router } from 'express';
import type { ContextGetter } from '../common/FunctionContext';
import { getPagePath } from './getPagePath';

const APP_LINK_PATHS = ['/t/*', '/sign-in'];

/** Serves the files with which iOS and Android verify that the app may open this origin's links. */
export function createAppLinkRouter(getContext: ContextGetter): Router {
  return Router()
    .get('/.well-known/apple-app-site-association', (_request, response) => {
      const { config } = getContext();
      const components = APP_LINK_PATHS.map((path) => ({ '/': getPagePath(config, path) }));
      response.json({ applinks: { details: [{ appIDs: [config.appLinks.appleAppId], components }] } });
    })
    .get('/.well-known/assetlinks.json', (_request, response) => {
      const { androidPackageName, androidCertificateFingerprints } = getContext().config.appLinks;
      const target = {
        namespace: 'android_app',
        package_name: androidPackageName,
        sha256_cert_fingerprints: androidCertificateFingerprints,
      };
      response.json([{ relation: ['delegate_permission/common.handle_all_urls'], target }]);
    });
}
