import type { Post } from '@fantail/domain';
import { randomUUID } from 'node:crypto';
import { DEV_PORTS } from '../../environment';
import { getPlace } from '../../seed/getPlace';
import { seedPost } from '../../seed/seedPost';
import { seedUpload } from '../../seed/seedUpload';
import type { PreviewDriver } from '../createPreviewDriver';
import { pickGalleryPhotos } from '../deviceActions';
import type { ScenariosByName } from '../Scenario';

const PLACE_ID = getPlace('wharariki-beach').id;
const ILLUSTRATION_IDS = ['wharariki-beach', 'cathedral-cove', 'piha', 'nugget-point', 'castlepoint'];
const LONG_NAME = 'Te Rangimārie Fitzgerald-Whatahoro';
const FIRESTORE_URL_PATTERN = /google\.firestore/;

/** Deletes the posts of earlier runs, so that each scenario shows only its own. */
async function clearPosts({ admin: { firestore } }: PreviewDriver): Promise<void> {
  const { docs } = await firestore.collection('posts').where('placeId', '==', PLACE_ID).get();
  await Promise.all(docs.map(({ ref }) => firestore.recursiveDelete(ref)));
}

async function addPost(
  { admin }: PreviewDriver,
  { ageHours = 0, photoCount = 0, ...fields }: Partial<Post> & { ageHours?: number; photoCount?: number },
): Promise<void> {
  const author = { uid: randomUUID(), displayName: 'Ben' };
  const id = randomUUID();
  const photoKeys = await Promise.all(
    ILLUSTRATION_IDS.slice(0, photoCount).map((illustrationId) =>
      seedUpload(admin, illustrationId, { ownerId: author.uid, attachedTo: `posts/${id}` }),
    ),
  );
  const createdAt = new Date(Date.now() - ageHours * 3_600_000).toISOString();
  await seedPost(admin, author, { id, placeId: PLACE_ID, photoKeys, createdAt, ...fields });
}

async function capturePosts(driver: PreviewDriver, expectedText: string, name: string): Promise<void> {
  await driver.waitForText(expectedText);
  await driver.scrollToText('Community Posts', 130);
  await driver.captureScreen(name);
}

