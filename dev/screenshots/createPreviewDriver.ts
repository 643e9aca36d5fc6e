import path from 'node:path';
import type { Locator, Page } from 'playwright-core';
import { createLogin } from '../seed/createLogin';
import { getEmulatorAdmin, type EmulatorAdmin } from '../seed/emulatorAdmin';
import type { TestLogin } from '../testLogins';

const FIRST_BUNDLE_TIMEOUT_MS = 300_000;
/** Longer than the app's longest transition. */
const ANIMATION_WAIT_MS = 450;

type Role = Parameters<Page['getByRole']>[0];

/** The screenshots of one state. */
export interface Capture {
  lightPath: string;
  darkPath: string;
}

export interface PreviewDriver {
  page: Page;
  admin: EmulatorAdmin;
  /** The states captured so far. */
  captures: Capture[];
  openApp(urlPath?: string): Promise<void>;
  /** Creates a user and signs in as them. The app must be open. */
  signIn(fields?: Partial<TestLogin>): Promise<TestLogin>;
  findControl(name: string | RegExp, role?: Role): Locator;
  pressControl(name: string | RegExp, role?: Role): Promise<void>;
  /** Presses the backdrop of the open sheet, and waits until the sheet has closed. */
  dismissSheet(): Promise<void>;
  fillField(label: string, text: string): Promise<void>;
  waitForText(text: string | RegExp): Promise<void>;
  /** Scrolls until `text` is at the top of its scroll view, less `offset` points. */
  scrollToText(text: string | RegExp, offset?: number): Promise<void>;
  setOffline(isOffline: boolean): Promise<void>;
  /** Writes NAME.light.png and NAME.dark.png. */
  captureScreen(name: string): Promise<void>;
  /** Captures the screen once `text` is visible. */
  captureAfterText(text: string | RegExp, name: string): Promise<void>;
  /** Presses the button named `buttonName`, and captures the screen. */
  captureAfterPress(buttonName: string | RegExp, name: string): Promise<void>;
}

export function createPreviewDriver(page: Page, baseUrl: string, outputDirectory: string): PreviewDriver {
  const admin = getEmulatorAdmin();
  const captures: Capture[] = [];

  function findControl(name: string | RegExp, role: Role = 'button'): Locator {
    return page.getByRole(role, { name, exact: true }).last();
  }

  function findText(text: string | RegExp): Locator {
    return page
      .getByText(text)
      .and(page.locator(':not([aria-hidden=true] *)'))
      .filter({ visible: true })
      .first();
  }

  async function takeScreenshot(name: string, colorScheme: 'light' | 'dark'): Promise<string> {
    const screenshotPath = path.join(outputDirectory, `${name}.${colorScheme}.png`);
    await page.emulateMedia({ colorScheme });
    // The page receives the colour scheme with its next frame, which is late on a busy machine.
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.waitForTimeout(ANIMATION_WAIT_MS);
    await page.screenshot({ path: screenshotPath });
    return screenshotPath;
  }

  async function captureScreen(name: string): Promise<void> {
    const lightPath = await takeScreenshot(name, 'light');
    const darkPath = await takeScreenshot(name, 'dark');
    captures.push({ lightPath, darkPath });
  }

  return {
    page,
    admin,
    captures,
    findControl,
    async openApp(urlPath = '/') {
      await page.goto(baseUrl + urlPath, { timeout: FIRST_BUNDLE_TIMEOUT_MS });
      await page.getByRole('button').first().waitFor();
    },
    async signIn(fields) {
      const login = await createLogin(admin, fields);
      await page.evaluate((pageLogin) => window.preview.signIn(pageLogin), login);
      await page.waitForFunction(
        (uid) => window.preview.services.session.store.getState().uid === uid,
        login.uid,
      );
      return login;
    },
    pressControl: (name, role) => findControl(name, role).click(),
    async dismissSheet() {
      await findControl('Dismiss').click({ position: { x: 10, y: 10 } });
      await page.locator('[aria-modal=true]').waitFor({ state: 'detached' });
    },
    fillField: (label, text) =>
      page.getByLabel(label, { exact: true }).and(page.locator('input, textarea')).last().fill(text),
    waitForText: (text) => findText(text).waitFor(),
    scrollToText: (text, offset = 120) =>
      findText(text).evaluate((element, marginTop) => {
        element.style.scrollMarginTop = `${marginTop}px`;
        element.scrollIntoView({ block: 'start' });
      }, offset),
    // Only the reported state changes, because the preview loads bundled pictures over HTTP.
    setOffline: (isOffline) =>
      page.evaluate((isOnline) => {
        Object.defineProperty(navigator, 'onLine', { value: isOnline, configurable: true });
        window.dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
      }, !isOffline),
    captureScreen,
    async captureAfterText(text, name) {
      await findText(text).waitFor();
      await captureScreen(name);
    },
    async captureAfterPress(buttonName, name) {
      await findControl(buttonName).click();
      await captureScreen(name);
    },
  };
}
