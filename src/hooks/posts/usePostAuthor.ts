import type { Post } from '@fantail/domain';
import { useProfile } from '../accounts/useProfile';
import { useUid } from '../common/useSession';

interface PostAuthor {
  /** "You" on the user's own post. */
  label: string;
  name: string;
  avatarUrl: string | null;
}

/** The user's own posts use their profile, because a pending post has no author fields. */
export function usePostAuthor({ userId, authorName, authorAvatarUrl }: Post): PostAuthor {
  const uid = useUid();
  const profile = useProfile();
  if (userId !== uid) return { label: authorName, name: authorName, avatarUrl: authorAvatarUrl };
  return { label: 'You', name: profile?.displayName ?? 'You', avatarUrl: profile?.avatarUrl ?? null };
}
