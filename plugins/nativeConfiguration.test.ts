// Asserts on the native configuration that Expo generates from app.json and the config plugins.

import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

interface ManifestElement {
  $: Record<string, string>;
}

interface AutolinkingResult {
  configuration?: { buildFromSource: string[] };
  modules: {
    packageName: string;
    projects?: { sourceDir: string }[];
    pods?: { podspecDir: string }[];
  }[];
}

const PROJECT_ROOT = path.resolve(__dirname, '..');

function runCommand(packageScript: string, args: string[]) {
  const output = execFileSync(
    process.execPath,
    [require.resolve(packageScript), ...args, '--json'],
    {
      cwd: PROJECT_ROOT,
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  return JSON.parse(output);
}

function resolveModules(platform: string): AutolinkingResult {
  return runCommand('expo/bin/autolinking', ['resolve', '--platform', platform]);
}

function findMatches(filePath: string, pattern: RegExp) {
  if (!existsSync(filePath)) return [];
  return [...readFileSync(filePath, 'utf8').matchAll(pattern)].map((match) => String(match[1]));
}

const config = runCommand('expo/bin/cli', ['config', '--type', 'introspect']);
const { android, ios } = config._internal.modResults;
const autolinking = { android: resolveModules('android'), apple: resolveModules('apple') };

test.each(['android', 'apple'] as const)(
  'autolinking finds the local modules on %s',
  (platform) => {
    const packageNames = autolinking[platform].modules.map(({ packageName }) => packageName);

    expect(packageNames).toEqual(expect.arrayContaining(['device-privacy', 'store-billing']));
  },
);

describe('Android', () => {
  const { manifest } = android.manifest;
  const applicationAttributes = manifest.application[0].$;

  /** Merges the permissions of the app and of its Expo modules, as Gradle does. */
  function listMergedPermissions() {
    const elements: ManifestElement[] = manifest['uses-permission'];
    const blockedNames = elements
      .filter(({ $ }) => $['tools:node'] === 'remove')
      .map(({ $ }) => $['android:name']);
    const libraryNames = autolinking.android.modules
      .flatMap(({ projects = [] }) => projects)
      .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
      .flatMap((filePath) => findMatches(filePath, /<uses-permission[^>]*android:name="([^"]+)"/g));
    const names = new Set([...elements.map(({ $ }) => $['android:name']), ...libraryNames]);
    return [...names].filter((name) => !blockedNames.includes(name)).sort();
  }

  test('requests only the permissions that the app uses', () => {
    const expectedNames = [
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`);

    expect(listMergedPermissions()).toEqual(expectedNames);
  });

  test('turns off cloud backup', () => {
    expect(applicationAttributes['android:allowBackup']).toBe('false');
  });

  test('uses the data extraction rules of the app', () => {
    expect(applicationAttributes['android:dataExtractionRules']).toBe('@xml/data_extraction_rules');
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes stored data from %s', (sectionName) => {
    const [section] = findMatches(
      path.join(__dirname, 'data_extraction_rules.xml'),
      new RegExp(`<${sectionName}>(.*)</${sectionName}>`, 'gs'),
    );

    for (const domain of ['root', 'file', 'database', 'sharedpref', 'external']) {
      expect(section).toContain(`<exclude domain="${domain}" path="." />`);
    }
  });

  test('builds the camera from source without ML Kit', () => {
    expect(autolinking.android.configuration?.buildFromSource).toContain('expo-camera');
    expect(android.gradleProperties).toContainEqual(
      expect.objectContaining({ key: 'expo.camera.barcode-scanner-enabled', value: 'false' }),
    );
  });

  test('has no Firebase project', () => {
    expect(config.android.googleServicesFile).toBeUndefined();
  });
});

describe('iOS', () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  // expo-dev-launcher adds this key, and removes it from release builds.
  const releaseUsageKeys = usageKeys.filter((key) => key !== 'NSLocalNetworkUsageDescription');

  test('has no entitlement, so none for push or iCloud', () => {
    expect(ios.entitlements).toEqual({});
  });

  test('has no background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test('asks only for the camera, Face ID and photos', () => {
    expect([...releaseUsageKeys].sort()).toEqual([
      'NSCameraUsageDescription',
      'NSFaceIDUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test.each(releaseUsageKeys)('replaces the default text of %s', (key) => {
    expect(ios.infoPlist[key]).toMatch(/^Vitrine /);
  });

  test('declares no tracking and no collected data', () => {
    expect(config.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test('declares every API reason that an Expo module declares', () => {
    const libraryReasons = autolinking.apple.modules
      .flatMap(({ pods = [] }) => pods)
      .map(({ podspecDir }) => path.join(podspecDir, 'PrivacyInfo.xcprivacy'))
      .flatMap((filePath) => findMatches(filePath, /<string>(\w{4}\.\d)<\/string>/g));
    const declaredReasons = config.ios.privacyManifests.NSPrivacyAccessedAPITypes.flatMap(
      (apiType: Record<string, string[]>) => apiType.NSPrivacyAccessedAPITypeReasons,
    );

    expect(libraryReasons).not.toHaveLength(0);
    expect(declaredReasons).toEqual(expect.arrayContaining(libraryReasons));
  });
});

test('the development server uses the URL scheme of a development build', () => {
  const { slug } = runCommand('expo/bin/cli', ['config', 'dev']);

  expect(ios.infoPlist.CFBundleURLTypes).toContainEqual({ CFBundleURLSchemes: [`exp+${slug}`] });
});
