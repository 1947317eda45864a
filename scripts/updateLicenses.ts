import { uniqBy } from 'es-toolkit/array/uniqBy';
import { writeFileSync } from 'node:fs';
import { LICENSES_PATH, listPackageLicenses } from './bundle/licenses';
import { inspectReleaseBundle } from './bundle/releaseBundle';
import {
  readProjectFile,
  resolveProjectPath,
} from './native/shared/projectFiles';

/** Joins hard-wrapped lines, which a phone would wrap a second time. */
function unwrapParagraphs(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph =>
      paragraph
        .replace(/[-=]{4,}/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(paragraph => paragraph !== '')
    .join('\n\n');
}

const fontLicense = {
  name: 'Pretendard',
  identifier: 'OFL-1.1',
  text: readProjectFile('assets/fonts/OFL.txt'),
};
const packageLicenses = listPackageLicenses([
  ...inspectReleaseBundle('android').sourcePaths,
  ...inspectReleaseBundle('ios').sourcePaths,
]);
const licenses = uniqBy(
  [fontLicense, ...packageLicenses],
  ({ name }) => name,
).map(license => ({
  ...license,
  text: unwrapParagraphs(license.text),
}));
writeFileSync(
  resolveProjectPath(LICENSES_PATH),
  `${JSON.stringify(licenses, null, 2)}\n`,
);
