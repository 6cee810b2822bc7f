import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { resolveProjectPath } from '../paths';

export const SPECIES_DIRECTORY = 'assets/data/species';

export function readText(projectPath: string): string {
  return readFileSync(resolveProjectPath(projectPath), 'utf8');
}

export function readJson<T = unknown>(projectPath: string): T {
  try {
    return JSON.parse(readText(projectPath));
  } catch (cause) {
    throw new Error(`cannot read "${projectPath}" as JSON`, { cause });
  }
}

/** The names, without `extension`, of the files in a project directory. */
export function listBaseNames(directory: string, extension: string): string[] {
  return readdirSync(resolveProjectPath(directory))
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => path.basename(fileName, extension))
    .sort();
}

export function readSpeciesRecords(): unknown[] {
  return listBaseNames(SPECIES_DIRECTORY, '.json').flatMap((genus) =>
    readJson(`${SPECIES_DIRECTORY}/${genus}.json`),
  );
}
