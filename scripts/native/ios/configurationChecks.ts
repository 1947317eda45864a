import { name as appName } from '../../../app.json';
import { version } from '../../../package.json';
import { DATABASE_NAMES } from '../../../platform/databaseNames';
import { checkCondition, checkEqual } from '../shared/assertions';
import { readProjectFile } from '../shared/projectFiles';
import { findSwiftType } from './swiftParser';
import {
  findInSwiftFiles,
  listBuildConfigurations,
  readEntitlements,
  readInfoPlist,
  TARGET_NAMES,
  type TargetName,
} from './xcodeProject';

const BUNDLE_IDS: Record<TargetName, string> = {
  Leeway: 'app.leeway.commute',
  LeewayWidget: 'app.leeway.commute.widget',
};
const APP_GROUP_ID = `group.${BUNDLE_IDS.Leeway}`;
const ICLOUD_CONTAINER_ID = `iCloud.${BUNDLE_IDS.Leeway}`;

/** The Info.plist key that each react-native-permissions handler requires. */
const USAGE_KEYS: Record<string, string> = {
  LocationAccuracy: 'NSLocationTemporaryUsageDescriptionDictionary',
  LocationAlways: 'NSLocationAlwaysAndWhenInUseUsageDescription',
  LocationWhenInUse: 'NSLocationWhenInUseUsageDescription',
};

/** Required-reason API categories, each with a library that links against it. */
const PRIVACY_CATEGORY_LIBRARIES = {
  DiskSpace: "AsyncStorage's bundled SQLite",
  FileTimestamp: 'React Native',
  SystemBootTime: 'React Native',
  UserDefaults: 'React Native',
};

function checkBuildSettings(targetName: TargetName): string[] {
  const expectedSettings = [
    ['CODE_SIGN_ENTITLEMENTS', `${targetName}/${targetName}.entitlements`],
    ['INFOPLIST_FILE', `${targetName}/Info.plist`],
    ['MARKETING_VERSION', version],
    ['PRODUCT_BUNDLE_IDENTIFIER', BUNDLE_IDS[targetName]],
  ] as const;
  return listBuildConfigurations(targetName).flatMap(({ name, settings }) =>
    expectedSettings.flatMap(([key, expected]) =>
      checkEqual(`${key} of ${targetName} (${name})`, settings[key], expected),
    ),
  );
}

export function checkIdentity(): string[] {
  return [
    ...TARGET_NAMES.flatMap(checkBuildSettings),
    ...checkEqual(
      'The root component name in Swift',
      findInSwiftFiles('Leeway', /(?<=withModuleName: ")\w+/g),
      [appName],
    ),
  ];
}

export function checkEntitlements(): string[] {
  const appGroups = { 'com.apple.security.application-groups': [APP_GROUP_ID] };
  return [
    ...checkEqual('Leeway.entitlements', readEntitlements('Leeway'), {
      'com.apple.developer.icloud-container-identifiers': [ICLOUD_CONTAINER_ID],
      'com.apple.developer.icloud-services': ['CloudKit'],
      'com.apple.developer.usernotifications.time-sensitive': true,
      ...appGroups,
    }),
    ...checkEqual(
      'LeewayWidget.entitlements',
      readEntitlements('LeewayWidget'),
      appGroups,
    ),
    ...checkEqual(
      'The set of container identifiers in Swift',
      findInSwiftFiles('Leeway', /(?<=")(group|iCloud)\.[\w.]+/g),
      [APP_GROUP_ID, ICLOUD_CONTAINER_ID],
    ),
  ];
}

function checkUsageDescriptions(): string[] {
  const handlerNames =
    readProjectFile('ios/Podfile')
      .match(/(?<=setup_permissions\(\[)[^\]]+/)?.[0]
      .match(/\w+/g) ?? [];
  const declaredKeys = Object.entries(readInfoPlist('Leeway'))
    .filter(([key, value]) => key.includes('UsageDescription') && value)
    .map(([key]) => key);
  return checkEqual(
    'The set of usage descriptions',
    declaredKeys.sort(),
    handlerNames.map(name => USAGE_KEYS[name] ?? name).sort(),
  );
}

function checkPrivacyManifest(): string[] {
  const manifest = readProjectFile('ios/Leeway/PrivacyInfo.xcprivacy');
  return Object.entries(PRIVACY_CATEGORY_LIBRARIES).flatMap(
    ([category, libraryName]) =>
      checkCondition(
        manifest.includes(`>NSPrivacyAccessedAPICategory${category}<`),
        `PrivacyInfo.xcprivacy lacks ${category}, which ${libraryName} requires.`,
      ),
  );
}

export function checkInfoPlists(): string[] {
  const appInfo = readInfoPlist('Leeway');
  const sceneManifest = JSON.stringify(
    appInfo.UIApplicationSceneManifest ?? {},
  );
  const sceneDelegateName =
    sceneManifest.match(/(?<=\$\(PRODUCT_MODULE_NAME\)\.)\w+/)?.[0] ?? '';
  return [
    ...checkUsageDescriptions(),
    ...checkPrivacyManifest(),
    ...checkEqual('UIBackgroundModes', appInfo.UIBackgroundModes, ['fetch']),
    ...checkEqual(
      'BGTaskSchedulerPermittedIdentifiers',
      appInfo.BGTaskSchedulerPermittedIdentifiers,
      ['com.transistorsoft.fetch'],
    ),
    ...checkCondition(
      findSwiftType(sceneDelegateName) !== undefined,
      `UISceneDelegateClassName "${sceneDelegateName}" is not a Swift class.`,
    ),
    ...checkEqual('NSExtension', readInfoPlist('LeewayWidget').NSExtension, {
      NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
    }),
  ];
}

export function checkDatabaseNames(): string[] {
  const findNames = (isExcluded: boolean) =>
    findInSwiftFiles(
      'Leeway',
      RegExp(`[\\w-]+(?=", isExcludedFromBackup: ${isExcluded})`, 'g'),
    );
  return [
    ...checkEqual('The set of excluded databases', findNames(true), [
      DATABASE_NAMES.device,
    ]),
    ...checkEqual('The set of included databases', findNames(false), [
      DATABASE_NAMES.records,
    ]),
  ];
}
