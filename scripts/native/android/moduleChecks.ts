import path from 'node:path';
import { codegenConfig } from '../../../package.json';
import { checkCondition, checkEqual } from '../shared/assertions';
import { listModuleSpecs } from '../shared/moduleSpecs';
import { listProjectFiles } from '../shared/projectFiles';
import {
  listCaptures,
  listSubclasses,
  readKotlinSource,
  type KotlinClass,
} from './androidProject';
import { generateJavaSpecs } from './gradleCodegen';

const KOTLIN_TYPES_BY_PRIMITIVE: Record<string, string> = {
  boolean: 'Boolean',
  double: 'Double',
  void: 'Unit',
};

function toKotlinType(javaType: string): string {
  return KOTLIN_TYPES_BY_PRIMITIVE[javaType] ?? javaType;
}

function listAndroidSpecNames(): string[] {
  const sharedSpecNames = listModuleSpecs()
    .filter(({ isIosOnly }) => !isIosOnly)
    .map(({ specName }) => specName);
  const androidOnlySpecNames = listProjectFiles(
    codegenConfig.jsSrcsDir,
    /\.android\.ts$/,
  ).map(filePath => path.basename(filePath, '.android.ts'));
  return [...sharedSpecNames, ...androidOnlySpecNames];
}

function findOverrideSignature(kotlinSource: string, methodName: string) {
  const match = kotlinSource.match(
    new RegExp(`override fun ${methodName}\\(([^)]*)\\)(?:: (\\w+))?`),
  );
  return (
    match && {
      parameterTypes: listCaptures(match[1] ?? '', /: (\w+)/g),
      returnType: match[2] ?? 'Unit',
    }
  );
}

function checkMethods(javaSource: string, { name, source }: KotlinClass) {
  const methods = javaSource.matchAll(/abstract (\w+) (\w+)\(([^)]*)\);/g);
  return [...methods].flatMap(
    ([, returnType = '', methodName = '', parameters = '']) =>
      checkEqual(
        `The signature of ${name}.${methodName}`,
        findOverrideSignature(source, methodName),
        {
          parameterTypes: listCaptures(parameters, /(\w+) \w+(?:,|$)/g).map(
            toKotlinType,
          ),
          returnType: toKotlinType(returnType),
        },
      ),
  );
}

function checkModule(specClassName: string, javaSources: string[]): string[] {
  const javaSource = javaSources.find(source =>
    source.includes(`class ${specClassName} `),
  );
  if (!javaSource) {
    return [`Codegen did not generate ${specClassName}.`];
  }
  const [moduleClass] = listSubclasses(specClassName);
  if (!moduleClass) {
    return [`No Kotlin class extends ${specClassName}.`];
  }
  const { name, source } = moduleClass;
  const [specPackage] = listCaptures(javaSource, /^package (\S+);/gm);
  return [
    ...checkCondition(
      source.includes(`import ${specPackage}.${specClassName}\n`),
      `${name} does not import ${specPackage}.${specClassName}.`,
    ),
    ...checkMethods(javaSource, moduleClass),
    ...listCaptures(javaSource, /final void (emit\w+)/g)
      .filter(emitterName => !source.includes(`${emitterName}(`))
      .map(emitterName => `${name} never calls ${emitterName}.`),
    ...checkCondition(
      readKotlinSource('LeewayPackage').includes(
        `${specClassName}.NAME to ::${name},`,
      ),
      `LeewayPackage does not register ${name}.`,
    ),
  ];
}

export function checkModules(): string[] {
  const javaSources = generateJavaSpecs();
  return [
    ...listAndroidSpecNames().flatMap(specName =>
      checkModule(`${specName}Spec`, javaSources),
    ),
    ...checkCondition(
      readKotlinSource('MainApplication').includes('LeewayPackage()'),
      'MainApplication does not add LeewayPackage.',
    ),
  ];
}
