import { readdirSync } from 'node:fs';

import { readJson, readText } from '../content/readContent';
import { resolveProjectPath } from '../paths';

interface PackageManifest {
  name: string;
  license: string;
  dependencies: Record<string, string>;
}

/** Most license texts differ only in their copyright line, so each paragraph is stored once. */
export interface LicenseList {
  paragraphs: string[];
  packages: { name: string; license: string; paragraphIndexes: number[] }[];
}

/** These packages omit their repository's license file, which equals that of react-native. */
const META_PACKAGE_REGEX = /\/(@react-native\/[^/]+|metro-runtime)$/;

export function listDependencyNames(): string[] {
  return Object.keys(readJson<PackageManifest>('package.json').dependencies);
}

function readLicenseTexts(packageDirectory: string): string[] {
  const directory = META_PACKAGE_REGEX.test(packageDirectory)
    ? 'node_modules/react-native'
    : packageDirectory;
  const fileNames = readdirSync(resolveProjectPath(directory)).filter((fileName) =>
    /^licen[cs]e/i.test(fileName),
  );
  if (fileNames.length === 0) throw new Error(`directory "${directory}" has no license file`);
  return fileNames.map((fileName) => readText(`${directory}/${fileName}`));
}

/** Joins hard-wrapped lines, so that the text reflows on a phone. */
function splitParagraphs(text: string): string[] {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '));
}

/** Lists `bundledDirectories` and the direct dependencies, some of which have only native code. */
export function buildLicenseList(bundledDirectories: string[]): LicenseList {
  const dependencyDirectories = listDependencyNames().map((name) => `node_modules/${name}`);
  // A bundle can contain two versions of a package, with different copyright lines.
  const packagesByName = new Map<string, { license: string; texts: Set<string> }>();
  for (const directory of [...bundledDirectories, ...dependencyDirectories].sort()) {
    const { name, license } = readJson<PackageManifest>(`${directory}/package.json`);
    const previousTexts = packagesByName.get(name)?.texts ?? [];
    packagesByName.set(name, {
      license,
      texts: new Set([...previousTexts, ...readLicenseTexts(directory)]),
    });
  }

  const packages = [...packagesByName]
    .map(([name, { license, texts }]) => ({
      name,
      license,
      paragraphs: [...texts].flatMap(splitParagraphs),
    }))
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));
  const distinctParagraphs = [...new Set(packages.flatMap(({ paragraphs }) => paragraphs))];
  return {
    paragraphs: distinctParagraphs,
    packages: packages.map(({ name, license, paragraphs }) => ({
      name,
      license,
      paragraphIndexes: paragraphs.map((paragraph) => distinctParagraphs.indexOf(paragraph)),
    })),
  };
}
