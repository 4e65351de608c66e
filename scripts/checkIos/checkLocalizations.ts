import {existsSync} from 'node:fs';
import path from 'node:path';
import {LANGUAGES} from '../../src/domain/language';
import {readTextFile} from './files';
import {readPropertyList} from './propertyLists';
import {openXcodeProject} from './xcodeProject';

function listPurposeKeys(rootDirectory: string): string[] {
  const info = readPropertyList(rootDirectory, 'ios/Rhumb/Info.plist');
  return [
    ...Object.keys(info).filter(key => key.endsWith('UsageDescription')),
    ...Object.keys(info.NSLocationTemporaryUsageDescriptionDictionary ?? {}),
  ];
}

/** Checks that every language of the app is registered and has every purpose string. */
export function checkLocalizations(rootDirectory: string): string[] {
  const {knownRegions} = openXcodeProject(rootDirectory).rootObject.props;
  const purposeKeys = listPurposeKeys(rootDirectory);
  return LANGUAGES.flatMap(language => {
    const relativePath = `ios/Rhumb/${language}.lproj/InfoPlist.strings`;
    if (!knownRegions.includes(language)) {
      return [`knownRegions must include ${language}`];
    }
    if (!existsSync(path.join(rootDirectory, relativePath))) {
      return [`${relativePath} does not exist`];
    }
    const strings = readTextFile(rootDirectory, relativePath);
    return purposeKeys
      .filter(key => !new RegExp(`^"${key}" = "[^"]+";$`, 'm').test(strings))
      .map(key => `${relativePath} must define ${key}`);
  });
}
