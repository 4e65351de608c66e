import {PBXNativeTarget, XcodeProject} from '@bacons/xcode';
import path from 'node:path';

/** Each target's files are in the directory of the same name under ios/. */
export const APP_TARGET = 'Rhumb';
export const WIDGET_TARGET = 'RhumbWidgets';

export function openXcodeProject(rootDirectory: string): XcodeProject {
  return XcodeProject.open(
    path.join(rootDirectory, 'ios/Rhumb.xcodeproj/project.pbxproj'),
  );
}

export function getTarget(
  project: XcodeProject,
  name: string,
): PBXNativeTarget {
  const target = project.rootObject.props.targets.find(
    ({props}) => props.name === name,
  );
  if (!PBXNativeTarget.is(target)) {
    throw new Error(`project.pbxproj has no native target named ${name}`);
  }
  return target;
}
