import { screen, waitFor } from '@testing-library/react-native';
import { getPlace } from '../../dev/seed/getPlace';
import { seedPost } from '../../dev/seed/seedPost';
import { seedTrip } from '../../dev/seed/seedTrip';
import { CAR_SPOT_QUERY } from '../../src/services/carSpot/carSpotSchemas';
import { getPostDraftQuery } from '../../src/services/posts/postDrafts';
import { getRoutePlanSettingsQuery } from '../../src/services/routePlan/routePlanSettingsQuery';
import { admin, createTestUser } from '../support/admin';
import { renderSeededList } from '../support/renderSeededList';
import { createPlanOptions } from '../support/routePlans';
import { openTab, pressControl } from '../support/userActions';

const TEXT = 'Wānaka & Hāwea';
const TIMESTAMP = '2026-01-08T00:00:00.000Z';
const TIP = { kind: 'tip', text: TEXT, rating: null, photoKeys: [] };
const placeId = getPlace('wanaka').id;

function renderListWithNote() {
  return renderSeededList([{ slug: 'wanaka', note: TEXT }]);
}

async function requestExport() {
  await openTab('Profile');
  await pressControl('Export my data');
}

async function waitForSharedFile({ device }) {
  await waitFor(() => expect(device.system.shareTextFile).toHaveBeenCalledTimes(1));
  return device.system.shareTextFile.mock.calls[0][0];
}

test('shares the list as GPX while offline', async () => {
  const { phone } = await renderListWithNote();
  phone.setNetworkMode('offline');

  await pressControl('List options');
  await pressControl('Share as GPX');

  expect((await waitForSharedFile(phone)).text).toContain(
    '<name>Wānaka</name><desc>Wānaka &amp; Hāwea</desc>',
  );
});

test('exports everything that the server holds for the user, and nothing of another user', async () => {
  const { phone, user } = await renderListWithNote();
  const otherUser = await createTestUser();
  await seedPost(admin, otherUser, { placeId, status: 'hidden' });
  await seedPost(admin, user, { placeId, text: TEXT, status: 'hidden' });
  await seedTrip(admin, user.uid, { title: TEXT, events: [{ text: 'Arrived safely' }] });
  const blockedUser = { id: otherUser.uid, displayName: 'Sam', createdAt: TIMESTAMP };
  await admin.firestore.doc(`users/${user.uid}/blockedUsers/${otherUser.uid}`).set(blockedUser);
  await openTab('Profile');
  await screen.findByText(user.displayName);

  await pressControl('Export my data');

  expect(JSON.parse((await waitForSharedFile(phone)).text)).toMatchObject({
    isComplete: true,
    profile: { displayName: user.displayName, email: user.email },
    listItems: [{ title: 'Wānaka', note: TEXT }],
    posts: [{ placeName: 'Wānaka', text: TEXT }],
    trips: [{ title: TEXT, events: [{ text: 'Arrived safely' }] }],
    blockedUsers: [blockedUser],
  });
});

test('leaves the share token of a trip out of the export', async () => {
  const { phone, user } = await renderListWithNote();
  const trip = await seedTrip(admin, user.uid);

  await requestExport();

  expect((await waitForSharedFile(phone)).text).not.toContain(trip.shareToken);
});

test('exports the data on the device while offline, marked as partial', async () => {
  const { phone, user } = await renderListWithNote();
  const { posts, queryStore } = phone.services;
  phone.setNetworkMode('offline');
  const carSpot = { lat: -44.7, lng: 169.1, accuracyM: 5, note: TEXT, photoPath: null, savedAt: TIMESTAMP };
  await queryStore.saveValue(CAR_SPOT_QUERY, carSpot);
  await queryStore.saveValue(
    getRoutePlanSettingsQuery(user.uid),
    createPlanOptions({ vehicle: 'campervan' }),
  );
  await posts.createPost(placeId, TIP);
  await queryStore.saveValue(getPostDraftQuery(user.uid, placeId), TIP);

  await requestExport();
  await pressControl('Export part of my data');

  const { fileName, text } = await waitForSharedFile(phone);
  expect(fileName).toMatch(/-partial\.json$/);
  expect(JSON.parse(text)).toMatchObject({
    isComplete: false,
    missingSections: ['profile', 'posts', 'trips', 'blockedUsers'],
    listItems: [{ note: TEXT }],
    postDrafts: [{ placeId, text: TEXT }],
    routePlan: { settings: { vehicle: 'campervan' } },
    carSpot,
  });
  expect(JSON.stringify(JSON.parse(text).unsentChanges)).toContain(`"text":"${TEXT}"`);
});
