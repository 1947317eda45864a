import { checkColors, checkFonts, checkImages } from './ios/assetChecks';
import {
  checkDatabaseNames,
  checkEntitlements,
  checkIdentity,
  checkInfoPlists,
} from './ios/configurationChecks';
import { checkModels } from './ios/modelChecks';
import { checkModules } from './ios/moduleChecks';
import { checkSwiftCalls, checkSwiftSyntax } from './ios/swiftChecks';
import { checkTargetSources, checkWidgetEmbedding } from './ios/targetChecks';
import { runChecks } from './shared/checkRunner';

runChecks({
  'Swift files parse': checkSwiftSyntax,
  'Modules implement the generated specs and are registered': checkModules,
  'Shims call Swift methods that exist': checkSwiftCalls,
  'Swift models match their TypeScript types': checkModels,
  'Each source file is in its targets': checkTargetSources,
  'The app embeds the widget extension': checkWidgetEmbedding,
  'Names, bundle identifiers and versions agree': checkIdentity,
  'Entitlements agree with the Swift sources': checkEntitlements,
  'Info.plist files declare what the code uses': checkInfoPlists,
  'The backup policy names databases that the app opens': checkDatabaseNames,
  'Fonts are bundled and declared': checkFonts,
  'Colors equal the palette': checkColors,
  'Image sets have their files': checkImages,
});
