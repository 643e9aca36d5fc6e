import { warn as logWarning } from 'firebase-functions/logger';
import type { FunctionContext } from '../../common/FunctionContext';
import { getSummaryReference } from '../tripReferences';
import { applyNewEvents } from './applyNewEvents';
import { readManifestVersion, refreshSummaryPlaces } from './summaryPlaces';
import { parseTripSummary, serializeTripSummary, type TripSummary } from './tripSummary';

/**
 * Returns the current summary, and stores it for the next request. Each stored summary is consistent with its own
 * cursor and manifest version, so concurrent requests need no transaction and a failed write only costs reads.
 */
export async function refreshTripSummary(context: FunctionContext, tripId: string): Promise<TripSummary> {
  const { firestore } = context;
  const reference = getSummaryReference(firestore, tripId);
  const [snapshot, manifestVersion] = await Promise.all([reference.get(), readManifestVersion(firestore)]);
  const storedSummary = parseTripSummary(snapshot);
  const summaryWithEvents = await applyNewEvents(context, tripId, storedSummary);
  const summary = await refreshSummaryPlaces(firestore, summaryWithEvents, manifestVersion);

  if (
    summary.cursorTimeMs > storedSummary.cursorTimeMs ||
    manifestVersion !== storedSummary.manifestVersion
  ) {
    // Unlike set, update cannot recreate the summary of a trip that has just been deleted.
    await reference
      .update(serializeTripSummary(summary))
      .catch((error: unknown) => logWarning(`The summary of trip ${tripId} was not stored`, error));
  }
  return summary;
}
