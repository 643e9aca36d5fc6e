import { CATALOG_MANIFEST_PATH, placeDocumentSchema } from '@fantail/domain';
import type { Firestore } from 'firebase-admin/firestore';
import type { SummaryPlace, TripSummary } from './tripSummary';

async function readSummaryPlace(firestore: Firestore, id: string): Promise<SummaryPlace> {
  const snapshot = await firestore.doc(`places/${id}`).get();
  if (snapshot.get('status') !== 'published') return { id, updatedAt: null, fields: null };
  const place = placeDocumentSchema.validateSync(snapshot.data());
  const { name, region, summary, lat, lng, isNationalPark, updatedAt } = place;
  const illustrationId =
    place.illustrationId ??
    `category-${(await firestore.doc(`categories/${place.categoryId}`).get()).get('slug')}`;
  return { id, updatedAt, fields: { id, name, region, summary, lat, lng, isNationalPark, illustrationId } };
}

/** Returns a value that changes with the manifest. The field mask omits the manifest's large `places` field. */
export async function readManifestVersion(firestore: Firestore): Promise<string | null> {
  const [manifest] = await firestore.getAll(firestore.doc(CATALOG_MANIFEST_PATH), {
    fieldMask: ['categories'],
  });
  return manifest?.updateTime?.valueOf() ?? null;
}

async function selectUnchangedPlaces(firestore: Firestore, places: SummaryPlace[]): Promise<SummaryPlace[]> {
  const updatedAtById = (await firestore.doc(CATALOG_MANIFEST_PATH).get()).get('places') ?? {};
  return places.filter(({ id, updatedAt }) => updatedAt === (updatedAtById[id] ?? null));
}

/** Returns `summary` with the current place of each visit. It reads only the places that are new or changed. */
export async function refreshSummaryPlaces(
  firestore: Firestore,
  summary: TripSummary,
  manifestVersion: string | null,
): Promise<TripSummary> {
  const unchangedPlaces =
    manifestVersion === summary.manifestVersion
      ? summary.places
      : await selectUnchangedPlaces(firestore, summary.places);
  const placesById = new Map(unchangedPlaces.map((place) => [place.id, place]));
  const placeIds = [...new Set(summary.visits.map(({ placeId }) => placeId))];
  const places = await Promise.all(
    placeIds.map((id) => placesById.get(id) ?? readSummaryPlace(firestore, id)),
  );
  return { ...summary, manifestVersion, places };
}
