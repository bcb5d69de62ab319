import plist from 'plist';

import { version } from '../../../package.json';
import { listProjectFiles, readProjectFile } from './projectFiles';

const info = plist.parse(readProjectFile('ios/Trialside/Info.plist'));
const xcodeProject = readProjectFile('ios/Trialside.xcodeproj/project.pbxproj');
const fontFiles = listProjectFiles('assets/fonts').filter(name =>
  name.endsWith('.ttf'),
);
const usageKeys = Object.keys(info).filter(key =>
  key.endsWith('UsageDescription'),
);

const readUsageStrings = language => {
  const text = readProjectFile(
    `ios/Trialside/${language}.lproj/InfoPlist.strings`,
  );
  return Object.fromEntries(
    Array.from(text.matchAll(/^"(\w+)" = "(.+)";$/gm), ([, key, value]) => [
      key,
      value,
    ]),
  );
};

test.each([
  'NSCalendarsUsageDescription',
  'NSCalendarsFullAccessUsageDescription',
  'NSFaceIDUsageDescription',
])('explains %s', key => {
  expect(info[key]).toContain('Trialside');
});

test.each(info.CFBundleLocalizations)(
  'has every usage string in %s',
  language => {
    expect(Object.keys(readUsageStrings(language))).toEqual(usageKeys);
  },
);

test('lists every language of the app', () => {
  const languages = listProjectFiles('src/i18n/locales').filter(
    name => !name.includes('.'),
  );

  expect(info.CFBundleLocalizations).toEqual(languages);
});

test('permits background fetch', () => {
  expect(info).toMatchObject({
    UIBackgroundModes: ['fetch'],
    BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
  });
});

test('uses the scene life cycle', () => {
  const { UISceneConfigurations } = info.UIApplicationSceneManifest;

  expect(
    UISceneConfigurations.UIWindowSceneSessionRoleApplication,
  ).toMatchObject([
    { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
  ]);
  expect(xcodeProject).toContain('SceneDelegate.swift in Sources */,');
});

test('keeps App Transport Security on', () => {
  expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('registers the text and icon fonts', () => {
  expect(new Set(info.UIAppFonts)).toEqual(
    new Set([...fontFiles, 'Ionicons.ttf', 'MaterialDesignIcons.ttf']),
  );
});

test.each([...fontFiles, 'InfoPlist.strings', 'PrivacyInfo.xcprivacy'])(
  'copies %s into the app',
  fileName => {
    expect(xcodeProject).toContain(`${fileName} in Resources */,`);
  },
);

test('declares no tracking', () => {
  const privacyManifest = plist.parse(
    readProjectFile('ios/Trialside/PrivacyInfo.xcprivacy'),
  );

  expect(privacyManifest.NSPrivacyTracking).toBe(false);
});

test('has the version of package.json in each configuration', () => {
  expect(xcodeProject.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([
    version,
    version,
  ]);
});
