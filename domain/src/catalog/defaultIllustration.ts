/** Used for a category that an editor has created, which has no illustration. */
export const DEFAULT_ILLUSTRATION_ID = 'category-national-parks';
