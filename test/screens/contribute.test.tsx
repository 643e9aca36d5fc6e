import { screen, waitFor } from '@testing-library/react-native';
import { createTestUser } from '../support/admin';
import { renderPlaceSignedIn, writeTip } from '../support/postActions';
import { readUserPosts } from '../support/readUserPosts';
import { renderApp, restartApp } from '../support/renderApp';
import { addGalleryPhoto, doublePressButton, openPlace, pressControl } from '../support/userActions';

const SLUG = 'cape-palliser';
const TIP_TEXT = 'Count the lighthouse steps';

async function writeTipWithPhoto() {
  await writeTip(TIP_TEXT);
  await addGalleryPhoto();
}

test('restores the draft after the app is killed', async () => {
  const { phone } = await renderPlaceSignedIn(SLUG);
  await writeTipWithPhoto();

  await restartApp(phone);
  await openPlace(SLUG);
  await pressControl('Add yours');

  expect(await screen.findByDisplayValue(TIP_TEXT)).toBeOnTheScreen();
  expect(screen.getByLabelText('Remove photo 1')).toBeOnTheScreen();
});

test('posts a signed-out draft after sign-in', async () => {
  const user = await createTestUser();
  (await renderApp()).selectLogin.mockResolvedValue(user);
  await openPlace(SLUG);
  await writeTipWithPhoto();
  await pressControl('Post');

  await pressControl('Continue with Google');
  await pressControl('Post');

  await waitFor(async () =>
    expect(await readUserPosts(user.uid)).toMatchObject([{ text: TIP_TEXT, photoKeys: { length: 1 } }]),
  );
  expect(screen.queryByLabelText('Your tip')).not.toBeOnTheScreen();
});

test('moves a draft that was started while signed out to the account that signs in', async () => {
  const user = await createTestUser();
  const phone = await renderApp();
  phone.selectLogin.mockResolvedValue(user);
  await openPlace(SLUG);
  await writeTip(TIP_TEXT);
  await pressControl('Post');

  await pressControl('Continue with Google');

  await waitFor(() =>
    expect([...phone.storage.values.keys()].filter((key) => key.includes('postDrafts/'))).toEqual([
      expect.stringContaining(user.uid),
    ]),
  );
});

test('reopens the draft when sign-in completes after a restart', async () => {
  const phone = await renderApp();
  await openPlace(SLUG);
  await writeTip(TIP_TEXT);
  await pressControl('Post');
  await screen.findByText('Sign in to post');

  await restartApp(phone);
  await phone.signIn(await createTestUser());

  expect(await screen.findByDisplayValue(TIP_TEXT)).toBeOnTheScreen();
});

test.each([
  ['Save draft', TIP_TEXT],
  ['Discard draft', ''],
])('after "%s", reopens the form with the text "%s"', async (buttonName, expectedText) => {
  await renderPlaceSignedIn(SLUG);
  await writeTipWithPhoto();
  await pressControl('Close');

  await pressControl(buttonName);
  await pressControl('Add yours');

  expect(await screen.findByLabelText('Your tip')).toHaveDisplayValue(expectedText);
});

test('enqueues one post for a double tap', async () => {
  const { phone, user } = await renderPlaceSignedIn(SLUG);
  phone.setNetworkMode('offline');
  await writeTip(TIP_TEXT);

  await doublePressButton('Post');

  await screen.findByRole('button', { name: 'Add yours' });
  expect(await phone.services.posts.queue.loadEntries(user.uid)).toHaveLength(1);
});

test('clears the draft of a submitted post', async () => {
  await renderPlaceSignedIn(SLUG);
  await writeTip(TIP_TEXT);
  await pressControl('Post');

  await pressControl('Add yours');

  expect(await screen.findByLabelText('Your tip')).toHaveDisplayValue('');
});

test('keeps the form open when the post cannot be stored', async () => {
  const { phone } = await renderPlaceSignedIn(SLUG);
  await writeTip(TIP_TEXT);
  phone.storage.capacity = 0;

  await pressControl('Post');

  expect(await screen.findByText(/^Couldn’t save to this phone/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(TIP_TEXT)).toBeOnTheScreen();
});
