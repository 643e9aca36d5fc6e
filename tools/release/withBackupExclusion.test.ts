import { XML } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createExpoConfig } from './createExpoConfig';

const platformProjectRoot = mkdtempSync(join(tmpdir(), 'fantail-android-'));
afterAll(() => rmSync(platformProjectRoot, { recursive: true }));

function readTemplateFile(path) {
  return execFileSync('tar', ['-xzOf', 'node_modules/expo/template.tgz', `package/${path}`]).toString();
}

async function runMod(platform, modName, modResults) {
  const config = createExpoConfig({ APP_VARIANT: 'development' });
  const modConfig = {
    ...config,
    modResults,
    modRequest: { platformProjectRoot, nextMod: (result) => result },
  };
  return (await config.mods[platform][modName](modConfig)).modResults;
}

test('excludes the iOS document directory from backups at launch', async () => {
  const contents = readTemplateFile('ios/HelloWorld/AppDelegate.swift');

  const appDelegate = await runMod('ios', 'appDelegate', { contents });

  expect(appDelegate.contents).toMatch(/didFinishLaunchingWithOptions[^}]+isExcludedFromBackup = true/);
});

test('changes nothing in a repeated prebuild', async () => {
  const templateContents = readTemplateFile('ios/HelloWorld/AppDelegate.swift');
  const { contents } = await runMod('ios', 'appDelegate', { contents: templateContents });

  expect(await runMod('ios', 'appDelegate', { contents })).toEqual({ contents });
});

test('fails the prebuild for an unknown AppDelegate', async () => {
  await expect(runMod('ios', 'appDelegate', { contents: '' })).rejects.toThrow(
    'AppDelegate.swift must contain',
  );
});

test('names the data extraction rules in the Android manifest', async () => {
  const templateManifest = await XML.parseXMLAsync(
    readTemplateFile('android/app/src/main/AndroidManifest.xml'),
  );

  const { manifest } = await runMod('android', 'manifest', templateManifest);

  expect(manifest.application[0].$['android:dataExtractionRules']).toBe('@xml/data_extraction_rules');
});

test.each(['cloud-backup', 'device-transfer'])(
  'excludes files and databases from an Android %s',
  async (mode) => {
    await runMod('android', 'dangerous', {});

    const rulesPath = join(platformProjectRoot, 'app/src/main/res/xml/data_extraction_rules.xml');
    const rules = await XML.parseXMLAsync(readFileSync(rulesPath, 'utf8'));
    expect(rules['data-extraction-rules'][mode][0].exclude).toEqual(
      expect.arrayContaining([
        { $: { domain: 'file', path: '.' } },
        { $: { domain: 'database', path: '.' } },
      ]),
    );
  },
);
