import { createPlaceEdit } from '@fantail/domain';
import { randomUUID } from 'node:crypto';
import { BUNDLED_CONTENT } from '../../content';
import { createLogin } from '../../dev/seed/createLogin';
import { getPlace } from '../../dev/seed/getPlace';
import { seedTrip } from '../../dev/seed/seedTrip';
import { setAvatar } from '../../functions/src/accounts/setAvatar';
import { savePlace } from '../../functions/src/editor/savePlace';
import { removeUnattachedUploads } from '../../functions/src/media/removeUnattachedUploads';
import { syncEventPhoto } from '../../functions/src/trips/eventPhotos';
import { importCatalog } from '../../tools/catalogImport/importCatalog';
import { callCreatePost } from '../support/postCalls';
import { createTestUpload } from '../support/uploads';
import { createIsolatedContext, offsetClock } from './testContexts';

const MINUTES_PER_YEAR = 365 * 24 * 60;

const context = createIsolatedContext();
const { firestore } = context;
const place = getPlace('piha');

beforeAll(() => importCatalog(firestore, { ...BUNDLED_CONTENT, places: [place] }));

async function attachToPost(uid: string, key: string) {
  await callCreatePost(uid, { placeId: place.id, photoKeys: [key] }, context);
}

async function attachToTripEvent(uid: string, key: string) {
  const event = { id: randomUUID(), text: 'Made it', photoKey: key };
  const trip = await seedTrip(context, uid, { events: [event] });
  await syncEventPhoto(context, firestore.doc(`trips/${trip.id}/events/${event.id}`), { key, ownerId: uid });
}

async function attachToProfile(uid: string, key: string) {
  await setAvatar(context, { data: { photoKey: key, revision: 1 }, caller: { uid, role: null } });
}

async function attachToPlace(uid: string, key: string) {
  const edit = createPlaceEdit(place.id, place, randomUUID());
  const credit = { author: 'Mere', licenseName: 'CC0', licenseUrl: '', sourceUrl: '' };
  const photos = [{ ...credit, url: null, upload: { key, path: 'photo.jpg' } }];
  await savePlace(context, { ...edit, values: { ...edit.values, photos } }, uid);
}

test.each([
  ['post', attachToPost],
  ['trip update', attachToTripEvent],
  ['profile', attachToProfile],
  ['place', attachToPlace],
])('the scheduled removal keeps the photo of a %s', async (_kind, attachUpload) => {
  const { uid } = await createLogin(context);
  const usedKey = await createTestUpload(context, uid);
  const unusedKey = await createTestUpload(context, uid);
  await attachUpload(uid, usedKey);

  await removeUnattachedUploads(offsetClock(context, MINUTES_PER_YEAR));

  expect(await Promise.all([usedKey, unusedKey].map(context.mediaBucket.hasObject))).toEqual([true, false]);
});
