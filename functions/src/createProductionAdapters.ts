import path from 'node:path';
import type { ServerAdapters } from './common/FunctionContext';
import { removeTrailingSlashes } from './common/removeTrailingSlashes';
import { createS3MediaBucket } from './media/createS3MediaBucket';
import { PARAMETERS, SECRETS } from './parameters';
import { createOpenMeteoProvider } from './weather/createOpenMeteoProvider';

export function createProductionAdapters(): ServerAdapters {
  return {
    config: {
      pagesBaseUrl: removeTrailingSlashes(PARAMETERS.pagesBaseUrl.value()),
      assetsDirectory: path.join(__dirname, 'assets'),
      contactEmail: PARAMETERS.contactEmail.value(),
      identityToolkit: {
        baseUrl: 'https://identitytoolkit.googleapis.com',
        apiKey: PARAMETERS.webApiKey.value(),
      },
      appLinks: {
        appleAppId: `${PARAMETERS.appleTeamId.value()}.${PARAMETERS.appIdentifier.value()}`,
        androidPackageName: PARAMETERS.appIdentifier.value(),
        androidCertificateFingerprints: PARAMETERS.androidCertificateFingerprints.value().split(/\s*,\s*/),
      },
    },
    mediaBucket: createS3MediaBucket({
      bucketUrl: removeTrailingSlashes(PARAMETERS.mediaBucketUrl.value()),
      publicBaseUrl: removeTrailingSlashes(PARAMETERS.mediaBaseUrl.value()),
      region: PARAMETERS.mediaBucketRegion.value(),
      accessKeyId: SECRETS.mediaAccessKeyId.value(),
      secretAccessKey: SECRETS.mediaSecretAccessKey.value(),
    }),
    weatherProvider: createOpenMeteoProvider({
      baseUrl: PARAMETERS.weatherBaseUrl.value(),
      apiKey: PARAMETERS.weatherApiKey.value(),
    }),
  };
}
