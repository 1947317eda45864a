import { upperFirst } from 'es-toolkit/string/upperFirst';
import path from 'node:path';
import { codegenConfig } from '../../../package.json';
import { checkEqual } from '../shared/assertions';
import { runCodegen } from '../shared/codegen';
import { listModuleSpecs, type ModuleSpec } from '../shared/moduleSpecs';
import { readProjectFile } from '../shared/projectFiles';
import { listTargetFiles } from './xcodeProject';

function generateSpecHeader(): string {
  return readProjectFile(
    path.join(
      runCodegen('ios'),
      'build/generated/ios/ReactCodegen',
      codegenConfig.name,
      `${codegenConfig.name}.h`,
    ),
  );
}

function normalizeSource(source: string): string {
  return source.replace(/\/\/.*/g, '').replace(/\s+/g, ' ');
}

function listProtocolMethods(header: string, specName: string): string[] {
  const protocol = header.match(`@protocol ${specName}Spec .*?@end`)?.[0];
  return protocol?.match(/- \([^;]+/g) ?? [];
}

function checkModule(spec: ModuleSpec, header: string): string[] {
  const className = `RCT${spec.moduleName}`;
  const [filePath] = listTargetFiles('Leeway', RegExp(`/${className}\\.mm$`));
  if (!filePath) {
    return [`${spec.specName} has no ${className}.mm.`];
  }
  const source = normalizeSource(readProjectFile(filePath));
  const signatures = listProtocolMethods(header, spec.specName);
  const requiredFragments = [
    `@implementation ${className} `,
    `<${spec.specName}Spec`,
    `return @"${spec.moduleName}";`,
    `${spec.specName}SpecJSI>(params)`,
    ...signatures.map(signature => `${signature} {`),
    ...spec.eventNames.flatMap(eventName => [
      `: ${spec.specName}SpecBase`,
      ` emit${upperFirst(eventName)}`,
    ]),
  ];
  return [
    ...checkEqual(
      `The generated method count of ${spec.specName}`,
      signatures.length,
      spec.methodNames.length,
    ),
    ...requiredFragments
      .filter(fragment => !source.includes(fragment))
      .map(fragment => `${filePath} lacks \`${fragment.trim()}\`.`),
  ];
}

export function checkModules(): string[] {
  const header = normalizeSource(generateSpecHeader());
  const specs = listModuleSpecs();
  return [
    ...checkEqual(
      'codegenConfig.ios.modulesProvider',
      codegenConfig.ios.modulesProvider,
      Object.fromEntries(
        specs.map(({ moduleName }) => [moduleName, `RCT${moduleName}`]),
      ),
    ),
    ...specs.flatMap(spec => checkModule(spec, header)),
  ];
}
