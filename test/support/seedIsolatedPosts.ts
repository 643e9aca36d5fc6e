import type { Post } from '@fantail/domain';
import { getEmulatorAdmin } from '../../dev/seed/emulatorAdmin';
import { getPlace } from '../../dev/seed/getPlace';
import { seedPost } from '../../dev/seed/seedPost';
import { createIsolatedProjectId } from './admin';

/** Writes visible `posts` about the place to a new database, and returns its project id. */
export async function seedIsolatedPosts(slug: string, posts: Partial<Post>[]) {
  const projectId = createIsolatedProjectId();
  const author = { uid: 'author', displayName: 'Ben' };
  const placeId = getPlace(slug).id;
  await Promise.all(
    posts.map((fields) => seedPost(getEmulatorAdmin(projectId), author, { placeId, ...fields })),
  );
  return projectId;
}
