import type { TestLogin } from '../../dev/testLogins';
import { getProfileQuery } from '../../src/services/accounts/profileQuery';
import { createTestPhone, type TestPhone } from './createTestPhone';
import { waitUntil } from './waitUntil';

export function loadProfile({ services }: TestPhone) {
  return services.queryStore.loadValue(getProfileQuery(services.session.requireUid()));
}

/** Returns a phone on which `user` is signed in and their profile is stored. */
export async function createSyncedPhone(user: TestLogin) {
  const phone = await createTestPhone({ user });
  await waitUntil(async () => expect(await loadProfile(phone)).not.toBeNull());
  return phone;
}
