import { createPlaceTarget } from '@fantail/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import { getPlace } from '../../dev/seed/getPlace';
import { admin } from '../support/admin';
import { restartApp } from '../support/renderApp';
import { fetchSyncedPage, renderTripTab } from '../support/tripActions';
import { addGalleryPhoto, fillField, openTab, pressControl } from '../support/userActions';

test('sends an offline update with its photo and place on reconnect', async () => {
  const { phone, url } = await renderTripTab();
  phone.setNetworkMode('offline');
  await pressControl('Share update');
  await fillField('What’s happening?', 'Black sand, hot feet');
  await addGalleryPhoto();
  await pressControl('Add a place');
  await fillField('Search places', 'PIHA ');
  await pressControl('Piha');
  await pressControl('Share with followers');
  await screen.findByText('Sending…');

  phone.setNetworkMode('online');

  expect(await fetchSyncedPage(phone, url)).toMatch(/\.jpg".*Black sand, hot feet.*Piha, Auckland/s);
});

test('offers a retry for a check-off that is queued behind a rejected change', async () => {
  const { phone, user } = await renderTripTab();
  const target = createPlaceTarget(getPlace('piha'));
  await admin.firestore.doc(`deletedAccounts/${user.uid}`).set({});

  await phone.services.list.addItems([target]);
  await phone.services.list.checkOffItem(target);

  expect(await screen.findByText('Failed — retry')).toBeOnTheScreen();
});

test('restores the text and photo of an open update after the app is killed', async () => {
  const { phone } = await renderTripTab();
  await pressControl('Share update');
  await fillField('What’s happening?', 'Half written');
  await addGalleryPhoto();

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

test('does not share a deleted check-off again after an un-check is undone', async () => {
  const { phone, user, url } = await renderTripTab();
  const { list } = phone.services;
  await act(() => list.checkOffItem(createPlaceTarget(getPlace('piha'))));
  await pressControl(/Checked off Piha/);
  await pressControl('Delete from trip');
  await pressControl('Delete');
  await waitFor(() => expect(screen.queryByText('Checked off Piha')).not.toBeOnTheScreen());
  await phone.waitUntilSynced();
  const [item] = await list.loadItems(user.uid);

  await act(() => list.uncheckItem(item.id));
  await act(() => list.restoreItem(item));

  expect(await fetchSyncedPage(phone, url)).toContain('Nothing to report just yet');
});

test('shows the stored feed after an offline restart', async () => {
  const { phone } = await renderTripTab({ events: [{ text: 'At the hut' }] });
  await screen.findByText('At the hut');
  phone.setNetworkMode('offline');

  await restartApp(phone);
  await openTab('Trip');

  expect(await screen.findByText('At the hut')).toBeOnTheScreen();
});

describe('a no-signal date that is set offline', () => {
  async function setNoSignalDate() {
    const { phone, url } = await renderTripTab();
    phone.setNetworkMode('offline');
    await pressControl('No signal until…');
    await fillField('Date', '2099-01-01');
    await screen.findByText('No signal until Thursday 1 Jan');
    return { phone, url };
  }

  test('is marked as not visible to followers', async () => {
    await setNoSignalDate();

    expect(screen.getByText(/Followers can’t see this yet/)).toBeOnTheScreen();
  });

  test('reaches the link on reconnect', async () => {
    const { phone, url } = await setNoSignalDate();

    phone.setNetworkMode('online');

    expect(await screen.findByText('Your followers can see this')).toBeOnTheScreen();
    expect(await fetchSyncedPage(phone, url)).toContain('No signal until Thursday 1 Jan');
  });
});
