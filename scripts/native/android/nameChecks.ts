import { name as appName } from '../../../app.json';
import { version } from '../../../package.json';
import {
  NOTIFICATION_ICON_NAME,
  REFRESH_TASK_NAME,
  WIDGET_NAMES,
} from '../../../platform/android/nativeNames';
import { checkCondition, checkEqual } from '../shared/assertions';
import { readProjectFile } from '../shared/projectFiles';
import {
  listCaptures,
  listSubclasses,
  readKotlinSource,
} from './androidProject';
import { listResourceIds } from './resourceChecks';

export function checkSharedNames(): string[] {
  return [
    ...checkEqual(
      'The main component name',
      listCaptures(
        readKotlinSource('MainActivity'),
        /getMainComponentName\(\): String = "(\w+)"/g,
      ),
      [appName],
    ),
    ...checkEqual(
      'TASK_NAME in RefreshWorker.kt',
      listCaptures(readKotlinSource('RefreshWorker'), /TASK_NAME = "(\w+)"/g),
      [REFRESH_TASK_NAME],
    ),
    ...checkEqual(
      'The list of widget providers',
      listSubclasses('RNWidgetProvider')
        .map(({ name }) => name)
        .sort(),
      Object.values(WIDGET_NAMES).sort(),
    ),
    ...checkCondition(
      listResourceIds().includes(`drawable/${NOTIFICATION_ICON_NAME}`),
      `@drawable/${NOTIFICATION_ICON_NAME} does not exist.`,
    ),
  ];
}

export function checkVersion(): string[] {
  const buildScript = readProjectFile('android/app/build.gradle');
  const [versionName] = listCaptures(buildScript, /versionName "(.+)"/g);
  return checkEqual('versionName', versionName, version);
}
