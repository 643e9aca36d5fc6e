import {
  createPendingPost,
  getNextRevision,
  type DisplayedPost,
  type PostContent,
  type PostWrite,
  type ReportPostRequest,
} from '@fantail/domain';
import { createBlockingService, type BlockingService } from '../blocking/createBlockingService';
import type { CoreServices } from '../createCoreServices';
import type { MediaStore } from '../media/createMediaStore';
import { createPendingPhoto } from '../media/uploadPhotos';
import type { WriteQueue } from '../writeQueue/WriteQueue';
import { createPostWriteHandler } from './createPostWriteHandler';
import { createReportWriteHandler } from './createReportWriteHandler';

/** Each change resolves once it is stored on the device. None waits for the network. */
export interface PostService {
  queue: WriteQueue<PostWrite>;
  reportQueue: WriteQueue<ReportPostRequest>;
  blocking: BlockingService;
  /** `content.photoKeys` holds file paths. */
  createPost(placeId: string, content: PostContent): Promise<void>;
  /** `content.photoKeys` holds the keys of the photos that stay and the file paths of added ones. */
  updatePost(post: DisplayedPost, content: PostContent): Promise<void>;
  deletePost(post: DisplayedPost): Promise<void>;
  reportPost(report: ReportPostRequest): Promise<void>;
}

export function createPostService(core: CoreServices, mediaStore: MediaStore): PostService {
  const { device, session, writeQueues } = core;
  const queue = writeQueues.createQueue({
    ...createPostWriteHandler(core, mediaStore),
    releaseWrite: deleteUnusedFiles,
  });
  const reportQueue = writeQueues.createQueue(createReportWriteHandler(core));

  async function deleteUnusedFiles({ photos }: PostWrite): Promise<void> {
    const usedKeys = queue.store
      .getState()
      .entries.flatMap(({ write }) => (write.action === 'delete' ? [] : write.post.photoKeys));
    const unusedPhotos = photos.filter(({ key }) => !usedKeys.includes(key));
    await Promise.all(unusedPhotos.map(({ path }) => device.fileStore.deleteFile(path)));
  }

  /** Replaces a post's unsent writes with one, so that a failed or slow write does not delay its correction. */
  async function replaceWrites(
    postId: string,
    createWrite: (unsentWrite?: PostWrite) => PostWrite,
  ): Promise<void> {
    const uid = session.requireUid();
    const unsentEntry = (await queue.loadEntries(uid)).filter(({ write }) => write.post.id === postId).at(-1);
    await queue.replaceWrites(uid, createWrite(unsentEntry?.write));
  }

  return {
    queue,
    reportQueue,
    blocking: createBlockingService(core),
    async createPost(placeId, content) {
      const uid = session.requireUid();
      const photos = content.photoKeys.map((path) => createPendingPhoto(device, path));
      const photoKeys = photos.map(({ key }) => key);
      const request = { ...content, id: device.createUuid(), placeId, photoKeys, revision: 0 };
      await queue.enqueueWrites(uid, [
        { action: 'create', post: createPendingPost(request, uid, new Date()), photos },
      ]);
    },
    updatePost: ({ queueEntry, ...post }, content) =>
      replaceWrites(post.id, (unsentWrite) => {
        const addedPhotos = content.photoKeys
          .filter((keyOrPath) => !post.photoKeys.includes(keyOrPath))
          .map((path) => createPendingPhoto(device, path));
        const photoKeys = content.photoKeys.map(
          (keyOrPath) => addedPhotos.find(({ path }) => path === keyOrPath)?.key ?? keyOrPath,
        );
        const unsentPhotos = unsentWrite?.photos.filter(({ key }) => photoKeys.includes(key)) ?? [];
        return {
          action: unsentWrite?.action === 'create' ? 'create' : 'update',
          post: { ...post, ...content, photoKeys, revision: getNextRevision(post.revision, new Date()) },
          photos: [...unsentPhotos, ...addedPhotos],
        };
      }),
    // An unsent post is deleted on the server too, because an attempt that timed out can still commit.
    deletePost: ({ queueEntry, ...post }) =>
      replaceWrites(post.id, (unsentWrite) => ({
        action: 'delete',
        post,
        photos: unsentWrite?.photos ?? [],
      })),
    reportPost: async (report) => reportQueue.enqueueWrites(session.requireUid(), [report]),
  };
}
