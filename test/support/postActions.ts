import type { Post } from '@fantail/domain';
import { randomUUID } from 'node:crypto';
import { getPlace } from '../../dev/seed/getPlace';
import { seedPost } from '../../dev/seed/seedPost';
import { admin, createTestUser } from './admin';
import { renderApp } from './renderApp';
import { fillField, openPlace, pressControl } from './userActions';

/** Tests share one database, so text that a test looks for must be its own. */
export function createUniqueText(prefix: string) {
  return `${prefix} ${randomUUID().replace(/\D/g, '').slice(0, 8)}`;
}

export function createNamedUser() {
  return createTestUser({ displayName: createUniqueText('Ben') });
}

/** Writes a tip by a new user. The author's name and the text are unique. */
export async function seedUniquePost(slug: string, fields: Partial<Post> = {}) {
  const author = await createNamedUser();
  const post = await seedPost(admin, author, {
    placeId: getPlace(slug).id,
    text: createUniqueText('Tip number'),
    ...fields,
  });
  return { author, post };
}

/** Renders the app for a new user and opens the place. */
export async function renderPlaceSignedIn(slug: string) {
  const user = await createTestUser();
  const phone = await renderApp({ user });
  await openPlace(slug);
  return { phone, user };
}

/** Starts on Place Detail and leaves the form open. */
export async function writeTip(text: string) {
  await pressControl('Add yours');
  await fillField('Your tip', text);
}

/** Starts on Place Detail and leaves the form open. */
export async function fillSpamReport(authorName: string) {
  await pressControl(`Options for the post by ${authorName}`);
  await pressControl('Report');
  await pressControl('Spam or advertising', 'radio');
}
