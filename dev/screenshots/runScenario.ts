import path from 'node:path';
import type { Browser } from 'playwright-core';
import { PREVIEW_URL } from '../scripts/startPreview';
import { createPreviewDriver } from './createPreviewDriver';
import { openPhonePage } from './openPhonePage';
import type { PhoneProfile } from './phoneProfiles';
import type { Scenario } from './Scenario';
import { writeScenarioSheets } from './writeScenarioSheets';

interface ScenarioRun {
  browser: Browser;
  name: string;
  scenario: Scenario;
  profile: PhoneProfile;
  outputDirectory: string;
}

/** Resolves with the messages of a failed step, of uncaught errors and of crash reports. */
export async function runScenario({
  browser,
  name,
  scenario,
  profile,
  outputDirectory,
}: ScenarioRun): Promise<string[]> {
  const errorMessages: string[] = [];
  const page = await openPhonePage(browser, profile);
  page.on('pageerror', (error) => errorMessages.push(`Uncaught: ${error.message}`));
  page.on('console', (message) => {
    if (message.text().startsWith('Crash report:')) errorMessages.push(message.text());
  });
  // Metro's sockets would reload the page when a source file is saved.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);

  const driver = createPreviewDriver(page, PREVIEW_URL, outputDirectory);
  try {
    await scenario(driver);
  } catch (error) {
    const screenshotPath = path.join(outputDirectory, `${name}.failure.png`);
    errorMessages.push(`${String(error)}\nSee ${screenshotPath}`);
    await page.screenshot({ path: screenshotPath, scale: 'css' });
  }
  await page.close();
  await writeScenarioSheets(driver.captures, profile, path.join(outputDirectory, 'sheets', name));
  return errorMessages;
}
