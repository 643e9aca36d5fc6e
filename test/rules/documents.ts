import { createCheckOffWrite, createListItem, createPlaceTarget } from '@fantail/domain';
import { serverTimestamp } from 'firebase/firestore';

export const PLACE_ID = '11111111-1111-4111-8111-111111111111';
export const TRIP_ID = '22222222-2222-4222-8222-222222222222';

const CREATION_TIME = new Date('2027-01-09T00:00:00.000Z');
const newItem = createListItem(createPlaceTarget({ id: PLACE_ID, name: 'Piha' }), 'owner', 0, CREATION_TIME);

export const USER = {
  id: 'owner',
  displayName: 'Aroha',
  avatarUrl: null,
  role: 'traveller',
  isSuspended: true,
};
export const BLOCKED_USER = { id: 'blocked', displayName: 'Ben', createdAt: CREATION_TIME.toISOString() };
export const LIST_ITEM = {
  ...newItem,
  removalRevision: 5,
  stateRevision: 5,
  positionRevision: 5,
  noteRevision: 5,
};
export const TRIP = { id: TRIP_ID, userId: 'owner', active: true, shareToken: 'token' };
export const TRIP_EVENT = { ...createCheckOffWrite(newItem, TRIP_ID, CREATION_TIME).tripEvent, revision: 5 };
/** The field that a client adds to each write of an event. */
export const EVENT_WRITE_FIELDS = { receivedAt: serverTimestamp() };
