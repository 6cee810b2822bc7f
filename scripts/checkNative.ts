// Generates both native projects in a temporary directory and checks their configuration.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

import { AndroidConfig, XML } from 'expo/config-plugins';

import { readJson } from './content/readContent';
import { resolveProjectPath } from './paths';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'app.json',
  'assets/images/identity',
  'modules',
  'package.json',
  'plugins',
];
const APP_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RESOURCE_DIRECTORY = 'android/app/src/main/res';
const DATABASE_RULES = ['RKStorage', 'RKStorage-journal', 'RKStorage-wal'].map((fileName) => ({
  $: { domain: 'database', path: fileName },
}));
const BACKUP_RULES = [...DATABASE_RULES, { $: { domain: 'file', path: 'previews/' } }];
const PHOTO_RULE_ATTRIBUTES = { domain: 'file', path: 'photos/' };

interface AppleModule {
  packageName: string;
  pods: { podName: string }[];
  modules: { class: string }[];
}

const prebuildDirectory = mkdtempSync(path.join(tmpdir(), 'nanitic-prebuild-'));

function runCommand(binaryName: string, args: string[]): string {
  return execFileSync(resolveProjectPath('node_modules/.bin', binaryName), args, {
    cwd: prebuildDirectory,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}

function generateNativeProjects(): void {
  for (const inputPath of PREBUILD_INPUTS) {
    cpSync(resolveProjectPath(inputPath), path.join(prebuildDirectory, inputPath), {
      recursive: true,
    });
  }
  symlinkSync(resolveProjectPath('node_modules'), path.join(prebuildDirectory, 'node_modules'));
  runCommand('expo', ['prebuild', '--no-install', '--platform', 'all']);
}

function readPrebuildFile(filePath: string): string {
  return readFileSync(path.join(prebuildDirectory, filePath), 'utf8');
}

/** Returns the XML without the whitespace between its elements. */
function readPlist(fileName: string): string {
  return readPrebuildFile(`ios/Nanitic/${fileName}`).replace(/>\s+</g, '><');
}

function assertPlistValue(fileName: string, key: string, expectedXml: string): void {
  const hasValue = readPlist(fileName).includes(`<key>${key}</key>${expectedXml}`);
  assert.ok(hasValue, `${fileName}: expected ${key} to be ${expectedXml}`);
}

function readManifest(filePath: string): Promise<AndroidConfig.Manifest.AndroidManifest> {
  return AndroidConfig.Manifest.readAndroidManifestAsync(path.join(prebuildDirectory, filePath));
}

async function readAndroidResource(filePath: string): Promise<XML.XMLObject> {
  const resource = await XML.parseXMLAsync(readPrebuildFile(`${RESOURCE_DIRECTORY}/${filePath}`));
  // The parser's objects have a null prototype, which assert.deepEqual would compare.
  return structuredClone(resource);
}

/** Merges the manifests of the app and its npm dependencies. Gradle adds those of Maven packages. */
async function listAndroidPermissions(): Promise<string[]> {
  const libraryManifests = Object.keys(JSON.parse(readPrebuildFile('package.json')).dependencies)
    .map((packageName) => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
    .filter((filePath) => existsSync(path.join(prebuildDirectory, filePath)));

  const permissions = new Set<string>();
  for (const filePath of [...libraryManifests, APP_MANIFEST]) {
    const { manifest } = await readManifest(filePath);
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }
  }
  return [...permissions].sort();
}

function resolveAppleModules(): AppleModule[] {
  const args = ['resolve', '--platform', 'apple', '--json'];
  return JSON.parse(runCommand('expo-modules-autolinking', args)).modules;
}

describe('expo prebuild', () => {
  before(generateNativeProjects);
  after(() => rmSync(prebuildDirectory, { recursive: true, force: true }));

  test('iOS: grants CloudKit access to the default container', () => {
    const { bundleIdentifier } = JSON.parse(readPrebuildFile('app.json')).expo.ios;
    assertPlistValue(
      'Nanitic.entitlements',
      'com.apple.developer.icloud-services',
      '<array><string>CloudKit</string></array>',
    );
    assertPlistValue(
      'Nanitic.entitlements',
      'com.apple.developer.icloud-container-identifiers',
      `<array><string>iCloud.${bundleIdentifier}</string></array>`,
    );
  });

  test('iOS: includes AsyncStorage in device backups', () => {
    assertPlistValue('Info.plist', 'RCTAsyncStorageExcludeFromBackup', '<false/>');
  });

  test('iOS: declares no non-exempt encryption', () => {
    assertPlistValue('Info.plist', 'ITSAppUsesNonExemptEncryption', '<false/>');
  });

  test('iOS: replaces the default camera and photo library permission texts', () => {
    assert.match(readPlist('Info.plist'), /NSCameraUsageDescription<\/key><string>Nanitic /);
    assert.match(readPlist('Info.plist'), /NSPhotoLibraryUsageDescription<\/key><string>Nanitic /);
  });

  test('iOS: declares the permission text that Save Image requires', () => {
    assert.match(
      readPlist('Info.plist'),
      /NSPhotoLibraryAddUsageDescription<\/key><string>Nanitic /,
    );
  });

  test('iOS: declares no microphone permission', () => {
    assert.doesNotMatch(readPlist('Info.plist'), /NSMicrophoneUsageDescription/);
  });

  test('iOS: disables right-to-left layout', () => {
    assertPlistValue('Info.plist', 'ExpoLocalization_supportsRTL', '<false/>');
  });

  for (const [packageName, podName, className] of [
    ['cloud-store', 'NaniticCloudStore', 'CloudStoreModule'],
    ['tip-store', 'NaniticTipStore', 'TipStoreModule'],
  ]) {
    test(`iOS: autolinks modules/${packageName}`, () => {
      const linkedModule = resolveAppleModules().find((entry) => entry.packageName === packageName);
      assert.equal(linkedModule?.pods[0].podName, podName);
      assert.equal(linkedModule?.modules[0].class, className);
      const source = readPrebuildFile(`modules/${packageName}/ios/${className}.swift`);
      assert.match(source, new RegExp(`public final class ${className}: Module`));
    });
  }

  test('Android: declares only the required permissions, and no microphone', async () => {
    assert.deepEqual(await listAndroidPermissions(), [
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('Android: disables right-to-left layout', () => {
    assert.match(
      readPrebuildFile(`${RESOURCE_DIRECTORY}/values/strings.xml`),
      /name="ExpoLocalization_supportsRTL"[^>]*>false</,
    );
  });

  test('Android: disables the contrast scrim of the navigation bar', () => {
    assert.match(
      readPrebuildFile(`${RESOURCE_DIRECTORY}/values/styles.xml`),
      /name="android:enforceNavigationBarContrast"[^>]*>false</,
    );
  });

  test('Android: raises the AsyncStorage size limit to 100 MB', () => {
    assert.match(
      readPrebuildFile('android/gradle.properties'),
      /^AsyncStorage_db_size_in_MB=100$/m,
    );
  });

  test('Android: enables Auto Backup with both rule formats', async () => {
    const application = AndroidConfig.Manifest.getMainApplication(await readManifest(APP_MANIFEST));
    assert.equal(application?.$['android:allowBackup'], 'true');
    assert.equal(application?.$['android:fullBackupContent'], '@xml/backup_rules');
    assert.equal(application?.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
  });

  test('Android: the backup rules name the database that AsyncStorage opens', () => {
    const source = readPrebuildFile(
      'node_modules/@react-native-async-storage/async-storage/android/src/main/java/com/reactnativecommunity/asyncstorage/ReactDatabaseSupplier.java',
    );
    assert.match(source, /DATABASE_NAME = "RKStorage"/);
    // This property switches the library to a database with another name.
    assert.doesNotMatch(readPrebuildFile('android/gradle.properties'), /useNextStorage/);
  });

  test('Android 7 and 8: backs up the database and the previews only', async () => {
    assert.deepEqual(await readAndroidResource('xml/backup_rules.xml'), {
      'full-backup-content': { include: BACKUP_RULES },
    });
  });

  test('Android 9 to 11: adds photos to device transfer only', async () => {
    const photoRule = { $: { ...PHOTO_RULE_ATTRIBUTES, requireFlags: 'deviceToDeviceTransfer' } };
    assert.deepEqual(await readAndroidResource('xml-v28/backup_rules.xml'), {
      'full-backup-content': { include: [...BACKUP_RULES, photoRule] },
    });
  });

  test('Android 12 and later: adds photos to device transfer only', async () => {
    assert.deepEqual(await readAndroidResource('xml/data_extraction_rules.xml'), {
      'data-extraction-rules': {
        'cloud-backup': [{ include: BACKUP_RULES }],
        'device-transfer': [{ include: [...BACKUP_RULES, { $: PHOTO_RULE_ATTRIBUTES }] }],
      },
    });
  });
});

describe('development server scripts', () => {
  const { scripts } = readJson<{ scripts: Record<string, string> }>('package.json');

  test('dev starts the CLI with --offline', () => {
    assert.match(scripts.dev, /expo start --offline$/);
  });

  // Expo Go on an iPhone requires a signed-in CLI, and --offline discards the CLI's account.
  test('dev:iphone equals dev without --offline', () => {
    assert.equal(`${scripts['dev:iphone']} --offline`, scripts.dev);
  });
});
