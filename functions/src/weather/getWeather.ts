import {
  coordinatesSchema,
  getAccessPoint,
  isWeatherFresh,
  placeDocumentSchema,
  weatherSnapshotSchema,
  type NamedCoordinates,
  type WeatherResponse,
  type WeatherSnapshot,
} from '@fantail/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { warn as logWarning } from 'firebase-functions/logger';
import { HttpsError } from 'firebase-functions/v2/https';
import type { CallRequest } from '../common/createCallable';
import type { FunctionContext } from '../common/FunctionContext';

const placeLocationSchema = placeDocumentSchema.pick(['name', 'lat', 'lng', 'accessPoint']);

/** A `weatherCache/{placeId}` document: the last snapshot and the coordinates that it was fetched for. */
const cacheEntrySchema = coordinatesSchema.shape({ snapshot: weatherSnapshotSchema });

/** Returns null when the entry is absent or invalid, or an editor has since moved the place. */
function parseCachedSnapshot(document: DocumentSnapshot, location: NamedCoordinates): WeatherSnapshot | null {
  const entry = document.data();
  if (!cacheEntrySchema.isValidSync(entry)) return null;
  return entry.lat === location.lat && entry.lng === location.lng ? entry.snapshot : null;
}

function createResponse(snapshot: WeatherSnapshot, now: Date): WeatherResponse {
  return { ...snapshot, ageMs: Math.max(0, now.getTime() - Date.parse(snapshot.fetchedAt)) };
}

/** Needs no account. When the provider fails, it returns the expired snapshot with its true age. */
export async function getWeather(
  { firestore, weatherProvider, getNow }: FunctionContext,
  { data: { placeId } }: CallRequest<{ placeId: string }>,
): Promise<WeatherResponse> {
  const [placeDocument, cacheDocument] = await Promise.all([
    firestore.doc(`places/${placeId}`).get(),
    firestore.doc(`weatherCache/${placeId}`).get(),
  ]);
  if (placeDocument.get('status') !== 'published')
    throw new HttpsError('not-found', 'This place isn’t in the guide');

  const location = getAccessPoint(placeLocationSchema.validateSync(placeDocument.data()));
  const cachedSnapshot = parseCachedSnapshot(cacheDocument, location);
  const requestTime = getNow();
  if (cachedSnapshot && isWeatherFresh(cachedSnapshot, requestTime))
    return createResponse(cachedSnapshot, requestTime);

  const { lat, lng, name: locationName } = location;
  try {
    const reading = await weatherProvider.fetchWeather({ lat, lng });
    const snapshot = { ...reading, placeId, locationName, fetchedAt: requestTime.toISOString() };
    await cacheDocument.ref.set({ lat, lng, snapshot });
    return createResponse(snapshot, getNow());
  } catch (error) {
    logWarning(`Weather refresh failed for placeId ${placeId}`, error);
    if (!cachedSnapshot) throw new HttpsError('unavailable', 'Weather unavailable');
    return createResponse(cachedSnapshot, getNow());
  }
}
