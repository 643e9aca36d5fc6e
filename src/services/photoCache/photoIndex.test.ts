import { selectEvictedPhotos, type CachedPhoto } from './photoIndex';

function createIndex(photos: CachedPhoto[]) {
  return new Map(photos.map((photo) => [photo.id, photo]));
}

test('limits viewed photos to 100 MB, not counting downloads', () => {
  const index = createIndex([
    { id: 'downloaded', byteCount: 500_000_000, packIds: ['list'] },
    { id: 'oldest', byteCount: 1, packIds: [] },
    { id: 'newest', byteCount: 100_000_000, packIds: [] },
  ]);

  expect(selectEvictedPhotos(index).map(({ id }) => id)).toEqual(['oldest']);
});

test('limits viewed photos to 1000 files', () => {
  const index = createIndex(
    Array.from({ length: 1002 }, (_, photoIndex) => ({ id: `${photoIndex}`, byteCount: 1, packIds: [] })),
  );

  expect(selectEvictedPhotos(index).map(({ id }) => id)).toEqual(['0', '1']);
});
