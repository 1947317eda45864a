import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PROJECT_ROOT } from './projectFiles';

/** Returns the output directory, which is deleted when the process exits. */
export function runCodegen(platform: 'ios' | 'android'): string {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'leeway-codegen-'));
  process.on('exit', () =>
    rmSync(outputDirectory, { recursive: true, force: true }),
  );
  execFileSync(
    process.execPath,
    [
      require.resolve('react-native/scripts/generate-codegen-artifacts.js'),
      `--path=${PROJECT_ROOT}`,
      `--targetPlatform=${platform}`,
      `--outputPath=${outputDirectory}`,
    ],
    { cwd: PROJECT_ROOT, stdio: 'pipe' },
  );
  return outputDirectory;
}
