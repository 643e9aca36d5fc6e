import { randomUUID } from 'node:crypto';
import { readLatestEmailLink } from '../../dev/seed/readEmailLinks';
import { sendEmailLink } from '../../functions/src/accounts/identityToolkit';
import { createTestContext } from './createTestContext';

export function createEmailAddress() {
  return `${randomUUID()}@fantail.example`;
}

/** Requests a sign-in link as another device would. */
export async function requestEmailLink(email: string) {
  await sendEmailLink(createTestContext().config, email, '/sign-in');
  return readLatestEmailLink(email);
}

/** Returns the address of the page to which the latest link for `email` redirects a browser. */
export async function getLinkPageUrl(email: string) {
  const { oobLink } = await readLatestEmailLink(email);
  const response = await fetch(oobLink, { redirect: 'manual' });
  return String(response.headers.get('location'));
}

export async function fetchPage(url: string, init?: RequestInit) {
  const response = await fetch(url, init);
  return { status: response.status, headers: response.headers, text: await response.text() };
}

export function submitEmailForm(url: string, email: string) {
  return fetchPage(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    body: `email=${encodeURIComponent(email)}`,
  });
}

/** Opens the latest link in a browser, confirms the address and returns the code as the page shows it. */
export async function getCodeFromBrowser(email: string) {
  const { text } = await submitEmailForm(await getLinkPageUrl(email), email);
  return String(/<output[^>]*>\s*(\d{4} \d{4})/.exec(text)?.[1]);
}
