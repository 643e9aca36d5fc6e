import { screen, waitFor } from '@testing-library/react-native';
import { getPlace } from '../../dev/seed/getPlace';
import { seedListItems } from '../../dev/seed/seedListItems';
import { seedPost } from '../../dev/seed/seedPost';
import { admin, createTestUser, readCollection, readDocument } from '../support/admin';
import type { TestPhoneOptions } from '../support/createTestPhone';
import { reconnectPhone } from '../support/reconnectPhone';
import { renderApp, restartApp } from '../support/renderApp';
import { fillField, openTab, pressControl } from '../support/userActions';

async function renderProfile(options?: TestPhoneOptions) {
  const phone = await renderApp(options);
  await openTab('Profile');
  return phone;
}

async function renderProfileForm() {
  const user = await createTestUser();
  const phone = await renderProfile({ user });
  await pressControl('Edit profile');
  return { phone, readProfile: () => readDocument(`users/${user.uid}`) };
}

async function saveName(displayName: string) {
  await fillField('Display name', displayName);
  await screen.findByDisplayValue(displayName);
  await pressControl('Save');
}

test('shows the user’s statistics', async () => {
  const user = await createTestUser();
  await seedListItems(admin, user.uid, [
    'piha',
    'raglan',
    { slug: 'fiordland-national-park', doneAt: '2027-01-04T00:00:00.000Z' },
  ]);
  await seedPost(admin, user, { placeId: getPlace('thames').id });

  await renderProfile({ user });

  expect(await screen.findByLabelText('Checked off: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Park stamps: 1 of 13')).toBeOnTheScreen();
  expect(screen.getByLabelText('Still to do: 2')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Posts shared: 1')).toBeOnTheScreen();
});

describe('an offline name change', () => {
  async function saveNameOffline() {
    const { phone, readProfile } = await renderProfileForm();
    phone.setNetworkMode('offline');
    await saveName(' Māui  Pōmare ');
    await screen.findByRole('heading', { name: 'Māui Pōmare' });
    return { phone, readProfile };
  }

  test('is shown after a restart', async () => {
    const { phone } = await saveNameOffline();

    await restartApp(phone);
    await openTab('Profile');

    expect(await screen.findByRole('heading', { name: 'Māui Pōmare' })).toBeOnTheScreen();
  });

  test('is sent on a reconnect that follows a restart', async () => {
    const { phone, readProfile } = await saveNameOffline();
    await restartApp(phone);

    await reconnectPhone(phone);

    expect(await readProfile()).toMatchObject({ displayName: 'Māui Pōmare' });
  });

  test('stays queued after a sign-out whose confirmation names it', async () => {
    const { phone } = await saveNameOffline();
    await pressControl('Sign out');
    await screen.findByText('You have 1 unsent change');

    await pressControl('Sign out');

    expect(await screen.findByText('Make Fantail yours')).toBeOnTheScreen();
    expect(phone.services.writeQueues.store.getState().changes).toHaveLength(1);
  });
});

test('refuses a one-character name', async () => {
  await renderProfileForm();

  await saveName('A');

  expect(await screen.findByText('Use at least 2 characters')).toBeOnTheScreen();
});

test('uploads a photo from the gallery', async () => {
  const { readProfile } = await renderProfileForm();

  await pressControl('Gallery');
  await screen.findByLabelText('Remove photo');
  await pressControl('Save');

  await waitFor(async () => expect(await readProfile()).toMatchObject({ avatarUrl: expect.any(String) }));
  expect((await fetch((await readProfile())?.avatarUrl)).status).toBe(200);
});

test('warns before signing out that an unsent stop leaves the trip link live', async () => {
  const phone = await renderProfile({ user: await createTestUser(), networkMode: 'offline' });
  await phone.services.trips.stopTrip(phone.device.createUuid());

  await pressControl('Sign out');

  expect(await screen.findByText(/^Your trip link still works/)).toBeOnTheScreen();
});

test('keeps the theme across a restart while signed out', async () => {
  const phone = await renderProfile();

  await pressControl('Dark', 'tab');
  await screen.findByRole('tab', { name: 'Dark', selected: true });
  await restartApp(phone);
  await openTab('Profile');

  expect(await screen.findByRole('tab', { name: 'Dark', selected: true })).toBeOnTheScreen();
});

test('shows the privacy policy offline', async () => {
  await renderProfile({ networkMode: 'offline' });

  await pressControl('About Fantail');
  await pressControl('Privacy Policy');

  expect(await screen.findByText('What stays on your phone')).toBeOnTheScreen();
});

test('copies the contact address when no e-mail app is installed', async () => {
  const { device } = await renderProfile();
  device.system.openUrl.mockRejectedValue(new Error('No application handles the URL'));

  await pressControl('About Fantail');
  await pressControl('Contact us');

  await waitFor(() => expect(device.system.copyText).toHaveBeenCalledWith('hello@fantail.example'));
});

describe('account deletion', () => {
  async function renderDeletion() {
    const user = await createTestUser();
    await seedListItems(admin, user.uid, ['piha']);
    const phone = await renderProfile({ user });
    await screen.findByLabelText('Still to do: 1');
    await pressControl('Delete account');
    return { phone, uid: user.uid };
  }

  async function confirmDeletion() {
    await pressControl('Delete my account');
    await pressControl('Delete everything');
  }

  test('removes the account from the server and the phone', async () => {
    const { phone, uid } = await renderDeletion();

    await confirmDeletion();

    expect(await screen.findByText('Make Fantail yours')).toBeOnTheScreen();
    await expect(admin.auth.getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
    await waitFor(async () => expect(await readCollection(`users/${uid}/listItems`)).toEqual([]));
    expect(JSON.stringify([...phone.storage.values])).not.toContain(uid);
    expect(phone.crashReporter.recordError).not.toHaveBeenCalled();
  });

  test('can be repeated after a failure', async () => {
    const { phone, uid } = await renderDeletion();
    phone.setNetworkMode('unreachable');

    await confirmDeletion();
    await screen.findByText('Deleting didn’t finish');
    phone.setNetworkMode('online');
    await confirmDeletion();

    expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
    expect(await readDocument(`users/${uid}`)).toBeUndefined();
  });
});
