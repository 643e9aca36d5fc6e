import { screen, waitFor } from '@testing-library/react-native';
import { getPlace } from '../../dev/seed/getPlace';
import { savePlace } from '../../functions/src/editor/savePlace';
import { NetworkError } from '../../src/services/errors';
import { readCollection } from '../support/admin';
import { createTestContext } from '../support/createTestContext';
import {
  createEntryName,
  fillNewDraft,
  openEditorMode,
  renderDraftForm,
  renderEditorMode,
  saveDraft,
  seedPlace,
} from '../support/editorActions';
import { EDITOR_UID, updatePlace } from '../support/editorFixtures';
import { layoutMaps, tapOutlineMap } from '../support/mapActions';
import { restartApp } from '../support/renderApp';

import { fillField, pressControl } from '../support/userActions';

async function addCreditedPhoto(author) {
  await pressControl('Gallery');
  await fillField('Photographer', author);
  await fillField('Licence', 'CC BY 4.0');
}

test('filters the places by status', async () => {
  const { name } = await seedPlace('draft');
  await renderEditorMode();
  await pressControl(/^Draft places: [1-9]/);
  await fillField('Search places', name.toUpperCase());
  await screen.findByText(name);

  await pressControl('Published', 'tab');

  expect(await screen.findByText('No places match')).toBeOnTheScreen();
});

test('names what is missing when publishing, and leads to its section', async () => {
  await renderEditorMode();
  await fillNewDraft(createEntryName());

  await pressControl('Publish');

  expect(await screen.findByRole('button', { name: 'Add a description' })).toBeOnTheScreen();
  await pressControl('Add at least one tip');
  expect(await screen.findByRole('button', { name: 'Add a tip' })).toBeOnTheScreen();
});

test('saves the fields of several sections', async () => {
  const { place } = await renderDraftForm();

  await fillField('Other names', ' Te Whanga , Limpet Bay,');
  await pressControl('Featured', 'checkbox');
  await pressControl('Location');
  await pressControl('Inside a national park');
  await pressControl('Fiordland National Park', 'radio');
  await pressControl('Visiting');
  await pressControl('March', 'checkbox');
  await fillField('Time to allow', '1 hr 15');
  await pressControl('Photos');
  await pressControl('Change illustration');
  await pressControl('akaroa');

  expect(await saveDraft(place)).toMatchObject({
    alternateNames: ['Te Whanga', 'Limpet Bay'],
    isFeatured: true,
    parentParkId: getPlace('fiordland-national-park').id,
    recommendedMonths: [3],
    visitDurationMinutes: 75,
    illustrationId: 'akaroa',
  });
});

test('keeps an activity’s id when another is moved above it', async () => {
  const { place } = await renderDraftForm();
  await pressControl('Things to do');
  await pressControl('Add a thing to do');
  await fillField('Title', 'Watch the tide');
  await fillField('How long it takes', '20');

  await pressControl('Move thing to do 2 up');

  expect((await saveDraft(place)).activities).toMatchObject([
    { title: 'Watch the tide' },
    place.activities[0],
  ]);
});

test('replaces an article', async () => {
  const { place } = await renderDraftForm();
  await pressControl('Articles');
  await pressControl('Article 1');
  await pressControl('Remove article 1');
  await pressControl('Remove it');
  await waitFor(() => expect(screen.queryByLabelText('Article 1')).toBeNull());

  await pressControl('Add an article');
  await fillField('Title', 'Limpets');
  await fillField('Link', 'https://example.com/limpets');
  await fillField('Publisher', 'Example');
  await saveDraft(place);

  expect(await readCollection(`places/${place.id}/articles`)).toMatchObject([{ title: 'Limpets' }]);
});

test('uploads credited photos in the chosen order', async () => {
  const { place } = await renderDraftForm();
  await pressControl('Photos');
  await addCreditedPhoto('Ana');
  await pressControl('Photo 1');
  await addCreditedPhoto('Bo');

  await pressControl('Move photo 2 up');

  const { photoCredits, photoUrls } = await saveDraft(place);
  expect(photoCredits).toMatchObject([{ author: 'Bo' }, { author: 'Ana' }]);
  expect((await fetch(photoUrls[0])).status).toBe(200);
});

test('previews unsaved text as a traveller sees it', async () => {
  await renderDraftForm();
  await fillField('Description', 'Not saved yet.');

  await pressControl('Preview');

  expect(await screen.findByText('Not saved yet.')).toBeOnTheScreen();
});

describe('coordinates', () => {
  test('refuses swapped coordinates with the cause', async () => {
    await renderDraftForm();
    await pressControl('Location');
    await fillField('Coordinates', '167.92, -44.67');

    await pressControl('Save draft');

    expect(
      await screen.findByRole('button', { name: /^Latitude and longitude look swapped/ }),
    ).toBeOnTheScreen();
  });

  test('takes the current position, also on the Chatham Islands', async () => {
    const { phone, place } = await renderDraftForm();
    phone.device.location.setState({ position: { lat: -43.95, lng: -176.56, accuracyM: 5 } });
    await pressControl('Location');

    await pressControl('I’m here at the place');

    await screen.findByDisplayValue('-43.95000, -176.56000');
    expect(await saveDraft(place)).toMatchObject({ lat: -43.95, lng: -176.56 });
  });

  test('takes a point that is tapped on the map', async () => {
    const { place } = await renderDraftForm();
    await pressControl('Location');
    await pressControl('Use map for the place');
    await layoutMaps();

    await tapOutlineMap({ x: 350, y: 380 });
    await pressControl('Use this point');

    expect((await saveDraft(place)).lng).toBeGreaterThan(167.92);
  });
});

describe('unsaved changes', () => {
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

  test('keeps the form after a failed save, and saves on retry', async () => {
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

  test('refuses to save over a newer version, and merges both changes on reload', async () => {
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
});
