import { object, string } from 'yup';
import { createS3MediaBucket } from '../../functions/src/media/createS3MediaBucket';
import { defineBucketContractTests } from '../support/defineBucketContractTests';
import { createMediaKey, PHOTO_BYTES, sendUpload } from '../support/uploads';

const requiredVariable = string().required('Set the environment variable ${path}');
const variables = object({
  MEDIA_BUCKET_URL: requiredVariable,
  MEDIA_BASE_URL: string(),
  MEDIA_REGION: requiredVariable,
  MEDIA_ACCESS_KEY_ID: requiredVariable,
  MEDIA_SECRET_ACCESS_KEY: requiredVariable,
}).validateSync({ ...process.env });

const bucket = createS3MediaBucket({
  bucketUrl: variables.MEDIA_BUCKET_URL,
  publicBaseUrl: variables.MEDIA_BASE_URL ?? variables.MEDIA_BUCKET_URL,
  region: variables.MEDIA_REGION,
  accessKeyId: variables.MEDIA_ACCESS_KEY_ID,
  secretAccessKey: variables.MEDIA_SECRET_ACCESS_KEY,
});

defineBucketContractTests(bucket);

test('refuses an upload URL that was signed for another key', async () => {
  const signedKey = createMediaKey();
  const upload = await bucket.signUpload(signedKey, PHOTO_BYTES.length);

  const response = await sendUpload({ ...upload, url: upload.url.replace(signedKey, createMediaKey()) });

  expect(response.status).toBe(403);
});
