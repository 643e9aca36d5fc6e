import type { User } from '@fantail/domain';
import { randomUUID } from 'node:crypto';
import type { TestLogin } from '../testLogins';
import type { EmulatorAdmin } from './emulatorAdmin';

/** Creates an Auth user and its profile document. Fields that `fields` omits get unique or default values. */
export async function createLogin(
  { auth, firestore }: EmulatorAdmin,
  fields: Partial<TestLogin> = {},
): Promise<TestLogin> {
  const {
    uid = randomUUID(),
    displayName = 'Aroha',
    email = `${uid}@fantail.example`,
    role = 'traveller',
  } = fields;
  const user: User = {
    id: uid,
    displayName,
    avatarUrl: null,
    role,
    isSuspended: false,
    createdAt: new Date().toISOString(),
  };
  await firestore.doc(`users/${uid}`).set(user);
  await auth.importUsers([
    {
      uid,
      displayName,
      email,
      emailVerified: true,
      customClaims: { role },
      providerData: [{ providerId: 'google.com', uid, email }],
    },
  ]);
  return { uid, displayName, email, role };
}
