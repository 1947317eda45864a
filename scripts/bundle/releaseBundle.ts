import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  PROJECT_ROOT,
  resolveProjectPath,
} from '../native/shared/projectFiles';

export const ENTRY_FILE = 'index.js';
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(command: string, args: string[]): void {
  execFileSync(command, args, {
    cwd: PROJECT_ROOT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function buildBundle(platform: string, bundlePath: string): void {
  runCommand(process.execPath, [
    resolveProjectPath('node_modules/react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${ENTRY_FILE}`,
    '--dev=false',
    // Release builds leave minification to Hermes.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
}

function compileBundle(bundlePath: string, bytecodePath: string): void {
  const hermescPath = resolveProjectPath(
    `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
  );
  const options = ['-O', '-w', '-emit-binary', '-output-source-map'];
  runCommand(hermescPath, [...options, '-out', bytecodePath, bundlePath]);
}

function listSourcePaths(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sources.map(source =>
    path.relative(PROJECT_ROOT, resolveProjectPath(source)),
  );
}

/** Builds and compiles a release bundle in a temporary directory. */
export function inspectReleaseBundle(platform: 'android' | 'ios') {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'leeway-bundle-'));
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);
  try {
    buildBundle(platform, bundlePath);
    compileBundle(bundlePath, bytecodePath);
    return {
      sourcePaths: listSourcePaths(`${bundlePath}.map`),
      bytecodeBytes: statSync(bytecodePath).size,
    };
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}
