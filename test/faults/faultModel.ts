import { seedTrip } from '../../dev/seed/seedTrip';
import { admin, createTestUser, readCollection, readDocument } from '../support/admin';
import { createTestPhone } from '../support/createTestPhone';
import { waitUntil } from '../support/waitUntil';

/** Creates a user with an active trip. `expected` is the model: the server state after every saved action. */
async function createAccount() {
  const user = await createTestUser();
  const trip = await seedTrip(admin, user.uid);
  const expected = {
    itemStates: {},
    notes: {},
    postTexts: new Set(),
    updateTexts: new Set(),
    sharedPlaceIds: new Set(),
    isTripActive: true,
  };
  return { user, trip, expected };
}

export async function signInAccount(phone, { user }) {
  await phone.signIn(user);
  await waitUntil(() => expect(phone.storage.values.get(`user/${user.uid}/trips`)).toContain(user.uid));
}

/** Creates one phone with two accounts. The first element of `accounts` is always the signed-in one. */
export async function createSystem() {
  const [phone, ...accounts] = await Promise.all([createTestPhone(), createAccount(), createAccount()]);
  await signInAccount(phone, accounts[0]);
  return { phone, accounts };
}

/** Returns the account's server state in the shape of its model. Arrays keep any duplicates visible. */
export async function readServerState({ user, trip }) {
  const items = await readCollection(`users/${user.uid}/listItems`);
  const posts = await admin.firestore.collection('posts').where('userId', '==', user.uid).get();
  const events = (await readCollection(`trips/${trip.id}/events`)).filter((event) => !event.isRemoved);
  return {
    itemStates: Object.fromEntries(
      items.filter((item) => !item.isRemoved).map((item) => [item.id, item.state]),
    ),
    notes: Object.fromEntries(items.filter((item) => item.note !== '').map((item) => [item.id, item.note])),
    postTexts: posts.docs.map((post) => post.get('text')).sort(),
    updateTexts: events
      .filter((event) => event.kind === 'update')
      .map((event) => event.text)
      .sort(),
    sharedPlaceIds: events
      .filter((event) => event.kind === 'check_off')
      .map((event) => event.placeId)
      .sort(),
    isTripActive: (await readDocument(`trips/${trip.id}`)).active,
  };
}

export function getExpectedState({ expected }) {
  return {
    ...expected,
    postTexts: [...expected.postTexts].sort(),
    updateTexts: [...expected.updateTexts].sort(),
    sharedPlaceIds: [...expected.sharedPlaceIds].sort(),
  };
}
