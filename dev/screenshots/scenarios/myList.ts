import { seedListItems } from '../../seed/seedListItems';
import type { PreviewDriver } from '../createPreviewDriver';
import type { ScenariosByName } from '../Scenario';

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

export const SCENARIOS: ScenariosByName = {
  async empty(driver) {
    await driver.openApp('/list');
    await driver.captureScreen('my-list-empty');
    await driver.page.route(/google\.firestore/, (route) => route.abort());
    await driver.signIn();
    await driver.captureScreen('my-list-loading');
    await driver.setOffline(true);
    await driver.captureScreen('my-list-not-downloaded');
    await driver.pressControl('Offline');
    await driver.captureScreen('unsent-changes-empty');
  },

  async items(driver) {
    await openFilledList(driver);
    await driver.captureScreen('my-list');
    await driver.pressControl(/^Milford Sound/, 'checkbox');
    await driver.captureScreen('my-list-park-offer');
    await driver.pressControl('Not now');
    await driver.captureScreen('my-list-checked-off');
    await driver.pressControl('Undo');
    await driver.pressControl('Taranaki Maunga', 'link');
    await driver.captureScreen('list-item');
    await driver.fillField('Your note', 'Pouākai tarn at dawn, then the goblin forest. '.repeat(12));
    await driver.pressControl('Save');
    await driver.pressControl('Close');
    await driver.captureScreen('list-item-discard');
  },

  async unsentChanges(driver) {
    const uid = await openFilledList(driver);
    await driver.setOffline(true);
    await driver.pressControl(/Cathedral Cove/, 'checkbox');
    await driver.captureScreen('my-list-offline');
    await driver.pressControl('Undo');
    await driver.pressControl('Offline · 2 changes waiting');
    await driver.captureScreen('unsent-changes');
    await driver.admin.firestore.doc(`deletedAccounts/${uid}`).set({});
    await driver.setOffline(false);
    await driver.findControl('Retry').waitFor();
    await driver.captureScreen('unsent-changes-rejected');
  },
};
