import { BUNDLED_CONTENT } from '../../content';
import { importCatalog } from '../../tools/catalogImport/importCatalog';
import { TEST_LOGINS } from '../testLogins';
import { createLogin } from './createLogin';
import { getEmulatorAdmin } from './emulatorAdmin';

/** Loads the guide and the test logins into freshly started emulators. */
export async function seedEmulators(): Promise<void> {
  const admin = getEmulatorAdmin();
  await importCatalog(admin.firestore, BUNDLED_CONTENT);
  await Promise.all(TEST_LOGINS.map((login) => createLogin(admin, login)));
}
