import {
  applyTripWrites,
  DELETE_TRIP,
  getNextRevision,
  ROTATE_SHARE_TOKEN,
  START_TRIP,
  tripSchema,
  type Trip,
  type TripEdit,
  type TripStop,
} from '@fantail/domain';
import { collection, getDocsFromServer, query, where, type Query } from 'firebase/firestore';
import pLimit from 'p-limit';
import type { CoreServices } from '../createCoreServices';
import { isNetworkError } from '../errors';
import type { MediaStore } from '../media/createMediaStore';
import { runWithTimeout } from '../network/runWithTimeout';
import { mirrorCollection } from '../queries/mirrorCollection';
import { upsertItem } from '../queries/upsertItem';
import type { WriteQueue } from '../writeQueue/WriteQueue';
import { createTripEventService, type TripEventService } from './createTripEventService';
import { createTripEditHandler, createTripStopHandler } from './createTripWriteHandlers';
import { EMPTY_TRIP_FEED, getTripFeedQuery } from './tripFeedQuery';
import { getTripsQuery } from './tripsQuery';

const REFRESH_TIMEOUT_MS = 5000;

export interface TripService {
  editQueue: WriteQueue<TripEdit>;
  stopQueue: WriteQueue<TripStop>;
  events: TripEventService;
  /** Resolves with the user's stored trips, with queued changes applied. Makes no request. */
  loadTrips(uid: string): Promise<Trip[]>;
  /** Stores the server's trips without waiting for the listener. Also resolves after a failure. */
  refreshTrips(uid: string): Promise<void>;
  /** Needs a connection. Repeating a call with the same `tripId` starts no second trip. */
  startTrip(tripId: string, title: string): Promise<Trip>;
  /** Resolves once the edit is stored on the device. */
  editTrip(edit: Omit<TripEdit, 'revision'>): Promise<void>;
  /** Resolves once the stop is stored on the device. */
  stopTrip(tripId: string): Promise<void>;
  /** Needs a connection. */
  rotateShareToken(trip: Trip): Promise<void>;
  /** Needs a connection. Also discards the trip's unsent events. */
  deleteTrip(tripId: string): Promise<void>;
}

export function createTripService(core: CoreServices, mediaStore: MediaStore): TripService {
  const { callFunction, firebase, queryStore, session, writeQueues } = core;
  const stopQueue = writeQueues.createQueue(createTripStopHandler(core));
  const editQueue = writeQueues.createQueue(createTripEditHandler(core));
  const events = createTripEventService(core, mediaStore);
  const runSerially = pLimit(1);

  function getServerQuery(uid: string): Query {
    return query(collection(firebase.firestore, 'trips'), where('userId', '==', uid));
  }

  session.runWhileAuthenticated((uid) =>
    mirrorCollection(core, {
      source: getServerQuery(uid),
      itemSchema: tripSchema,
      destination: getTripsQuery(uid),
    }),
  );

  async function loadTrips(uid: string): Promise<Trip[]> {
    // An acknowledged write reaches the stored trips before it leaves its queue, so the queues are read first.
    const edits = (await editQueue.loadEntries(uid)).map((entry) => entry.write);
    const stops = (await stopQueue.loadEntries(uid)).map((entry) => entry.write);
    return applyTripWrites((await queryStore.loadValue(getTripsQuery(uid))) ?? [], edits, stops);
  }

  function updateStoredTrips(uid: string, update: (trips: Trip[]) => Trip[]): Promise<void> {
    return queryStore.updateValue(getTripsQuery(uid), (trips) => update(trips ?? []));
  }

  return {
    editQueue,
    stopQueue,
    events,
    loadTrips,
    async refreshTrips(uid) {
      try {
        const { docs } = await runWithTimeout(getDocsFromServer(getServerQuery(uid)), REFRESH_TIMEOUT_MS);
        await updateStoredTrips(uid, () => docs.map((snapshot) => tripSchema.validateSync(snapshot.data())));
      } catch (error) {
        if (!isNetworkError(error)) core.crashReporter.recordError(error);
      }
    },
    async startTrip(tripId, title) {
      const uid = session.requireUid();
      const pendingStop = (await stopQueue.loadEntries(uid)).at(-1)?.write ?? null;
      const trip = await callFunction(START_TRIP, { tripId, title, pendingStop });
      await queryStore.updateValue(getTripFeedQuery(core, uid, tripId), (feed) => feed ?? EMPTY_TRIP_FEED);
      await updateStoredTrips(uid, (trips) =>
        applyTripWrites(upsertItem(trips, trip), [], pendingStop ? [pendingStop] : []),
      );
      return trip;
    },
    async editTrip(edit) {
      const uid = session.requireUid();
      await runSerially(async () => {
        const trip = (await loadTrips(uid)).find(({ id }) => id === edit.tripId);
        if (!trip) return;
        const revision = getNextRevision(Math.max(trip.titleRevision, trip.noSignalRevision), new Date());
        await editQueue.enqueueWrites(uid, [{ ...edit, revision }]);
      });
    },
    async stopTrip(tripId) {
      await stopQueue.enqueueWrites(session.requireUid(), [{ tripId, endedAt: new Date().toISOString() }]);
    },
    async rotateShareToken({ id: tripId, shareToken: previousToken }) {
      const uid = session.requireUid();
      const { shareToken } = await callFunction(ROTATE_SHARE_TOKEN, { tripId, previousToken });
      await updateStoredTrips(uid, (trips) =>
        trips.map((trip) => (trip.id === tripId ? { ...trip, shareToken } : trip)),
      );
    },
    async deleteTrip(tripId) {
      const uid = session.requireUid();
      await callFunction(DELETE_TRIP, { tripId });
      const unsentEntries = (await events.queue.loadEntries(uid)).filter(
        ({ write }) => write.event.tripId === tripId,
      );
      await Promise.all(unsentEntries.map(({ sequence }) => events.queue.discardEntry(sequence)));
      await updateStoredTrips(uid, (trips) => trips.filter(({ id }) => id !== tripId));
      await queryStore.saveValue(getTripFeedQuery(core, uid, tripId), null);
    },
  };
}
