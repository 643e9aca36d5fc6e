import type { Post } from '@fantail/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { readCollection, readDocument } from '../support/admin';
import { renderPlaceSignedIn, seedUniquePost } from '../support/postActions';
import { reconnectPhone } from '../support/reconnectPhone';
import { renderApp, restartApp } from '../support/renderApp';
import { seedIsolatedPosts } from '../support/seedIsolatedPosts';
import { closePlace, fillField, openPlace, openTab, pressControl } from '../support/userActions';

const SLUG = 'mount-manaia';

async function openOwnPostMenu(fields?: Partial<Post>) {
  const { author, post } = await seedUniquePost('kerikeri', fields);
  const phone = await renderApp({ user: author });
  await openTab('Profile');
  await pressControl('My posts');
  await pressControl('Options for your post');
  return { phone, post };
}

describe('reading', () => {
  test('shows the posts last seen, newest first, after an offline restart', async () => {
    const projectId = await seedIsolatedPosts(SLUG, [
      { text: 'Posted in January', createdAt: '2026-01-01T00:00:00.000Z' },
      { text: 'Posted in March', createdAt: '2026-03-01T00:00:00.000Z' },
    ]);
    const phone = await renderApp({ projectId });
    await openPlace(SLUG);
    await screen.findByText('Posted in March');

    phone.setNetworkMode('offline');
    await restartApp(phone);
    await openPlace(SLUG);
    await pressControl('See all posts');

    await screen.findByText(/^Can’t check for new posts/);
    const texts = screen.getAllByText(/^Posted in/).map(({ props }) => props.children);
    expect(texts).toEqual(['Posted in March', 'Posted in January']);
  });

  test('lists a thing to do that is older than the first page', async () => {
    const thingToDo = {
      kind: 'thing_to_do',
      text: 'Climb the steps at dawn',
      createdAt: '2026-01-01T00:00:00.000Z',
    };
    await renderApp({ projectId: await seedIsolatedPosts(SLUG, [thingToDo, ...Array(10).fill({})]) });

    await openPlace(SLUG);

    expect(await screen.findByText('Climb the steps at dawn')).toBeOnTheScreen();
  });

  test('opens a place from a recent post on Home', async () => {
    await renderApp({ projectId: await seedIsolatedPosts(SLUG, [{ text: 'Steep but short' }]) });

    await pressControl(/^Ben at .*: Steep but short$/, 'link');

    expect(await screen.findByRole('heading', { name: 'Community Posts' })).toBeOnTheScreen();
  });
});

describe('own posts', () => {
  test('can be edited offline', async () => {
    const { phone, post } = await openOwnPostMenu();
    phone.setNetworkMode('offline');
    await pressControl('Edit');
    await fillField('Your tip', 'Visit the Stone Store');

    await pressControl('Save');
    await screen.findByText('Visit the Stone Store');
    await reconnectPhone(phone);

    expect(await readDocument(`posts/${post.id}`)).toMatchObject({ text: 'Visit the Stone Store' });
  });

  test('cannot be edited after 24 hours', async () => {
    await openOwnPostMenu({ createdAt: '2026-01-01T00:00:00.000Z' });
    await screen.findByRole('button', { name: 'Delete' });

    expect(screen.queryByRole('button', { name: 'Edit' })).not.toBeOnTheScreen();
  });

  test('can be deleted after 24 hours', async () => {
    const { phone, post } = await openOwnPostMenu({ createdAt: '2026-01-01T00:00:00.000Z' });

    await pressControl('Delete');
    await pressControl('Delete post');
    await screen.findByText('You haven’t posted yet');
    await phone.waitUntilSynced();

    expect(await readDocument(`posts/${post.id}`)).toBeUndefined();
  });
});

describe('blocking', () => {
  async function blockAuthor(slug: string) {
    const { author, post } = await seedUniquePost(slug);
    const { phone, user } = await renderPlaceSignedIn(slug);
    await pressControl(`Options for the post by ${author.displayName}`);
    await pressControl(`Block ${author.displayName}`);
    await screen.findByText(`You won’t see posts by ${author.displayName}`);
    await phone.waitUntilSynced();
    return { author, post, user };
  }

  test('hides the author’s posts and stores the block on the server', async () => {
    const { author, post, user } = await blockAuthor('paihia');

    expect(screen.queryByText(post.text)).not.toBeOnTheScreen();
    expect(await readCollection(`users/${user.uid}/blockedUsers`)).toMatchObject([{ id: author.uid }]);
  });

  test('can be undone from Blocked users', async () => {
    const { author, user } = await blockAuthor('whangaroa-harbour');
    await closePlace();
    await openTab('Profile');
    await pressControl('Blocked users');

    await pressControl(`Unblock ${author.displayName}`);

    expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
    await waitFor(async () => expect(await readCollection(`users/${user.uid}/blockedUsers`)).toEqual([]));
  });
});
