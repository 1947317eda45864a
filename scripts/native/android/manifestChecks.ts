import { existsSync } from 'node:fs';
import { dependencies } from '../../../package.json';
import { DATABASE_NAMES } from '../../../platform/databaseNames';
import { checkEqual } from '../shared/assertions';
import { resolveProjectPath } from '../shared/projectFiles';
import {
  APP_PACKAGE,
  getAndroidName,
  listSubclasses,
  listXmlElements,
  MANIFEST_PATH,
  RESOURCE_DIRECTORY,
} from './androidProject';

const BASE_CLASSES_BY_TAG = {
  application: ['Application'],
  activity: ['ReactActivity'],
  provider: ['ContentProvider', 'RNWidgetImageProvider'],
  receiver: ['BroadcastReceiver', 'RNWidgetProvider'],
  service: ['Service'],
};

const BACKUP_SECTIONS = [
  { attribute: 'android:fullBackupContent', tagName: 'full-backup-content' },
  { attribute: 'android:dataExtractionRules', tagName: 'cloud-backup' },
  { attribute: 'android:dataExtractionRules', tagName: 'device-transfer' },
];

export function checkManifestClasses(): string[] {
  return Object.entries(BASE_CLASSES_BY_TAG).flatMap(([tagName, baseClasses]) =>
    checkEqual(
      `The list of <${tagName}> classes`,
      listXmlElements(MANIFEST_PATH, tagName)
        .filter(element => element.getAttribute('tools:node') !== 'remove')
        .map(element => APP_PACKAGE + getAndroidName(element))
        .sort(),
      baseClasses
        .flatMap(listSubclasses)
        .map(({ qualifiedName }) => qualifiedName)
        .sort(),
    ),
  );
}

function listPermissions(manifestPath: string): string[] {
  return listXmlElements(manifestPath, 'uses-permission').map(getAndroidName);
}

/** Covers npm packages. The manifests of Maven artifacts are not available. */
export function checkPermissions(): string[] {
  const reviewedPermissions = listPermissions(MANIFEST_PATH);
  return Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(manifestPath => existsSync(resolveProjectPath(manifestPath)))
    .flatMap(manifestPath =>
      listPermissions(manifestPath)
        .filter(permission => !reviewedPermissions.includes(permission))
        .map(permission => `${manifestPath} adds ${permission}.`),
    );
}

export function checkBackupRules(): string[] {
  const [application] = listXmlElements(MANIFEST_PATH, 'application');
  const recordsRule = {
    tagName: 'include',
    domain: 'database',
    path: `async-storage/databases/${DATABASE_NAMES.records}`,
  };
  return BACKUP_SECTIONS.flatMap(({ attribute, tagName }) => {
    const reference = application?.getAttribute(attribute);
    if (!reference) {
      return [`<application> has no ${attribute}.`];
    }
    const filePath = `${RESOURCE_DIRECTORY}/${reference.slice(1)}.xml`;
    const rules = listXmlElements(filePath, tagName)
      .flatMap(section => [...section.getElementsByTagName('*')])
      .map(rule => ({
        tagName: rule.tagName,
        domain: rule.getAttribute('domain'),
        path: rule.getAttribute('path'),
      }));
    return checkEqual(`<${tagName}>`, rules, [recordsRule]);
  });
}
