import { applyCatalogOverlay, createCatalogOverlay, rebaseCatalogOverlay } from './catalogOverlay';

const JANUARY = '2027-01-01T00:00:00.000Z';
const FEBRUARY = '2027-02-01T00:00:00.000Z';
const MARCH = '2027-03-01T00:00:00.000Z';
const BEACHES = { id: 'beaches', updatedAt: JANUARY };

function createContent(placeUpdatedAt: string, categories = [BEACHES]) {
  return { places: [{ id: 'piha', updatedAt: placeUpdatedAt }], categories };
}

/** Returns the catalog of an app with `newBundle`, whose overlay was stored by the app with `oldBundle`. */
function restoreCatalog(oldBundle, serverContent, newBundle) {
  const overlay = createCatalogOverlay(oldBundle, serverContent);
  return applyCatalogOverlay(newBundle, rebaseCatalogOverlay(newBundle, overlay));
}

test.each([
  ['an updated bundle to an older overlay', JANUARY, FEBRUARY, MARCH, MARCH],
  ['a newer overlay to an updated bundle', JANUARY, MARCH, FEBRUARY, MARCH],
  ['the server’s older version to an unchanged bundle', MARCH, JANUARY, MARCH, JANUARY],
])('prefers %s', (_description, oldBundleTime, serverTime, newBundleTime, expectedTime) => {
  const { places } = restoreCatalog(
    createContent(oldBundleTime),
    createContent(serverTime),
    createContent(newBundleTime),
  );

  expect(places).toEqual([{ id: 'piha', updatedAt: expectedTime }]);
});

test('includes a category that an updated bundle adds', () => {
  const newBundle = createContent(JANUARY, [BEACHES, { id: 'caves', updatedAt: MARCH }]);

  const { categories } = restoreCatalog(createContent(JANUARY), createContent(FEBRUARY), newBundle);

  expect(categories.map(({ id }) => id)).toEqual(['beaches', 'caves']);
});

test('leaves out an unpublished place that an updated bundle changes', () => {
  const serverContent = { places: [], categories: [BEACHES] };

  expect(restoreCatalog(createContent(JANUARY), serverContent, createContent(MARCH)).places).toEqual([]);
});
