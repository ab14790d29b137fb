import { existsSync, readdirSync } from 'node:fs';
import plist from 'plist';
import xcode from 'xcode';
import { name as appName } from '../../app.json';
import { codegenConfig, dependencies, version } from '../../package.json';
import { APPLICATION_ID } from '../../src/domain/plus';
import { DARK_THEME, LIGHT_THEME } from '../../src/theme/theme';
import { findMatches, listSpecMethods, readText, TURBO_MODULE_NAMES } from './projectFiles';

const APP_DIRECTORY = 'ios/Crossrate';
const LANGUAGES = ['en', 'zh-Hans', 'ja', 'de', 'es'];

const USAGE_KEYS_BY_PACKAGE = {
  'react-native-biometrics': ['NSFaceIDUsageDescription'],
  'react-native-image-picker': ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'],
  'react-native-nitro-sound': ['NSMicrophoneUsageDescription'],
};
const USAGE_KEYS = Object.entries(USAGE_KEYS_BY_PACKAGE)
  .flatMap(([packageName, keys]) => (packageName in dependencies ? keys : []))
  .sort();

const infoPlist = plist.parse(readText(`${APP_DIRECTORY}/Info.plist`));
const project = xcode.project('ios/Crossrate.xcodeproj/project.pbxproj').parseSync();
const { objects } = project.hash.project;

function removeQuotes(value: string | number): string {
  return String(value).replace(/^"|"$/g, '');
}

/** The parser adds a `_comment` string beside each object. */
function listObjects(isa: string) {
  return Object.values(objects[isa]).filter(object => typeof object === 'object');
}

/** Returns the paths that a build phase includes, with a localised file once per language. */
function listPhasePaths(isa: string): string[] {
  const [{ files }] = listObjects(isa);
  return files
    .map(file => objects.PBXBuildFile[file.value].fileRef)
    .flatMap(id => objects.PBXVariantGroup[id]?.children.map(child => child.value) ?? [id])
    .map(id => `ios/${removeQuotes(objects.PBXFileReference[id].path)}`);
}

function getBuildSettings(configurationName: string) {
  return listObjects('XCBuildConfiguration').find(
    ({ name, buildSettings }) => name === configurationName && buildSettings.INFOPLIST_FILE,
  ).buildSettings;
}

function readPrompts(language: string): Record<string, string> {
  const text = readText(`${APP_DIRECTORY}/${language}.lproj/InfoPlist.strings`);
  return Object.fromEntries(
    [...text.matchAll(/^"(\w+)" = "(.+)";$/gm)].map(match => match.slice(1)),
  );
}

test.each(['Debug', 'Release'])('the %s target has the app’s id and version', name => {
  expect(getBuildSettings(name)).toMatchObject({
    PRODUCT_BUNDLE_IDENTIFIER: APPLICATION_ID,
    MARKETING_VERSION: version,
  });
});

test('only the Debug target overrides the entry point', () => {
  expect(existsSync(getBuildSettings('Debug').ENTRY_FILE)).toBe(true);
  expect(getBuildSettings('Release').ENTRY_FILE).toBeUndefined();
});

test('the target compiles every Swift and Objective-C++ file', () => {
  const sourcePaths = readdirSync(APP_DIRECTORY)
    .filter(name => /\.(swift|mm)$/.test(name))
    .map(name => `${APP_DIRECTORY}/${name}`);

  expect(listPhasePaths('PBXSourcesBuildPhase').sort()).toEqual(sourcePaths.sort());
});

test('the target bundles the assets, the privacy manifest and the prompts of each language', () => {
  const names = [
    'Images.xcassets',
    'PrivacyInfo.xcprivacy',
    ...LANGUAGES.map(language => `${language}.lproj/InfoPlist.strings`),
  ];

  expect(listPhasePaths('PBXResourcesBuildPhase').sort()).toEqual(
    names.map(name => `${APP_DIRECTORY}/${name}`).sort(),
  );
});