export const SCENARIOS: ScenariosByName = {
  async contribute(driver) {
    await clearPosts(driver);
    await driver.openApp(`/places/${PLACE_ID}`);
    await driver.signIn();
    await capturePosts(driver, 'No posts yet', 'posts-empty');
    await driver.captureAfterPress('Write the first post', 'contribute');
    await driver.pressControl('Recommend', 'radio');
    await driver.fillField('Your review', 'Wow');
    await driver.captureAfterPress('Post', 'contribute-errors');
    await driver.pressControl('4 stars', 'radio');
    await driver.fillField('Your review', 'Seal pups were playing in the rock pools at low tide.');
    await pickGalleryPhotos(driver, ILLUSTRATION_IDS.slice(0, 2));
    await driver.captureScreen('contribute-filled');
    await driver.captureAfterPress('Close', 'contribute-draft');
    await driver.pressControl('Keep editing');
    await driver.setOffline(true);
    await driver.pressControl('Post');
    await capturePosts(driver, 'Sending…', 'post-sending');
    await driver.page.route(
      ({ port }) => Number(port) === DEV_PORTS.media,
      (route) => route.abort(),
    );
    await driver.setOffline(false);
    await capturePosts(driver, 'Failed — retry', 'post-failed');
    await driver.page.unrouteAll();
    await driver.pressControl('Retry');
    await driver.page.getByText('Sending…').waitFor({ state: 'detached' });
    await driver.captureAfterPress('Options for your post', 'post-own-menu');
    await driver.captureAfterPress('Edit', 'post-edit');
    await driver.pressControl('Save');
    await driver.pressControl('Options for your post');
    await driver.captureAfterPress('Delete', 'post-delete');
  },

  async community(driver) {
    await clearPosts(driver);
    await addPost(driver, {
      authorName: 'Mere',
      kind: 'recommendation',
      rating: 4,
      photoCount: 2,
      text: 'Wild, windy and worth the walk over the farmland.',
    });
    await addPost(driver, {
      ageHours: 5,
      authorName: LONG_NAME,
      text: 'Check the tides before you set out. '.repeat(20),
    });
    await addPost(driver, { ageHours: 50, kind: 'photo', text: '', photoCount: 5 });
    await Promise.all(
      Array.from({ length: 9 }, (_, index) => addPost(driver, { ageHours: 200 * (index + 1) })),
    );
    await driver.openApp();
    await driver.signIn();
    await driver.scrollToText('From travellers');
    await driver.captureScreen('home-recent-posts');
    await driver.openApp(`/places/${PLACE_ID}`);
    await capturePosts(driver, 'Wild, windy', 'posts');
    await driver.captureAfterPress('See all posts', 'posts-all');
    await driver.captureAfterPress(`Options for the post by ${LONG_NAME}`, 'post-menu');
    await driver.pressControl('Report');
    await driver.captureAfterPress('Send report', 'report-error');
    await driver.pressControl('Spam or advertising', 'radio');
    await driver.captureScreen('report');
    await driver.setOffline(true);
    await driver.captureAfterPress('Block this person instead', 'posts-blocked');
    await driver.page.mouse.move(160, 300);
    await driver.page.mouse.wheel(0, 10_000);
    await driver.scrollToText('Couldn’t load older posts');
    await driver.captureScreen('posts-older-offline');
    await driver.page.route(FIRESTORE_URL_PATTERN, () => undefined);
    await driver.setOffline(false);
    await driver.captureAfterPress('Try again', 'posts-older-loading');
    await driver.pressControl('Back');
    await driver.pressControl('Back');
    await driver.pressControl('Profile', 'tab');
    await driver.captureAfterPress('Blocked users', 'blocked-users');
    await driver.captureAfterPress(`Unblock ${LONG_NAME}`, 'blocked-users-empty');
  },

  async ownPosts(driver) {
    await clearPosts(driver);
    await driver.openApp('/profile');
    const { uid: userId } = await driver.signIn();
    await driver.pressControl('My posts');
    await driver.captureAfterText('You haven’t posted yet', 'my-posts-empty');
    await addPost(driver, {
      userId,
      ageHours: 2,
      status: 'hidden',
      hiddenBy: 'editor',
      hiddenReason: 'unsafe',
    });
    await addPost(driver, { userId, ageHours: 30, kind: 'photo', text: '', photoCount: 3 });
    await driver.admin.firestore
      .doc(`rateLimits/posts_${userId}`)
      .set({ usageTimesMs: Array(20).fill(Date.now()) });
    await driver.openApp('/profile');
    await driver.pressControl('My posts');
    await driver.captureAfterText('Hidden from other travellers', 'my-posts');
    await driver.pressControl('Wharariki Beach');
    await driver.pressControl('Add yours');
    await driver.fillField('Your tip', 'The last stretch of road is gravel.');
    await driver.pressControl('Post');
    await capturePosts(driver, 'Slow down', 'post-rate-limited');
    await driver.admin.firestore.doc(`users/${userId}`).update({ isSuspended: true });
    await driver.pressControl('Add yours');
    await driver.captureAfterText('You can’t post at the moment', 'contribute-suspended');
  },

  async photoForm(driver) {
    await driver.openApp(`/places/${PLACE_ID}`);
    await driver.pressControl('Add yours');
    await driver.pressControl('Photo', 'radio');
    await driver.captureAfterPress(/[Pp]ost$/, 'contribute-photo-missing');
    await pickGalleryPhotos(driver, ILLUSTRATION_IDS);
    await driver.captureScreen('contribute-photo');
  },

  async signedOut(driver) {
    await driver.openApp('/profile');
    await driver.signIn();
    await driver.pressControl('My posts');
    await driver.waitForText('You haven’t posted yet');
    await driver.page.evaluate(() => window.preview.services.session.signOut());
    await driver.captureAfterText('Sign in to see your posts', 'my-posts-signed-out');
  },

  async unavailable(driver) {
    await driver.page.route(FIRESTORE_URL_PATTERN, () => undefined);
    await driver.openApp(`/places/${PLACE_ID}`);
    await capturePosts(driver, 'Community Posts', 'posts-loading');
    await capturePosts(driver, 'Couldn’t load posts', 'posts-error');
    await driver.setOffline(true);
    await capturePosts(driver, 'Posts will load', 'posts-offline');
  },
};
