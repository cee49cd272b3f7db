import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import type { LicenceCatalog } from '../../src/features/about/licenceCatalog';

/** The innermost package of a source path, so that a nested dependency is found. */
const PACKAGE_DIRECTORY_PATTERN = /^.*\/node_modules\/(@[^/]+\/)?[^/]+(?=\/)/;
const LICENCE_FILE_PATTERN = /^(licen[cs]e|notice)(_font)?(\.md|\.txt)?$/i;
/** These are published from React Native's repository without its licence file. */
const REACT_NATIVE_SCOPE = '@react-native/';

const packageSchema = z.object({ name: z.string(), license: z.string() });

function readLicenceTexts(directory: string): string[] {
  return readdirSync(directory)
    .filter((fileName) => LICENCE_FILE_PATTERN.test(fileName))
    .sort()
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'));
}

/** Removes the hard line wraps and the ruled lines, which do not fit a phone. */
function splitIntoParagraphs(text: string): string[] {
  return text
    .replace(/^[-=]{3,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter((paragraph) => paragraph !== '');
}

function readPackage(
  projectRoot: string,
  packageDirectory: string,
): { name: string; licence: string; paragraphs: string[] } {
  const directory = path.join(projectRoot, packageDirectory);
  const { name, license } = packageSchema.parse(
    JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')),
  );
  const texts = readLicenceTexts(
    name.startsWith(REACT_NATIVE_SCOPE) ? path.join(projectRoot, 'node_modules/react-native') : directory,
  );
  if (texts.length === 0) throw new Error(`Package "${name}" has no licence file in ${packageDirectory}`);
  return { name, licence: license, paragraphs: texts.flatMap(splitIntoParagraphs) };
}

/** Lists each package that has a file among `sourcePaths`. */
export function createLicenceCatalog(projectRoot: string, sourcePaths: string[]): LicenceCatalog {
  const directories = new Set(
    sourcePaths.flatMap((sourcePath) => PACKAGE_DIRECTORY_PATTERN.exec(sourcePath)?.[0] ?? []),
  );
  const allPackages = [...directories].sort().map((directory) => readPackage(projectRoot, directory));
  const packagesByName = new Map(allPackages.map((bundledPackage) => [bundledPackage.name, bundledPackage]));
  const packages = [...packagesByName.values()].sort((first, second) => (first.name < second.name ? -1 : 1));
  const paragraphs = [...new Set(packages.flatMap((bundledPackage) => bundledPackage.paragraphs))];

  return {
    packages: packages.map(({ name, licence, paragraphs: ownParagraphs }) => ({
      name,
      licence,
      paragraphIndexes: ownParagraphs.map((paragraph) => paragraphs.indexOf(paragraph)),
    })),
    paragraphs,
  };
}
