import { screen, waitFor } from '@testing-library/react-native';
import { admin } from '../support/admin';
import { createSourcePhoto } from '../support/device/createFakePhotoProvider';
import { interceptUploads } from '../support/interceptUploads';
import {
  createUniqueText,
  fillSpamReport,
  renderPlaceSignedIn,
  seedUniquePost,
  writeTip,
} from '../support/postActions';
import { reportAsNewUsers } from '../support/postCalls';
import { readUserPosts } from '../support/readUserPosts';
import { renderApp } from '../support/renderApp';
import { doublePressButton, fillField, openPlace, pressControl } from '../support/userActions';

async function addTwoPhotos(phone) {
  phone.device.photos.pickPhotos.mockResolvedValueOnce([createSourcePhoto(), createSourcePhoto()]);
  await pressControl('Add yours');
  await pressControl('Photo', 'radio');
  await pressControl('Gallery');
  await screen.findByLabelText('Remove photo 2');
}

async function postOverRateLimit() {
  const { phone, user } = await renderPlaceSignedIn('rere-falls');
  await admin.firestore.doc(`rateLimits/posts_${user.uid}`).set({ usageTimesMs: Array(20).fill(Date.now()) });
  await writeTip('One tip too many');
  await pressControl('Post');
  return phone;
}

test('shows a validation error for a tip of 5 characters and sends nothing', async () => {
  const { phone, user } = await renderPlaceSignedIn('rere-falls');
  await writeTip('Great');

  await pressControl('Post');

  expect(await screen.findByText('Write at least 10 characters')).toBeOnTheScreen();
  expect(await phone.services.posts.queue.loadEntries(user.uid)).toEqual([]);
  expect(await readUserPosts(user.uid)).toEqual([]);
});

test('shows a photo post to another user, whose phone downloads both photos', async () => {
  const caption = createUniqueText('Dawn on day');
  const author = await renderPlaceSignedIn('east-cape');
  await addTwoPhotos(author.phone);
  await fillField('Caption (optional)', caption);
  const expectedPhotos = await Promise.all(
    author.phone.device.photos.encodeJpeg.mock.results.map(({ value }) => value),
  );

  await pressControl('Post');
  await screen.findByRole('button', { name: 'Options for your post' });
  await author.phone.waitUntilSynced();
  screen.unmount();
  const { fileStore } = (await renderPlaceSignedIn('east-cape')).phone.device;

  expect(await screen.findByText(caption)).toBeOnTheScreen();
  expect(expectedPhotos).toHaveLength(2);
  await waitFor(() =>
    expect([...fileStore.bytesByPath.values()].map(String)).toEqual(
      expect.arrayContaining(expectedPhotos.map(String)),
    ),
  );
});

test('tells the author why three reports hid their post', async () => {
  const { author, post } = await seedUniquePost('wainui-beach');
  await reportAsNewUsers(post, ['spam', 'spam', 'spam']);
  await renderApp({ user: author });

  await openPlace('wainui-beach');

  expect(await screen.findByText(/reported this post as spam or advertising/)).toBeOnTheScreen();
});

test('closes only the report form on a double tap of Send report', async () => {
  const { author } = await seedUniquePost('wainui-beach');
  const { phone } = await renderPlaceSignedIn('wainui-beach');
  await fillSpamReport(author.displayName);

  await doublePressButton('Send report');

  await screen.findByText(/^Thanks for telling us/);
  await phone.waitUntilSynced();
  expect(screen.getByRole('button', { name: 'Add yours' })).toBeOnTheScreen();
});

test('marks a post "Sending…" on Place Detail until the server accepts it', async () => {
  const { phone, user } = await renderPlaceSignedIn('rere-falls');
  phone.setNetworkMode('offline');
  await writeTip('Bring a boogie board');

  await pressControl('Post');
  await screen.findByText('Sending…');
  phone.setNetworkMode('online');

  await waitFor(() => expect(screen.queryByText('Sending…')).not.toBeOnTheScreen());
  expect(await readUserPosts(user.uid)).toMatchObject([{ text: 'Bring a boogie board', status: 'visible' }]);
});

test('sends a post on Retry after three upload retries have failed', async () => {
  const { phone, user } = await renderPlaceSignedIn('rere-falls');
  interceptUploads(phone, ['fail', 'fail', 'fail', 'fail']);
  await addTwoPhotos(phone);
  await pressControl('Post');
  await screen.findByText('Failed — retry');

  await pressControl('Retry');
  await phone.waitUntilSynced();

  expect(await readUserPosts(user.uid)).toMatchObject([{ kind: 'photo', photoKeys: { length: 2 } }]);
});

test('keeps the 21st post of an hour on the phone, with the reason', async () => {
  await postOverRateLimit();

  expect(await screen.findByText('Slow down — try again later')).toBeOnTheScreen();
  expect(screen.getByText('One tip too many')).toBeOnTheScreen();
});

test('discards a rejected post', async () => {
  const phone = await postOverRateLimit();

  await pressControl('Discard');
  await pressControl('Delete post');

  await phone.waitUntilSynced();
  expect(screen.queryByText('One tip too many')).not.toBeOnTheScreen();
});

describe('a recommendation', () => {
  async function writeReview() {
    const { user } = await renderPlaceSignedIn('rere-falls');
    await pressControl('Recommend');
    await fillField('Your review', 'The rockslide is great fun');
    return user;
  }

  test('requires stars', async () => {
    await writeReview();

    await pressControl('Post');

    expect(await screen.findByText('Choose 1 to 5 stars')).toBeOnTheScreen();
  });

  test('is sent with its stars', async () => {
    const user = await writeReview();

    await pressControl('4 stars', 'radio');
    await pressControl('Post');

    await waitFor(async () => expect(await readUserPosts(user.uid)).toMatchObject([{ rating: 4 }]));
  });
});
