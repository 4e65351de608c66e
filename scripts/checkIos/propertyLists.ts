import plist from '@expo/plist';
import * as v from 'valibot';
import {LANGUAGES} from '../../src/domain/language';
import {readTextFile} from './files';

export function readPropertyList(
  rootDirectory: string,
  relativePath: string,
): Record<string, unknown> {
  return plist.parse(readTextFile(rootDirectory, relativePath));
}

function requireItems(...expectedItems: string[]): v.GenericSchema<string[]> {
  return v.pipe(
    v.array(v.string()),
    v.check(
      items => expectedItems.every(item => items.includes(item)),
      `must include ${expectedItems.join(', ')}`,
    ),
  );
}

const GPX_TYPE = 'com.topografix.gpx';
const FILLED_STRING = v.pipe(v.string(), v.trim(), v.nonEmpty());

const BUNDLE_ENTRIES = {
  CFBundleDisplayName: FILLED_STRING,
  CFBundleExecutable: v.literal('$(EXECUTABLE_NAME)'),
  CFBundleIdentifier: v.literal('$(PRODUCT_BUNDLE_IDENTIFIER)'),
  CFBundleName: FILLED_STRING,
  CFBundlePackageType: FILLED_STRING,
  CFBundleShortVersionString: v.literal('$(MARKETING_VERSION)'),
  CFBundleVersion: v.literal('$(CURRENT_PROJECT_VERSION)'),
  UIAppFonts: v.tuple([FILLED_STRING]),
};

const APP_INFO = v.object({
  ...BUNDLE_ENTRIES,
  CFBundleDocumentTypes: v.tuple([
    v.object({LSItemContentTypes: requireItems(GPX_TYPE)}),
  ]),
  CFBundleLocalizations: requireItems(...LANGUAGES),
  LSSupportsOpeningDocumentsInPlace: v.literal(false),
  NSAppTransportSecurity: v.object({NSAllowsArbitraryLoads: v.literal(false)}),
  NSLocationAlwaysAndWhenInUseUsageDescription: FILLED_STRING,
  NSLocationTemporaryUsageDescriptionDictionary: v.object({
    PreciseLocation: FILLED_STRING,
  }),
  NSLocationWhenInUseUsageDescription: FILLED_STRING,
  NSMotionUsageDescription: FILLED_STRING,
  NSPhotoLibraryUsageDescription: FILLED_STRING,
  NSSupportsLiveActivities: v.literal(true),
  RNNitroSQLite_DatabaseLocation: v.literal('ApplicationSupport'),
  RhumbCloudContainerIdentifier: v.literal('$(RHUMB_ICLOUD_CONTAINER)'),
  UIApplicationSceneManifest: v.object({
    UISceneConfigurations: v.object({
      UIWindowSceneSessionRoleApplication: v.tuple([
        v.object({UISceneDelegateClassName: FILLED_STRING}),
      ]),
    }),
  }),
  UIBackgroundModes: requireItems('location'),
  UILaunchScreen: v.object({
    UIColorName: FILLED_STRING,
    UIImageName: FILLED_STRING,
  }),
  UISupportedInterfaceOrientations: v.strictTuple([
    v.literal('UIInterfaceOrientationPortrait'),
  ]),
  UIViewControllerBasedStatusBarAppearance: v.literal(false),
  UTImportedTypeDeclarations: v.tuple([
    v.object({UTTypeIdentifier: v.literal(GPX_TYPE)}),
  ]),
});

/** The keys that each file must have. Other keys are allowed. */
export const PROPERTY_LIST_SCHEMAS: Record<string, v.GenericSchema> = {
  'ios/Rhumb/Info.plist': APP_INFO,
  'ios/Rhumb/PrivacyInfo.xcprivacy': v.object({
    NSPrivacyAccessedAPITypes: v.tuple([
      v.object({NSPrivacyAccessedAPIType: FILLED_STRING}),
    ]),
    NSPrivacyCollectedDataTypes: v.tuple([
      v.object({NSPrivacyCollectedDataType: FILLED_STRING}),
    ]),
    NSPrivacyTracking: v.literal(false),
  }),
  'ios/Rhumb/Rhumb.entitlements': v.object({
    'com.apple.developer.icloud-container-identifiers': requireItems(
      '$(RHUMB_ICLOUD_CONTAINER)',
    ),
    'com.apple.developer.icloud-services': requireItems('CloudKit'),
    'com.apple.developer.default-data-protection': v.optional(
      v.never(
        'must be absent, so that the database stays writable while the phone is locked',
      ),
    ),
  }),
  'ios/RhumbWidgets/Info.plist': v.object({
    ...BUNDLE_ENTRIES,
    NSExtension: v.object({
      NSExtensionPointIdentifier: v.literal('com.apple.widgetkit-extension'),
    }),
  }),
};
