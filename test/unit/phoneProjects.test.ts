import {spawnSync} from 'node:child_process';
import {existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {XMLParser} from 'fast-xml-parser';
import plist from 'plist';
import xcode from 'xcode';
import {NOTIFICATION_ICON} from '../../src/services/device/foregroundService';
import {PRECISE_LOCATION_PURPOSE_KEY} from '../../src/services/device/iosPermissions';

const readText = path => readFileSync(path, 'utf8');

function readAndroidXml(path) {
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  }).parse(readText(`android/app/src/${path}`));
}

describe('the Android project', () => {
  const {manifest} = readAndroidXml('main/AndroidManifest.xml');
  const {application} = manifest;

  test('keeps only the permissions that the app uses', () => {
    const permissions = manifest['uses-permission']
      .filter(permission => permission.node !== 'remove')
      .map(permission => permission.name.replace('android.permission.', ''));

    expect(permissions).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test('gives the background service the types of guidance and narration', () => {
    const service = application.service.find(({name}) => name.endsWith('RNBackgroundActionsTask'));

    expect(service.foregroundServiceType).toBe('location|mediaPlayback');
  });

  test('has the drawable that notifications name', () => {
    expect(readAndroidXml(`main/res/drawable/${NOTIFICATION_ICON}.xml`).vector.width).toBe('24dp');
  });

  test('turns backup off before Android 12', () => {
    expect(application.allowBackup).toBe('false');
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes all stored data from %s', mode => {
    const rulesPath = `main/res/${application.dataExtractionRules.slice(1)}.xml`;
    const {exclude} = readAndroidXml(rulesPath)['data-extraction-rules'][mode];

    expect(exclude).toEqual(
      ['root', 'file', 'database', 'sharedpref', 'external'].map(domain => ({domain, path: '.'})),
    );
  });

  test('allows plain HTTP in debug builds only', () => {
    const debugApplication = readAndroidXml('debug/AndroidManifest.xml').manifest.application;

    expect(application.usesCleartextTraffic).toBe('false');
    expect(debugApplication.usesCleartextTraffic).toBe('true');
  });

  test('does not start ML Kit at launch', () => {
    expect(application.provider).toMatchObject({
      name: 'com.google.mlkit.common.internal.MlKitInitProvider',
      node: 'remove',
    });
  });

  test('is locked to portrait', () => {
    expect(application.activity.screenOrientation).toBe('portrait');
  });
});

describe('the iOS project', () => {
  const info = plist.parse(readText('ios/Yonder/Info.plist'));
  const {objects} = xcode.project('ios/Yonder.xcodeproj/project.pbxproj').parseSync().hash.project;

  test('explains only the permissions that the app uses', () => {
    expect(Object.keys(info).filter(key => key.includes('UsageDescription'))).toEqual([
      'NSCameraUsageDescription',
      'NSLocationTemporaryUsageDescriptionDictionary',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
  });

  test('has the purpose text that the request for precise location names', () => {
    expect(info.NSLocationTemporaryUsageDescriptionDictionary).toHaveProperty(
      PRECISE_LOCATION_PURPOSE_KEY,
    );
  });

  test('has the background modes of guidance and narration', () => {
    expect(info.UIBackgroundModes).toEqual(['audio', 'location']);
  });

  test('has no exception from HTTPS', () => {
    expect(info).not.toHaveProperty('NSAppTransportSecurity');
  });

  test('is locked to portrait', () => {
    expect(info.UISupportedInterfaceOrientations).toEqual(['UIInterfaceOrientationPortrait']);
  });

  test('names a scene delegate that Expo provides', () => {
    const {UISceneConfigurations} = info.UIApplicationSceneManifest;
    const [{UISceneDelegateClassName}] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;

    expect(readText('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift')).toContain(
      `@objc(${UISceneDelegateClassName})`,
    );
  });

  test('declares no tracking and no collected data', () => {
    expect(plist.parse(readText('ios/Yonder/PrivacyInfo.xcprivacy'))).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test('copies the privacy manifest, the icon and the launch screen into the app', () => {
    const [{files}] = Object.values(objects.PBXResourcesBuildPhase);
    const paths = files.map(
      ({value}) => objects.PBXFileReference[objects.PBXBuildFile[value].fileRef].path,
    );

    expect(paths.filter(path => existsSync(`ios/${path}`))).toEqual(
      expect.arrayContaining([
        'Yonder/PrivacyInfo.xcprivacy',
        'Yonder/Images.xcassets',
        `Yonder/${info.UILaunchStoryboardName}.storyboard`,
      ]),
    );
  });

  test('has an icon without an alpha channel, which the App Store refuses', () => {
    const PNG_COLOR_TYPE_OFFSET = 25;
    const RGB_COLOR_TYPE = 2;
    const icon = readFileSync('ios/Yonder/Images.xcassets/AppIcon.appiconset/AppIcon.png');

    expect(icon[PNG_COLOR_TYPE_OFFSET]).toBe(RGB_COLOR_TYPE);
  });
});

describe('an iOS release build', () => {
  function applySettings(dotenvText) {
    const directory = mkdtempSync(join(tmpdir(), 'yonder-'));
    mkdirSync(join(directory, 'ios'));
    writeFileSync(join(directory, '.env'), dotenvText);
    const env = {PATH: process.env.PATH, CONFIGURATION: 'Release', SRCROOT: join(directory, 'ios')};
    const result = spawnSync('ios/scripts/apply-settings.sh', {env, encoding: 'utf8'});
    rmSync(directory, {recursive: true});
    return result;
  }

  test.each(['API_BASE_URL=https://example.org', 'API_BASE_URL = "https://example.org"\r\n'])(
    'accepts %j',
    dotenvText => {
      expect(applySettings(dotenvText).status).toBe(0);
    },
  );

  test.each([
    'API_BASE_URL=http://example.org',
    'API_BASE_URL=',
    '# API_BASE_URL=https://example.org',
  ])('refuses %j', dotenvText => {
    expect(applySettings(dotenvText)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('API_BASE_URL'),
    });
  });
});

test('the settings that are compiled into the app hold no server setting', () => {
  expect(readText('.env.example').match(/^\w+/gm)).toEqual(['API_BASE_URL', 'GOOGLE_MAPS_API_KEY']);
});
