import { randomUUID } from 'node:crypto';
import {
  createPlaceEdit,
  EMPTY_PLACE_FORM,
  type CatalogContent,
  type Place,
  type PlaceFormValues,
} from '@fantail/domain';
import { BUNDLED_CONTENT } from '../../content';
import { getEmulatorAdmin } from '../../dev/seed/emulatorAdmin';
import { getPlace } from '../../dev/seed/getPlace';
import type { FunctionContext } from '../../functions/src/common/FunctionContext';
import { savePlace } from '../../functions/src/editor/savePlace';
import { importCatalog } from '../../tools/catalogImport/importCatalog';
import { createIsolatedProjectId } from './admin';
import { createTestContext } from './createTestContext';

export const EDITOR_UID = 'test-editor';

/** Returns values that pass the rules for publishing. */
function createPlaceValues(fields: Partial<PlaceFormValues> = {}): PlaceFormValues {
  return {
    ...EMPTY_PLACE_FORM,
    name: `Test Cove ${randomUUID().slice(0, 8)}`,
    categoryId: getPlace('piha').categoryId,
    summary: 'A quiet cove',
    description: 'A sheltered cove that exists only in tests.',
    coordinates: '-44.67, 167.92',
    region: 'Southland',
    tips: [{ id: randomUUID(), text: 'Go at low tide.' }],
    activities: [createActivityValues('Count the limpets')],
    articles: [{ id: randomUUID(), title: 'Tides', url: 'https://example.com/tides', source: 'Example' }],
    ...fields,
  };
}

export function createActivityValues(title: string): PlaceFormValues['activities'][number] {
  return {
    id: randomUUID(),
    title,
    description: '',
    type: 'wildlife',
    duration: '30',
    durationLabel: '',
    difficulty: null,
    url: '',
  };
}

export function createNewPlaceRequest(status: Place['status'], fields?: Partial<PlaceFormValues>) {
  return { ...createPlaceEdit(randomUUID(), null, randomUUID()), status, values: createPlaceValues(fields) };
}

/** Saves `changes` from a form that was opened on `place`. */
export async function updatePlace(
  context: FunctionContext,
  place: Place,
  changes: Partial<PlaceFormValues>,
  status = place.status,
) {
  const edit = createPlaceEdit(place.id, place, randomUUID());
  return (await savePlace(context, { ...edit, status, values: { ...edit.values, ...changes } }, EDITOR_UID))
    .place;
}

export function createContent(...places: Place[]): CatalogContent {
  return { categories: BUNDLED_CONTENT.categories, places };
}

/** Returns an isolated project. It is empty when `content` is null. */
export async function createCatalogProject(content: CatalogContent | null = createContent(getPlace('piha'))) {
  const projectId = createIsolatedProjectId();
  const { firestore } = getEmulatorAdmin(projectId);
  if (content) await importCatalog(firestore, content);
  return {
    projectId,
    firestore,
    context: createTestContext({ firestore }),
    readDocument: async (path: string) => (await firestore.doc(path).get()).data(),
    readCollection: async (path: string) =>
      (await firestore.collection(path).get()).docs.map((snapshot) => snapshot.data()),
  };
}
