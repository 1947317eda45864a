import { checkKotlinImports, checkKotlinStyle } from './android/kotlinChecks';
import {
  checkBackupRules,
  checkManifestClasses,
  checkPermissions,
} from './android/manifestChecks';
import { checkModules } from './android/moduleChecks';
import { checkSharedNames, checkVersion } from './android/nameChecks';
import {
  checkColors,
  checkIconPaths,
  checkResourceReferences,
} from './android/resourceChecks';
import { runChecks } from './shared/checkRunner';

runChecks({
  'Kotlin syntax and style': checkKotlinStyle,
  'Kotlin imports of app classes resolve': checkKotlinImports,
  'Generated specs are implemented and registered': checkModules,
  'Manifest components match the Kotlin classes': checkManifestClasses,
  'Library permissions are declared or removed': checkPermissions,
  'Backup rules include the records only': checkBackupRules,
  'Referenced resources exist': checkResourceReferences,
  'Colors match the palette': checkColors,
  'Vector icons match the source icon': checkIconPaths,
  'Task, widget and icon names match TypeScript': checkSharedNames,
  'Version matches package.json': checkVersion,
});
