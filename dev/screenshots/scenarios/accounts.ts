import { randomUUID } from 'node:crypto';
import { createDevAppConfig } from '../../createDevAppConfig';
import { LOOPBACK_HOST } from '../../environment';
import { getPlace } from '../../seed/getPlace';
import { readLatestEmailLink } from '../../seed/readEmailLinks';
import { seedListItems } from '../../seed/seedListItems';
import type { PreviewDriver } from '../createPreviewDriver';
import { pickGalleryPhotos } from '../deviceActions';
import type { ScenariosByName } from '../Scenario';
import { startExpiredLinkServer } from '../startExpiredLinkServer';

const { pagesBaseUrl } = createDevAppConfig(LOOPBACK_HOST);

function createEmailAddress(): string {
  return `aroha.${randomUUID().slice(0, 4)}@fantail.example`;
}

async function submitEmail(driver: PreviewDriver, email: string, buttonName: string): Promise<void> {
  await driver.fillField('Email address', email);
  await driver.pressControl(buttonName);
}

async function captureAfterText(driver: PreviewDriver, text: string, name: string): Promise<void> {
  await driver.waitForText(text);
  await driver.captureScreen(name);
}

async function requestLink(driver: PreviewDriver): Promise<string> {
  const email = createEmailAddress();
  await driver.openApp('/profile');
  await driver.pressControl('Sign in');
  await submitEmail(driver, email, 'Email me a link');
  await driver.waitForText('Check your inbox');
  return email;
}

