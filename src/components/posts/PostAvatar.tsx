import type { Post } from '@fantail/domain';
import { usePostAuthor } from '../../hooks/posts/usePostAuthor';
import { Avatar } from '../common/Avatar';

export function PostAvatar({ post, size }: { post: Post; size?: number }) {
  const { name, avatarUrl } = usePostAuthor(post);
  return <Avatar name={name} url={avatarUrl} size={size} />;
}
