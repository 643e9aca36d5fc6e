import { getPlace } from '../../dev/seed/getPlace';
import { fetchOlderPosts, getPostFeedQuery } from '../../src/services/posts/postFeeds';
import { createTestPhone } from '../support/createTestPhone';
import { seedIsolatedPosts } from '../support/seedIsolatedPosts';

const SLUG = 'mount-manaia';
const PLACE_FILTER = { status: 'visible', placeId: getPlace(SLUG).id };

async function loadTwoPages() {
  const phone = await createTestPhone({ projectId: await seedIsolatedPosts(SLUG, Array(25).fill({})) });
  const refreshFeed = () =>
    phone.services.queryStore.refreshValue(getPostFeedQuery(phone.services, PLACE_FILTER));
  await refreshFeed();
  await fetchOlderPosts(phone.services, PLACE_FILTER);
  return { phone, refreshFeed };
}

test('pages through posts of equal age ten at a time, without a gap or a duplicate', async () => {
  const projectId = await seedIsolatedPosts(SLUG, Array(25).fill({ createdAt: '2027-01-01T00:00:00.000Z' }));
  const { services } = await createTestPhone({ projectId });
  const feedQuery = getPostFeedQuery(services, PLACE_FILTER);

  const firstPage = await services.queryStore.refreshValue(feedQuery);
  await fetchOlderPosts(services, PLACE_FILTER);
  await fetchOlderPosts(services, PLACE_FILTER);

  const feed = await services.queryStore.loadValue(feedQuery);
  expect(firstPage.posts).toHaveLength(10);
  expect(feed).toMatchObject({ posts: { length: 25 }, cursor: null });
  expect(new Set(feed?.posts.map(({ id }) => id)).size).toBe(25);
});

test('refreshes the loaded pages', async () => {
  const { refreshFeed } = await loadTwoPages();

  expect((await refreshFeed()).posts).toHaveLength(20);
});

test('refreshes only the first page after a restart', async () => {
  const { phone, refreshFeed } = await loadTwoPages();

  await phone.restartServices();

  expect((await refreshFeed()).posts).toHaveLength(10);
});
