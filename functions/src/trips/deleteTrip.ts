import type { DocumentReference } from 'firebase-admin/firestore';
import { requireUser } from '../common/authorization';
import type { CallRequest } from '../common/createCallable';
import type { FunctionContext } from '../common/FunctionContext';
import { processQueryPages } from '../common/processQueryPages';
import { deleteEventPhoto } from './eventPhotos';
import { parseOwnedTrip } from './parseOwnedTrip';
import { getTripReference } from './tripReferences';

/** Invalidates the link first and deletes the trip document last, so an interrupted deletion can be repeated. */
export async function deleteTripData(
  context: FunctionContext,
  tripReference: DocumentReference,
): Promise<void> {
  const { firestore } = context;
  await firestore.runTransaction(async (transaction) => {
    if (!(await transaction.get(tripReference)).get('active')) return;
    transaction.update(tripReference, { active: false, endedAt: context.getNow().toISOString() });
  });
  await processQueryPages(tripReference.collection('events').where('photoKey', '>', ''), (events) =>
    Promise.all(events.map((event) => deleteEventPhoto(context, event.ref.path, event.get('photoKey')))),
  );
  await firestore.recursiveDelete(tripReference.collection('events'));
  await firestore.recursiveDelete(tripReference);
}

export async function deleteTrip(
  context: FunctionContext,
  { data, caller }: CallRequest<{ tripId: string }>,
): Promise<object> {
  const uid = await requireUser(context, caller);
  const reference = getTripReference(context.firestore, data.tripId);
  if (parseOwnedTrip(await reference.get(), uid)) await deleteTripData(context, reference);
  return {};
}
