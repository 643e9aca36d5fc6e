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

async function pressAndCapture(
  driver: PreviewDriver,
  controlName: string | RegExp,
  screenshotName: string,
): Promise<void> {
  await driver.pressControl(controlName);
  await driver.captureScreen(`editor-${screenshotName}`);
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
    await pressAndCapture(driver, 'Draft places: 0', 'no-drafts');
    await driver.pressControl('All', 'tab');
    await driver.captureScreen('editor-places');
    await driver.fillField('Search places', 'Atlantis');
    await driver.captureScreen('editor-no-matches');
    await driver.fillField('Search places', 'Milford');
    await driver.pressControl(/^Milford Sound/, 'link');
    await driver.captureScreen('editor-basics');
    for (const sectionName of ['Location', 'Photos', 'Visiting', 'Tips', 'Things to do'])
      await pressAndCapture(driver, sectionName, sectionName.toLowerCase().replaceAll(' ', '-'));
    await pressAndCapture(driver, 'Thing to do 1', 'activity');
    await driver.pressControl('Articles');
    await driver.pressControl('Article 1');
    await driver.fillField('Link', 'http://example.com');
    await driver.fillField('Publisher', 'Example');
    await driver.captureScreen('editor-article-error');
    await driver.fillField('Link', 'https://example.com');
    await pressAndCapture(driver, 'Unpublish', 'unpublish');
    await pressAndCapture(driver, 'Unpublish place', 'conflict');
    await pressAndCapture(driver, 'Close', 'leave');
    await driver.pressControl('Leave for now');
    await pressAndCapture(driver, 'Back', 'overview-unsaved');
  },

  async newPlace(driver) {
    await openEditorMode(driver);
    await pressAndCapture(driver, 'New place', 'new-place');
    await pressAndCapture(driver, 'Publish', 'missing-fields');
    await pressAndCapture(driver, 'Add a name', 'field-errors');
    await driver.fillField('Name', 'Wharariki Sea Caves');
    await pressAndCapture(driver, 'Category', 'category-sheet');
    await driver.pressControl('Beaches', 'radio');
    await driver.fillField('Description', 'Arches and caves that open up at low tide.');
    await driver.pressControl(/^Location/);
    await driver.fillField('Coordinates', '172.67, -40.5');
    await driver.captureScreen('editor-swapped-coordinates');
    await driver.pressControl('Use map for the place');
    await driver.captureScreen('editor-no-location');
    await driver.findControl('Map of New Zealand', 'group').click({ position: { x: 150, y: 400 } });
    await driver.waitForText(/^-4\d\.\d{5}, /);
    await driver.captureScreen('editor-pick-location');
    await driver.pressControl('Use this point');
    await driver.pressControl('Photos');
    await pressAndCapture(driver, 'Change illustration', 'illustrations');
    await pressAndCapture(driver, 'abel tasman national park', 'no-photos');
    await pickGalleryPhotos(driver, ['cathedral-cove']);
    await driver.fillField('Photographer', 'Mere');
    await driver.fillField('Licence', 'Used with permission');
    await driver.captureScreen('editor-photo-credit');
    await driver.pressControl('Preview');
    await driver.waitForText(/Mere.*Used with permission/);
    await driver.captureScreen('editor-preview');
    await driver.pressControl('Back');
    await driver.setOffline(true);
    await pressAndCapture(driver, 'Save draft', 'save-failed');
    await driver.setOffline(false);
    await driver.pressControl('Save draft');
    await driver.waitForText('Draft saved');
    await driver.captureScreen('editor-draft-saved');
    await pressAndCapture(driver, 'Place options', 'place-options');
    await pressAndCapture(driver, 'Delete draft', 'delete-draft');
    await driver.pressControl('Delete');
    await driver.waitForText('Draft deleted');
    await driver.setOffline(true);
    await pressAndCapture(driver, 'Refresh', 'overview-offline');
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
    await pressAndCapture(driver, 'Reported posts', 'reports');
    await pressAndCapture(driver, 'Suspend Ben', 'suspend');
    await driver.pressControl('Cancel');
    for (const tabName of ['Hidden', 'Authors']) {
      await driver.pressControl(tabName, 'tab');
      await driver.captureScreen(`editor-reports-${tabName.toLowerCase()}`);
    }
    await driver.pressControl('Waiting', 'tab');
    await pressAndCapture(driver, 'Hide', 'hide-reason');
  },

  async emptyReports(driver) {
    await driver.page.route('**/getModerationQueue', (route) => route.abort());
    await openEditorMode(driver);
    await pressAndCapture(driver, 'Reported posts', 'reports-error');
    await stubCallable(driver, 'getModerationQueue', {
      result: { reportedPosts: [], omittedCount: 0, suspendedUsers: [] },
    });
    await pressAndCapture(driver, 'Try again', 'reports-empty');
    await driver.page.route('**/listEditors', () => undefined);
    await driver.pressControl('Back');
    await pressAndCapture(driver, 'Editors', 'loading');
  },

  async categoriesAndTeam(driver) {
    const uid = await openEditorMode(driver);
    await pressAndCapture(driver, 'Categories', 'categories');
    await pressAndCapture(driver, 'Move Beaches up', 'categories-reordered');
    await driver.pressControl('Reset');
    await pressAndCapture(driver, 'Edit Beaches', 'category');
    await driver.pressControl('Close');
    await driver.pressControl('New category');
    await pressAndCapture(driver, 'Save category', 'category-errors');
    await driver.pressControl('Close');
    await driver.pressControl('Back');
    const editors = [
      { id: uid, displayName: 'Mere', avatarUrl: null, email: 'mere@fantail.example' },
      { ...RANGER, email: 'tama.whitiora-fitzgerald@fantail.example' },
    ];
    await stubCallable(driver, 'listEditors', { result: { editors } });
    await pressAndCapture(driver, 'Editors', 'team');
    await driver.pressControl('Add an editor');
    await driver.fillField('Email address', 'nobody@fantail.example');
    await driver.pressControl('Make editor');
    await driver.waitForText('Nobody has signed in');
    await driver.captureScreen('editor-grant-refused');
    await driver.admin.firestore.doc(`users/${uid}`).update({ role: 'traveller' });
    await driver.waitForText('For editors only');
    await driver.captureScreen('editor-revoked');
  },
};
