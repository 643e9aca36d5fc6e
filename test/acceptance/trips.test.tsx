import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { seedListItems } from '../../dev/seed/seedListItems';
import { admin, createTestUser, readDocument } from '../support/admin';
import type { TestPhone } from '../support/createTestPhone';
import { renderApp } from '../support/renderApp';
import { createSharedTrip, fetchSyncedPage, renderTripTab } from '../support/tripActions';
import { fillField, openPlace, openTab, pressControl } from '../support/userActions';

async function copyLink(phone: TestPhone) {
  await pressControl('Copy link');
  return phone.device.system.copyText.mock.lastCall[0];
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

    expect(screen.getByText(/the link stays live until you open Fantail with signal/)).toBeOnTheScreen();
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
