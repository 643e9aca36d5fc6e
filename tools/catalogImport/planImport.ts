import { dateTimeField, type CatalogContent, type Category, type Place } from '@fantail/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { getNextUpdatedAt, readPlace, type PlaceChange } from '../../functions/src/editor/catalogDocuments';
import {
  createImportRecord,
  getImportOutcome,
  getImportRecords,
  getPhotoFields,
  hashValue,
  importRecordSchema,
  type ImportOutcome,
  type ImportRecord,
} from './importRecords';

export interface ImportResult {
  name: string;
  outcome: ImportOutcome;
}

interface ImportPlan {
  results: ImportResult[];
  places: PlaceChange[];
  categories: Category[];
  recordsById: Map<string, ImportRecord>;
}

interface ProjectState {
  updatedAtById: Map<string, string>;
  recordsById: Map<string, ImportRecord>;
}

async function readProjectState(firestore: Firestore, transaction: Transaction): Promise<ProjectState> {
  const categories = await transaction.get(firestore.collection('categories').select('updatedAt'));
  const places = await transaction.get(firestore.collection('places').select('updatedAt'));
  const records = await transaction.get(getImportRecords(firestore));
  const entries = [...categories.docs, ...places.docs];
  return {
    updatedAtById: new Map(
      entries.map((entry) => [entry.id, dateTimeField.validateSync(entry.get('updatedAt'))]),
    ),
    recordsById: new Map(
      records.docs.map((record) => [record.id, importRecordSchema.validateSync(record.data())]),
    ),
  };
}

/** Keeps the content's `updatedAt`, unless apps would then not detect that the stored entry has changed. */
function getImportedUpdatedAt({ updatedAt }: Place | Category, storedUpdatedAt = ''): string {
  return updatedAt > storedUpdatedAt
    ? updatedAt
    : getNextUpdatedAt({ updatedAt: storedUpdatedAt }, new Date());
}

function requiresWrite(outcome: ImportOutcome): boolean {
  return outcome === 'created' || outcome === 'updated';
}

/** Compares `content` with the project and returns the documents to write. */
export async function planImport(
  firestore: Firestore,
  transaction: Transaction,
  content: CatalogContent,
): Promise<ImportPlan> {
  const { updatedAtById, recordsById } = await readProjectState(firestore, transaction);
  const plan: ImportPlan = { results: [], places: [], categories: [], recordsById: new Map() };

  function getOutcome(entry: Place | Category): ImportOutcome {
    const outcome = getImportOutcome(entry, updatedAtById.get(entry.id), recordsById.get(entry.id));
    if (!requiresWrite(outcome) || !('categoryId' in entry)) return outcome;
    const hasCategory = updatedAtById.has(entry.categoryId) || plan.recordsById.has(entry.categoryId);
    return hasCategory ? outcome : 'categoryDeleted';
  }

  /** Adds the outcome to the plan. Returns the `updatedAt` to write, or null when the entry is not written. */
  function planEntry(entry: Place | Category): string | null {
    const outcome = getOutcome(entry);
    plan.results.push({ name: entry.name, outcome });
    if (!requiresWrite(outcome)) return null;

    const updatedAt = getImportedUpdatedAt(entry, updatedAtById.get(entry.id));
    plan.recordsById.set(entry.id, createImportRecord(entry, updatedAt));
    return updatedAt;
  }

  for (const category of content.categories) {
    const updatedAt = planEntry(category);
    if (updatedAt) plan.categories.push({ ...category, updatedAt });
  }
  for (const place of content.places) {
    const updatedAt = planEntry(place);
    if (!updatedAt) continue;
    const previousPlace = updatedAtById.has(place.id)
      ? await readPlace(firestore, transaction, place.id)
      : null;
    // The stored photos can be copies in the media bucket. They stay while the content names the same photos.
    const hasSamePhotos = recordsById.get(place.id)?.photoHash === hashValue(getPhotoFields(place));
    const photoFields = getPhotoFields(previousPlace && hasSamePhotos ? previousPlace : place);
    plan.places.push({ place: { ...place, ...photoFields, updatedAt }, previousPlace });
  }
  return plan;
}
