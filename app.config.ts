import type { ConfigContext, ExpoConfig } from 'expo/config';

const SPLASH_IMAGE = './assets/images/identity/splash.png';

/** Adds entitlements, permissions and plugins to the static settings in app.json. */
export default function createAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return {
    ...config,
    ios: {
      ...config.ios,
      entitlements: {
        'com.apple.developer.icloud-services': ['CloudKit'],
        // The container that CKContainer.default() opens.
        'com.apple.developer.icloud-container-identifiers': [
          `iCloud.${config.ios?.bundleIdentifier}`,
        ],
      },
      infoPlist: {
        ITSAppUsesNonExemptEncryption: false,
        // The system share sheet requires it for Save Image.
        NSPhotoLibraryAddUsageDescription:
          'Nanitic adds a care sheet or a colony’s photo to your photos when you choose Save Image.',
        RCTAsyncStorageExcludeFromBackup: false,
      },
    },
    android: {
      ...config.android,
      allowBackup: true,
      // Libraries and the template declare these. WRITE_EXTERNAL_STORAGE stays because the camera
      // requires it on Android 9 and older, and INTERNET because development builds use Metro.
      blockedPermissions: [
        'android.permission.ACCESS_NETWORK_STATE',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.RECORD_AUDIO',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      [
        'expo-splash-screen',
        {
          image: SPLASH_IMAGE,
          imageWidth: 200,
          backgroundColor: '#F9FAFB',
          dark: { image: SPLASH_IMAGE, backgroundColor: '#030712' },
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission:
            'Nanitic uses the camera so you can photograph a colony for its cover or its journal.',
          photosPermission:
            'Nanitic opens your photos so you can pick one for a colony’s cover or its journal.',
          microphonePermission: false,
        },
      ],
      // The app is English only, and its labels are positioned over drawings that do not mirror.
      ['expo-localization', { supportsRTL: false }],
      // The style of <NavigationBar> applies only without Android's contrast scrim.
      ['expo-navigation-bar', { enforceContrast: false }],
      ['./plugins/withAsyncStorageSize', { sizeInMegabytes: 100 }],
      './plugins/withAndroidBackupRules',
    ],
  };
}
