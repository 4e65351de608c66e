import {readdirSync} from 'node:fs';
import path from 'node:path';
import {readTextFile} from './files';
import {runPackageBinary} from './runPackageBinary';

interface AutolinkingConfig {
  dependencies: Record<string, {platforms: {ios?: {podspecPath?: string}}}>;
}

/** Autolinking adds neither subspecs nor permission handlers. */
const PODFILE_ENTRIES = [
  'react-native-maps/Google',
  'LocationAccuracy',
  'LocationAlways',
  'LocationWhenInUse',
  'Motion',
];

function listNativePackages(rootDirectory: string): string[] {
  const {dependencies} = JSON.parse(
    readTextFile(rootDirectory, 'package.json'),
  );
  // The Podfile links React Native itself.
  return Object.keys(dependencies).filter(
    name =>
      name !== 'react-native' &&
      readdirSync(path.join(rootDirectory, 'node_modules', name)).some(file =>
        file.endsWith('.podspec'),
      ),
  );
}

/** Checks that `pod install` would link the local module and every native package. */
export function checkAutolinking(rootDirectory: string): string[] {
  const {dependencies}: AutolinkingConfig = JSON.parse(
    runPackageBinary(
      'react-native',
      ['config', '--platform', 'ios'],
      rootDirectory,
    ),
  );
  const podfile = readTextFile(rootDirectory, 'ios/Podfile');
  return [
    ...['rhumb-native', ...listNativePackages(rootDirectory)]
      .filter(name => !dependencies[name]?.platforms.ios?.podspecPath)
      .map(name => `${name} is not autolinked`),
    ...PODFILE_ENTRIES.filter(entry => !podfile.includes(`'${entry}'`)).map(
      entry => `ios/Podfile must include '${entry}'`,
    ),
  ];
}
