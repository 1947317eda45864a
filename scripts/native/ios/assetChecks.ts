import { difference } from 'es-toolkit/array/difference';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { PALETTES } from '../../../src/theme/palette';
import { FONT_FAMILIES } from '../../../src/theme/tokens';
import { checkCondition, checkEqual } from '../shared/assertions';
import { readProjectFile, resolveProjectPath } from '../shared/projectFiles';
import {
  findInSwiftFiles,
  listBundledResources,
  listTargetFiles,
  readInfoPlist,
  TARGET_NAMES,
  type TargetName,
} from './xcodeProject';

const hexComponentSchema = z
  .string()
  .regex(/^0x[0-9A-F]{2}$/)
  .transform(component => component.slice(2));

const colorSetSchema = z.object({
  colors: z.array(
    z.object({
      appearances: z.tuple([z.object({ value: z.string() })]).optional(),
      color: z.object({
        'color-space': z.literal('srgb'),
        components: z.object({
          alpha: z.literal('1.000'),
          red: hexComponentSchema,
          green: hexComponentSchema,
          blue: hexComponentSchema,
        }),
      }),
    }),
  ),
});

const imageSetSchema = z.object({
  images: z.array(z.object({ filename: z.string().optional() })),
});

const launchScreenSchema = z.object({
  UIColorName: z.string(),
  UIImageName: z.string(),
});

function readAssetContents(assetPath: string): unknown {
  return JSON.parse(readProjectFile(path.join(assetPath, 'Contents.json')));
}

function readLaunchScreen() {
  return launchScreenSchema.parse(readInfoPlist('Leeway').UILaunchScreen);
}

function checkFileExists(filePath: string): string[] {
  return checkCondition(
    existsSync(resolveProjectPath(filePath)),
    `${filePath} does not exist.`,
  );
}

function checkAssetExists(targetName: TargetName, assetName: string): string[] {
  return checkFileExists(`ios/${targetName}/Assets.xcassets/${assetName}`);
}

function checkTargetFonts(targetName: TargetName, fontNames: string[]) {
  const fileNames = fontNames.map(fontName => `${fontName}.otf`).sort();
  const filePaths = [...fileNames, 'OFL.txt'].map(
    fileName => `assets/fonts/${fileName}`,
  );
  return [
    ...filePaths.flatMap(checkFileExists),
    ...checkEqual(
      `UIAppFonts of ${targetName}`,
      readInfoPlist(targetName).UIAppFonts,
      fileNames,
    ),
    ...difference(filePaths, listBundledResources(targetName)).map(
      filePath => `${filePath} is not in target ${targetName}.`,
    ),
  ];
}

export function checkFonts(): string[] {
  return [
    ...checkTargetFonts('Leeway', Object.values(FONT_FAMILIES)),
    ...checkTargetFonts(
      'LeewayWidget',
      findInSwiftFiles('LeewayWidget', /(?<=Font\.custom\(")[^"]+/g),
    ),
  ];
}

function checkColorSet(assetPath: string): string[] {
  const tokenName = path.parse(assetPath).name;
  const { colors } = colorSetSchema.parse(readAssetContents(assetPath));
  const actual = colors.map(({ appearances, color: { components } }) => [
    appearances?.[0].value ?? 'light',
    `#${components.red}${components.green}${components.blue}`,
  ]);
  const expected = Object.entries(PALETTES).map(([colorScheme, palette]) => [
    colorScheme,
    new Map<string, unknown>(Object.entries(palette)).get(tokenName),
  ]);
  return checkEqual(
    assetPath,
    Object.fromEntries(actual),
    Object.fromEntries(expected),
  );
}

function checkTargetColors(targetName: TargetName): string[] {
  return [
    ...listTargetFiles(targetName, /\.colorset$/).flatMap(checkColorSet),
    ...findInSwiftFiles(targetName, /(?<=Color\((named: )?")\w+/g).flatMap(
      colorName => checkAssetExists(targetName, `${colorName}.colorset`),
    ),
    ...findInSwiftFiles(targetName, /Color\((red|white|hue):.*/g).map(
      literal => `${literal} in target ${targetName} must be a color set.`,
    ),
  ];
}

export function checkColors(): string[] {
  return [
    ...TARGET_NAMES.flatMap(checkTargetColors),
    ...checkAssetExists('Leeway', `${readLaunchScreen().UIColorName}.colorset`),
  ];
}

function checkImageSet(assetPath: string): string[] {
  const fileNames = imageSetSchema
    .parse(readAssetContents(assetPath))
    .images.flatMap(image => image.filename ?? []);
  return [
    ...checkCondition(fileNames.length > 0, `${assetPath} has no image.`),
    ...fileNames.flatMap(name => checkFileExists(path.join(assetPath, name))),
  ];
}

export function checkImages(): string[] {
  const assetPaths = listTargetFiles('Leeway', /\.(appiconset|imageset)$/);
  return [
    ...assetPaths.flatMap(checkImageSet),
    ...checkAssetExists('Leeway', 'AppIcon.appiconset'),
    ...checkAssetExists('Leeway', `${readLaunchScreen().UIImageName}.imageset`),
  ];
}
