import {
  DELETE_TRIP,
  GET_SHARED_TRIP,
  ROTATE_SHARE_TOKEN,
  START_TRIP,
  STOP_TRIP,
  UPDATE_TRIP,
} from '@fantail/domain';
import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import { createCallable } from '../common/createCallable';
import type { ContextGetter } from '../common/FunctionContext';
import { deleteTrip } from './deleteTrip';
import { readSharedTrip } from './readSharedTrip';
import { rotateShareToken } from './rotateShareToken';
import { startTrip } from './startTrip';
import { stopTrip } from './stopTrip';
import { syncEventPhotos } from './syncEventPhotos';
import { updateTrip } from './updateTrip';

export function createTripFunctions(getContext: ContextGetter): Record<string, unknown> {
  return {
    [START_TRIP.name]: createCallable(getContext, START_TRIP, startTrip),
    [UPDATE_TRIP.name]: createCallable(getContext, UPDATE_TRIP, updateTrip),
    [STOP_TRIP.name]: createCallable(getContext, STOP_TRIP, stopTrip),
    [ROTATE_SHARE_TOKEN.name]: createCallable(getContext, ROTATE_SHARE_TOKEN, rotateShareToken),
    [DELETE_TRIP.name]: createCallable(getContext, DELETE_TRIP, deleteTrip),
    [GET_SHARED_TRIP.name]: createCallable(getContext, GET_SHARED_TRIP, async (context, { data }) => ({
      trip: await readSharedTrip(context, data),
    })),
    syncEventPhotos: onDocumentWritten(
      { document: 'trips/{tripId}/events/{eventId}', retry: true },
      ({ data: change, params }) => change && syncEventPhotos(getContext(), params.tripId, change),
    ),
  };
}
