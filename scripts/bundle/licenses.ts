import { readdirSync } from 'node:fs';
import {
  readProjectFile,
  resolveProjectPath,
} from '../native/shared/projectFiles';

export const LICENSES_PATH = 'src/features/settings/about/licenses.json';

const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules[\\/](@[^\\/]+[\\/])?[^\\/]+/;
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

function readPackageLicense(directory: string) {
  const { name, license }: { name: string; license: string } = JSON.parse(
    readProjectFile(`${directory}/package.json`),
  );
  const texts = readdirSync(resolveProjectPath(directory))
    .filter(fileName => LICENSE_FILE_PATTERN.test(fileName))
    .map(fileName => readProjectFile(`${directory}/${fileName}`));
  return {
    name,
    identifier: license,
    text: texts.join('\n\n') || `Published under the ${license} licence.`,
  };
}

/** The license of every package that contributes one of `sourcePaths`. */
export function listPackageLicenses(sourcePaths: string[]) {
  const directories = new Set(
    sourcePaths.flatMap(
      sourcePath => PACKAGE_DIRECTORY_PATTERN.exec(sourcePath)?.[0] ?? [],
    ),
  );
  return [...directories].sort().map(readPackageLicense);
}
