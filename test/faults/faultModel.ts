import { seedTrip } from '../../dev/seed/seedTrip';
import { admin, createTestUser, readCollection, readDocument } from '../support/admin';
import { createTestPhone } from '../support/createTestPhone';
import { readUserPosts } from '../support/readUserPosts';
import { waitUntil } from '../support/waitUntil';

/** Creates a user with an active trip. `expected` is the model: the server state after every saved action. */
async function createAccount() {
  const user = await createTestUser();
  const trip = await seedTrip(admin, user.uid);
  const expected = {
    itemStates: {},
    notes: {},
    photoCountsByPostText: new Map(),
    photoCountsByUpdateText: new Map(),
    sharedPlaceIds: new Set(),
    trip: { active: true, title: trip.title },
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
  const posts = await readUserPosts(user.uid);
  const { active, title } = await readDocument(`trips/${trip.id}`);
  const events = (await readCollection(`trips/${trip.id}/events`)).filter((event) => !event.isRemoved);
  return {
    itemStates: Object.fromEntries(
      items.filter((item) => !item.isRemoved).map((item) => [item.id, item.state]),
    ),
    notes: Object.fromEntries(items.filter((item) => item.note !== '').map((item) => [item.id, item.note])),
    photoCountsByPostText: posts.map(({ text, photoKeys }) => [text, photoKeys.length]).sort(),
    photoCountsByUpdateText: events
      .filter((event) => event.kind === 'update')
      .map(({ text, photoKey }) => [text, photoKey === null ? 0 : 1])
      .sort(),
    sharedPlaceIds: events
      .filter((event) => event.kind === 'check_off')
      .map((event) => event.placeId)
      .sort(),
    trip: { active, title },
  };
}

export function getExpectedState({ expected }) {
  return {
    ...expected,
    photoCountsByPostText: [...expected.photoCountsByPostText].sort(),
    photoCountsByUpdateText: [...expected.photoCountsByUpdateText].sort(),
    sharedPlaceIds: [...expected.sharedPlaceIds].sort(),
  };
}
