import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../../..');

export function resolveProjectPath(filePath: string): string {
  return path.resolve(PROJECT_ROOT, filePath);
}

export function readProjectFile(filePath: string): string {
  return readFileSync(resolveProjectPath(filePath), 'utf8');
}

/** Recursive. `directory` and the results are relative to the project root. */
export function listProjectFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(resolveProjectPath(directory), {
    encoding: 'utf8',
    recursive: true,
  })
    .map(filePath => path.join(directory, filePath))
    .filter(filePath => pattern.test(filePath))
    .sort();
}
