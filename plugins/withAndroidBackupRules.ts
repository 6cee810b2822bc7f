import { cp } from 'node:fs/promises';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} from 'expo/config-plugins';

const RULES_DIRECTORY = 'plugins/backup-rules';

function withRuleResources(config: ExpoConfig): ExpoConfig {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      await cp(path.join(projectRoot, RULES_DIRECTORY), resourceDirectory, { recursive: true });
      return modConfig;
    },
  ]);
}

function withRuleReferences(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
}

/**
 * Adds the Auto Backup rules. They list AsyncStorage's SQLite database, RKStorage, with its rollback
 * journal and write-ahead log, and the photo previews. Original photos are listed for
 * device-to-device transfer only, because a cloud backup over 25 MB is skipped entirely. Android
 * excludes every file that the rules do not list.
 */
export default function withAndroidBackupRules(config: ExpoConfig): ExpoConfig {
  return withPlugins(config, [withRuleResources, withRuleReferences]);
}
