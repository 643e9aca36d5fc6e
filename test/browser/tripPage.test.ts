import { addCalendarDays, getNewZealandDate } from '@fantail/domain';
import type { Browser, BrowserContextOptions, Page } from 'playwright-core';
import { launchChromium } from '../../dev/screenshots/launchChromium';
import { createSampleTrip } from '../../dev/seed/createSampleTrip';
import { startTripPageServer, type TripPageServer } from '../support/startTripPageServer';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const DESKTOP_VIEWPORT = { width: 1280, height: 900 };

let browser: Browser;
let server: TripPageServer;
let sampleUrl: string;

beforeAll(async () => {
  [browser, server] = await Promise.all([launchChromium(), startTripPageServer()]);
  const noSignalUntilDate = addCalendarDays(getNewZealandDate(new Date()), 3);
  sampleUrl = (await server.createSharedTrip({ ...(await createSampleTrip()), noSignalUntilDate })).url;
});

afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));

afterAll(async () => {
  await browser.close();
});

/** Opens `url` with JavaScript disabled. Chromium logs a failed request or a policy violation to the console. */
async function openPage(url: string, options: BrowserContextOptions = {}) {
  const page = await browser.newPage({ javaScriptEnabled: false, viewport: PHONE_VIEWPORT, ...options });
  const consoleMessages: string[] = [];
  const requestOrigins = new Set<string>();
  page.on('console', (message) => consoleMessages.push(message.text()));
  page.on('request', (request) => requestOrigins.add(new URL(request.url()).origin));
  await page.goto(url);
  return { page, consoleMessages, requestOrigins };
}

function saveScreenshot(page: Page, name: string) {
  return page.screenshot({ path: `screenshots/follower-page/${name}.png`, fullPage: true });
}

function getScrollWidth(page: Page) {
  return page.evaluate('document.documentElement.scrollWidth');
}

describe.each([
  ['phone', PHONE_VIEWPORT],
  ['desktop', DESKTOP_VIEWPORT],
])('at %s width', (name, viewport) => {
  test.each([
    ['light', 'rgb(248, 249, 250)'],
    ['dark', 'rgb(18, 17, 24)'],
  ] as const)('fits the trip in the %s theme', async (colorScheme, expectedBackground) => {
    const { page, consoleMessages } = await openPage(sampleUrl, { viewport, colorScheme });
    await saveScreenshot(page, `${name}.${colorScheme}`);

    expect(await page.getByRole('heading', { level: 1 }).innerText()).toBe('Summer in the south');
    expect(await page.getByRole('img', { name: /^Map of New Zealand/ }).isVisible()).toBe(true);
    expect(await page.getByRole('article').count()).toBe(5);
    expect(await page.evaluate('getComputedStyle(document.body).backgroundColor')).toBe(expectedBackground);
    expect(await getScrollWidth(page)).toBe(viewport.width);
    expect(consoleMessages).toEqual([]);
  });

  test('explains a trip without events', async () => {
    const { page } = await openPage((await server.createSharedTrip()).url, { viewport });
    await saveScreenshot(page, `${name}.empty`);

    expect(await page.getByText('Nothing to report just yet').isVisible()).toBe(true);
  });

  test('explains a stopped trip', async () => {
    const { page } = await openPage((await server.createSharedTrip({ active: false })).url, { viewport });
    await saveScreenshot(page, `${name}.stopped`);

    expect(await page.getByRole('heading').innerText()).toBe('This trip is no longer shared');
  });
});

test('loads every image, from the pages origin and the media bucket only', async () => {
  const { config, mediaBucket } = server.context;

  const { page, requestOrigins } = await openPage(sampleUrl);

  expect(await page.evaluate('[...document.images].every((image) => image.naturalWidth > 0)')).toBe(true);
  expect([...requestOrigins]).toEqual([config.pagesBaseUrl, new URL(mediaBucket.getPublicUrl('')).origin]);
});

test('shows markup and unbroken words as text that fits 320 pixels', async () => {
  const title = `<script>alert(1)</script>${'W'.repeat(35)}`;
  const text = `"><img src=x onerror=alert(1)>${'W'.repeat(120)}`;
  const { url } = await server.createSharedTrip({ title, events: [{ text }] });

  const { page } = await openPage(url, { viewport: { width: 320, height: 568 } });
  await saveScreenshot(page, 'small.long-text');

  expect(await page.getByRole('heading', { level: 1 }).innerText()).toBe(title);
  expect(await page.getByRole('article').innerText()).toContain(text);
  expect(await getScrollWidth(page)).toBe(320);
});

test('pages to older events and back', async () => {
  const events = Array.from({ length: 23 }, (_, index) => ({ text: `Update ${index}` }));
  const { page } = await openPage((await server.createSharedTrip({ events })).url);

  await page.getByRole('link', { name: 'Earlier in the trip' }).click();
  await page.getByText('Where it all began').waitFor();
  const olderEventCount = await page.getByRole('article').count();
  await page.getByRole('link', { name: 'Back to the latest' }).click();
  await page.getByText('Earlier in the trip').waitFor();

  expect([olderEventCount, await page.getByRole('article').count()]).toEqual([3, 20]);
});
