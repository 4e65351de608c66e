import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {checkAssetCatalogs} from './checkAssetCatalogs';
import {checkGeolocationPatch} from './checkGeolocationPatch';
import {checkLocalizations} from './checkLocalizations';
import {checkNitroOutput} from './checkNitroOutput';
import {checkPropertyLists} from './checkPropertyLists';
import {checkSwiftConformance, checkSwiftSyntax} from './checkSwift';
import {checkTargetFiles} from './checkTargetFiles';
import {checkWidgetExtension} from './checkWidgetExtension';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
const PROJECT_PATH = 'ios/Rhumb.xcodeproj/project.pbxproj';
const COPIED_PATHS = [
  PROJECT_PATH,
  'ios/Rhumb',
  'ios/Rhumb.xcconfig',
  'ios/RhumbWidgets',
  'assets/fonts',
  'modules',
];

let rootDirectory: string;

function copyFromRepository(relativePath: string) {
  cpSync(
    path.join(REPOSITORY_DIRECTORY, relativePath),
    path.join(rootDirectory, relativePath),
    {recursive: true},
  );
}

function replaceInFile(
  relativePath: string,
  pattern: RegExp | string,
  replacement = '',
) {
  const file = path.join(rootDirectory, relativePath);
  writeFileSync(file, readFileSync(file, 'utf8').replace(pattern, replacement));
}

beforeEach(() => {
  rootDirectory = mkdtempSync(path.join(tmpdir(), 'rhumb-check-ios-'));
  COPIED_PATHS.forEach(copyFromRepository);
});

afterEach(() => rmSync(rootDirectory, {recursive: true}));

test.each([
  checkAssetCatalogs,
  checkLocalizations,
  checkPropertyLists,
  checkSwiftConformance,
  checkSwiftSyntax,
  checkTargetFiles,
  checkWidgetExtension,
])('%p accepts the committed project', runCheck => {
  expect(runCheck(rootDirectory)).toEqual([]);
});

test.each([
  'NSLocationWhenInUseUsageDescription',
  'NSSupportsLiveActivities',
  'RNNitroSQLite_DatabaseLocation',
])('fails when %s is removed from Info.plist', key => {
  replaceInFile('ios/Rhumb/Info.plist', new RegExp(`<key>${key}</key>\n.*`));

  expect(checkPropertyLists(rootDirectory)).toEqual([
    expect.stringContaining(key),
  ]);
});

test('fails when a purpose string is empty', () => {
  replaceInFile('ios/Rhumb/Info.plist', /Rhumb reads the barometer[^<]*/);

  expect(checkPropertyLists(rootDirectory)).toEqual([
    expect.stringContaining('NSMotionUsageDescription'),
  ]);
});

test('fails when the background location mode is removed', () => {
  replaceInFile('ios/Rhumb/Info.plist', '<string>location</string>');

  expect(checkPropertyLists(rootDirectory)).toEqual([
    'ios/Rhumb/Info.plist: UIBackgroundModes: must include location',
  ]);
});

test('fails when a language lacks a purpose string', () => {
  replaceInFile('ios/Rhumb/ja.lproj/InfoPlist.strings', /"PreciseLocation".*/);

  expect(checkLocalizations(rootDirectory)).toEqual([
    'ios/Rhumb/ja.lproj/InfoPlist.strings must define PreciseLocation',
  ]);
});

test.each([
  ['SceneDelegate.swift', 'Rhumb sources'],
  ['TripActivityAttributes.swift', 'RhumbWidgets sources'],
  ['NunitoSans-SemiBold.ttf', 'Rhumb resources'],
  ['PrivacyInfo.xcprivacy', 'Rhumb resources'],
])('fails when %s is removed from the %s', (fileName, phase) => {
  replaceInFile(
    PROJECT_PATH,
    new RegExp(`\\w+ /\\* ${fileName} in \\w+ \\*/,`),
  );

  expect(checkTargetFiles(rootDirectory)).toEqual([
    expect.stringMatching(`^${phase} must include .*/${fileName}$`),
  ]);
});

test.each([
  'ios/RhumbWidgets/LockScreenView.swift',
  'assets/fonts/NunitoSans-SemiBold.ttf',
])('fails when %s is deleted', file => {
  rmSync(path.join(rootDirectory, file));

  expect(checkTargetFiles(rootDirectory)).toEqual([
    expect.stringContaining(file),
  ]);
});

test('fails when the app icon is deleted', () => {
  rmSync(
    path.join(
      rootDirectory,
      'ios/Rhumb/Images.xcassets/AppIcon.appiconset/AppIcon.png',
    ),
  );

  expect(checkAssetCatalogs(rootDirectory)).toEqual([
    expect.stringContaining('must contain AppIcon.png'),
  ]);
});

test('fails when the extension is not embedded', () => {
  replaceInFile(PROJECT_PATH, /\w+ \/\* Embed Foundation Extensions \*\/,/);

  expect(checkWidgetExtension(rootDirectory)).toEqual([
    expect.stringContaining('must embed RhumbWidgets'),
  ]);
});

test('fails when the extension has another version than the app', () => {
  replaceInFile(
    PROJECT_PATH,
    'SKIP_INSTALL = YES;',
    'MARKETING_VERSION = 0.0.1;',
  );

  expect(checkWidgetExtension(rootDirectory)).toEqual([
    expect.stringContaining('MARKETING_VERSION'),
  ]);
});

test.each([
  [
    'an unexpected token',
    'struct StatusView: View {',
    'struct StatusView: = View {',
  ],
  ['a missing parenthesis', '.lineLimit(1)', '.lineLimit(1'],
  ['a missing brace', /\}\n$/, ''],
])('fails when a Swift file has %s', (_description, pattern, replacement) => {
  replaceInFile('ios/RhumbWidgets/StatusView.swift', pattern, replacement);

  expect(checkSwiftSyntax(rootDirectory)).toContainEqual(
    expect.stringContaining('StatusView.swift'),
  );
});

test('fails when an argument label differs from the generated protocol', () => {
  replaceInFile(
    'modules/rhumb-native/ios/HybridGoogleMapsSdk.swift',
    'apiKey: String',
    'key: String',
  );

  expect(checkSwiftConformance(rootDirectory)).toEqual([
    expect.stringContaining('provideApiKey(apiKey: String)'),
  ]);
});

test('fails when a Nitro spec has changed since the code was generated', () => {
  copyFromRepository('src');
  symlinkSync(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    path.join(rootDirectory, 'node_modules'),
  );
  replaceInFile(
    'modules/rhumb-native/specs/SystemServices.nitro.ts',
    'playAlertSound',
    'playSound',
  );

  expect(checkNitroOutput(rootDirectory)).toContain(
    'ios/swift/HybridSystemServicesSpec.swift is stale: run npm run generate:nitro',
  );
});

test('fails when the geolocation patch is not applied', () => {
  const file =
    'node_modules/@react-native-community/geolocation/ios/RNCGeolocation.mm';
  copyFromRepository(file);
  replaceInFile(file, /.*pausesLocationUpdatesAutomatically.*/);

  expect(checkGeolocationPatch(rootDirectory)).toEqual([
    expect.stringContaining('is not patched'),
  ]);
});
