import type { SgNode } from '@ast-grep/napi';
import { invariant } from 'es-toolkit/util/invariant';
import ts from 'typescript';
import { checkEqual } from '../shared/assertions';
import { resolveProjectPath } from '../shared/projectFiles';
import {
  findSwiftType,
  getNodeName,
  listChildren,
  listMembers,
} from './swiftParser';

/** Types that cross the bridge as JSON, named alike in both languages. */
const MODEL_FILES = {
  Region: 'src/domain/location/region.ts',
  RegionCrossing: 'src/domain/location/region.ts',
  WidgetEntry: 'src/domain/widget/widgetSnapshot.ts',
  WidgetRequest: 'src/domain/widget/widgetRequest.ts',
  WidgetSnapshot: 'src/domain/widget/widgetSnapshot.ts',
  WidgetTrip: 'src/domain/widget/widgetSnapshot.ts',
};

interface ModelField {
  isNullable: boolean;
  /** Sorted. Empty unless the field is an enumeration. */
  cases: string[];
}

type Model = Map<string, ModelField>;

function describeSwiftField(property: SgNode): ModelField {
  const [annotation] = listChildren(property, 'type_annotation');
  const typeName = annotation ? getNodeName(annotation) : '';
  const fieldType = findSwiftType(typeName);
  const cases = fieldType ? listMembers(fieldType, 'enum_entry') : [];
  return {
    isNullable: typeName.endsWith('?'),
    cases: cases.map(getNodeName).sort(),
  };
}

function readSwiftModel(typeName: string): Model {
  const swiftType = findSwiftType(typeName);
  invariant(swiftType, `No Swift type is named ${typeName}.`);
  return new Map(
    listMembers(swiftType, 'property_declaration')
      .filter(property => property.text().startsWith('let '))
      .map(property => [getNodeName(property), describeSwiftField(property)]),
  );
}

function describeTypeScriptField(fieldType: ts.Type): ModelField {
  const members = fieldType.isUnion() ? fieldType.types : [fieldType];
  return {
    isNullable: fieldType.getNonNullableType() !== fieldType,
    cases: members
      .flatMap(member => (member.isStringLiteral() ? member.value : []))
      .sort(),
  };
}

function readTypeScriptModel(
  program: ts.Program,
  filePath: string,
  typeName: string,
): Model {
  const checker = program.getTypeChecker();
  const sourceFile = program.getSourceFile(resolveProjectPath(filePath));
  const module = sourceFile && checker.getSymbolAtLocation(sourceFile);
  const symbol =
    module && checker.tryGetMemberInModuleExports(typeName, module);
  invariant(symbol, `${filePath} does not export ${typeName}.`);
  return new Map(
    checker
      .getDeclaredTypeOfSymbol(symbol)
      .getProperties()
      .map(property => [
        property.name,
        describeTypeScriptField(checker.getTypeOfSymbol(property)),
      ]),
  );
}

export function checkModels(): string[] {
  const program = ts.createProgram(
    Object.values(MODEL_FILES).map(resolveProjectPath),
    {
      module: ts.ModuleKind.Preserve,
      target: ts.ScriptTarget.ESNext,
      strict: true,
      types: [],
    },
  );
  return Object.entries(MODEL_FILES).flatMap(([typeName, filePath]) => {
    const actual = readSwiftModel(typeName);
    const expected = readTypeScriptModel(program, filePath, typeName);
    const fieldNames = new Set([...actual.keys(), ...expected.keys()]);
    return [...fieldNames].flatMap(fieldName =>
      checkEqual(
        `${typeName}.${fieldName} in Swift`,
        actual.get(fieldName),
        expected.get(fieldName),
      ),
    );
  });
}
