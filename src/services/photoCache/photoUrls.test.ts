import { BUNDLED_CONTENT } from '../../../content';
import { getPhotoId, getSizedPhotoUrl, type PhotoSize } from './photoUrls';

const THUMBNAIL_BASE_URL = 'https://upload.wikimedia.org/wikipedia/commons/thumb/9/97';

test.each<[number, PhotoSize, number]>([
  [960, 'card', 500],
  [960, 'full', 960],
  [3840, 'full', 1280],
  [1024, 'full', 960],
  [330, 'card', 330],
  [120, 'full', 120],
])('requests a %i px thumbnail at size %s as %i px', (storedWidth, size, expectedWidth) => {
  expect(getSizedPhotoUrl(`${THUMBNAIL_BASE_URL}/Bay.jpg/${storedWidth}px-Bay.jpg`, size)).toBe(
    `${THUMBNAIL_BASE_URL}/Bay.jpg/${expectedWidth}px-Bay.jpg`,
  );
});

test('changes neither a width in the file name nor the query', () => {
  const url =
    'https://thumb.wikimedia.org/wikipedia/commons/thumb/9/97/800px-Bay.jpg/960px-800px-Bay.jpg?utm_source=a';

  expect(getSizedPhotoUrl(url, 'card')).toBe(
    'https://thumb.wikimedia.org/wikipedia/commons/thumb/9/97/800px-Bay.jpg/500px-800px-Bay.jpg?utm_source=a',
  );
});

test.each([
  'https://media.example/thumb/a/960px-Bay.jpg',
  'https://upload.wikimedia.org/wikipedia/commons/9/97/960px-Bay.jpg',
])('leaves %s unchanged', (url) => {
  expect(getSizedPhotoUrl(url, 'card')).toBe(url);
});

test('gives each size of each bundled photo its own id', () => {
  const urls = [...new Set(BUNDLED_CONTENT.places.flatMap(({ photoUrls }) => photoUrls))];

  const ids = urls.flatMap((url) => [getPhotoId(url, 'card'), getPhotoId(url, 'full')]);

  expect(new Set(ids).size).toBe(ids.length);
});
