import { getShareUrl } from '@fantail/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createDevAppConfig } from '../../dev/createDevAppConfig';
import { LOOPBACK_HOST } from '../../dev/environment';
import { seedListItems } from '../../dev/seed/seedListItems';
import { seedTrip, type SeedTrip } from '../../dev/seed/seedTrip';
import { admin, createTestUser, readDocument } from '../support/admin';
import type { TestPhone } from '../support/createTestPhone';
import { renderApp, restartApp } from '../support/renderApp';
import { fillField, openPlace, openTab, pressControl } from '../support/userActions';

async function createSharedTrip(fields?: SeedTrip) {
  const user = await createTestUser();
  const trip = await seedTrip(admin, user.uid, fields);
  return { user, trip, url: getShareUrl(createDevAppConfig(LOOPBACK_HOST).pagesBaseUrl, trip.shareToken) };
}

async function renderTripTab(fields?: SeedTrip) {
  const sharedTrip = await createSharedTrip(fields);
  const phone = await renderApp({ user: sharedTrip.user });
  await openTab('Trip');
  await screen.findByText('Summer in the south');
  return { ...sharedTrip, phone };
}

async function copyLink(phone: TestPhone) {
  await pressControl('Copy link');
  return String(jest.mocked(phone.services.device.system.copyText).mock.lastCall?.[0]);
}

/** Requests the link as a follower once the phone has sent everything. */
async function fetchSyncedPage(phone: TestPhone, url: string) {
  await phone.waitUntilSynced();
  return (await fetch(url)).text();
}

async function stopTrip() {
  await pressControl('Manage trip');
  await pressControl('Stop trip');
  await pressControl('Stop sharing');
  await screen.findByText('Your last trip');
}

