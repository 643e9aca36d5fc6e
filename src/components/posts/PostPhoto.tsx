import type { DisplayedPost } from '@fantail/domain';
import { useServices } from '../../contexts/ServicesContext';
import { findPhotoPath } from '../../hooks/posts/usePostPhotos';
import { RemotePhoto } from '../common/RemotePhoto';
import { LocalPhoto } from '../photos/LocalPhoto';

/** One of a post's photos, from the device while it is unsent. It fills its parent. */
export function PostPhoto({ post, photoKey }: { post: DisplayedPost; photoKey: string }) {
  const { mediaStore } = useServices();
  const path = findPhotoPath(post, photoKey);
  return path === undefined ? (
    <RemotePhoto url={mediaStore.urlFor(photoKey)} size="card" />
  ) : (
    <LocalPhoto path={path} />
  );
}