export const SCENARIOS: ScenariosByName = {
  async signIn(driver) {
    await driver.openApp(`/places/${getPlace('milford-sound').id}`);
    await driver.pressControl('Add to List');
    await captureAfterText(driver, 'Continue with Apple', 'sign-in');
    await driver.setOffline(true);
    await driver.pressControl('Continue with Google');
    await submitEmail(driver, 'aroha@example', 'Email me a link');
    await driver.captureScreen('sign-in-errors');
    await driver.setOffline(false);
    await submitEmail(driver, createEmailAddress(), 'Email me a link');
    await captureAfterText(driver, 'Check your inbox', 'sign-in-inbox');
    await driver.fillField('Link or code', '1234 5678');
    await driver.pressControl('Sign in');
    await captureAfterText(driver, 'That code isn’t right', 'sign-in-wrong-code');
    await driver.pressControl('Use a different address');
    await driver.page.route(/signInWithIdp/, () => undefined);
    await driver.pressControl('Continue with Google');
    await driver.pressControl('Ben (traveller)');
    await driver.captureScreen('sign-in-progress');
  },

  async link(driver) {
    await driver.openApp('/sign-in?oobCode=used');
    await captureAfterText(driver, 'Finish signing in', 'sign-in-link-address');
    await submitEmail(driver, createEmailAddress(), 'Sign in');
    await captureAfterText(driver, 'already been used', 'sign-in-link-used');
    await submitEmail(driver, createEmailAddress(), 'Send a new link');
    await driver.waitForText('Check your inbox');
    await driver.page.route(/signInWithEmailLink/, async (route) => {
      await driver.captureScreen('sign-in-link-progress');
      await route.fulfill({ status: 400, json: { error: { message: 'EXPIRED_OOB_CODE' } } });
    });
    await driver.openApp('/sign-in?oobCode=expired');
    await captureAfterText(driver, 'has expired', 'sign-in-link-expired');
    await driver.openApp('/sign-in');
    await captureAfterText(driver, 'is incomplete', 'sign-in-link-incomplete');
  },

  async profile(driver) {
    await driver.openApp('/profile');
    await driver.captureScreen('profile-signed-out');
    const { uid } = await driver.signIn({ displayName: 'Aroha Ngata', email: createEmailAddress() });
    await driver.waitForText('0 of 13');
    await seedListItems(driver.admin, uid, [
      'milford-sound',
      'piha',
      { slug: 'abel-tasman-national-park', doneAt: '2027-01-08T00:00:00.000Z' },
    ]);
    await captureAfterText(driver, '1 of 13', 'profile');
    await driver.scrollToText(/^Community$/, 20);
    await driver.captureScreen('profile-menus');
    await driver.setOffline(true);
    await driver.pressControl('Edit profile');
    await driver.captureScreen('edit-profile');
    await pickGalleryPhotos(driver, ['cathedral-cove']);
    await driver.fillField('Display name', 'Aroha Te Rangimārie Featherstonehaugh-Ngata');
    await driver.pressControl('Save');
    await driver.captureScreen('edit-profile-error');
    await driver.fillField('Display name', 'Aroha Te Rangimārie Featherstonehaugh');
    await driver.pressControl('Save');
    await driver.scrollToText('Exploring since', 600);
    await driver.captureScreen('profile-unsent');
    await driver.pressControl('Sign out');
    await driver.captureScreen('profile-sign-out');
    await driver.pressControl('Stay signed in');
    await driver.pressControl('Delete account');
    await driver.captureScreen('delete-account-offline');
    await driver.setOffline(false);
    await driver.pressControl('Delete my account');
    await driver.captureScreen('delete-account-confirmation');
    await driver.page.route(/deleteAccount/, (route) => route.abort());
    await driver.pressControl('Delete everything');
    await captureAfterText(driver, 'Deleting didn’t finish', 'delete-account-failed');
  },

  async roles(driver) {
    await driver.openApp('/profile');
    await driver.page.route(/google\.firestore/, (route) => route.abort());
    const { uid } = await driver.signIn({ displayName: 'Mere', role: 'editor' });
    await driver.captureScreen('profile-loading');
    await driver.setOffline(true);
    await driver.captureScreen('profile-not-downloaded');
    await driver.page.unrouteAll();
    await driver.setOffline(false);
    await captureAfterText(driver, 'Exploring since', 'profile-editor');
    await driver.admin.firestore
      .doc(`users/${uid}`)
      .update({ displayName: 'Traveller', role: 'traveller', isSuspended: true });
    await captureAfterText(driver, 'What should we call you?', 'profile-notices');
    await driver.pressControl('Delete account');
    await driver.pressControl('Delete my account');
    await driver.pressControl('Delete everything');
    await captureAfterText(driver, 'Your account has been deleted', 'delete-account-done');
  },

  async about(driver) {
    await driver.openApp('/profile');
    await driver.pressControl('About Fantail');
    await driver.captureScreen('about');
    await driver.scrollToText('Toitū Te Whenua', 30);
    await driver.captureScreen('about-credits');
    await driver.pressControl('Terms of Use');
    await driver.captureScreen('terms');
    await driver.pressControl('Back');
    await driver.pressControl('Privacy Policy');
    await driver.captureScreen('privacy');
  },

  async pages(driver) {
    const email = await requestLink(driver);
    const { oobLink } = await readLatestEmailLink(email);
    await driver.page.goto(oobLink);
    await driver.captureScreen('page-sign-in');
    await submitEmail(driver, email, 'Show my code');
    await captureAfterText(driver, 'Your sign-in code', 'page-sign-in-code');
    await driver.page.goto(oobLink);
    await submitEmail(driver, email, 'Show my code');
    await captureAfterText(driver, 'already been used', 'page-link-used');
    for (const path of ['terms', 'privacy', 'not-found', 'delete-account']) {
      await driver.page.goto(`${pagesBaseUrl}/${path}`);
      await driver.captureScreen(`page-${path}`);
    }
    await submitEmail(driver, email, 'Email me a link');
    await captureAfterText(driver, 'Check your inbox', 'page-deletion-requested');
    await driver.page.goto((await readLatestEmailLink(email)).oobLink);
    await submitEmail(driver, createEmailAddress(), 'Delete my account');
    await captureAfterText(driver, 'That isn’t the address', 'page-deletion-wrong-address');
    await submitEmail(driver, email, 'Delete my account');
    await captureAfterText(driver, 'has been deleted', 'page-deletion-done');
  },

  async expiredLinkPage(driver) {
    await driver.page.goto(`${await startExpiredLinkServer()}/sign-in?oobCode=expired`);
    await submitEmail(driver, createEmailAddress(), 'Show my code');
    await captureAfterText(driver, 'has expired', 'page-link-expired');
  },
};
