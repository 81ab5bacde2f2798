import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { beforeAll, describe, expect, test } from 'vitest';

import { BUILD_TIMEOUT_MS } from './expoCli';
import { createProjectCopy } from './projectCopy';

const ANDROID_FIREBASE_FILE = { 'google-services.json': '{}' };
const IOS_FIREBASE_FILE = { 'GoogleService-Info.plist': plist.build({}) };
const IOS_IMAGES = 'ios/Bluetag/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';

const defaultProject = createProjectCopy();
const firebaseProject = createProjectCopy({ ...ANDROID_FIREBASE_FILE, ...IOS_FIREBASE_FILE });

beforeAll(async () => {
  await Promise.all([defaultProject.runPrebuild(), firebaseProject.runPrebuild()]);
}, BUILD_TIMEOUT_MS);

describe.each([
  ['without Firebase files', defaultProject],
  ['with Firebase files', firebaseProject],
])('the native projects %s', (_description, project) => {
  let infoPlist;
  let androidManifest;

  beforeAll(async () => {
    infoPlist = plist.parse(project.readFile('ios/Bluetag/Info.plist'));
    androidManifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
      project.getPath('android/app/src/main/AndroidManifest.xml'),
    );
  });

  test('iOS asks only for the camera and, for the development client, the local network', () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys).toEqual(['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription']);
  });

  test('iOS explains the camera permission', () => {
    expect(infoPlist.NSCameraUsageDescription).toContain('photograph equipment');
  });

  test('iOS permits the background task and no other background mode', () => {
    expect(infoPlist).toMatchObject({
      UIBackgroundModes: ['processing'],
      BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
    });
  });

  test('iOS opens bluetag:// links', () => {
    const schemes = infoPlist.CFBundleURLTypes.flatMap((urlType) => urlType.CFBundleURLSchemes);

    expect(schemes).toContain('bluetag');
  });

  test('iOS follows the system theme', () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  test('iOS embeds the icon font', () => {
    expect(infoPlist.UIAppFonts).toContain('MaterialDesignIcons.ttf');
  });

  test('the Android app manifest asks only for the camera, the network and haptics', () => {
    const permissions = androidManifest.manifest['uses-permission']
      .filter((element) => element.$['tools:node'] !== 'remove')
      .map((element) => element.$['android:name']);

    expect(permissions).toEqual([
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test('Android opens bluetag:// links', () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(androidManifest)).toContain('bluetag');
  });

  test('Android keeps the database and tokens out of backups and transfers', () => {
    expect(AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  test.each([
    `${IOS_IMAGES}/AppIcon.appiconset/App-Icon-1024x1024@1x.png`,
    `${IOS_IMAGES}/SplashScreenLogo.imageset/image@3x.png`,
    `${IOS_IMAGES}/SplashScreenLogo.imageset/dark_image@3x.png`,
    `${ANDROID_RESOURCES}/mipmap-xxxhdpi/ic_launcher_foreground.webp`,
    `${ANDROID_RESOURCES}/mipmap-xxxhdpi/ic_launcher_monochrome.webp`,
    `${ANDROID_RESOURCES}/drawable-xxxhdpi/splashscreen_logo.png`,
    `${ANDROID_RESOURCES}/drawable-night-xxxhdpi/splashscreen_logo.png`,
  ])('%s is generated', (imagePath) => {
    expect(project.hasFile(imagePath)).toBe(true);
  });
});

describe('without Firebase files', () => {
  test.each(['ios', 'android'])('%s links no Firebase package', async (platform) => {
    const packageNames = await defaultProject.listLinkedPackages(platform);

    expect(packageNames.filter((name) => name.includes('firebase'))).toEqual([]);
  });

  test.each(['ios/Bluetag/AppDelegate.swift', 'android/app/build.gradle'])(
    '%s does not refer to Firebase',
    (filePath) => {
      expect(defaultProject.readFile(filePath)).not.toMatch(/firebase/i);
    },
  );
});

describe('with Firebase files', () => {
  test.each(['ios', 'android'])('%s links Crashlytics', async (platform) => {
    const packageNames = await firebaseProject.listLinkedPackages(platform);

    expect(packageNames).toContain('@react-native-firebase/crashlytics');
  });

  test.each([
    ['ios/Bluetag/AppDelegate.swift', 'import FirebaseCore'],
    ['ios/Bluetag/AppDelegate.swift', 'FirebaseApp.configure()'],
    ['ios/Podfile.properties.json', '"ios.useFrameworks": "dynamic"'],
    ['android/app/build.gradle', 'com.google.firebase.crashlytics'],
  ])('%s has %s', (filePath, expected) => {
    expect(firebaseProject.readFile(filePath)).toContain(expected);
  });
});

describe('with one Firebase file', () => {
  const project = createProjectCopy(ANDROID_FIREBASE_FILE);

  test('the prebuild fails and names the missing file', async () => {
    await expect(project.runPrebuild()).rejects.toThrow('GoogleService-Info.plist is missing');
  });
});
