const EQUALITY_OPERATORS = ['EQUAL', 'IN', 'IS_NULL', 'ARRAY_CONTAINS'];

function flattenFilters(filter) {
  if (!filter) return [];
  return (
    filter.compositeFilter?.filters.flatMap(flattenFilters) ?? [filter.fieldFilter ?? filter.unaryFilter]
  );
}

/** Equality fields can be in any order in an index, so they are sorted. */
function describeIndex(scope, collectionId, equalityPaths, sortFields) {
  const sortTerms = sortFields.map(({ fieldPath, order }) => `${fieldPath} ${order}`);
  return `${scope} ${collectionId}: ${[...equalityPaths.toSorted(), ...sortTerms].join(', ')}`;
}

/** An inequality field that has no explicit order is sorted in ascending order. */
function getSortFields(orderBy, inequalityPaths) {
  const ordersByPath = new Map(orderBy.map(({ field, direction }) => [field.fieldPath, direction]));
  inequalityPaths.forEach((fieldPath) =>
    ordersByPath.set(fieldPath, ordersByPath.get(fieldPath) ?? 'ASCENDING'),
  );
  ordersByPath.delete('__name__');
  return [...ordersByPath].map(([fieldPath, order]) => ({ fieldPath, order }));
}

/** Describes each index that a Firestore `StructuredQuery` needs and that the index configuration lacks. */
export function findMissingIndexes({ from: [source], where, orderBy = [] }, { indexes, fieldOverrides }) {
  const scope = source.allDescendants ? 'COLLECTION_GROUP' : 'COLLECTION';
  const filters = flattenFilters(where);
  const selectPaths = (isEquality) =>
    filters
      .filter(({ op }) => EQUALITY_OPERATORS.includes(op) === isEquality)
      .map(({ field }) => field.fieldPath);
  const equalityPaths = selectPaths(true).filter((fieldPath) => fieldPath !== '__name__');
  const sortFields = getSortFields(orderBy, selectPaths(false));

  function hasSingleFieldIndex(fieldPath) {
    const override = fieldOverrides.find(
      (entry) => entry.collectionGroup === source.collectionId && entry.fieldPath === fieldPath,
    );
    // Without an override, Firestore indexes a field for collection queries only.
    return override
      ? override.indexes.some(({ queryScope }) => queryScope === scope)
      : scope === 'COLLECTION';
  }

  const fieldPaths = [...equalityPaths, ...sortFields.map(({ fieldPath }) => fieldPath)];
  if (sortFields.length === 0 || fieldPaths.length === 1) {
    return fieldPaths
      .filter((fieldPath) => !hasSingleFieldIndex(fieldPath))
      .map((fieldPath) => describeIndex(scope, source.collectionId, [fieldPath], []));
  }

  const requiredIndex = describeIndex(scope, source.collectionId, equalityPaths, sortFields);
  const declaredIndexes = indexes.map(({ queryScope, collectionGroup, fields }) => {
    const leadingPaths = fields.slice(0, equalityPaths.length).map(({ fieldPath }) => fieldPath);
    return describeIndex(queryScope, collectionGroup, leadingPaths, fields.slice(equalityPaths.length));
  });
  return declaredIndexes.includes(requiredIndex) ? [] : [requiredIndex];
}
