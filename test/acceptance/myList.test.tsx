import { screen, waitFor } from '@testing-library/react-native';
import { admin, createTestUser, readCollection } from '../support/admin';
import { reconnectPhone } from '../support/reconnectPhone';
import { renderApp, restartApp } from '../support/renderApp';
import { renderSeededList } from '../support/renderSeededList';
import {
  closePlace,
  doublePressButton,
  fillField,
  openPlace,
  openTab,
  pressControl,
} from '../support/userActions';

const VISIT_TIME = '2027-01-04T00:00:00.000Z';

function readServerItems(uid: string) {
  return readCollection(`users/${uid}/listItems`);
}

describe('adding', () => {
  test('shows an added place under To Do with "0 of 1 done"', async () => {
    await renderApp({ user: await createTestUser() });
    await openPlace('piha');

    await pressControl('Add to List');
    await closePlace();
    await openTab('My List');

    expect(await screen.findByRole('checkbox', { name: 'Piha', checked: false })).toBeOnTheScreen();
    expect(screen.getByText('0 of 1 done')).toBeOnTheScreen();
  });

  test('adds every national park from the empty state', async () => {
    await renderSeededList([]);

    await pressControl('Add all 13 national parks');

    expect(await screen.findByText('0 of 13 done')).toBeOnTheScreen();
  });

  test('completes a signed-out add after sign-in', async () => {
    const phone = await renderApp();
    phone.selectLogin.mockResolvedValue(await createTestUser());
    await openPlace('piha');

    await pressControl('Add to List');
    await pressControl('Continue with Google');

    expect(await screen.findByRole('button', { name: 'On My List' })).toBeOnTheScreen();
  });
});

describe('checking off', () => {
  test('moves a park to Done and increases Parks Visited', async () => {
    await renderSeededList(['fiordland-national-park']);

    await pressControl('Fiordland National Park', 'checkbox');

    expect(
      await screen.findByRole('checkbox', { name: 'Fiordland National Park', checked: true }),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Parks Visited: 1 of 13')).toBeOnTheScreen();
  });

  test('plays a haptic', async () => {
    const { phone } = await renderSeededList(['piha']);

    await pressControl('Piha', 'checkbox');

    await waitFor(() => expect(phone.device.system.playHaptic).toHaveBeenCalledWith('success'));
  });

  test('offers to check off the park that contains the place', async () => {
    await renderSeededList(['milford-sound']);

    await pressControl(/^Milford Sound/, 'checkbox');
    await pressControl('Check off the park');

    expect(await screen.findByLabelText('Parks Visited: 1 of 13')).toBeOnTheScreen();
  });

  test('moves an un-checked item back to To Do', async () => {
    await renderSeededList([{ slug: 'piha', doneAt: VISIT_TIME }]);

    await pressControl('Piha', 'checkbox');

    expect(await screen.findByText('0 of 1 done')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  test('saves a note', async () => {
    const { user } = await renderSeededList(['piha']);
    await pressControl('Piha', 'link');

    await fillField('Your note', '  Swim between the flags ');
    await pressControl('Save');

    await waitFor(async () =>
      expect(await readServerItems(user.uid)).toMatchObject([{ note: 'Swim between the flags' }]),
    );
  });

  test('closes only the form on a double tap of Save', async () => {
    await renderSeededList(['piha']);
    await openTab('Home');
    await openPlace('piha');
    await pressControl('On My List');

    await doublePressButton('Save');

    expect(await screen.findByRole('button', { name: 'On My List' })).toBeOnTheScreen();
  });

  test('rejects an oversized note without clearing it', async () => {
    await renderSeededList(['piha']);
    await pressControl('Piha', 'link');

    await fillField('Your note', 'a'.repeat(501));
    await pressControl('Save');

    expect(await screen.findByText('Keep your note to 500 characters')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your note')).toHaveDisplayValue('a'.repeat(501));
  });

  test('asks before closing with an unsaved note', async () => {
    await renderSeededList(['piha']);
    await pressControl('Piha', 'link');

    await fillField('Your note', 'Unsaved');
    await pressControl('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('changes the visit date', async () => {
    await renderSeededList([{ slug: 'piha', doneAt: VISIT_TIME }]);
    await pressControl('Piha', 'link');

    await pressControl('Change visit date');
    await fillField('Date', '2026-12-25');

    expect(await screen.findByText('25 Dec 2026')).toBeOnTheScreen();
  });

  test('restores a removed item with its visit date on Undo', async () => {
    await renderSeededList([{ slug: 'piha', doneAt: VISIT_TIME }]);
    await pressControl('Piha', 'link');
    await pressControl('Remove from My List');
    await screen.findByText('Your list is empty — add places from any entry');

    await pressControl('Undo');

    expect(await screen.findByText('4 Jan 2027')).toBeOnTheScreen();
  });
});

describe('without a connection', () => {
  test('sends a check-off on reconnect and creates no duplicate', async () => {
    const { phone, user } = await renderSeededList(['piha']);
    phone.setNetworkMode('offline');
    await pressControl('Piha', 'checkbox');
    await screen.findByText('Offline · 1 change waiting');
    expect(await readServerItems(user.uid)).toMatchObject([{ state: 'todo' }]);

    await reconnectPhone(phone);

    expect(await readServerItems(user.uid)).toMatchObject([{ title: 'Piha', state: 'done' }]);
  });

  test('keeps the session, the list and an unsent change after a restart', async () => {
    const { phone } = await renderSeededList(['piha', 'raglan']);
    phone.setNetworkMode('offline');
    await pressControl('Piha', 'checkbox');
    await screen.findByText('Offline · 1 change waiting');

    await restartApp(phone);
    await openTab('My List');

    expect(await screen.findByText('1 of 2 done')).toBeOnTheScreen();
  });

  test('shows the list at launch while a stalled network blocks the auth restore', async () => {
    const { phone } = await renderSeededList(['piha']);
    phone.setNetworkMode('stalled');

    await restartApp(phone);
    await openTab('My List');

    expect(await screen.findByText('0 of 1 done')).toBeOnTheScreen();
    expect(phone.services.session.store.getState().authenticatedUid).toBeNull();
  });
});

describe('failures', () => {
  test('shows a storage failure and leaves the item unchanged', async () => {
    const { phone } = await renderSeededList(['piha']);
    phone.storage.capacity = 0;

    await pressControl('Piha', 'checkbox');

    expect(await screen.findByText(/Couldn’t save to this phone/)).toBeOnTheScreen();
    expect(screen.getByText('0 of 1 done')).toBeOnTheScreen();
  });

  test('shows a change that is queued behind a rejected one as on hold', async () => {
    const { user } = await renderSeededList(['piha']);
    await admin.firestore.doc(`deletedAccounts/${user.uid}`).set({});
    await pressControl('Piha', 'checkbox');
    await pressControl('Undo');

    await pressControl('1 change couldn’t be sent');

    expect(await screen.findByText('On hold')).toBeOnTheScreen();
  });

  test('keeps a rejected change until a retry succeeds', async () => {
    const { phone, user } = await renderSeededList(['piha']);
    const tombstone = admin.firestore.doc(`deletedAccounts/${user.uid}`);
    await tombstone.set({});
    await pressControl('Piha', 'checkbox');
    await pressControl('1 change couldn’t be sent');
    await tombstone.delete();

    await pressControl('Retry');
    await phone.waitUntilSynced();

    expect(await readServerItems(user.uid)).toMatchObject([{ state: 'done' }]);
  });
});
