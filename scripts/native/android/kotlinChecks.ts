import { spawnSync } from 'node:child_process';
import { codegenConfig } from '../../../package.json';
import { checkCondition } from '../shared/assertions';
import { PROJECT_ROOT, readProjectFile } from '../shared/projectFiles';
import {
  APP_PACKAGE,
  listCaptures,
  listKotlinClasses,
  listKotlinFiles,
} from './androidProject';

export function checkKotlinStyle(): string[] {
  const { error, status, stdout, stderr } = spawnSync(
    'ktlint',
    ['--relative', '--log-level=error', ...listKotlinFiles()],
    { cwd: PROJECT_ROOT, encoding: 'utf8' },
  );
  if (error) {
    return [`ktlint must be on PATH: ${error.message}`];
  }
  return checkCondition(status === 0, stdout || stderr);
}

/** `checkModules` covers the imports of generated specs. */
export function checkKotlinImports(): string[] {
  const classNames = [
    `${APP_PACKAGE}.BuildConfig`,
    `${APP_PACKAGE}.R`,
    ...listKotlinClasses().map(({ qualifiedName }) => qualifiedName),
  ];
  return listKotlinFiles().flatMap(filePath =>
    listCaptures(readProjectFile(filePath), /^import (\S+)/gm)
      .filter(name => name.startsWith(APP_PACKAGE))
      .filter(name => !name.startsWith(codegenConfig.android.javaPackageName))
      .filter(name => !classNames.includes(name))
      .map(name => `${filePath} imports ${name}, which does not exist.`),
  );
}
