import {
  type PBXBuildFile,
  PBXFileReference,
  PBXNativeTarget,
  XcodeProject,
} from '@bacons/xcode';
import { once } from 'es-toolkit/function/once';
import { invariant } from 'es-toolkit/util/invariant';
import path from 'node:path';
import {
  listProjectFiles,
  PROJECT_ROOT,
  readProjectFile,
  resolveProjectPath,
} from '../shared/projectFiles';

/** Each target compiles ios/<target name> and ios/Shared. */
export const TARGET_NAMES = ['Leeway', 'LeewayWidget'] as const;
export type TargetName = (typeof TARGET_NAMES)[number];

type PropertyList = Record<string, unknown>;

const openProject = once(() =>
  XcodeProject.open(resolveProjectPath('ios/Leeway.xcodeproj/project.pbxproj')),
);

export function getTarget(targetName: TargetName): PBXNativeTarget {
  const target = openProject().rootObject.props.targets.find(
    candidate => candidate.props.name === targetName,
  );
  invariant(PBXNativeTarget.is(target), `No target is named ${targetName}.`);
  return target;
}

/** The settings of each configuration, with those inherited from the project. */
export function listBuildConfigurations(targetName: TargetName) {
  const projectList = openProject().rootObject.props.buildConfigurationList;
  const targetList = getTarget(targetName).props.buildConfigurationList;
  return targetList.props.buildConfigurations.map(({ props }) => {
    const inherited = projectList.props.buildConfigurations.find(
      configuration => configuration.props.name === props.name,
    );
    return {
      name: props.name,
      settings: { ...inherited?.props.buildSettings, ...props.buildSettings },
    };
  });
}

export function readInfoPlist(targetName: TargetName): PropertyList {
  return getTarget(targetName).getDefaultConfiguration().getInfoPlist();
}

export function readEntitlements(targetName: TargetName): PropertyList {
  return getTarget(targetName).getDefaultConfiguration().getEntitlements();
}

function listBuildFilePaths(buildFiles: PBXBuildFile[]): string[] {
  return buildFiles
    .map(buildFile => buildFile.props.fileRef)
    .filter(reference => PBXFileReference.is(reference))
    .map(reference => path.relative(PROJECT_ROOT, reference.getRealPath()))
    .sort();
}

export function listCompiledFiles(targetName: TargetName): string[] {
  const buildPhase = getTarget(targetName).getSourcesBuildPhase();
  return listBuildFilePaths(buildPhase.props.files);
}

export function listBundledResources(targetName: TargetName): string[] {
  const buildPhase = getTarget(targetName).getResourcesBuildPhase();
  return listBuildFilePaths(buildPhase.props.files);
}

/** Lists what is on disk, whether or not the project refers to it. */
export function listTargetFiles(
  targetName: TargetName,
  pattern: RegExp,
): string[] {
  return [`ios/${targetName}`, 'ios/Shared'].flatMap(directory =>
    listProjectFiles(directory, pattern),
  );
}

/** The distinct, sorted matches of the global `pattern`. */
export function findInSwiftFiles(
  targetName: TargetName,
  pattern: RegExp,
): string[] {
  const matches = listTargetFiles(targetName, /\.swift$/).flatMap(
    filePath => readProjectFile(filePath).match(pattern) ?? [],
  );
  return [...new Set(matches)].sort();
}
