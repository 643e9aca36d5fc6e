import { createProductionAdapters } from './createProductionAdapters';

test('removes the trailing slash of a configured address', async () => {
  jest.replaceProperty(process, 'env', {
    NODE_ENV: 'test',
    PAGES_BASE_URL: 'https://pages.example/',
    MEDIA_BASE_URL: 'https://media.example/',
    MEDIA_BUCKET_URL: 'https://s3.example/photos/',
    MEDIA_ACCESS_KEY_ID: 'test-key',
    MEDIA_SECRET_ACCESS_KEY: 'test-secret',
  });

  const { config, mediaBucket } = createProductionAdapters();

  expect(config.pagesBaseUrl).toBe('https://pages.example');
  expect(mediaBucket.getPublicUrl('a.jpg')).toBe('https://media.example/a.jpg');
  expect((await mediaBucket.signUpload('a.jpg', 6)).url).toContain('https://s3.example/photos/a.jpg?');
});
