import path from 'node:path';
import licenses from '../src/features/settings/about/licenses.json';
import { listPackageLicenses } from './bundle/licenses';
import { ENTRY_FILE, inspectReleaseBundle } from './bundle/releaseBundle';
import { checkCondition } from './native/shared/assertions';
import { runChecks } from './native/shared/checkRunner';

const DEVELOPMENT_DIRECTORIES = ['dev', 'test'];

function isDevelopmentFile(sourcePath: string): boolean {
  return DEVELOPMENT_DIRECTORIES.some(directory =>
    sourcePath.startsWith(directory + path.sep),
  );
}

function checkBundle(platform: 'android' | 'ios'): string[] {
  const { sourcePaths, bytecodeBytes } = inspectReleaseBundle(platform);
  console.log(
    `${platform}: ${(bytecodeBytes / 1e6).toFixed(2)} MB of bytecode from ${sourcePaths.length} modules`,
  );
  return [
    ...checkCondition(
      sourcePaths.includes(ENTRY_FILE),
      `The source map does not list ${ENTRY_FILE}.`,
    ),
    ...sourcePaths
      .filter(isDevelopmentFile)
      .map(sourcePath => `The bundle includes ${sourcePath}.`),
    ...listPackageLicenses(sourcePaths)
      .filter(({ name }) => !licenses.some(license => license.name === name))
      .map(
        ({ name }) =>
          `About lacks the license of ${name}: run "npm run licenses".`,
      ),
  ];
}

runChecks({
  'Android release bundle': () => checkBundle('android'),
  'iOS release bundle': () => checkBundle('ios'),
});
