import { screen } from '@testing-library/react-native';
import { FieldValue } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import type { Place, PlaceFormValues } from '@fantail/domain';
import { savePlace } from '../../functions/src/editor/savePlace';
import { admin, createTestUser } from './admin';
import { createTestContext } from './createTestContext';
import { createNewPlaceRequest, EDITOR_UID } from './editorFixtures';
import { renderApp } from './renderApp';
import { fillField, openTab, pressControl } from './userActions';

const entryNames: string[] = [];

async function findEntries(collectionName: string, name: string) {
  return (await admin.firestore.collection(collectionName).where('name', '==', name).get()).docs;
}

afterEach(async () => {
  for (const name of entryNames.splice(0)) {
    for (const { ref } of [
      ...(await findEntries('places', name)),
      ...(await findEntries('categories', name)),
    ]) {
      await admin.firestore.doc('catalog/manifest').update(`${ref.parent.id}.${ref.id}`, FieldValue.delete());
      await admin.firestore.recursiveDelete(ref);
    }
  }
});

/** Returns a unique name. A place or category with that name leaves the shared project after the test. */
export function createEntryName() {
  const name = `Test Cove ${randomUUID().slice(0, 8)}`;
  entryNames.push(name);
  return name;
}

export async function readEntry(collectionName: 'places' | 'categories', name: string) {
  return (await findEntries(collectionName, name))[0]?.data();
}

export async function seedPlace(status: Place['status'], fields?: Partial<PlaceFormValues>) {
  const request = createNewPlaceRequest(status, { name: createEntryName(), ...fields });
  return (await savePlace(createTestContext(), request, EDITOR_UID)).place;
}

export async function openEditorMode() {
  await openTab('Profile');
  await pressControl('Editor mode');
}

export async function renderEditorMode() {
  const phone = await renderApp({ user: await createTestUser({ role: 'editor' }) });
  await openEditorMode();
  await screen.findByLabelText(/^Draft places: \d/);
  return phone;
}

/** Starts on the editor overview. */
export async function openPlaceForm({ name, status }: Pick<Place, 'name' | 'status'>) {
  await pressControl('Places');
  await fillField('Search places', name);
  await pressControl(`${name}, ${status}`, 'link');
}

/** Starts on the editor overview, fills the fields that a draft requires, and ends in the Location section. */
export async function fillNewDraft(name: string) {
  await pressControl('New place');
  await fillField('Name', name);
  await pressControl('Category');
  await pressControl('Beaches', 'radio');
  await pressControl('Location');
  await fillField('Coordinates', '44.67° S, 167.92° E');
}

export async function renderDraftForm() {
  const place = await seedPlace('draft');
  const phone = await renderEditorMode();
  await openPlaceForm(place);
  return { phone, place };
}

export async function saveDraft({ name }: Pick<Place, 'name'>) {
  await pressControl('Save draft');
  await screen.findByText('Draft saved');
  return readEntry('places', name);
}
