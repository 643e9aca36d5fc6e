import { randomUUID } from 'node:crypto';
import { seedListItems } from '../../seed/seedListItems';
import type { PreviewDriver } from '../createPreviewDriver';
import type { ScenariosByName } from '../Scenario';

/** Longer than the delay of `onPressIn`, which starts a drag. */
const DRAG_START_DELAY_MS = 400;

async function openFilledList(driver: PreviewDriver): Promise<string> {
  await driver.openApp('/list');
  const { uid } = await driver.signIn();
  await driver.waitForText('Your list is empty');
  await seedListItems(driver.admin, uid, [
    'milford-sound',
    'westland-tai-poutini-national-park',
    { slug: 'cathedral-cove', note: 'Go at low tide' },
    { slug: 'abel-tasman-national-park', doneAt: '2027-01-08T00:00:00.000Z' },
    { slug: 'taranaki-maunga', doneAt: '2027-01-04T00:00:00.000Z' },
  ]);
  await driver.waitForText('Parks Visited');
  return uid;
}

/** Drags the first To Do row over the second by its handle, and leaves the mouse button pressed. */
async function dragFirstRowDown({ page }: PreviewDriver): Promise<void> {
  const handles = page.getByTestId('dragHandle');
  await handles.first().hover();
  const targetBox = await handles.nth(1).boundingBox();
  if (!targetBox) throw new Error('The second drag handle has no bounding box');
  await page.mouse.down();
  await page.waitForTimeout(DRAG_START_DELAY_MS);
  await page.mouse.move(targetBox.x + targetBox.width / 2, targetBox.y + targetBox.height / 2, { steps: 15 });
}

export const SCENARIOS: ScenariosByName = {
  async empty(driver) {
    await driver.openApp('/list');
    await driver.captureScreen('my-list-empty');
    await driver.page.route(/google\.firestore/, (route) => route.abort());
    await driver.signIn();
    await driver.captureScreen('my-list-loading');
    await driver.setOffline(true);
    await driver.captureScreen('my-list-not-downloaded');
    await driver.captureAfterPress('Offline', 'unsent-changes-empty');
    await driver.pressControl('Back');
    await driver.pressControl('Profile', 'tab');
    await driver.captureAfterPress('Passport', 'passport-not-downloaded');
  },

  async items(driver) {
    await openFilledList(driver);
    await driver.captureScreen('my-list');
    await driver.pressControl(/^Milford Sound/, 'checkbox');
    await driver.captureScreen('my-list-park-offer');
    await driver.captureAfterPress('Not now', 'my-list-checked-off');
    await driver.pressControl('Undo');
    await driver.pressControl('Taranaki Maunga', 'link');
    await driver.captureScreen('list-item');
    await driver.fillField('Your note', 'Pouākai tarn at dawn, then the goblin forest. '.repeat(12));
    await driver.captureAfterPress('Save', 'list-item-note-too-long');
    await driver.captureAfterPress('Close', 'list-item-discard');
  },

  async editing(driver) {
    const { page } = driver;
    const uid = await openFilledList(driver);
    await driver.captureAfterPress('List options', 'my-list-options');
    await driver.dismissSheet();

    await dragFirstRowDown(driver);
    await driver.captureScreen('my-list-dragging');
    await page.mouse.up();
    await page
      .getByRole('checkbox')
      .first()
      .and(driver.findControl(/^Westland/, 'checkbox'))
      .waitFor();
    await driver.captureScreen('my-list-reordered');

    await driver.pressControl('Abel Tasman National Park', 'link');
    await driver.captureAfterPress('Change visit date', 'list-item-visit-date');
    await driver.fillField('Date', '2026-12-26');
    await driver.pressControl('Use this date');
    await driver.waitForText('26 Dec 2026');
    await driver.pressControl('Close');

    const placeId = randomUUID();
    await seedListItems(driver.admin, uid, [
      { slug: 'piha', id: placeId, placeId, title: 'Pink and White Terraces', position: -5000 },
    ]);
    await driver.scrollToText('No longer in the guide', 400);
    await driver.captureScreen('my-list-unpublished');
    await driver.pressControl('Pink and White Terraces', 'link');
    await driver.captureScreen('list-item-unpublished');
  },

  async unsentChanges(driver) {
    const uid = await openFilledList(driver);
    await driver.setOffline(true);
    await driver.pressControl(/Cathedral Cove/, 'checkbox');
    await driver.captureScreen('my-list-offline');
    await driver.pressControl('Undo');
    await driver.captureAfterPress('Offline · 2 changes waiting', 'unsent-changes');
    await driver.admin.firestore.doc(`deletedAccounts/${uid}`).set({});
    await driver.setOffline(false);
    await driver.findControl('Retry').waitFor();
    await driver.captureScreen('unsent-changes-rejected');
  },
};
