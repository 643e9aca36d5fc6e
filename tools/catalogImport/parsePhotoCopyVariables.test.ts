import { parsePhotoCopyVariables } from './parsePhotoCopyVariables';

const VARIABLES = {
  CONTACT_EMAIL: 'ops@fantail.example',
  MEDIA_BASE_URL: 'https://media.example.com',
  MEDIA_BUCKET_URL: 'https://s3.example.com/media',
  MEDIA_REGION: 'auto',
  MEDIA_ACCESS_KEY_ID: 'key-id',
  MEDIA_SECRET_ACCESS_KEY: 'secret',
};

test.each([
  { MEDIA_BASE_URL: 'https://media.example.com/' },
  { MEDIA_BASE_URL: ' HTTPS://media.example.com ' },
  { MEDIA_BUCKET_URL: 'https://s3.example.com/media/ ' },
  { MEDIA_SECRET_ACCESS_KEY: 'secret\r' },
])('normalizes %j', (overrides) => {
  expect(parsePhotoCopyVariables({ ...VARIABLES, ...overrides })).toEqual(VARIABLES);
});

test.each([
  [
    { MEDIA_BASE_URL: 'media.example.com' },
    'MEDIA_BASE_URL must be an https URL, received "media.example.com"',
  ],
  [
    { MEDIA_BUCKET_URL: 's3://media' },
    'MEDIA_BUCKET_URL must be an http or https URL, received "s3://media"',
  ],
  [{ CONTACT_EMAIL: 'tāne@fantail.example' }, 'CONTACT_EMAIL must be an e-mail address in ASCII'],
  [{ MEDIA_REGION: ' ' }, 'The environment variable MEDIA_REGION is not set'],
])('rejects %j', (overrides, expectedMessage) => {
  expect(() => parsePhotoCopyVariables({ ...VARIABLES, ...overrides })).toThrow(expectedMessage);
});
