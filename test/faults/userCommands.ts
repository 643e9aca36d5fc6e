import { applyListWrite, createCheckOffWrite, createListItem, createPlaceTarget } from '@fantail/domain';
import { admin } from '../support/admin';
import { PHOTO_BYTES } from '../support/uploads';

async function writePhotoFiles({ createUuid, fileStore }, user, photoCount) {
  const paths = Array.from({ length: photoCount }, () => `users/${user.uid}/photos/${createUuid()}.jpg`);
  await Promise.all(paths.map((path) => fileStore.writeBytes(path, PHOTO_BYTES)));
  return paths;
}

async function findUnsentPost(posts, { user, expected }) {
  const entries = await posts.queue.loadEntries(user.uid);
  return entries
    .map(({ write }) => write.post)
    .findLast(({ text }) => expected.photoCountsByPostText.has(text));
}

/** Each command calls the app's real service and, once that has saved the action, updates the model. */
export const USER_COMMANDS = {
  async addItem({ list }, { expected }, { place }) {
    await list.addItems([createPlaceTarget(place)]);
    expected.itemStates[place.id] ??= 'todo';
  },

  async checkOffItem({ list }, { expected }, { place }) {
    await list.checkOffItem(createPlaceTarget(place));
    if (expected.trip.active && expected.itemStates[place.id] !== 'done')
      expected.sharedPlaceIds.add(place.id);
    expected.itemStates[place.id] = 'done';
  },

  /** Writes to the server directly, so the phone's copy of the item can be outdated in the next steps. */
  async checkOffOnOtherPhone(_services, { user, trip, expected }, { place }) {
    if (!expected.trip.active || !expected.itemStates[place.id]) return;
    const itemReference = admin.firestore.doc(`users/${user.uid}/listItems/${place.id}`);
    await admin.firestore.runTransaction(async (transaction) => {
      const serverItem = (await transaction.get(itemReference)).data();
      const newItem = createListItem(createPlaceTarget(place), user.uid, 0, new Date());
      const write = createCheckOffWrite(newItem, trip.id, new Date());
      transaction.set(itemReference, applyListWrite(serverItem, write));
      transaction.set(admin.firestore.doc(`trips/${trip.id}/events/${place.id}`), {
        ...write.tripEvent,
        receivedAt: new Date(),
      });
    });
    expected.itemStates[place.id] = 'done';
    expected.sharedPlaceIds.add(place.id);
  },

  async uncheckItem({ list }, { expected }, { place }) {
    if (expected.itemStates[place.id] !== 'done') return;
    await list.uncheckItem(place.id);
    expected.itemStates[place.id] = 'todo';
    expected.sharedPlaceIds.delete(place.id);
  },

  async removeItem({ list }, { expected }, { place }) {
    await list.removeItem(place.id);
    expected.itemStates[place.id] = undefined;
    expected.sharedPlaceIds.delete(place.id);
  },

  async setNote({ list }, { expected }, { place, text }) {
    if (!expected.itemStates[place.id]) return;
    await list.setNote(place.id, text, expected.notes[place.id] ?? '');
    expected.notes[place.id] = text;
  },

  async createPost({ device, posts }, { user, expected }, { place, text, photoCount }) {
    const photoKeys = await writePhotoFiles(device, user, photoCount);
    await posts.createPost(place.id, { kind: 'tip', text, rating: null, photoKeys });
    expected.photoCountsByPostText.set(text, photoCount);
  },

  async editUnsentPost({ posts }, { user, expected }, { text }) {
    const post = await findUnsentPost(posts, { user, expected });
    if (!post) return;
    await posts.updatePost(post, { kind: 'tip', text, rating: null, photoKeys: post.photoKeys });
    expected.photoCountsByPostText.set(text, expected.photoCountsByPostText.get(post.text));
    expected.photoCountsByPostText.delete(post.text);
  },

  async deleteUnsentPost({ posts }, { user, expected }) {
    const post = await findUnsentPost(posts, { user, expected });
    if (!post) return;
    await posts.deletePost(post);
    expected.photoCountsByPostText.delete(post.text);
  },

  async shareUpdate({ device, trips }, { user, trip, expected }, { text, photoCount }) {
    const [photoPath] = await writePhotoFiles(device, user, photoCount);
    await trips.events.shareUpdate({ tripId: trip.id, text, photoPath });
    expected.photoCountsByUpdateText.set(text, photoCount);
  },

  async deleteUnsentUpdate({ trips }, { user, expected }) {
    const entry = (await trips.events.queue.loadEntries(user.uid)).findLast(({ write }) =>
      expected.photoCountsByUpdateText.has(write.event.text),
    );
    if (!entry) return;
    await trips.events.deleteEvent(entry.write.event);
    expected.photoCountsByUpdateText.delete(entry.write.event.text);
  },

  async renameTrip({ trips }, { trip, expected }, { text }) {
    await trips.editTrip({ tripId: trip.id, title: text });
    expected.trip.title = text;
  },

  async stopTrip({ trips }, { trip, expected }) {
    await trips.stopTrip(trip.id);
    expected.trip.active = false;
  },
};
