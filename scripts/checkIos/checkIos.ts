import path from 'node:path';
import {checkAssetCatalogs} from './checkAssetCatalogs';
import {checkAutolinking} from './checkAutolinking';
import {checkGeolocationPatch} from './checkGeolocationPatch';
import {checkLocalizations} from './checkLocalizations';
import {checkNitroOutput} from './checkNitroOutput';
import {checkPropertyLists} from './checkPropertyLists';
import {checkReleaseBundle} from './checkReleaseBundle';
import {checkSwiftConformance, checkSwiftSyntax} from './checkSwift';
import {checkTargetFiles} from './checkTargetFiles';
import {checkWidgetExtension} from './checkWidgetExtension';

/** Each check returns its errors. The slowest is last. */
const CHECKS: Record<string, (rootDirectory: string) => string[]> = {
  'Target files': checkTargetFiles,
  'Asset catalogs': checkAssetCatalogs,
  'Widget extension': checkWidgetExtension,
  'Property lists': checkPropertyLists,
  Localizations: checkLocalizations,
  'Swift syntax': checkSwiftSyntax,
  'Swift signatures match the Nitro protocols': checkSwiftConformance,
  'Generated Nitro code': checkNitroOutput,
  'Geolocation patch': checkGeolocationPatch,
  Autolinking: checkAutolinking,
  'Release bundle': checkReleaseBundle,
};

for (const [name, runCheck] of Object.entries(CHECKS)) {
  const errors = runCheck(path.resolve(__dirname, '../..'));
  console.log(`${errors.length === 0 ? 'ok  ' : 'FAIL'} ${name}`);
  for (const error of errors) {
    console.log(`     ${error}`);
    process.exitCode = 1;
  }
}
