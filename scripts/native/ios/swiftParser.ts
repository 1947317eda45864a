import swiftLanguage from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { once } from 'es-toolkit/function/once';
import { readProjectFile } from '../shared/projectFiles';
import { listTargetFiles, TARGET_NAMES } from './xcodeProject';

registerDynamicLanguage({ swift: swiftLanguage });

export const parseSwiftFiles = once(() => {
  const filePaths = new Set(
    TARGET_NAMES.flatMap(targetName => listTargetFiles(targetName, /\.swift$/)),
  );
  return [...filePaths].map(filePath => ({
    filePath,
    root: parse('swift', readProjectFile(filePath)).root(),
  }));
});

export function listChildren(node: SgNode, kind: string): SgNode[] {
  return node.children().filter(child => child.kind() === kind);
}

export function getNodeName(node: SgNode): string {
  return node.field('name')?.text() ?? '';
}

/** Finds a top-level class, struct or enum, which share one node kind. */
export function findSwiftType(typeName: string): SgNode | undefined {
  return parseSwiftFiles()
    .flatMap(({ root }) => listChildren(root, 'class_declaration'))
    .find(
      node =>
        getNodeName(node) === typeName &&
        node.field('declaration_kind')?.text() !== 'extension',
    );
}

export function listMembers(swiftType: SgNode, kind: string): SgNode[] {
  const body = swiftType.field('body');
  return body ? listChildren(body, kind) : [];
}
