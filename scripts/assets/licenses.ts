import { readdirSync } from 'node:fs';

import { readJson, readText } from '../content/readContent';
import { resolveProjectPath } from '../paths';

interface PackageManifest {
  license: string;
  dependencies: Record<string, string>;
}

/** Joins hard-wrapped lines, so that the text reflows on a phone. */
function unwrapText(text: string): string {
  const paragraphs = text.trim().split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.trim().replace(/\s+/g, ' ')).join('\n\n');
}

/** The name, license identifier and license text of each direct dependency. */
export function buildLicensesJson(): string {
  const licenses = Object.keys(readJson<PackageManifest>('package.json').dependencies).map(
    (name) => {
      const directory = `node_modules/${name}`;
      const texts = readdirSync(resolveProjectPath(directory))
        .filter((fileName) => /^licen[cs]e/i.test(fileName))
        .map((fileName) => unwrapText(readText(`${directory}/${fileName}`)));
      const { license } = readJson<PackageManifest>(`${directory}/package.json`);
      return { name, license, text: texts.join('\n\n') };
    },
  );
  return `${JSON.stringify(licenses, null, 2)}\n`;
}
