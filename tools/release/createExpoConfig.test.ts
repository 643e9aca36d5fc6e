import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { createExpoConfig } from './createExpoConfig';

const EXAMPLE_ENVIRONMENT = parseEnv(readFileSync('.env.example', 'utf8'));

test('needs no variable for a development build', () => {
  expect(createExpoConfig({ APP_VARIANT: 'development' }).android.package).toBe('nz.fantail.app.dev');
});

test.each(['preview', 'production', undefined])(
  'names a missing variable when APP_VARIANT is %s',
  (variant) => {
    const environment = { ...EXAMPLE_ENVIRONMENT, APP_VARIANT: variant, FIREBASE_API_KEY: '' };

    expect(() => createExpoConfig(environment)).toThrow('FIREBASE_API_KEY is not set');
  },
);

test('names a URL that is not https', () => {
  const environment = { ...EXAMPLE_ENVIRONMENT, MEDIA_BASE_URL: 'http://media.example.com' };

  expect(() => createExpoConfig(environment)).toThrow('MEDIA_BASE_URL must be an https URL');
});

test('names an unknown variant', () => {
  expect(() => createExpoConfig({ APP_VARIANT: 'prod' })).toThrow('received "prod"');
});

test('removes a trailing slash from a base URL', () => {
  const { extra } = createExpoConfig({
    ...EXAMPLE_ENVIRONMENT,
    PAGES_BASE_URL: 'https://pages.example.com/',
  });

  expect(extra.PAGES_BASE_URL).toBe('https://pages.example.com');
});

test('embeds no unrelated environment variable', () => {
  const config = createExpoConfig({ ...EXAMPLE_ENVIRONMENT, DEPLOY_TOKEN: 'secret-value' });

  expect(JSON.stringify(config)).not.toContain('secret-value');
});

test('claims the trip and sign-in links of the pages host', () => {
  const { ios, android } = createExpoConfig(EXAMPLE_ENVIRONMENT);

  expect(ios.associatedDomains).toEqual(['applinks:pages.example.com']);
  expect(android.intentFilters[0].data).toEqual([
    { scheme: 'https', host: 'pages.example.com', pathPrefix: '/t/' },
    { scheme: 'https', host: 'pages.example.com', pathPrefix: '/sign-in' },
  ]);
});

test('has the purpose text that App Store Connect requires of a binary that links Core Motion', () => {
  expect(createExpoConfig(EXAMPLE_ENVIRONMENT).plugins).toContainEqual([
    'expo-location',
    expect.objectContaining({ motionUsagePermission: expect.any(String) }),
  ]);
});

test('has the purpose text for Save Image in the share sheet', () => {
  expect(createExpoConfig(EXAMPLE_ENVIRONMENT).ios.infoPlist).toHaveProperty(
    'NSPhotoLibraryAddUsageDescription',
  );
});

test.each(['development', 'preview', 'production'])(
  'adopts the iOS scene lifecycle in a %s build',
  (variant) => {
    expect(createExpoConfig({ ...EXAMPLE_ENVIRONMENT, APP_VARIANT: variant }).plugins).toContainEqual([
      'expo-build-properties',
      { ios: expect.objectContaining({ enableSceneSupport: true }) },
    ]);
  },
);

test('declares the e-mail address as linked to the user in the privacy manifest', () => {
  const { privacyManifests } = createExpoConfig(EXAMPLE_ENVIRONMENT).ios;

  expect(privacyManifests.NSPrivacyCollectedDataTypes).toContainEqual({
    NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeEmailAddress',
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  });
});