test('Info.plist describes exactly the permissions of the installed libraries', () => {
  const keys = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'));

  expect(keys.sort()).toEqual(USAGE_KEYS);
});

test.each(LANGUAGES)('every permission prompt exists in %s', language => {
  expect(Object.keys(readPrompts(language)).sort()).toEqual(USAGE_KEYS);
  expect(listObjects('PBXProject')[0].knownRegions.map(removeQuotes)).toContain(language);
});

test('the English prompts equal the defaults in Info.plist', () => {
  expect(infoPlist).toMatchObject(readPrompts('en'));
});

test('the Podfile sets up each permission that the adapter requests', () => {
  const requestedNames = findMatches(readText('src/native/permissions.ts'), /\.IOS\.(\w+)/g);
  const [list] = findMatches(readText('ios/Podfile'), /setup_permissions\((.*)\)/g);

  expect(findMatches(list.toUpperCase(), /'(\w+)'/g)).toEqual(requestedNames);
});

test('the icon font is registered', () => {
  const fontDirectory = 'node_modules/@react-native-vector-icons/material-design-icons/fonts';

  expect(infoPlist.UIAppFonts).toEqual(readdirSync(fontDirectory));
});

test('the Google redirect scheme is registered', () => {
  expect(infoPlist.CFBundleURLTypes).toMatchObject([{ CFBundleURLSchemes: [APPLICATION_ID] }]);
});

test('the scene delegate starts the registered component', () => {
  const [scene] =
    infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const className = scene.UISceneDelegateClassName.replace('$(PRODUCT_MODULE_NAME).', '');

  expect(readText(`${APP_DIRECTORY}/${className}.swift`)).toContain(`withModuleName: "${appName}"`);
});

test('Info.plist has no exception from App Transport Security', () => {
  expect(infoPlist.NSAppTransportSecurity).toBeUndefined();
});

test('the privacy manifest declares no tracking', () => {
  const manifest = plist.parse(readText(`${APP_DIRECTORY}/PrivacyInfo.xcprivacy`));

  expect(manifest.NSPrivacyTracking).toBe(false);
  expect(manifest.NSPrivacyCollectedDataTypes).not.toContainEqual(
    expect.objectContaining({ NSPrivacyCollectedDataTypeTracking: true }),
  );
});

test('the database directory is excluded from backups', () => {
  const adapter = readText('src/native/databaseFiles.ts');
  const [directory] = findMatches(adapter, /DATABASE_DIRECTORY = '(\w+)'/g);

  expect(readText(`${APP_DIRECTORY}/BackupExclusion.swift`)).toContain(`"Library/${directory}"`);
});

test.each(TURBO_MODULE_NAMES)('the class of %s implements its specification', moduleName => {
  const { className } = codegenConfig.ios.modules[moduleName];
  const source = readText(`${APP_DIRECTORY}/${className}.mm`);

  expect(findMatches(source, /^- \(void\)(\w+)/gm)).toEqual(
    expect.arrayContaining(listSpecMethods(moduleName)),
  );
});

test('acceptance check 12: the iOS launch screen has the background of the system theme', () => {
  const colorSetPath = `Images.xcassets/${infoPlist.UILaunchScreen.UIColorName}.colorset`;
  const { colors } = JSON.parse(readText(`${APP_DIRECTORY}/${colorSetPath}/Contents.json`));

  const colorEntries = colors.map(({ appearances, color: { components } }) => [
    appearances?.[0].value ?? 'light',
    `#${components.red}${components.green}${components.blue}`.replaceAll('0x', '').toLowerCase(),
  ]);

  expect(infoPlist.UIUserInterfaceStyle).toBeUndefined();
  expect(Object.fromEntries(colorEntries)).toEqual({
    light: LIGHT_THEME.colors.background,
    dark: DARK_THEME.colors.background,
  });
});
