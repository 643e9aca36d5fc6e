import path from 'node:path';
import type { Browser, Page } from 'playwright-core';
import type { PhoneProfile } from './phoneProfiles';

const DEFAULT_FONT_SIZE = 16;

/** Opens a page with empty storage, the size of `profile` and its safe-area insets. */
export async function openPhonePage(
  browser: Browser,
  { viewport, insets, fontScale }: PhoneProfile,
): Promise<Page> {
  const page = await browser.newPage({
    viewport,
    deviceScaleFactor: 2,
    locale: 'en-NZ',
    timezoneId: 'Pacific/Auckland',
  });
  const devToolsSession = await page.context().newCDPSession(page);
  await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
  // The public pages size their text from the browser's default font size.
  await devToolsSession.send('Page.setFontSizes', { fontSizes: { standard: DEFAULT_FONT_SIZE * fontScale } });
  // tsx wraps named functions in a `__name` helper, which functions passed to `page.evaluate` then refer to.
  await page.addInitScript(`window.fontScale = ${fontScale}; window.__name = (target) => target;`);
  await page.addInitScript({ path: path.join(__dirname, 'emulateNativeText.js') });
  return page;
}
