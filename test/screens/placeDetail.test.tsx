import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { getEmulatorAdmin } from '../../dev/seed/emulatorAdmin';
import { getPlace } from '../../dev/seed/getPlace';
import { seedPost } from '../../dev/seed/seedPost';
import { getProfileQuery } from '../../src/services/accounts/profileQuery';
import {
  admin,
  createIsolatedProjectId,
  createTestUser,
  readCollection,
  readDocument,
} from '../support/admin';
import type { TestPhoneOptions } from '../support/createTestPhone';
import { renderApp } from '../support/renderApp';
import { replaceCatalog } from '../support/replaceCatalog';
import { enterSearchQuery, openPlace, pressControl } from '../support/userActions';

const PLACE = getPlace('milford-sound');
const [CRUISE, LOOKOUT_TRACK] = PLACE.activities;

async function renderPlace(options: TestPhoneOptions = { networkMode: 'offline' }, slug = PLACE.slug) {
  const phone = await renderApp(options);
  await openPlace(slug);
  await screen.findByRole('tab', { name: 'Things to Do' });
  return phone;
}

describe('content', () => {
  test('shows the facts, the safety note and nearby places with no connection', async () => {
    await renderPlace();

    expect(screen.getByLabelText('Time to allow: About 4 hr')).toBeOnTheScreen();
    expect(screen.getByLabelText('Best time to go: October to April')).toBeOnTheScreen();
    expect(screen.getByText(/^Fill up in Te Anau/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Nearby' })).toBeOnTheScreen();
  });

  test('shows the average rating', async () => {
    const projectId = createIsolatedProjectId();
    const { firestore } = getEmulatorAdmin(projectId);
    await firestore.doc(`placeRatings/${PLACE.id}`).set({ ratingSum: 14, ratingCount: 3 });

    await renderPlace({ projectId });

    expect(await screen.findByLabelText('Rated 4.7 out of 5 in 3 recommendations')).toBeOnTheScreen();
  });

  test('asks a signed-out traveller to sign in before sharing an update', async () => {
    await renderPlace();

    await pressControl('Share update');

    expect(await screen.findByText('Sign in to share an update')).toBeOnTheScreen();
  });

  test('expands the description', async () => {
    await renderPlace();
    expect(screen.queryByText(/feel almost private/)).not.toBeOnTheScreen();

    await pressControl(/^Don’t cancel because of rain/);

    expect(await screen.findByText(/feel almost private/)).toBeOnTheScreen();
  });

  test('shares the name, the summary and a map link', async () => {
    const phone = await renderPlace();

    await pressControl('Share this place');

    expect(phone.device.system.shareText).toHaveBeenCalledWith(
      'Milford Sound / Piopiotahi\nSheer walls and waterfalls in the one fiord you can drive to\n' +
        'https://www.google.com/maps/search/?api=1&query=-44.67285%2C167.92505',
    );
  });

  test('opens the park that contains the place', async () => {
    await renderPlace();

    await pressControl('Fiordland National Park');

    expect(await screen.findByRole('heading', { name: 'Fiordland National Park' })).toBeOnTheScreen();
  });

  test('shows a next step when the place is unpublished while it is open', async () => {
    const phone = await renderPlace();

    replaceCatalog(phone, { places: [getPlace('piha')] });

    expect(await screen.findByText('This place isn’t in the guide')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Browse places' })).toBeOnTheScreen();
  });
});

describe('things to do', () => {
  test('adds an activity to My List from its row', async () => {
    const user = await createTestUser();
    await renderPlace({ user });

    await pressControl(`Add ${CRUISE.title} to My List`);

    await waitFor(async () =>
      expect(await readCollection(`users/${user.uid}/listItems`)).toMatchObject([
        { id: CRUISE.id, state: 'todo' },
      ]),
    );
  });

  test('checks off an activity from its sheet', async () => {
    await renderPlace({ user: await createTestUser() });
    await pressControl('Cruise out to the Tasman Sea');
    await screen.findByText(/^Sail down one wall/);

    await pressControl('Check Off');
    await pressControl('Not now');

    expect(await screen.findByLabelText('Cruise out to the Tasman Sea is checked off')).toBeOnTheScreen();
  });

  test('opens the Department of Conservation page of a walk in the browser', async () => {
    const phone = await renderPlace({ networkMode: 'online' });

    fireEvent.press(screen.getByText('20 min return · Easy'));
    await pressControl('Check current conditions');

    expect(phone.device.system.openUrl).toHaveBeenCalledWith(LOOKOUT_TRACK.url);
  });

  test('opens the sheet of an activity that was chosen in Search', async () => {
    await renderApp({ networkMode: 'offline' });
    await enterSearchQuery('Cruise out to the Tasman Sea');
    await pressControl('Things to do', 'tab');

    await pressControl('Cruise out to the Tasman Sea', 'link');

    expect(await screen.findByText(/^Sail down one wall/)).toBeOnTheScreen();
  });
});

describe('community items', () => {
  const COMMUNITY_PLACE = getPlace('doubtful-sound');

  async function renderPlaceWithPost(kind: 'tip' | 'thing_to_do') {
    const [author, user] = await Promise.all([
      createTestUser({ displayName: randomUUID() }),
      createTestUser(),
    ]);
    const post = await seedPost(admin, author, { placeId: COMMUNITY_PLACE.id, kind, text: randomUUID() });
    await renderPlace({ user }, COMMUNITY_PLACE.slug);
    return { post, user, tabPanel: within(screen.getByTestId('place-tab-panel')) };
  }

  test('lists a community tip with the tips of the guide', async () => {
    const { post, tabPanel } = await renderPlaceWithPost('tip');

    await pressControl('Tips', 'tab');

    expect(await tabPanel.findByText(post.text)).toBeOnTheScreen();
    expect(tabPanel.getByText(COMMUNITY_PLACE.tips[0].text)).toBeOnTheScreen();
  });

  test('shows the initials of the user beside their unsent tip', async () => {
    const user = await createTestUser({ displayName: 'Zoe Quinn' });
    const phone = await renderPlace({ user });
    await waitFor(async () =>
      expect(await phone.services.queryStore.loadValue(getProfileQuery(user.uid))).not.toBeNull(),
    );
    phone.setNetworkMode('offline');
    await phone.services.posts.createPost(PLACE.id, {
      kind: 'tip',
      text: 'Bring insect repellent',
      rating: null,
      photoKeys: [],
    });

    await pressControl('Tips', 'tab');

    const tabPanel = within(screen.getByTestId('place-tab-panel'));
    expect(await tabPanel.findByText('ZQ', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test.each([
    ['tip', 'Tips'],
    ['thing_to_do', 'Things to Do'],
  ] as const)('offers to report a %s from its tab', async (kind, tabName) => {
    const { post, tabPanel } = await renderPlaceWithPost(kind);
    await pressControl(tabName, 'tab');

    fireEvent.press(
      await tabPanel.findByRole('button', { name: `Options for the post by ${post.authorName}` }),
    );

    expect(await screen.findByRole('button', { name: 'Report' })).toBeOnTheScreen();
  });

  test('adds a community thing to do to My List', async () => {
    const { post, user } = await renderPlaceWithPost('thing_to_do');

    await pressControl(`Add ${post.text} to My List`);

    await waitFor(async () =>
      expect(await readDocument(`users/${user.uid}/listItems/${post.id}`)).toMatchObject({
        title: post.text,
        isCommunityActivity: true,
      }),
    );
  });
});
