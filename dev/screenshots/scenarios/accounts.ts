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
    await driver.captureAfterText('Continue with Apple', 'sign-in');
    await driver.setOffline(true);
    await driver.pressControl('Continue with Google');
    await submitEmail(driver, 'aroha@example', 'Email me a link');
    await driver.captureScreen('sign-in-errors');
    await driver.setOffline(false);
    await submitEmail(driver, createEmailAddress(), 'Email me a link');
    await driver.captureAfterText('Check your inbox', 'sign-in-inbox');
    await driver.fillField('Link or code', '1234 5678');
    await driver.pressControl('Sign in');
    await driver.captureAfterText('That code isn’t right', 'sign-in-wrong-code');
    await driver.pressControl('Use a different address');
    await driver.page.route(/signInWithIdp/, () => undefined);
    await driver.pressControl('Continue with Google');
    await driver.captureAfterPress('Ben (traveller)', 'sign-in-progress');
  },

  async link(driver) {
    await driver.openApp('/sign-in?oobCode=used');
    await driver.captureAfterText('Finish signing in', 'sign-in-link-address');
    await submitEmail(driver, createEmailAddress(), 'Sign in');
    await driver.captureAfterText('already been used', 'sign-in-link-used');
    await submitEmail(driver, createEmailAddress(), 'Send a new link');
    await driver.waitForText('Check your inbox');
    await driver.page.route(/signInWithEmailLink/, async (route) => {
      await driver.captureScreen('sign-in-link-progress');
      await route.fulfill({ status: 400, json: { error: { message: 'EXPIRED_OOB_CODE' } } });
    });
    await driver.openApp('/sign-in?oobCode=expired');
    await driver.captureAfterText('has expired', 'sign-in-link-expired');
    await driver.openApp('/sign-in');
    await driver.captureAfterText('is incomplete', 'sign-in-link-incomplete');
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
    await driver.captureAfterText('1 of 13', 'profile');
    await driver.scrollToText(/^Community$/, 20);
    await driver.captureScreen('profile-menus');
    await driver.setOffline(true);
    await driver.captureAfterPress('Edit profile', 'edit-profile');
    await pickGalleryPhotos(driver, ['cathedral-cove']);
    await driver.fillField('Display name', 'Aroha Te Rangimārie Featherstonehaugh-Ngata');
    await driver.captureAfterPress('Save', 'edit-profile-error');
    await driver.fillField('Display name', 'Aroha Te Rangimārie Featherstonehaugh');
    await driver.pressControl('Save');
    await driver.scrollToText('Exploring since', 600);
    await driver.captureScreen('profile-unsent');
    await driver.captureAfterPress('Sign out', 'profile-sign-out');
    await driver.pressControl('Stay signed in');
    await driver.captureAfterPress('Delete account', 'delete-account-offline');
    await driver.setOffline(false);
    await driver.captureAfterPress('Delete my account', 'delete-account-confirmation');
    await driver.page.route(/deleteAccount/, (route) => route.abort());
    await driver.pressControl('Delete everything');
    await driver.captureAfterText('Deleting didn’t finish', 'delete-account-failed');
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
    await driver.captureAfterText('Exploring since', 'profile-editor');
    await driver.admin.firestore
      .doc(`users/${uid}`)
      .update({ displayName: 'Traveller', role: 'traveller', isSuspended: true });
    await driver.captureAfterText('What should we call you?', 'profile-notices');
    await driver.pressControl('Delete account');
    await driver.pressControl('Delete my account');
    await driver.pressControl('Delete everything');
    await driver.captureAfterText('Your account has been deleted', 'delete-account-done');
  },

  async about(driver) {
    await driver.openApp('/profile');
    await driver.captureAfterPress('About Fantail', 'about');
    await driver.scrollToText('Toitū Te Whenua', 30);
    await driver.captureScreen('about-credits');
    await driver.captureAfterPress('Terms of Use', 'terms');
    await driver.pressControl('Back');
    await driver.captureAfterPress('Privacy Policy', 'privacy');
  },

  async pages(driver) {
    const email = await requestLink(driver);
    const { oobLink } = await readLatestEmailLink(email);
    await driver.page.goto(oobLink);
    await driver.captureScreen('page-sign-in');
    await submitEmail(driver, email, 'Show my code');
    await driver.captureAfterText('Your sign-in code', 'page-sign-in-code');
    await driver.page.goto(oobLink);
    await submitEmail(driver, email, 'Show my code');
    await driver.captureAfterText('already been used', 'page-link-used');
    for (const path of ['terms', 'privacy', 'not-found', 'delete-account']) {
      await driver.page.goto(`${pagesBaseUrl}/${path}`);
      await driver.captureScreen(`page-${path}`);
    }
    await submitEmail(driver, email, 'Email me a link');
    await driver.captureAfterText('Check your inbox', 'page-deletion-requested');
    await driver.page.goto((await readLatestEmailLink(email)).oobLink);
    await submitEmail(driver, createEmailAddress(), 'Delete my account');
    await driver.captureAfterText('That isn’t the address', 'page-deletion-wrong-address');
    await submitEmail(driver, email, 'Delete my account');
    await driver.captureAfterText('has been deleted', 'page-deletion-done');
  },

  async disabled(driver) {
    const email = await requestLink(driver);
    await driver.admin.auth.createUser({ email, disabled: true });
    const { oobLink } = await readLatestEmailLink(email);
    await driver.page.goto(oobLink);
    await submitEmail(driver, email, 'Show my code');
    await driver.captureAfterText('has been disabled', 'page-account-disabled');
  },

  async expiredLinkPage(driver) {
    await driver.page.goto(`${await startExpiredLinkServer()}/sign-in?oobCode=expired`);
    await submitEmail(driver, createEmailAddress(), 'Show my code');
    await driver.captureAfterText('has expired', 'page-link-expired');
  },
};
