import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';

/** Sets the size limit of AsyncStorage's database on Android. The default is 6 MB. */
export default function withAsyncStorageSize(
  config: ExpoConfig,
  { sizeInMegabytes }: { sizeInMegabytes: number },
): ExpoConfig {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeInMegabytes),
    );
    return modConfig;
  });
}
