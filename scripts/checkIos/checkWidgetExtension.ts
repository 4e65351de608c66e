import {
  PBXCopyFilesBuildPhase,
  PBXShellScriptBuildPhase,
  type PBXNativeTarget,
  type XcodeProject,
} from '@bacons/xcode';
import {
  APP_TARGET,
  getTarget,
  openXcodeProject,
  WIDGET_TARGET,
} from './xcodeProject';

const BUNDLE_PHASE_NAME = 'Bundle React Native code and images';
const SHARED_SETTINGS = [
  'CURRENT_PROJECT_VERSION',
  'IPHONEOS_DEPLOYMENT_TARGET',
  'MARKETING_VERSION',
  'TARGETED_DEVICE_FAMILY',
];

/** Merges the project's xcconfig, the project's settings and the target's, without expanding variables. */
function getBuildSettings(
  project: XcodeProject,
  targetName: string,
  configurationName: string,
): Record<string, unknown> {
  const [projectConfiguration, targetConfiguration] = [
    project.rootObject,
    getTarget(project, targetName),
  ].map(owner =>
    owner.props.buildConfigurationList.props.buildConfigurations.find(
      ({props}) => props.name === configurationName,
    ),
  );
  return {
    ...projectConfiguration?.getBaseConfigurationSettings(),
    ...projectConfiguration?.props.buildSettings,
    ...targetConfiguration?.props.buildSettings,
  };
}

function checkBuildSettings(
  project: XcodeProject,
  configurationName: string,
): string[] {
  const app = getBuildSettings(project, APP_TARGET, configurationName);
  const widget = getBuildSettings(project, WIDGET_TARGET, configurationName);
  const errors = SHARED_SETTINGS.filter(
    name => !app[name] || String(app[name]) !== String(widget[name]),
  ).map(
    name =>
      `${name} must be set and equal in both targets, got ${app[name]} and ${widget[name]}`,
  );
  const prefix = `${app.PRODUCT_BUNDLE_IDENTIFIER}.`;
  if (!String(widget.PRODUCT_BUNDLE_IDENTIFIER).startsWith(prefix)) {
    errors.push(
      `PRODUCT_BUNDLE_IDENTIFIER of ${WIDGET_TARGET} must start with ${prefix}`,
    );
  }
  return errors.map(error => `${configurationName}: ${error}`);
}

function checkEmbedding(
  app: PBXNativeTarget,
  widget: PBXNativeTarget,
): string[] {
  const {buildPhases} = app.props;
  const embedIndex = buildPhases.findIndex(
    phase =>
      PBXCopyFilesBuildPhase.is(phase) &&
      phase.props.files.some(
        ({props}) => props.fileRef === widget.props.productReference,
      ),
  );
  const bundleIndex = buildPhases.findIndex(
    phase =>
      PBXShellScriptBuildPhase.is(phase) &&
      phase.props.name === BUNDLE_PHASE_NAME,
  );
  if (!app.getDependencyForTarget(widget)) {
    return [`${APP_TARGET} must depend on ${WIDGET_TARGET}`];
  }
  // Xcode reports a dependency cycle when a script phase precedes the embedding.
  if (embedIndex === -1 || embedIndex > bundleIndex) {
    return [
      `${APP_TARGET} must embed ${WIDGET_TARGET} before the phase "${BUNDLE_PHASE_NAME}"`,
    ];
  }
  return [];
}

export function checkWidgetExtension(rootDirectory: string): string[] {
  const project = openXcodeProject(rootDirectory);
  return [
    ...checkEmbedding(
      getTarget(project, APP_TARGET),
      getTarget(project, WIDGET_TARGET),
    ),
    ...checkBuildSettings(project, 'Debug'),
    ...checkBuildSettings(project, 'Release'),
  ];
}
