import { applyPostWrites, type DisplayedPost } from '@fantail/domain';

/** Returns each post of `postLists` once, in feed order. */
export function mergePosts(postLists: DisplayedPost[][]): DisplayedPost[] {
  return applyPostWrites(postLists.flat(), []);
}
