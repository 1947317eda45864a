import path from 'node:path';
import { camelCase } from 'es-toolkit/string/camelCase';
import { PALETTES, type ColorScheme } from '../../../src/theme/palette';
import { checkEqual } from '../shared/assertions';
import { listProjectFiles, readProjectFile } from '../shared/projectFiles';
import {
  listCaptures,
  listXmlElements,
  MANIFEST_PATH,
  RESOURCE_DIRECTORY,
} from './androidProject';

const VECTOR_ICON_NAMES = ['ic_launcher_foreground', 'ic_notification'];

/** Returns `type/name` for each resource. */
export function listResourceIds(): string[] {
  return listProjectFiles(RESOURCE_DIRECTORY, /\.(png|xml)$/).flatMap(
    filePath => {
      const { dir, name } = path.parse(filePath);
      const [type] = path.basename(dir).split('-');
      return type === 'values'
        ? listXmlElements(filePath, '*').map(
            element => `${element.tagName}/${element.getAttribute('name')}`,
          )
        : `${type}/${name}`;
    },
  );
}

export function checkResourceReferences(): string[] {
  const resourceIds = listResourceIds();
  const xmlPaths = listProjectFiles(RESOURCE_DIRECTORY, /\.xml$/);
  return [MANIFEST_PATH, ...xmlPaths].flatMap(filePath => {
    const [root] = listXmlElements(filePath, '*');
    return listCaptures(String(root), /[">]@(\w+\/[\w.]+)/g)
      .filter(id => !resourceIds.includes(id))
      .map(id => `${filePath} refers to @${id}, which does not exist.`);
  });
}

/** A color in a later directory overrides the same color in an earlier one. */
function checkColorScheme(colorScheme: ColorScheme, directories: string[]) {
  const expectedColors: Record<string, unknown> = {
    ...PALETTES[colorScheme],
    brand: PALETTES.light.accent,
  };
  const colors = new Map(
    directories
      .flatMap(directory =>
        listXmlElements(
          `${RESOURCE_DIRECTORY}/${directory}/colors.xml`,
          'color',
        ),
      )
      .map(color => [color.getAttribute('name') ?? '', color.textContent]),
  );
  return [...colors].flatMap(([name, value]) =>
    checkEqual(
      `@color/${name} (${colorScheme})`,
      value,
      expectedColors[camelCase(name)],
    ),
  );
}

export function checkColors(): string[] {
  return [
    ...checkColorScheme('light', ['values']),
    ...checkColorScheme('dark', ['values', 'values-night']),
  ];
}

export function checkIconPaths(): string[] {
  const sourceIcon = readProjectFile('assets/icon/mark.svg');
  return VECTOR_ICON_NAMES.flatMap(name =>
    checkEqual(
      `The path data of @drawable/${name}`,
      listXmlElements(`${RESOURCE_DIRECTORY}/drawable/${name}.xml`, 'path').map(
        element => element.getAttribute('android:pathData'),
      ),
      listCaptures(sourceIcon, / d="([^"]+)"/g),
    ),
  );
}
