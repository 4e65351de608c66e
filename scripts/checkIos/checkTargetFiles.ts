import {
  PBXFileReference,
  PBXVariantGroup,
  type PBXBuildFile,
} from '@bacons/xcode';
import {existsSync} from 'node:fs';
import path from 'node:path';
import {listFiles} from './files';
import {readPropertyList} from './propertyLists';
import {
  APP_TARGET,
  getTarget,
  openXcodeProject,
  WIDGET_TARGET,
} from './xcodeProject';

const ACTIVITY_ATTRIBUTES_PATH =
  'modules/rhumb-native/ios/LiveActivity/TripActivityAttributes.swift';

interface TargetFiles {
  sources: string[];
  resources: string[];
}

function listExpectedFiles(
  rootDirectory: string,
  targetName: string,
): TargetFiles {
  const files = listFiles(path.join(rootDirectory, 'ios', targetName)).map(
    file => path.relative(rootDirectory, file),
  );
  const {UIAppFonts} = readPropertyList(
    rootDirectory,
    `ios/${targetName}/Info.plist`,
  );
  const fontNames = Array.isArray(UIAppFonts) ? UIAppFonts : [];
  return {
    sources: [
      ...files.filter(file => file.endsWith('.swift')),
      ...(targetName === WIDGET_TARGET ? [ACTIVITY_ATTRIBUTES_PATH] : []),
    ],
    resources: [
      `ios/${targetName}/Images.xcassets`,
      ...files.filter(
        file =>
          !/\.xcassets\/|\.(swift|entitlements)$|\/Info\.plist$/.test(file),
      ),
      ...fontNames.map(name => `assets/fonts/${name}`),
    ],
  };
}

function listActualFiles(
  rootDirectory: string,
  targetName: string,
): TargetFiles {
  function listPaths({props: {fileRef}}: PBXBuildFile): string[] {
    // `getRealPath` throws for a localized file, whose path is relative to the target's directory.
    if (PBXVariantGroup.is(fileRef)) {
      return fileRef.props.children.map(
        ({props}) => `ios/${targetName}/${props.path}`,
      );
    }
    return PBXFileReference.is(fileRef)
      ? [path.relative(rootDirectory, fileRef.getRealPath())]
      : [];
  }

  const target = getTarget(openXcodeProject(rootDirectory), targetName);
  return {
    sources: target.getSourcesBuildPhase().props.files.flatMap(listPaths),
    resources: target.getResourcesBuildPhase().props.files.flatMap(listPaths),
  };
}

/** Checks that each target builds exactly the files of its directory and the fonts of its Info.plist. */
export function checkTargetFiles(rootDirectory: string): string[] {
  return [APP_TARGET, WIDGET_TARGET].flatMap(targetName => {
    const expected = listExpectedFiles(rootDirectory, targetName);
    const actual = listActualFiles(rootDirectory, targetName);
    return (['sources', 'resources'] as const).flatMap(phase => [
      ...expected[phase]
        .filter(file => !actual[phase].includes(file))
        .map(file => `${targetName} ${phase} must include ${file}`),
      ...actual[phase]
        .filter(
          file =>
            !expected[phase].includes(file) ||
            !existsSync(path.join(rootDirectory, file)),
        )
        .map(
          file =>
            `${targetName} ${phase} include ${file}, which is missing or belongs to another target`,
        ),
    ]);
  });
}
