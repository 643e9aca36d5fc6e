import { createPlaceTarget, tripEventSchema } from '@fantail/domain';
import { collection } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { array } from 'yup';
import { getPlace } from '../../dev/seed/getPlace';
import { seedTrip } from '../../dev/seed/seedTrip';
import { NetworkError } from '../../src/services/errors';
import { mirrorCollection } from '../../src/services/queries/mirrorCollection';
import { sendTripEvent } from '../../src/services/trips/sendTripEvent';
import { getTripsQuery } from '../../src/services/trips/tripsQuery';
import { admin, createTestUser, readCollection, readDocument } from '../support/admin';
import { createTestPhone, type TestPhone } from '../support/createTestPhone';
import { createTripUpdate } from '../support/createTripUpdate';
import { reconnectPhone } from '../support/reconnectPhone';
import { waitForRejection } from '../support/waitForRejection';
import { waitUntil } from '../support/waitUntil';

const piha = getPlace('piha');
const target = createPlaceTarget(piha);

async function createPhoneWithTrip() {
  const user = await createTestUser();
  const phone = await createTestPhone({ user });
  await waitUntil(async () =>
    expect(await phone.services.queryStore.loadValue(getTripsQuery(user.uid))).toEqual([]),
  );
  const { id: tripId } = await phone.services.trips.startTrip(randomUUID(), 'Roadie');
  const photoPath = `users/${user.uid}/tripUpdates/photo.jpg`;
  await phone.device.fileStore.writeBytes(photoPath, Uint8Array.of(0xff, 0xd8, 0xff, 0xd9));
  return {
    user,
    phone,
    tripId,
    photoPath,
    readTrip: () => readDocument(`trips/${tripId}`),
    readEvents: async () =>
      (await readCollection(`trips/${tripId}/events`)).filter((event) => !event.isRemoved),
  };
}

describe('check-offs', () => {
  test('keeps the time of an offline check-off through a restart', async () => {
    const { phone, user, readEvents } = await createPhoneWithTrip();
    phone.setNetworkMode('offline');
    await phone.restartServices();
    await waitUntil(() => phone.services.session.requireUid());
    await phone.services.list.checkOffItem(target);
    const [item] = await phone.services.list.loadItems(user.uid);

    await reconnectPhone(phone);

    expect(await readEvents()).toMatchObject([{ kind: 'check_off', occurredAt: item?.doneAt }]);
  });

  test('has one event after a check-off, an un-check and another check-off', async () => {
    const { phone, readEvents } = await createPhoneWithTrip();

    await phone.services.list.checkOffItem(target);
    await phone.services.list.uncheckItem(piha.id);
    await phone.services.list.checkOffItem(target);
    await phone.waitUntilSynced();

    expect(await readEvents()).toHaveLength(1);
  });

  test.each([
    ['an un-check', (phone: TestPhone) => phone.services.list.uncheckItem(piha.id)],
    [
      'a visit date before the trip',
      (phone: TestPhone) => phone.services.list.setVisitDate(piha.id, '2020-01-01'),
    ],
  ])('removes the event after %s', async (_description, changeItem) => {
    const { phone, readEvents } = await createPhoneWithTrip();
    await phone.services.list.checkOffItem(target);

    await changeItem(phone);
    await phone.waitUntilSynced();

    expect(await readEvents()).toEqual([]);
  });

  test('removes the event when a phone that has not received the check-off removes the item', async () => {
    const { phone, user, readEvents } = await createPhoneWithTrip();
    await phone.services.list.addItems([target]);
    const outdatedItems = await phone.services.list.loadItems(user.uid);
    await phone.services.list.checkOffItem(target);
    await phone.waitUntilSynced();
    // The listener would race with the removal, so the outdated list is returned directly.
    const { queryStore } = phone.services;
    jest
      .spyOn(queryStore, 'loadValue')
      .mockResolvedValueOnce(outdatedItems)
      .mockResolvedValueOnce(outdatedItems);

    await phone.services.list.removeItem(piha.id);
    await phone.waitUntilSynced();

    expect(await readEvents()).toEqual([]);
  });

  test('completes a check-off whose trip was deleted', async () => {
    const { phone, user, tripId } = await createPhoneWithTrip();
    phone.setNetworkMode('offline');
    await phone.services.list.checkOffItem(target);
    await admin.firestore.doc(`trips/${tripId}`).delete();

    await reconnectPhone(phone);

    expect(await readCollection(`users/${user.uid}/listItems`)).toMatchObject([{ state: 'done' }]);
  });
});

