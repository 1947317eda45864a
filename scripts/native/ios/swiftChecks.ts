import type { SgNode } from '@ast-grep/napi';
import { upperFirst } from 'es-toolkit/string/upperFirst';
import { checkCondition } from '../shared/assertions';
import { readProjectFile } from '../shared/projectFiles';
import {
  findSwiftType,
  getNodeName,
  listChildren,
  listMembers,
  parseSwiftFiles,
} from './swiftParser';
import { listTargetFiles } from './xcodeProject';

/** The parser recovers from a missing token by inserting an empty node. */
function findInvalidNodes(node: SgNode): SgNode[] {
  return node.kind() === 'ERROR' || node.text() === ''
    ? [node]
    : node.children().flatMap(findInvalidNodes);
}

/** Finds syntax errors only. Type errors need the Swift compiler. */
export function checkSwiftSyntax(): string[] {
  return parseSwiftFiles().flatMap(({ filePath, root }) =>
    findInvalidNodes(root).map(
      node => `${filePath}:${node.range().start.line + 1} has a syntax error.`,
    ),
  );
}

/** The Objective-C selector that Swift derives for `method`. */
function deriveSelector(method: SgNode): string {
  const labels = listChildren(method, 'parameter').map((parameter, index) => {
    const label = parameter.child(0)?.text() ?? '';
    if (label === '_') {
      return ':';
    }
    return index === 0 ? `With${upperFirst(label)}:` : `${label}:`;
  });
  return getNodeName(method) + labels.join('');
}

function listExportedSelectors(swiftType: SgNode): string[] {
  return listMembers(swiftType, 'function_declaration')
    .filter(method => method.child(0)?.text().includes('@objc'))
    .map(deriveSelector);
}

/** Reads each message up to its first nested bracket or block body. */
function listMessages(source: string) {
  return [...source.matchAll(/\[(\w+)\s+([^[\]{]+)/g)].map(
    ([, receiver = '', message = '']) => ({
      className: source.match(`(\\w+) \\*${receiver};`)?.[1] ?? receiver,
      selector: message.match(/\w+:/g)?.join('') ?? message,
    }),
  );
}

export function checkSwiftCalls(): string[] {
  return listTargetFiles('Leeway', /\.mm$/).flatMap(filePath =>
    listMessages(readProjectFile(filePath)).flatMap(
      ({ className, selector }) => {
        const swiftType = findSwiftType(className);
        return checkCondition(
          !swiftType ||
            ['new', ...listExportedSelectors(swiftType)].includes(selector),
          `${filePath} calls ${selector}, which ${className} does not export.`,
        );
      },
    ),
  );
}
