import { randomUUID } from 'node:crypto';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { DEV_PROJECT_ID, EMULATOR_VARIABLES } from '../dev/environment';
import { admin, createTestUser, readDocument } from '../test/support/admin';
import { createCatalogProject } from '../test/support/editorFixtures';
import { startCommonsServer } from '../test/support/startCommonsServer';

/** Runs an npm script against the emulators. */
function runScript(name, parameters, variables = {}) {
  const environment = {
    ...process.env,
    ...EMULATOR_VARIABLES,
    FIREBASE_PROJECT_ID: '',
    npm_config_update_notifier: 'false',
    ...variables,
  };
  return promisify(execFile)('npm', ['run', '--silent', name, '--', ...parameters], { env: environment });
}

describe('catalog:import', () => {
  test('loads the guide into the named project and prints its progress', async () => {
    const { projectId, readCollection } = await createCatalogProject(null);

    const { stdout } = await runScript('catalog:import', ['--project', projectId]);

    expect(stdout).toMatch(/\[\d+\/\d+\] Piha: created/);
    expect(await readCollection('categories')).toHaveLength(7);
  });

  test('writes and requests nothing in a dry run', async () => {
    const { projectId, firestore } = await createCatalogProject(null);
    const { apiUrl, origin, requests } = await startCommonsServer();

    const { stdout } = await runScript(
      'catalog:import',
      ['--project', projectId, '--dry-run', '--copy-photos', '--commons-api-url', apiUrl],
      {
        CONTACT_EMAIL: 'ops@fantail.example',
        MEDIA_BASE_URL: 'https://media.example.com',
        MEDIA_BUCKET_URL: `${origin}/bucket`,
        MEDIA_REGION: 'test',
        MEDIA_ACCESS_KEY_ID: 'test',
        MEDIA_SECRET_ACCESS_KEY: 'test',
      },
    );

    expect(stdout).toContain('Dry run: nothing was written');
    expect(await firestore.listCollections()).toEqual([]);
    expect(requests).toEqual([]);
  });

  test.each([
    ['Name the Firebase project', []],
    ['--copy-photos requires --commons-api-url', ['--copy-photos']],
    ['received "pīwakawaka app"', ['--project', 'Pīwakawaka App']],
    ["Unknown option '--dryrun'", ['--dryrun']],
  ])('fails with %j', async (expectedMessage, parameters) => {
    await expect(runScript('catalog:import', parameters)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining(expectedMessage),
    });
  });
});

describe('editor:grant', () => {
  test('gives the role to an existing account', async () => {
    const { uid, email } = await createTestUser();

    await runScript('editor:grant', [email], { FIREBASE_PROJECT_ID: DEV_PROJECT_ID });

    expect((await admin.auth.getUser(uid)).customClaims).toEqual({ role: 'editor' });
    expect(await readDocument(`users/${uid}`)).toMatchObject({ displayName: 'Aroha', role: 'editor' });
  });

  test('ignores the case of the address and the project ID, and spaces around them', async () => {
    const { uid, email } = await createTestUser();

    await runScript('editor:grant', [` ${email.toUpperCase()} `, '--project', ' Demo-Fantail ']);

    expect((await readDocument(`users/${uid}`)).role).toBe('editor');
  });

  test('creates an account, and says so, when the address has none', async () => {
    const email = `${randomUUID()}@fantail.example`;

    const { stdout } = await runScript('editor:grant', [email, '--project', DEV_PROJECT_ID]);

    const { uid } = await admin.auth.getUserByEmail(email);
    expect((await readDocument(`users/${uid}`)).role).toBe('editor');
    expect(stdout).toContain(`No account has the address ${email}`);
  });

  test('fails for an invalid address', async () => {
    await expect(runScript('editor:grant', ['mere'])).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('Enter an address like'),
    });
  });
});
