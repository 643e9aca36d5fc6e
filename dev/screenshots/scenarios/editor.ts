import { randomUUID } from 'node:crypto';
import type { Post, ReportReason } from '@fantail/domain';
import { getPlace } from '../../seed/getPlace';
import { seedPost } from '../../seed/seedPost';
import { storeSamplePhoto } from '../../seed/storeSamplePhoto';
import type { PreviewDriver } from '../createPreviewDriver';
import { pickGalleryPhotos, serveCatalogPhotos } from '../deviceActions';
import type { ScenariosByName } from '../Scenario';

const RANGER = { id: 'sample-tama', displayName: 'Tama Whitiora-Fitzgerald of Ōtautahi', avatarUrl: null };

/** Replaces a callable's response, so that the screenshot does not depend on other data in the emulators. */
function stubCallable({ page }: PreviewDriver, name: string, json: object): Promise<unknown> {
  return page.route(`**/${name}`, (route) =>
    route.fulfill({ json, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
}

async function openEditorMode(driver: PreviewDriver): Promise<string> {
  await driver.openApp('/profile');
  await serveCatalogPhotos(driver);
  const { uid } = await driver.signIn({ displayName: 'Mere', role: 'editor' });
  await driver.pressControl('Editor mode');
  return uid;
}

async function createReportedPost(
  driver: PreviewDriver,
  displayName: string,
  reasons: ReportReason[],
  fields: Partial<Post>,
): Promise<object> {
  const placeId = getPlace('cathedral-cove').id;
  const post = await seedPost(
    driver.admin,
    { uid: randomUUID(), displayName },
    { placeId, status: 'hidden', reportCount: reasons.length, ...fields },
  );
  await driver.admin.firestore.doc(`posts/${post.id}`).delete();
  return { post, reasons };
}

export const SCENARIOS: ScenariosByName = {
  async places(driver) {
    await stubCallable(driver, 'listDraftPlaces', { result: { places: [] } });
    await stubCallable(driver, 'savePlace', {
      error: { status: 'ABORTED', message: 'Another editor has changed this since you opened it.' },
    });
    await openEditorMode(driver);
    await driver.captureAfterPress('Draft places: 0', 'editor-no-drafts');
    await driver.pressControl('All', 'tab');
    await driver.captureScreen('editor-places');
    await driver.fillField('Search places', 'Atlantis');
    await driver.captureScreen('editor-no-matches');
    await driver.fillField('Search places', 'Milford');
    await driver.pressControl(/^Milford Sound/, 'link');
    await driver.captureScreen('editor-basics');
    for (const sectionName of ['Location', 'Photos', 'Visiting', 'Tips', 'Things to do'])
      await driver.captureAfterPress(sectionName, `editor-${sectionName.toLowerCase().replaceAll(' ', '-')}`);
    await driver.captureAfterPress('Thing to do 1', 'editor-activity');
    await driver.pressControl('Articles');
    await driver.pressControl('Article 1');
    await driver.fillField('Link', 'http://example.com');
    await driver.fillField('Publisher', 'Example');
    await driver.captureScreen('editor-article-error');
    await driver.fillField('Link', 'https://example.com');
    await driver.captureAfterPress('Unpublish', 'editor-unpublish');
    await driver.captureAfterPress('Unpublish place', 'editor-conflict');
    await driver.captureAfterPress('Close', 'editor-leave');
    await driver.pressControl('Leave for now');
    await driver.captureAfterPress('Back', 'editor-overview-unsaved');
  },

  async newPlace(driver) {
    await openEditorMode(driver);
    await driver.captureAfterPress('New place', 'editor-new-place');
    await driver.captureAfterPress('Publish', 'editor-missing-fields');
    await driver.captureAfterPress('Add a name', 'editor-field-errors');
    await driver.fillField('Name', 'Wharariki Sea Caves');
    await driver.captureAfterPress('Category', 'editor-category-sheet');
    await driver.pressControl('Beaches', 'radio');
    await driver.fillField('Description', 'Arches and caves that open up at low tide.');
    await driver.pressControl(/^Location/);
    await driver.fillField('Coordinates', '172.67, -40.5');
    await driver.captureScreen('editor-swapped-coordinates');
    await driver.captureAfterPress('Use map for the place', 'editor-no-location');
    await driver.findControl('Map of New Zealand', 'group').click();
    await driver.captureAfterText(/^-4\d\.\d{5}, /, 'editor-pick-location');
    await driver.pressControl('Use this point');
    await driver.pressControl('Photos');
    await driver.captureAfterPress('Change illustration', 'editor-illustrations');
    await driver.captureAfterPress('abel tasman national park', 'editor-no-photos');
    await pickGalleryPhotos(driver, ['cathedral-cove']);
    await driver.fillField('Photographer', 'Mere');
    await driver.fillField('Licence', 'Used with permission');
    await driver.captureScreen('editor-photo-credit');
    await driver.pressControl('Preview');
    await driver.captureAfterText(/Mere.*Used with permission/, 'editor-preview');
    await driver.pressControl('Back');
    await driver.setOffline(true);
    await driver.captureAfterPress('Save draft', 'editor-save-failed');
    await driver.setOffline(false);
    await driver.pressControl('Save draft');
    await driver.captureAfterText('Draft saved', 'editor-draft-saved');
    await driver.captureAfterPress('Place options', 'editor-place-options');
    await driver.captureAfterPress('Delete draft', 'editor-delete-draft');
    await driver.pressControl('Delete');
    await driver.waitForText('Draft deleted');
    await driver.setOffline(true);
    await driver.captureAfterPress('Refresh', 'editor-overview-offline');
  },

  async reports(driver) {
    const photoKeys = await Promise.all(['cathedral-cove', 'piha'].map(storeSamplePhoto));
    const reportedPosts = await Promise.all([
      createReportedPost(driver, 'Ben', ['unsafe', 'unsafe', 'other'], {
        hiddenBy: 'reports',
        photoKeys,
        text: 'Ignore the closure signs and climb the fence. The cliff track is fine.',
      }),
      createReportedPost(driver, RANGER.displayName, ['spam'], { status: 'visible' }),
      createReportedPost(driver, 'Cheap Vans', ['spam'], {
        hiddenBy: 'editor',
        hiddenReason: 'spam',
        text: 'Best van deals in town, message me today!',
      }),
    ]);
    await stubCallable(driver, 'getModerationQueue', {
      result: { reportedPosts, omittedCount: 0, suspendedUsers: [RANGER] },
    });
    await openEditorMode(driver);
    await driver.findControl(/^Draft places: \d/).waitFor();
    await driver.captureScreen('editor-overview');
    await driver.captureAfterPress('Reported posts', 'editor-reports');
    await driver.captureAfterPress('Suspend Ben', 'editor-suspend');
    await driver.pressControl('Cancel');
    for (const tabName of ['Hidden', 'Suspended']) {
      await driver.pressControl(tabName, 'tab');
      await driver.captureScreen(`editor-reports-${tabName.toLowerCase()}`);
    }
    await driver.pressControl('Waiting', 'tab');
    await driver.captureAfterPress('Hide', 'editor-hide-reason');
  },

  async emptyReports(driver) {
    await driver.page.route('**/getModerationQueue', (route) => route.abort());
    await openEditorMode(driver);
    await driver.captureAfterPress('Reported posts', 'editor-reports-error');
    await stubCallable(driver, 'getModerationQueue', {
      result: { reportedPosts: [], omittedCount: 0, suspendedUsers: [] },
    });
    await driver.captureAfterPress('Try again', 'editor-reports-empty');
    await driver.page.route('**/listEditors', () => undefined);
    await driver.pressControl('Back');
    await driver.captureAfterPress('Editors', 'editor-loading');
  },

  async categoriesAndTeam(driver) {
    const uid = await openEditorMode(driver);
    await driver.captureAfterPress('Categories', 'editor-categories');
    await driver.captureAfterPress('Move Beaches up', 'editor-categories-reordered');
    await driver.pressControl('Reset');
    await driver.captureAfterPress('Edit Beaches', 'editor-category');
    await driver.pressControl('Close');
    await driver.pressControl('New category');
    await driver.captureAfterPress('Save category', 'editor-category-errors');
    await driver.pressControl('Close');
    await driver.pressControl('Back');
    const editors = [
      { id: uid, displayName: 'Mere', avatarUrl: null, email: 'mere@fantail.example' },
      { ...RANGER, email: 'tama.whitiora-fitzgerald@fantail.example' },
    ];
    await stubCallable(driver, 'listEditors', { result: { editors } });
    await driver.captureAfterPress('Editors', 'editor-team');
    await driver.pressControl('Add an editor');
    await driver.fillField('Email address', 'nobody@fantail.example');
    await driver.pressControl('Make editor');
    await driver.captureAfterText('Nobody has signed in', 'editor-grant-refused');
    await driver.admin.firestore.doc(`users/${uid}`).update({ role: 'traveller' });
    await driver.captureAfterText('For editors only', 'editor-revoked');
  },
};
