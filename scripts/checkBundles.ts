// Exports the production entry for both platforms and checks the bundles' contents.
import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

import licenses from '~/generated/licenses.json';
import { FONT_FAMILIES } from '~/theme/typography';

import { buildLicenseList } from './assets/licenses';
import {
  exportBundles,
  getBundlePath,
  listBundledPackageDirectories,
  listBundledSources,
  PLATFORMS,
  readExportJson,
} from './productionBundles';

const MAX_ANDROID_BYTECODE_BYTES = 6_300_000;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'nanitic-export-'));
const sourceMapDirectory = path.join(outputDirectory, 'source-maps');
const bytecodeDirectory = path.join(outputDirectory, 'bytecode');

function findSources(platform: string, pattern: RegExp): string[] {
  return listBundledSources(sourceMapDirectory, platform).filter((source) => pattern.test(source));
}

before(() => {
  exportBundles(sourceMapDirectory, PLATFORMS, ['--source-maps', '--dump-assetmap']);
  // Without a source map, the bytecode keeps its debug information and is larger.
  exportBundles(bytecodeDirectory, ['android']);
});

after(() => rmSync(outputDirectory, { recursive: true }));

for (const platform of PLATFORMS) {
  describe(`${platform} bundle`, () => {
    test('contains the app and nothing from dev/, test/ or scripts/', () => {
      assert.deepEqual(findSources(platform, /^\/(src\/App\.|dev\/|test\/|scripts\/)/), [
        '/src/App.tsx',
      ]);
    });

    test('contains no locale but English', () => {
      assert.deepEqual(findSources(platform, /\/locales?\/(?!en\b|_lib\/)/), []);
    });

    test('contains one icon set', () => {
      assert.deepEqual(
        findSources(platform, /vector-icons\/build\/[A-Z]/).map((source) => path.basename(source)),
        ['Ionicons.js'],
      );
    });
  });
}

test('exports the four text faces and the icon font only', () => {
  const assets = Object.values(
    readExportJson<Record<string, { name: string; type: string }>>(
      sourceMapDirectory,
      'assetmap.json',
    ),
  );
  const fontNames = new Set(assets.filter(({ type }) => type === 'ttf').map(({ name }) => name));
  assert.deepEqual(fontNames, new Set([...Object.values(FONT_FAMILIES), 'Ionicons']));
});

test('licenses.json equals the output of "npm run generate:assets -- licenses"', () => {
  assert.deepEqual(licenses, buildLicenseList(listBundledPackageDirectories(sourceMapDirectory)));
});

test('keeps the Android bytecode within 6.3 MB', (context) => {
  const { size } = statSync(getBundlePath(bytecodeDirectory, 'android'));
  context.diagnostic(`Android bytecode: ${size} bytes`);
  assert.ok(
    size <= MAX_ANDROID_BYTECODE_BYTES,
    `size (${size}) exceeds ${MAX_ANDROID_BYTECODE_BYTES}`,
  );
});
