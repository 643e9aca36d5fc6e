import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  XML,
} from 'expo/config-plugins';
import { join } from 'node:path';

const LAUNCH_STATEMENT = '    let delegate = ReactNativeDelegate()\n';
const EXCLUSION_STATEMENTS = `    var documentsUrl = URL.documentsDirectory
    var backupValues = URLResourceValues()
    backupValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(backupValues)

`;

const RULES_RESOURCE = 'xml/data_extraction_rules';
const EXCLUSION_RULES = {
  exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
    $: { domain, path: '.' },
  })),
};

/** expo-file-system cannot set the exclusion attribute. AsyncStorage sets it on its own directory by default. */
function withIosBackupExclusion(config: ExpoConfig): ExpoConfig {
  return withAppDelegate(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (contents.includes(EXCLUSION_STATEMENTS)) return modConfig;
    if (!contents.includes(LAUNCH_STATEMENT))
      throw new Error(`AppDelegate.swift must contain "${LAUNCH_STATEMENT.trim()}"`);
    modConfig.modResults.contents = contents.replace(
      LAUNCH_STATEMENT,
      EXCLUSION_STATEMENTS + LAUNCH_STATEMENT,
    );
    return modConfig;
  });
}

/** From Android 12, `allowBackup: false` does not prevent a device-to-device transfer. */
function withAndroidBackupExclusion(config: ExpoConfig): ExpoConfig {
  const manifestConfig = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@${RULES_RESOURCE}`;
    return modConfig;
  });
  return withDangerousMod(manifestConfig, [
    'android',
    async (modConfig) => {
      await XML.writeXMLAsync({
        path: join(modConfig.modRequest.platformProjectRoot, `app/src/main/res/${RULES_RESOURCE}.xml`),
        xml: {
          'data-extraction-rules': { 'cloud-backup': EXCLUSION_RULES, 'device-transfer': EXCLUSION_RULES },
        },
      });
      return modConfig;
    },
  ]);
}

/** A config plugin that excludes the app's files from system backups, so that the car spot stays on the device. */
export function withBackupExclusion(config: ExpoConfig): ExpoConfig {
  return withAndroidBackupExclusion(withIosBackupExclusion(config));
}
