import type { DisplayedPost } from '@fantail/domain';
import { useServices } from '../../contexts/ServicesContext';
import type { ViewerPhoto } from '../../navigation/routes/guideRoutes';

/** Returns the file of a photo that is not yet sent, or undefined. */
export function findPhotoPath(post: DisplayedPost, key: string): string | undefined {
  return post.queueEntry?.write.photos.find((photo) => photo.key === key)?.path;
}

/** Returns a function that lists a post's photos for the carousel and the viewer. */
export function usePostPhotos(): (post: DisplayedPost) => ViewerPhoto[] {
  const { device, mediaStore } = useServices();
  return (post) =>
    post.photoKeys.map((key) => {
      const path = findPhotoPath(post, key);
      return path === undefined
        ? { url: mediaStore.urlFor(key), caption: `Photo by ${post.authorName}` }
        : { url: device.fileStore.getUri(path), caption: 'Your photo' };
    });
}
