import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { doc, getDocFromServer } from 'firebase/firestore';
import { Platform } from 'react-native';
import { createLogin } from '../../dev/seed/createLogin';
import { getPlace } from '../../dev/seed/getPlace';
import { seedListItems } from '../../dev/seed/seedListItems';
import { admin, createTestUser } from '../support/admin';
import { createTestContext } from '../support/createTestContext';
import { createTestPhone } from '../support/createTestPhone';
import {
  createEntryName,
  fillNewDraft,
  openPlaceForm,
  renderEditorMode,
  saveDraft,
  seedPlace,
} from '../support/editorActions';
import {
  createActivityValues,
  createCatalogProject,
  createContent,
  updatePlace,
} from '../support/editorFixtures';
import { layoutMaps } from '../support/mapActions';
import { fillSpamReport, renderPlaceSignedIn, seedUniquePost } from '../support/postActions';
import { renderApp, restartApp } from '../support/renderApp';
import { enterSearchQuery, fillField, openPlace, openTab, pressControl } from '../support/userActions';
import { waitUntil } from '../support/waitUntil';

// A place shows its three newest posts, so no test that runs concurrently may post there.
const POSTED_PLACE_SLUG = Platform.select({ ios: 'cable-bay', android: 'castle-hill' });

async function reportPostAsNewUser(authorName) {
  const { phone } = await renderPlaceSignedIn(POSTED_PLACE_SLUG);
  await fillSpamReport(authorName);
  await pressControl('Send report');
  await screen.findByText(/^Thanks for telling us/);
  await phone.waitUntilSynced();
  screen.unmount();
}

/** Starts in the Location section of a draft. */
async function fillPublishingFields() {
  await pressControl('Region');
  await pressControl('Southland', 'radio');
  await pressControl('Basics');
  await fillField('Summary', 'A quiet cove');
  await fillField('Description', 'A sheltered cove that exists only in tests.');
  await pressControl('Tips');
  await pressControl('Add a tip');
  await fillField('Tip', 'Go at low tide.');
  await pressControl('Things to do');
  await pressControl('Add a thing to do');
  await fillField('Title', 'Count the limpets');
  await fillField('How long it takes', '1.5 hours');
}

async function renderListWithItem(fields) {
  const user = await createTestUser();
  await seedListItems(admin, user.uid, [{ slug: 'piha', ...fields }]);
  const phone = await renderApp({ user });
  await waitUntil(() =>
    expect(phone.services.catalog.store.getState().catalog.placesById.has(fields.placeId)).toBe(true),
  );
  await openTab('My List');
  await screen.findByText(fields.title);
  expect(screen.queryByText('No longer in the guide')).toBeNull();
}

test('hides a post that three users report, and shows it in the editor queue', async () => {
  const { post: otherPost } = await seedUniquePost(POSTED_PLACE_SLUG);
  const { author, post } = await seedUniquePost(POSTED_PLACE_SLUG);

  await reportPostAsNewUser(author.displayName);
  await reportPostAsNewUser(author.displayName);
  await reportPostAsNewUser(author.displayName);

  await renderApp();
  await openPlace(POSTED_PLACE_SLUG);
  await screen.findByText(otherPost.text);
  expect(screen.queryByText(post.text)).toBeNull();
  screen.unmount();

  await renderEditorMode();
  await pressControl(/^Reports waiting: [1-9]/);
  const card = within(await screen.findByLabelText(`Reported post by ${author.displayName}`));
  expect(card.getByText(post.text)).toBeOnTheScreen();
  expect(card.getByText('Spam or advertising × 3')).toBeOnTheScreen();
}, 180_000);

