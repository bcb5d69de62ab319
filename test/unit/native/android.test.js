import { DOMParser } from '@xmldom/xmldom';

import { version } from '../../../package.json';
import { listProjectFiles, readProjectFile } from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';

const parseXml = relativePath =>
  new DOMParser().parseFromString(
    readProjectFile(`${MAIN_DIRECTORY}/${relativePath}`),
    'text/xml',
  );

/** Returns one object of attributes for each `tagName` element under `node`. */
const listAttributes = (node, tagName) =>
  Array.from(node.getElementsByTagName(tagName), element =>
    Object.fromEntries(
      Array.from(element.attributes, ({ name, value }) => [name, value]),
    ),
  );

const manifest = parseXml('AndroidManifest.xml');

const findPermission = name =>
  listAttributes(manifest, 'uses-permission').find(
    attributes => attributes['android:name'] === `android.permission.${name}`,
  );

test.each([
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'READ_CALENDAR',
  'WRITE_CALENDAR',
  'USE_BIOMETRIC',
])('declares %s', name => {
  expect(findPermission(name)).toEqual({
    'android:name': `android.permission.${name}`,
  });
});

test('keeps the exact-alarm permission above API 33', () => {
  expect(findPermission('SCHEDULE_EXACT_ALARM')).toMatchObject({
    'tools:remove': 'android:maxSdkVersion',
  });
});

test('omits USE_EXACT_ALARM, which Google Play restricts', () => {
  expect(findPermission('USE_EXACT_ALARM')).toBeUndefined();
});

test.each(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])(
  'removes %s from the merged manifest',
  name => {
    expect(findPermission(name)).toMatchObject({ 'tools:node': 'remove' });
  },
);

test('disables backups', () => {
  expect(listAttributes(manifest, 'application')[0]).toMatchObject({
    'android:allowBackup': 'false',
    'android:fullBackupContent': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])(
  'excludes every storage domain from %s',
  tagName => {
    const rules = parseXml(
      'res/xml/data_extraction_rules.xml',
    ).getElementsByTagName(tagName)[0];

    expect(
      listAttributes(rules, 'exclude').map(({ domain }) => domain),
    ).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
  },
);

test('queries the dialler, mail and map handlers', () => {
  const queries = manifest.getElementsByTagName('queries')[0];

  expect(
    listAttributes(queries, 'data').map(data => data['android:scheme']),
  ).toEqual(['tel', 'mailto', 'geo']);
});

test('has the notification icon', () => {
  expect(listProjectFiles(`${MAIN_DIRECTORY}/res/drawable`)).toContain(
    'ic_notification.xml',
  );
});

test('has the version of package.json', () => {
  expect(readProjectFile('android/app/build.gradle')).toContain(
    `versionName "${version}"`,
  );
});
