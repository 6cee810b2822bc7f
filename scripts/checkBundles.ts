// Exports the production entry for both platforms and checks what the bundles hold.
import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';

import { FONT_FAMILIES } from '~/theme/typography';

import { resolveProjectPath } from './paths';
import { runExpo } from './runExpo';

const MAX_ANDROID_BYTECODE_BYTES = 6_300_000;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'nanitic-export-'));

function exportBundles(exportName: string, options: string[]): void {
  runExpo(
    ['export', '--output-dir', path.join(outputDirectory, exportName), ...options],
    resolveProjectPath(),
  );
}

function readOutputJson<T>(...segments: string[]): T {
  return JSON.parse(readFileSync(path.join(outputDirectory, ...segments), 'utf8'));
}

function getBundlePath(exportName: string, platform: string): string {
  type Metadata = { fileMetadata: Record<string, { bundle: string }> };
  return path.join(
    exportName,
    readOutputJson<Metadata>(exportName, 'metadata.json').fileMetadata[platform].bundle,
  );
}

function findSources(platform: string, pattern: RegExp): string[] {
  const { sources } = readOutputJson<{ sources: string[] }>(
    `${getBundlePath('mapped', platform)}.map`,
  );
  return sources.filter((source) => pattern.test(source));
}

before(() => {
  exportBundles('mapped', [
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    '--dump-assetmap',
  ]);
  // Without a source map, the bytecode keeps its debug information and is larger.
  exportBundles('plain', ['--platform', 'android']);
});

after(() => rmSync(outputDirectory, { recursive: true }));

for (const platform of ['ios', 'android']) {
  describe(`${platform} bundle`, () => {
    it('holds the app and nothing from dev/, test/ or scripts/', () => {
      assert.deepEqual(findSources(platform, /^\/(src\/App\.|dev\/|test\/|scripts\/)/), [
        '/src/App.tsx',
      ]);
    });

    it('holds no locale but English', () => {
      assert.deepEqual(findSources(platform, /\/locales?\/(?!en\b|_lib\/)/), []);
    });

    it('holds one icon set', () => {
      assert.deepEqual(
        findSources(platform, /vector-icons\/build\/[A-Z]/).map((source) => path.basename(source)),
        ['Ionicons.js'],
      );
    });
  });
}

it('exports the four text faces and the icon font only', () => {
  const assets = Object.values(
    readOutputJson<Record<string, { name: string; type: string }>>('mapped', 'assetmap.json'),
  );
  const fontNames = new Set(assets.filter(({ type }) => type === 'ttf').map(({ name }) => name));
  assert.deepEqual(fontNames, new Set([...Object.values(FONT_FAMILIES), 'Ionicons']));
});

it('keeps the Android bytecode within 6.3 MB', (context) => {
  const { size } = statSync(path.join(outputDirectory, getBundlePath('plain', 'android')));
  context.diagnostic(`Android bytecode: ${size} bytes`);
  assert.ok(
    size <= MAX_ANDROID_BYTECODE_BYTES,
    `size (${size}) exceeds ${MAX_ANDROID_BYTECODE_BYTES}`,
  );
});