describe('starting', () => {
  test('shows a check-off on the link of a newly started trip', async () => {
    const user = await createTestUser();
    await seedListItems(admin, user.uid, ['piha']);
    const phone = await renderApp({ user });
    await openTab('Trip');
    await pressControl('Start a trip');
    await fillField('Trip name', 'Roadie');
    await pressControl('Start trip');
    const url = await copyLink(phone);

    await openTab('My List');
    await pressControl('Piha', 'checkbox');

    expect(await screen.findByText('Checked off Piha and shared on Roadie')).toBeOnTheScreen();
    expect(await fetchSyncedPage(phone, url)).toMatch(/data-kind="check_off".*<h3>Piha<\/h3>/s);
  });

  test('says that it needs a connection', async () => {
    await renderApp({ user: await createTestUser(), networkMode: 'offline' });
    await openTab('Trip');

    await pressControl('Start a trip');

    expect(await screen.findByText(/Starting a trip needs a connection/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start trip' })).toBeDisabled();
  });

  test('continues a signed-out Share update through sign-in and a new trip', async () => {
    const phone = await renderApp();
    phone.selectLogin.mockResolvedValue(await createTestUser());
    await openPlace('piha');

    await pressControl('Share update');
    await pressControl('Continue with Google');
    await fillField('Trip name', 'Roadie');
    await pressControl('Start trip and continue');

    expect(await screen.findByRole('button', { name: 'Change place, now Piha' })).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  test('shows the link', async () => {
    const { url } = await renderTripTab();

    expect(screen.getByText(url)).toBeOnTheScreen();
  });

  test('passes the link to the share sheet', async () => {
    const { phone, url } = await renderTripTab();

    await pressControl('Share link');

    expect(phone.device.system.shareText).toHaveBeenCalledWith(
      `Follow my trip, “Summer in the south”: ${url}`,
    );
  });

  test('sends an offline update with its photo and place on reconnect', async () => {
    const { phone, url } = await renderTripTab();
    phone.setNetworkMode('offline');
    await pressControl('Share update');
    await fillField('What’s happening?', 'Black sand, hot feet');
    await pressControl('Gallery');
    await screen.findByLabelText('Remove photo 1');
    await pressControl('Add a place');
    await fillField('Search places', 'PIHA ');
    await pressControl('Piha');
    await pressControl('Share with followers');
    await screen.findByText('Sending…');

    phone.setNetworkMode('online');

    expect(await fetchSyncedPage(phone, url)).toMatch(/\.jpg".*Black sand, hot feet.*Piha, Auckland/s);
  });

  test('restores the text and photo of an open update after the app is killed', async () => {
    const { phone } = await renderTripTab();
    await pressControl('Share update');
    await fillField('What’s happening?', 'Half written');
    await pressControl('Gallery');
    await screen.findByLabelText('Remove photo 1');

    // A killed process does not run the unmount effect that clears the draft.
    jest.spyOn(phone.storage, 'removeItem').mockResolvedValue(undefined);
    await restartApp(phone);
    await openTab('Trip');
    await pressControl('Share update');

    expect(await screen.findByDisplayValue('Half written')).toBeOnTheScreen();
    expect(screen.getByLabelText('Remove photo 1')).toBeOnTheScreen();
  });

  test.each([
    ['   ', 'Write a few words for your followers'],
    ['x'.repeat(1001), 'Keep your update to 1000 characters'],
  ])('explains an invalid update (%#)', async (text, expectedMessage) => {
    await renderTripTab();
    await pressControl('Share update');
    await fillField('What’s happening?', text);

    await pressControl('Share with followers');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('deletes an event from the feed and the link', async () => {
    const { phone, url } = await renderTripTab({ events: [{ text: 'Posted too soon' }] });

    await pressControl(/Posted too soon/);
    await pressControl('Delete from trip');
    await pressControl('Delete');

    await waitFor(() => expect(screen.queryByText('Posted too soon')).not.toBeOnTheScreen());
    expect(await fetchSyncedPage(phone, url)).toContain('Nothing to report just yet');
  });

  test('says that followers cannot see the no-signal date until it is sent', async () => {
    const { phone, url } = await renderTripTab();
    phone.setNetworkMode('offline');
    await pressControl('No signal until…');
    await fillField('Date', '2099-01-01');
    await screen.findByText(/Followers can’t see this yet/);

    phone.setNetworkMode('online');

    expect(await screen.findByText('Your followers can see this')).toBeOnTheScreen();
    expect(await fetchSyncedPage(phone, url)).toContain('No signal until Thursday 1 Jan');
  });

  test('renames the trip', async () => {
    const { phone, url } = await renderTripTab();
    await pressControl('Manage trip');
    await pressControl('Rename trip');

    await fillField('Trip name', 'Winter up north');
    await pressControl('Save');
    await screen.findByText('Winter up north');

    expect(await fetchSyncedPage(phone, url)).toContain('<h1>Winter up north</h1>');
  });

  test('replaces the link', async () => {
    const { phone, url } = await renderTripTab();
    await pressControl('Manage trip');

    await pressControl('Replace link');
    await pressControl('Make a new link');
    await screen.findByText(/Your new link is ready/);

    expect(await fetchSyncedPage(phone, url)).toContain('This trip is no longer shared');
    expect(await fetchSyncedPage(phone, await copyLink(phone))).toContain('Summer in the south');
  });

  test('shows the stored feed after an offline restart', async () => {
    const { phone } = await renderTripTab({ events: [{ text: 'At the hut' }] });
    await screen.findByText('At the hut');
    phone.setNetworkMode('offline');

    await restartApp(phone);
    await openTab('Trip');

    expect(await screen.findByText('At the hut')).toBeOnTheScreen();
  });
});

describe('stopping', () => {
  test('makes the old link show "This trip is no longer shared"', async () => {
    const { phone, url } = await renderTripTab();

    await stopTrip();

    expect(await fetchSyncedPage(phone, url)).toContain('This trip is no longer shared');
  });

  test('says that the link stays live while offline', async () => {
    const { phone } = await renderTripTab();
    phone.setNetworkMode('offline');

    await stopTrip();

    expect(screen.getByText(/the link stays live until this phone reconnects/)).toBeOnTheScreen();
  });

  test('deletes a past trip', async () => {
    const { trip } = await renderTripTab({ active: false });
    await pressControl('Past trips');
    await pressControl('Summer in the south', 'link');

    await pressControl('Delete trip');
    await pressControl('Delete');

    expect(await screen.findByText('No past trips')).toBeOnTheScreen();
    expect(await readDocument(`trips/${trip.id}`)).toBeUndefined();
  });
});

test.each([
  [true, 'Checked off Piha'],
  [false, 'This trip is no longer shared'],
])('opens a link whose trip has active=%s in the signed-out app', async (active, expectedText) => {
  const { url } = await createSharedTrip({ active, events: [{ slug: 'piha' }] });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(url);

  await renderApp();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
