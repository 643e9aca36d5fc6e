import { readFileSync } from 'node:fs';
import {
  BLOCKED_USER,
  EVENT_WRITE_FIELDS,
  LIST_ITEM,
  PLACE_ID,
  TRIP,
  TRIP_EVENT,
  TRIP_ID,
  USER,
} from './documents';
import { getDatabase, isAllowed, seedDocuments } from './rulesEnvironment';

const EVERYONE = ['signedOut', 'other', 'owner', 'editor'];
const OWNER = ['owner'];
const EDITOR = ['editor'];
const NO_ACCESS = { get: [], list: [], create: [], update: [], delete: [] };

const SERVER_COLLECTIONS = [
  'catalogEdits',
  'catalogImports',
  'deletedAccounts',
  'deletedPosts',
  'deletionJobs',
  `trips/${TRIP_ID}/summaries`,
  'users/owner/tripPointers',
  'rateLimits',
  'signInCodes',
  'uploads',
  'weatherCache',
  'unknownCollection',
];

/** `filterKey` names the field that the list query filters on. An operation that `allowed` omits is denied. */
const MATRIX = [
  { path: 'catalog/manifest', allowed: { get: EVERYONE } },
  { path: 'categories/bays', allowed: { get: EVERYONE, list: EVERYONE } },
  {
    path: 'places/published',
    data: { status: 'published' },
    filterKey: 'status',
    allowed: { get: EVERYONE, list: EVERYONE },
  },
  { path: 'places/draft', data: { status: 'draft' }, allowed: { get: EDITOR, list: EDITOR } },
  {
    path: 'places/published/articles/a',
    data: { status: 'published' },
    filterKey: 'status',
    allowed: { get: EVERYONE, list: EVERYONE },
  },
  { path: 'places/draft/articles/a', data: { status: 'draft' }, allowed: { get: EDITOR, list: EDITOR } },
  { path: 'placeRatings/piha', allowed: { get: EVERYONE } },
  {
    path: 'users/owner',
    data: USER,
    changes: { displayName: 'Aroha T' },
    allowed: { get: OWNER, update: OWNER },
  },
  {
    path: `users/owner/listItems/${PLACE_ID}`,
    data: LIST_ITEM,
    changes: { note: 'Low tide', noteRevision: 6 },
    allowed: { get: OWNER, list: OWNER, create: OWNER, update: OWNER },
  },
  {
    path: 'users/owner/blockedUsers/blocked',
    data: BLOCKED_USER,
    changes: { displayName: 'Ben T' },
    allowed: { get: OWNER, list: OWNER, create: OWNER, update: OWNER, delete: OWNER },
  },
  {
    path: 'posts/visible',
    data: { userId: 'owner', status: 'visible' },
    filterKey: 'status',
    allowed: { get: EVERYONE, list: EVERYONE },
  },
  {
    path: 'posts/hidden',
    data: { userId: 'owner', status: 'hidden' },
    filterKey: 'userId',
    allowed: { get: ['owner', 'editor'], list: ['owner', 'editor'] },
  },
  { path: 'posts/visible/reports/owner', allowed: { get: EDITOR, list: EDITOR } },
  { path: `trips/${TRIP_ID}`, data: TRIP, filterKey: 'userId', allowed: { get: OWNER, list: OWNER } },
  { path: 'trips/byToken', data: TRIP, filterKey: 'shareToken', allowed: { get: OWNER } },
  {
    path: `trips/${TRIP_ID}/events/${PLACE_ID}`,
    data: TRIP_EVENT,
    writeFields: EVENT_WRITE_FIELDS,
    changes: { isRemoved: true, revision: 6 },
    allowed: { get: OWNER, list: OWNER, create: OWNER, update: OWNER },
  },
  ...SERVER_COLLECTIONS.map((name) => ({ path: `${name}/document`, allowed: {} })),
];

const OPERATIONS = {
  get: (reference) => reference.get(),
  list: ({ parent }, { data, filterKey }) =>
    (filterKey ? parent.where(filterKey, '==', data[filterKey]) : parent).get(),
  create: (reference, { data, writeFields }) => reference.set({ ...data, ...writeFields }),
  update: (reference, { changes, writeFields }) => reference.update({ ...changes, ...writeFields }),
  delete: (reference) => reference.delete(),
};

/** Returns the actors that the rules allow, for each operation. */
async function measureAccess({
  path,
  data = { userId: 'owner', ownerId: 'owner' },
  changes = { title: 'Changed' },
  filterKey,
  writeFields,
}) {
  const actorsByOperation = structuredClone(NO_ACCESS);
  for (const [operationName, runOperation] of Object.entries(OPERATIONS)) {
    for (const actor of EVERYONE) {
      await seedDocuments({
        'users/editor': { role: 'editor' },
        [`trips/${TRIP_ID}`]: TRIP,
        [path]: operationName === 'create' ? null : data,
      });
      const request = runOperation(getDatabase(actor).doc(path), { data, changes, filterKey, writeFields });
      if (await isAllowed(request)) actorsByOperation[operationName].push(actor);
    }
  }
  return actorsByOperation;
}

test.each(MATRIX)('grants exactly the expected access to $path', async (row) => {
  expect(await measureAccess(row)).toEqual({ ...NO_ACCESS, ...row.allowed });
});

test('MATRIX covers every collection that the rules match', () => {
  const matches = readFileSync('firestore.rules', 'utf8').matchAll(/match \S*\/(\w+)\/[^/\s]+ \{/g);
  const collectionIds = [...matches].map(([, collectionId]) => collectionId);

  expect(collectionIds).toContain('events');
  expect(MATRIX.map(({ path }) => path.split('/').at(-2))).toEqual(expect.arrayContaining(collectionIds));
});