test('denies a traveller access to a saved draft', async () => {
  const name = createEntryName();
  const { firestore } = (await createTestPhone({ user: await createTestUser() })).services.firebase;
  await renderEditorMode();
  await fillNewDraft(name);

  const { id } = await saveDraft({ name });

  await expect(getDocFromServer(doc(firestore, 'places', id))).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test('lists a newly published place in a traveller’s search', async () => {
  const name = createEntryName();
  await renderEditorMode();
  await fillNewDraft(name);
  await saveDraft({ name });
  await fillPublishingFields();

  await pressControl('Publish');
  await screen.findByText(`${name} is published`);

  screen.unmount();
  await renderApp();
  await enterSearchQuery(name);
  expect(await screen.findByRole('link', { name: `${name}, Southland` })).toBeOnTheScreen();
});

test('removes an unpublished place from a traveller’s offline copy', async () => {
  const place = await seedPlace('published');
  const travellerPhone = await renderApp();
  const readOverlay = () => travellerPhone.device.fileStore.readText('catalog/overlay.json');
  await waitUntil(async () => expect(await readOverlay()).toContain(place.name));
  screen.unmount();
  await renderEditorMode();
  await openPlaceForm(place);

  await pressControl('Unpublish');
  await pressControl('Unpublish place');
  await screen.findByText(`${place.name} is unpublished`);

  await waitUntil(async () => expect(await readOverlay()).not.toContain(place.name));
  travellerPhone.setNetworkMode('offline');
  await restartApp(travellerPhone);
  await enterSearchQuery(place.name);
  expect(await screen.findByText('No places match')).toBeOnTheScreen();
});

test('shows a published change in a traveller’s running app', async () => {
  const place = await seedPlace('published');
  await renderApp();
  await enterSearchQuery(place.name);
  fireEvent.press(await screen.findByRole('link', { name: `${place.name}, Southland` }));

  await updatePlace(createTestContext(), place, { description: 'The track has reopened.' });

  expect(await screen.findByText('The track has reopened.')).toBeOnTheScreen();
});

test('keeps an unpublished place on a list, marked as no longer in the guide', async () => {
  const place = await seedPlace('published');
  await renderListWithItem({ id: place.id, placeId: place.id, title: place.name });

  await updatePlace(createTestContext(), place, {}, 'draft');

  await waitFor(() =>
    expect(screen.getByRole('link', { name: place.name })).toHaveTextContent(/No longer in the guide/),
  );
});

test('keeps a removed activity on a list, marked as no longer in the guide', async () => {
  const place = await seedPlace('published');
  const [{ id, title }] = place.activities;
  await renderListWithItem({ id, placeId: place.id, activityId: id, title });

  await updatePlace(createTestContext(), place, { activities: [createActivityValues('Watch the tide')] });

  await waitFor(() =>
    expect(screen.getByRole('link', { name: title })).toHaveTextContent(/No longer in the guide/),
  );
});

test('removes an unpublished park from both sides of the parks counter', async () => {
  const parks = ['fiordland-national-park', 'tongariro-national-park', 'paparoa-national-park'].map(getPlace);
  const { context, firestore, projectId } = await createCatalogProject(createContent(...parks));
  const user = await createLogin({ auth: admin.auth, firestore });
  await seedListItems(
    context,
    user.uid,
    parks.slice(0, 2).map(({ slug }) => ({ slug, doneAt: '2027-01-04T00:00:00.000Z' })),
  );
  await renderApp({ user, projectId });
  await openTab('My List');
  await screen.findByLabelText('Parks Visited: 2 of 3');

  await updatePlace(context, parks[0], {}, 'draft');

  expect(await screen.findByLabelText('Parks Visited: 1 of 2')).toBeOnTheScreen();
});

test('removes an unpublished place from the map', async () => {
  const places = ['piha', 'akaroa'].map(getPlace);
  const { context, projectId } = await createCatalogProject(createContent(...places));
  await renderApp({ projectId });
  await openTab('Map');
  await layoutMaps();
  await screen.findByText('2 places');
  await screen.findByRole('button', { name: 'Piha' });

  await updatePlace(context, places[0], {}, 'draft');

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Piha' })).toBeNull());
  expect(screen.getByRole('button', { name: 'Akaroa' })).toBeOnTheScreen();
});
