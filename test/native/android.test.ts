import { existsSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import { name as appName } from '../../app.json';
import { dependencies, version } from '../../package.json';
import { APPLICATION_ID } from '../../src/domain/plus';
import { DARK_THEME, LIGHT_THEME } from '../../src/theme/theme';
import { findMatches, listSpecMethods, readText, TURBO_MODULE_NAMES } from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const KOTLIN_DIRECTORY = `${MAIN_DIRECTORY}/java/app/crossrate`;

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: name => ['uses-permission', 'color', 'item'].includes(name),
});

function readXml(path: string) {
  return parser.parse(readText(path), true);
}

/** `mergeAction` is the value of `tools:node`. */
function listPermissions(manifestPath: string, mergeAction?: 'remove'): string[] {
  return (readXml(manifestPath).manifest['uses-permission'] ?? [])
    .filter(element => element['tools:node'] === mergeAction)
    .map(element => element['android:name'].replace('android.permission.', ''));
}

function findValue(elements: Record<string, string>[], name: string) {
  return elements.find(element => element.name === name)?.['#text'];
}

const manifestPath = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
const { application } = readXml(manifestPath).manifest;
const buildScript = readText('android/app/build.gradle');

test('the build has the app’s id and version', () => {
  expect(buildScript).toContain(`applicationId "${APPLICATION_ID}"`);
  expect(buildScript).toContain(`versionName "${version}"`);
});

test('the activity starts the registered component', () => {
  expect(readText(`${KOTLIN_DIRECTORY}/MainActivity.kt`)).toContain(`String = "${appName}"`);
});

test('debug builds request the phone dev entry point', () => {
  const source = readText(`${KOTLIN_DIRECTORY}/MainApplication.kt`);
  const [modulePath] = findMatches(source, /jsMainModulePath = "(.+)"/g);

  expect(existsSync(`${modulePath}.tsx`)).toBe(true);
});

test('the manifests of the app and of the libraries merge to the permissions in use', () => {
  const removedPermissions = listPermissions(manifestPath, 'remove');
  const mergedPermissions = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .concat(manifestPath)
    .flatMap(path => listPermissions(path))
    .filter(name => !removedPermissions.includes(name));

  expect([...new Set(mergedPermissions)].sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECORD_AUDIO',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
  ]);
});

test('the exact alarm permission of notifee is removed', () => {
  expect(listPermissions(manifestPath, 'remove')).toContain('SCHEDULE_EXACT_ALARM');
});

test('the Google redirect scheme is registered', () => {
  expect(buildScript).toContain(`["appAuthRedirectScheme"] = "${APPLICATION_ID}"`);
});

test('cleartext traffic follows the build type', () => {
  expect(application['android:usesCleartextTraffic']).toBe('${usesCleartextTraffic}');
});

test('the release build is not signed with the debug key', () => {
  expect(buildScript).toMatch(/release \{\s+signingConfig signingConfigs\.release\s/);
});

test('backups are off', () => {
  expect(application['android:allowBackup']).toBe('false');
});

test.each(['cloud-backup', 'device-transfer'])('%s excludes the local data', section => {
  const rulesPath = application['android:dataExtractionRules'].replace('@', '');
  const rules = readXml(`${MAIN_DIRECTORY}/res/${rulesPath}.xml`)['data-extraction-rules'];

  expect(rules[section].exclude.map(({ domain }) => domain)).toEqual(
    expect.arrayContaining(['database', 'file', 'sharedpref']),
  );
});

test('the small icon of the notifications is a drawable', () => {
  const [iconName] = findMatches(readText('src/native/notifier.ts'), /smallIcon: '(\w+)'/g);

  expect(readXml(`${MAIN_DIRECTORY}/res/drawable/${iconName}.xml`)).toHaveProperty('vector');
});

test.each(TURBO_MODULE_NAMES)('%s implements its specification and is registered', moduleName => {
  const source = readText(`${KOTLIN_DIRECTORY}/${moduleName}Module.kt`);

  expect(findMatches(source, /override fun (\w+)/g)).toEqual(
    expect.arrayContaining(listSpecMethods(moduleName)),
  );
  expect(readText(`${KOTLIN_DIRECTORY}/CrossratePackage.kt`)).toContain(`-> ${moduleName}Module(`);
});

test.each([
  ['values', LIGHT_THEME],
  ['values-night', DARK_THEME],
])(
  'acceptance check 12: the Android launch background in %s is the theme’s',
  (directory, theme) => {
    const { style } = readXml(`${MAIN_DIRECTORY}/res/values/styles.xml`).resources;
    const { color: colors } = readXml(`${MAIN_DIRECTORY}/res/${directory}/colors.xml`).resources;

    expect(style.parent).toContain('DayNight');
    for (const itemName of ['android:windowBackground', 'android:windowSplashScreenBackground']) {
      const colorName = findValue(style.item, itemName).replace('@color/', '');
      expect(findValue(colors, colorName)).toBe(theme.colors.background);
    }
  },
);
