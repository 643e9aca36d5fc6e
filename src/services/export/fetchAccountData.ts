import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  where,
  type DocumentData,
  type Query,
} from 'firebase/firestore';
import type { Services } from '../createServices';
import { NetworkError } from '../errors';
import { runWithTimeout } from '../network/runWithTimeout';

/** Documents are exported as stored, without validation, so that no field is dropped. */
export interface AccountData {
  profile: DocumentData;
  listItems: DocumentData[];
  posts: DocumentData[];
  trips: DocumentData[];
  blockedUsers: DocumentData[];
}

/** Reads everything that the server holds for `uid`. Rejects unless every read succeeds. */
export async function fetchAccountData(services: Services, uid: string): Promise<AccountData> {
  const { catalog, connectivity, mediaStore, session } = services;
  const { auth, firestore } = services.firebase;
  connectivity.assertOnline();
  if (session.store.getState().authenticatedUid !== uid)
    throw new NetworkError('Firebase Auth has not restored the user');

  /** Adds the names and URLs that make a document readable outside the app. */
  function resolveReferences(data: DocumentData): DocumentData {
    const photoKeys: string[] | undefined = data.photoKey ? [data.photoKey] : data.photoKeys;
    return {
      ...data,
      placeName: catalog.store.getState().catalog.placesById.get(data.placeId)?.name,
      photoUrls: photoKeys?.map((key) => mediaStore.urlFor(key)),
      receivedAt: data.receivedAt?.toDate(),
    };
  }

  async function fetchDocuments(source: Query): Promise<DocumentData[]> {
    const { docs } = await runWithTimeout(getDocsFromServer(source));
    return docs.map((snapshot) => resolveReferences(snapshot.data()));
  }

  function fetchOwnDocuments(collectionName: string): Promise<DocumentData[]> {
    return fetchDocuments(query(collection(firestore, collectionName), where('userId', '==', uid)));
  }

  // The share token is left out, because it would let anyone who receives the file follow the trip.
  async function fetchTripEvents({ shareToken, ...trip }: DocumentData): Promise<DocumentData> {
    return { ...trip, events: await fetchDocuments(collection(firestore, 'trips', trip.id, 'events')) };
  }

  const [profile, listItems, blockedUsers, posts, trips] = await Promise.all([
    runWithTimeout(getDocFromServer(doc(firestore, 'users', uid))),
    fetchDocuments(collection(firestore, 'users', uid, 'listItems')),
    fetchDocuments(collection(firestore, 'users', uid, 'blockedUsers')),
    fetchOwnDocuments('posts'),
    fetchOwnDocuments('trips').then((ownTrips) => Promise.all(ownTrips.map(fetchTripEvents))),
  ]);
  return {
    profile: { ...profile.data(), email: auth.currentUser?.email },
    listItems,
    posts,
    trips,
    blockedUsers,
  };
}
