import { defineSecret, defineString } from 'firebase-functions/params';

/** `firebase deploy` asks for each missing value, and fails with its name when it cannot ask. */
export const PARAMETERS = {
  androidCertificateFingerprints: defineString('ANDROID_CERTIFICATE_FINGERPRINTS', {
    description: 'Comma-separated SHA-256 fingerprints of the Android signing certificates',
  }),
  appIdentifier: defineString('APP_IDENTIFIER', {
    description: 'The iOS bundle identifier and Android package name',
  }),
  appleTeamId: defineString('APPLE_TEAM_ID', { description: 'The Apple Developer team id' }),
  contactEmail: defineString('CONTACT_EMAIL', {
    description: 'The address shown on the terms and privacy pages',
  }),
  mediaBaseUrl: defineString('MEDIA_BASE_URL', { description: 'The public address of the media bucket' }),
  mediaBucketRegion: defineString('MEDIA_REGION', {
    description: 'The S3 signing region of the media bucket',
  }),
  mediaBucketUrl: defineString('MEDIA_BUCKET_URL', {
    description: 'The S3 address of the media bucket, with its name',
  }),
  pagesBaseUrl: defineString('PAGES_BASE_URL', {
    description: 'The public address of servePages',
  }),
  weatherApiKey: defineString('WEATHER_API_KEY', {
    description: 'The key of the weather server, if it needs one',
    default: '',
  }),
  weatherBaseUrl: defineString('WEATHER_BASE_URL', {
    description: 'The origin of a server with the Open-Meteo API',
  }),
  webApiKey: defineString('WEB_API_KEY', { description: "The API key of the Firebase project's web app" }),
};

export const SECRETS = {
  mediaAccessKeyId: defineSecret('MEDIA_ACCESS_KEY_ID'),
  mediaSecretAccessKey: defineSecret('MEDIA_SECRET_ACCESS_KEY'),
};
