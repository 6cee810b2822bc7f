import { readFileSync } from 'node:fs';
import path from 'node:path';

import { resolveProjectPath } from './paths';
import { runExpo } from './runExpo';

export const PLATFORMS = ['ios', 'android'];

const PACKAGE_DIRECTORY_REGEX = /^\/(.*node_modules\/(?:@[^/]+\/)?[^/]+)/;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

export function exportBundles(
  outputDirectory: string,
  platforms: string[],
  flags: string[] = [],
): void {
  const platformFlags = platforms.flatMap((platform) => ['--platform', platform]);
  runExpo(
    ['export', '--output-dir', outputDirectory, ...platformFlags, ...flags],
    resolveProjectPath(),
  );
}

export function readExportJson<T>(...segments: string[]): T {
  return JSON.parse(readFileSync(path.join(...segments), 'utf8'));
}

export function getBundlePath(outputDirectory: string, platform: string): string {
  const { fileMetadata } = readExportJson<ExportMetadata>(outputDirectory, 'metadata.json');
  return path.join(outputDirectory, fileMetadata[platform].bundle);
}

/** Requires an export with `--source-maps`. */
export function listBundledSources(outputDirectory: string, platform: string): string[] {
  return readExportJson<{ sources: string[] }>(`${getBundlePath(outputDirectory, platform)}.map`)
    .sources;
}

/** Project paths such as "node_modules/@babel/runtime", from the bundles of all PLATFORMS. */
export function listBundledPackageDirectories(outputDirectory: string): string[] {
  const sources = PLATFORMS.flatMap((platform) => listBundledSources(outputDirectory, platform));
  return [
    ...new Set(sources.flatMap((source) => source.match(PACKAGE_DIRECTORY_REGEX)?.[1] ?? [])),
  ];
}
