import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { codegenConfig } from '../../../package.json';
import {
  listProjectFiles,
  PROJECT_ROOT,
  readProjectFile,
} from '../shared/projectFiles';

function runScript(moduleId: string, args: string[]): void {
  execFileSync(process.execPath, [require.resolve(moduleId), ...args], {
    cwd: PROJECT_ROOT,
    stdio: 'pipe',
  });
}

/**
 * Returns the Java source of each spec. These are the two commands that the
 * Gradle plugin runs; generate-codegen-artifacts.js ignores `javaPackageName`.
 */
export function generateJavaSpecs(): string[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'leeway-codegen-'));
  const schemaPath = path.join(outputDirectory, 'schema.json');
  try {
    runScript(
      '@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
      ['--platform=android', schemaPath, codegenConfig.jsSrcsDir],
    );
    runScript('react-native/scripts/generate-specs-cli.js', [
      '--platform=android',
      `--schemaPath=${schemaPath}`,
      `--outputDir=${outputDirectory}`,
      `--libraryName=${codegenConfig.name}`,
      `--javaPackageName=${codegenConfig.android.javaPackageName}`,
    ]);
    return listProjectFiles(outputDirectory, /\.java$/).map(readProjectFile);
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}
