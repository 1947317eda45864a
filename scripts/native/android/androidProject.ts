import { DOMParser, onWarningStopParsing, type Element } from '@xmldom/xmldom';
import { listProjectFiles, readProjectFile } from '../shared/projectFiles';

export const APP_PACKAGE = 'app.leeway.commute';
export const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
export const RESOURCE_DIRECTORY = 'android/app/src/main/res';
const KOTLIN_DIRECTORY = 'android/app/src/main/java';

const CLASS_PATTERN =
  /^(abstract )?(?:class|object) (\w+)(?:\([^)]*\))?(?: :\s+(\w+))?/gm;

export interface KotlinClass {
  name: string;
  qualifiedName: string;
  superclassName: string | undefined;
  isAbstract: boolean;
  /** The text of the file that declares the class. */
  source: string;
}

/** Returns the first capture group of each match. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap(match => match[1] ?? []);
}

export function listKotlinFiles(): string[] {
  return listProjectFiles(KOTLIN_DIRECTORY, /\.kt$/);
}

/** Relies on the formatting that ktlint enforces. */
export function listKotlinClasses(): KotlinClass[] {
  return listKotlinFiles()
    .map(readProjectFile)
    .flatMap(source => {
      const [packageName] = listCaptures(source, /^package (\S+)/gm);
      return [...source.matchAll(CLASS_PATTERN)].map(
        ([, abstractModifier, name = '', superclassName]) => ({
          name,
          qualifiedName: `${packageName}.${name}`,
          superclassName,
          isAbstract: abstractModifier !== undefined,
          source,
        }),
      );
    });
}

export function readKotlinSource(className: string): string {
  const match = listKotlinClasses().find(({ name }) => name === className);
  if (!match) {
    throw new Error(`Kotlin class ${className} does not exist.`);
  }
  return match.source;
}

/** Includes indirect subclasses and omits abstract ones. */
export function listSubclasses(className: string): KotlinClass[] {
  return listKotlinClasses()
    .filter(({ superclassName }) => superclassName === className)
    .flatMap(subclass =>
      subclass.isAbstract ? listSubclasses(subclass.name) : subclass,
    );
}

/** Throws on malformed XML. A `tagName` of `*` matches every element. */
export function listXmlElements(filePath: string, tagName: string): Element[] {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  try {
    const xml = parser.parseFromString(readProjectFile(filePath), 'text/xml');
    return [...xml.getElementsByTagName(tagName)];
  } catch (error) {
    throw new Error(`Cannot parse ${filePath}: ${error}`);
  }
}

export function getAndroidName(element: Element): string {
  return element.getAttribute('android:name') ?? '';
}
