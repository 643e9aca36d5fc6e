import { createPlaceTarget } from '@fantail/domain';

/** Each command calls the app's real service and, once that has saved the action, updates the model. */
export const USER_COMMANDS = {
  async addItem({ list }, { expected }, { place }) {
    await list.addItems([createPlaceTarget(place)]);
    expected.itemStates[place.id] ??= 'todo';
  },

  async checkOffItem({ list }, { expected }, { place }) {
    await list.checkOffItem(createPlaceTarget(place));
    if (expected.isTripActive && expected.itemStates[place.id] !== 'done')
      expected.sharedPlaceIds.add(place.id);
    expected.itemStates[place.id] = 'done';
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
    await list.setNote(place.id, text);
    expected.notes[place.id] = text;
  },

  async createPost({ posts }, { expected }, { place, text }) {
    await posts.createPost(place.id, { kind: 'tip', text, rating: null, photoKeys: [] });
    expected.postTexts.add(text);
  },

  async deleteUnsentPost({ posts }, { user, expected }) {
    const entry = (await posts.queue.loadEntries(user.uid)).findLast(({ write }) =>
      expected.postTexts.has(write.post.text),
    );
    if (!entry) return;
    await posts.deletePost(entry.write.post);
    expected.postTexts.delete(entry.write.post.text);
  },

  async shareUpdate({ trips }, { trip, expected }, { text }) {
    await trips.events.shareUpdate({ tripId: trip.id, text });
    expected.updateTexts.add(text);
  },

  async deleteUnsentUpdate({ trips }, { user, expected }) {
    const entry = (await trips.events.queue.loadEntries(user.uid)).findLast(({ write }) =>
      expected.updateTexts.has(write.event.text),
    );
    if (!entry) return;
    await trips.events.deleteEvent(entry.write.event);
    expected.updateTexts.delete(entry.write.event.text);
  },

  async stopTrip({ trips }, { trip, expected }) {
    await trips.stopTrip(trip.id);
    expected.isTripActive = false;
  },
};