describe('updates', () => {
  test('does not restore a deleted event when its send arrives late', async () => {
    const { phone, user, tripId, readEvents } = await createPhoneWithTrip();
    const event = createTripUpdate(tripId);
    await phone.services.trips.events.deleteEvent(event);
    await phone.waitUntilSynced();

    await sendTripEvent(phone.services, user.uid, event);

    expect(await readEvents()).toEqual([]);
  });

  test('acknowledges a repeated send', async () => {
    const { phone, user, tripId } = await createPhoneWithTrip();
    const event = createTripUpdate(tripId);
    await sendTripEvent(phone.services, user.uid, event);

    expect(await sendTripEvent(phone.services, user.uid, event)).toBe('stored');
  });

  test('keeps the text of an update whose trip was deleted', async () => {
    const { phone, tripId } = await createPhoneWithTrip();
    await admin.firestore.doc(`trips/${tripId}`).delete();

    await phone.services.trips.events.shareUpdate({ tripId, text: 'At the hut' });

    expect(await waitForRejection(phone)).toMatchObject({
      description: 'Trip update: “At the hut”',
      rejectionMessage: 'Its trip has been deleted',
    });
  });

  test('attaches the photo of a failed update after a retry', async () => {
    const { phone, tripId, photoPath, readEvents } = await createPhoneWithTrip();
    const uploadSpy = jest
      .spyOn(phone.device.fileStore, 'uploadFile')
      .mockRejectedValue(new NetworkError('reset'));
    await phone.services.trips.events.shareUpdate({ tripId, text: 'At the hut', photoPath });
    const change = await waitForRejection(phone);
    uploadSpy.mockRestore();

    await change?.retryChange();
    await phone.waitUntilSynced();

    const [event] = await readEvents();
    await waitUntil(async () =>
      expect(await readDocument(`uploads/${event?.photoKey}`)).toMatchObject({ removableAt: null }),
    );
  });
});

describe('stopping', () => {
  test('is not blocked by a stalled upload', async () => {
    const { phone, tripId, photoPath, readTrip } = await createPhoneWithTrip();
    const upload = new EventEmitter();
    jest
      .spyOn(phone.device.fileStore, 'uploadFile')
      .mockImplementation(async () => void (await once(upload, 'end')));
    await phone.services.trips.events.shareUpdate({ tripId, text: 'At the hut', photoPath });
    await waitUntil(() => expect(upload.listenerCount('end')).toBe(1));

    await phone.services.trips.stopTrip(tripId);

    await waitUntil(async () => expect(await readTrip()).toMatchObject({ active: false }));
    upload.emit('end');
    await phone.waitUntilSynced();
  });

  test('delivers the events from before an offline stop, and none from after it', async () => {
    const { phone, tripId, readTrip, readEvents } = await createPhoneWithTrip();
    phone.setNetworkMode('offline');
    await phone.services.trips.events.shareUpdate({ tripId, text: 'At the hut' });
    await phone.services.trips.stopTrip(tripId);
    await phone.services.list.checkOffItem(target);
    await phone.restartServices();
    await waitUntil(() => expect(phone.services.writeQueues.store.getState().changes).toHaveLength(3));

    await reconnectPhone(phone);

    expect(await readTrip()).toMatchObject({ active: false });
    expect(await readEvents()).toMatchObject([{ text: 'At the hut' }]);
  });

  test('lets the next trip start while the stop is still queued', async () => {
    const { phone, tripId, user, readTrip } = await createPhoneWithTrip();
    // The queue sends nothing while the session has no authenticated user.
    phone.services.session.store.setState({ authenticatedUid: null });
    await phone.services.trips.stopTrip(tripId);

    await phone.services.trips.startTrip(randomUUID(), 'Second lap');

    expect(await phone.services.trips.stopQueue.loadEntries(user.uid)).toHaveLength(1);
    expect(await readTrip()).toMatchObject({ active: false });
    expect(await phone.services.trips.loadTrips(user.uid)).toMatchObject([
      { title: 'Second lap', active: true },
      { active: false },
    ]);
  });
});

test('sends an edit that was queued before a sign-out at the next sign-in', async () => {
  const { phone, user, tripId, readTrip } = await createPhoneWithTrip();
  phone.setNetworkMode('offline');
  await phone.services.trips.editTrip({ tripId, noSignalUntilDate: '2099-01-01' });
  await phone.services.session.signOut();
  phone.setNetworkMode('online');

  await phone.signIn(user);
  await phone.waitUntilSynced();

  expect(await readTrip()).toMatchObject({ title: 'Roadie', noSignalUntilDate: '2099-01-01' });
});

test('restarts a listener that ended with an error', async () => {
  const user = await createTestUser();
  const { services, crashReporter } = await createTestPhone({ user });
  const tripId = randomUUID();
  const source = collection(services.firebase.firestore, 'trips', tripId, 'events');
  const destination = { key: 'device/events', schema: array(tripEventSchema).required() };
  services.lifecycle.onDispose(
    mirrorCollection(services, { source, itemSchema: tripEventSchema, destination }),
  );
  // The rules deny the events of a trip that does not exist.
  await waitUntil(() => expect(crashReporter.recordError).toHaveBeenCalled());

  await seedTrip(admin, user.uid, { id: tripId, events: [{ text: 'Kia ora' }] });

  await waitUntil(async () =>
    expect(await services.queryStore.loadValue(destination)).toMatchObject([{ text: 'Kia ora' }]),
  );
});
