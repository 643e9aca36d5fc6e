import { screen, waitFor } from '@testing-library/react-native';
import { getPlace } from '../../dev/seed/getPlace';
import { readCollection } from '../support/admin';
import {
  createEntryName,
  fillNewDraft,
  renderDraftForm,
  renderEditorMode,
  saveDraft,
  seedPlace,
} from '../support/editorActions';
import { layoutMaps, tapOutlineMap } from '../support/mapActions';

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

describe('publishing an incomplete place', () => {
  beforeEach(async () => {
    await renderEditorMode();
    await fillNewDraft(createEntryName());
    await pressControl('Publish');
  });

  test('names what is missing', async () => {
    expect(await screen.findByRole('button', { name: 'Add a description' })).toBeOnTheScreen();
  });

  test('leads from a problem to its section', async () => {
    await pressControl('Add at least one tip');

    expect(await screen.findByRole('button', { name: 'Add a tip' })).toBeOnTheScreen();
  });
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
