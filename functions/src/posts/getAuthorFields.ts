import { DEFAULT_DISPLAY_NAME, type Post, type User } from '@fantail/domain';
import { findAbusiveText } from './findAbusiveText';

/** Returns the public copy of a profile. Its owner writes `displayName` directly, so the name is filtered here. */
export function getAuthorFields({
  displayName,
  avatarUrl,
}: User): Pick<Post, 'authorName' | 'authorAvatarUrl'> {
  return {
    authorName: findAbusiveText(displayName) === undefined ? displayName : DEFAULT_DISPLAY_NAME,
    authorAvatarUrl: avatarUrl,
  };
}
