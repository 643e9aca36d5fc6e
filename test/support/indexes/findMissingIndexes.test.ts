import { findMissingIndexes } from './findMissingIndexes';

const INDEX_CONFIG = {
  indexes: [
    {
      collectionGroup: 'posts',
      queryScope: 'COLLECTION',
      fields: [
        { fieldPath: 'status', order: 'ASCENDING' },
        { fieldPath: 'createdAt', order: 'DESCENDING' },
      ],
    },
  ],
  fieldOverrides: [],
};

const FILTERED_QUERY = {
  from: [{ collectionId: 'posts' }],
  where: { fieldFilter: { field: { fieldPath: 'status' }, op: 'EQUAL' } },
};

function createSortedQuery(direction) {
  return { ...FILTERED_QUERY, orderBy: [{ field: { fieldPath: 'createdAt' }, direction }] };
}

test.each([
  ['an equality filter', FILTERED_QUERY, []],
  ['a declared filter and order', createSortedQuery('DESCENDING'), []],
  ['an undeclared order', createSortedQuery('ASCENDING'), ['COLLECTION posts: status, createdAt ASCENDING']],
  [
    'a collection group',
    { ...FILTERED_QUERY, from: [{ collectionId: 'posts', allDescendants: true }] },
    ['COLLECTION_GROUP posts: status'],
  ],
])('lists the missing indexes of %s', (_description, query, expectedIndexes) => {
  expect(findMissingIndexes(query, INDEX_CONFIG)).toEqual(expectedIndexes);
});
