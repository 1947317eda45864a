import { TypeScriptParser } from '@react-native/codegen/lib/parsers/typescript/parser';
import {
  listProjectFiles,
  readProjectFile,
  resolveProjectPath,
} from './projectFiles';

export interface ModuleSpec {
  /** File name without its extension: `NativeLeewayDevice`. */
  specName: string;
  /** Name in the TurboModule registry: `LeewayDevice`. */
  moduleName: string;
  methodNames: string[];
  eventNames: string[];
  /** Specs that both platforms implement are loaded with `getEnforcing`. */
  isIosOnly: boolean;
}

function parseModuleSpecs(filePath: string): ModuleSpec[] {
  const schema = new TypeScriptParser().parseFile(resolveProjectPath(filePath));
  return Object.entries(schema.modules).flatMap(([specName, module]) =>
    module.type === 'NativeModule'
      ? {
          specName,
          moduleName: module.moduleName,
          methodNames: module.spec.methods.map(method => method.name),
          eventNames: module.spec.eventEmitters.map(event => event.name),
          isIosOnly: !readProjectFile(filePath).includes('.getEnforcing<'),
        }
      : [],
  );
}

export function listModuleSpecs(): ModuleSpec[] {
  return listProjectFiles('platform/specs', /Native\w+\.ts$/).flatMap(
    parseModuleSpecs,
  );
}
