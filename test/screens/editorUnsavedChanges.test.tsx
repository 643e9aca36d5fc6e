import { screen } from '@testing-library/react-native';
import { savePlace } from '../../functions/src/editor/savePlace';
import { NetworkError } from '../../src/services/errors';
import { createTestContext } from '../support/createTestContext';
import {
  createEntryName,
  fillNewDraft,
  openEditorMode,
  renderDraftForm,
  renderEditorMode,
  saveDraft,
} from '../support/editorActions';
import { EDITOR_UID, updatePlace } from '../support/editorFixtures';
import { restartApp } from '../support/renderApp';
import { fillField, pressControl } from '../support/userActions';

test('restores an unfinished form with its photo after the app is killed', async () => {
  const name = createEntryName();
  const phone = await renderEditorMode();
  await fillNewDraft(name);
  await pressControl('Photos');
  await pressControl('Gallery');
  await fillField('Photographer', 'Ana');

  await restartApp(phone);
  await openEditorMode();
  await pressControl(name, 'link');
  await pressControl('Photos');
  await pressControl('Photo 1');
  await fillField('Licence', 'CC0');

  expect(await saveDraft({ name })).toMatchObject({ lat: -44.67, photoCredits: [{ author: 'Ana' }] });
});

test('saves the same changes on a retry after a failed save', async () => {
  const { phone, place } = await renderDraftForm();
  await fillField('Summary', 'Written without signal');
  phone.setNetworkMode('offline');

  await pressControl('Save draft');
  await screen.findByText(/^Not saved\. Can’t reach Fantail/);
  phone.setNetworkMode('online');

  expect((await saveDraft(place)).summary).toBe('Written without signal');
});

test('saves a further change after a save whose response was lost', async () => {
  const { phone, place } = await renderDraftForm();
  jest.spyOn(phone.services.editor, 'savePlace').mockImplementationOnce(async (edit) => {
    await savePlace(createTestContext(), edit, EDITOR_UID);
    throw new NetworkError('The response was lost');
  });
  await fillField('Summary', 'First');
  await pressControl('Save draft');
  await screen.findByText(/^Not saved\. Can’t reach Fantail/);

  await fillField('Summary', 'Second');

  expect((await saveDraft(place)).summary).toBe('Second');
});

test('merges another editor’s change after a save that conflicts with it', async () => {
  const { place } = await renderDraftForm();
  await fillField('Summary', 'Mine');
  await updatePlace(createTestContext(), place, { description: 'Theirs' });

  await pressControl('Save draft');
  await pressControl('Load the latest version');

  await screen.findByDisplayValue('Theirs');
  expect(await saveDraft(place)).toMatchObject({ summary: 'Mine', description: 'Theirs' });
});

test('asks before a reload replaces a field that both editors changed', async () => {
  const { place } = await renderDraftForm();
  await fillField('Summary', 'Mine');
  await updatePlace(createTestContext(), place, { summary: 'Theirs' });

  await pressControl('Save draft');
  await pressControl('Load the latest version');

  expect(await screen.findByText(/^You both changed: Summary\./)).toBeOnTheScreen();
});

test('opens the saved version after the changes are discarded', async () => {
  const { place } = await renderDraftForm();
  await fillField('Summary', 'A mistake');

  await pressControl('Place options');
  await pressControl('Discard changes');
  await pressControl('Discard');
  await pressControl(`${place.name}, draft`, 'link');

  expect(await screen.findByDisplayValue('A quiet cove')).toBeOnTheScreen();
});
