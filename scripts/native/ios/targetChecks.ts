import { PBXCopyFilesBuildPhase } from '@bacons/xcode';
import { difference } from 'es-toolkit/array/difference';
import { checkCondition } from '../shared/assertions';
import {
  getTarget,
  listBundledResources,
  listCompiledFiles,
  listTargetFiles,
  TARGET_NAMES,
} from './xcodeProject';

const PLUG_INS_SUBFOLDER_SPEC = 13;

export function checkTargetSources(): string[] {
  return TARGET_NAMES.flatMap(targetName => {
    const expected = listTargetFiles(
      targetName,
      /\.(swift|mm?|xcassets|xcprivacy)$/,
    );
    const actual = [
      ...listCompiledFiles(targetName),
      ...listBundledResources(targetName),
    ].filter(filePath => !filePath.startsWith('assets/fonts/'));
    return [
      ...difference(expected, actual).map(
        filePath => `${filePath} is not in target ${targetName}.`,
      ),
      ...difference(actual, expected).map(
        filePath => `Target ${targetName} has an unexpected ${filePath}.`,
      ),
    ];
  });
}

export function checkWidgetEmbedding(): string[] {
  const app = getTarget('Leeway');
  const widget = getTarget('LeewayWidget');
  const embeddedProducts = app.props.buildPhases
    .filter(phase => PBXCopyFilesBuildPhase.is(phase))
    .filter(phase => phase.props.dstSubfolderSpec === PLUG_INS_SUBFOLDER_SPEC)
    .flatMap(phase => phase.props.files.map(file => file.props.fileRef));
  return [
    ...checkCondition(
      app.getDependencyForTarget(widget) !== undefined,
      'Target Leeway does not depend on LeewayWidget.',
    ),
    ...checkCondition(
      embeddedProducts.includes(widget.props.productReference),
      'Target Leeway does not copy LeewayWidget.appex into PlugIns.',
    ),
  ];
}
