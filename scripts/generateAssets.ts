import { writeFile } from 'node:fs/promises';

import { speciesSchema } from '~/types/species';

import { buildContentModules } from './assets/contentModules';
import { renderDrawings } from './assets/drawings';
import { generateIdentityImages } from './assets/identity';
import { buildLicenseList } from './assets/licenses';
import { buildPdfFontsModule } from './assets/pdfFonts';
import { generateThumbnails } from './assets/thumbnails';
import { readSpeciesRecords } from './content/readContent';
import { resolveProjectPath } from './paths';
import { exportBundles, listBundledPackageDirectories, PLATFORMS } from './productionBundles';

/** A 358 pt plate at MAX_ZOOM_SCALE on a 3× screen. */
const PLATE_WIDTH_PX = 3200;
const WAIST_COMPARISON_WIDTH_PX = 900;
const FIGURE_WIDTH_PX = 1200;
const ILLUSTRATION_WIDTH_PX = 384;

async function generateIllustrations(): Promise<void> {
  await renderDrawings('content/guides/figures', 'assets/images/figures', () => FIGURE_WIDTH_PX);
  await renderDrawings(
    'content/guides/covers',
    'assets/images/covers',
    () => ILLUSTRATION_WIDTH_PX,
  );
  await renderDrawings(
    'content/illustrations',
    'assets/images/illustrations',
    () => ILLUSTRATION_WIDTH_PX,
  );
}

async function generateData(): Promise<void> {
  const files = {
    ...buildContentModules(),
    'src/generated/pdfFonts.ts': await buildPdfFontsModule(),
  };
  for (const [projectPath, text] of Object.entries(files)) {
    await writeFile(resolveProjectPath(projectPath), text);
  }
}

async function generateLicenses(): Promise<void> {
  const exportDirectory = resolveProjectPath('dist/licenses');
  exportBundles(exportDirectory, PLATFORMS, ['--source-maps', '--no-bytecode']);
  const licenseList = buildLicenseList(listBundledPackageDirectories(exportDirectory));
  await writeFile(
    resolveProjectPath('src/generated/licenses.json'),
    `${JSON.stringify(licenseList, null, 2)}\n`,
  );
}

// In dependency order: `data` lists the generated images, and `licenses` bundles the app.
const TARGETS: Record<string, () => Promise<void>> = {
  identity: () =>
    generateIdentityImages(
      resolveProjectPath('content/identity'),
      resolveProjectPath('assets/images/identity'),
    ),
  thumbnails: () =>
    generateThumbnails(
      speciesSchema.array().parse(readSpeciesRecords()),
      resolveProjectPath('assets/images/species'),
    ),
  plates: () =>
    renderDrawings('content/plates', 'assets/images/plates', (name) =>
      name.startsWith('waist-') ? WAIST_COMPARISON_WIDTH_PX : PLATE_WIDTH_PX,
    ),
  illustrations: generateIllustrations,
  data: generateData,
  licenses: generateLicenses,
};

async function generateAssets(targetNames: string[]): Promise<void> {
  for (const [name, generateTarget] of Object.entries(TARGETS)) {
    if (targetNames.length > 0 && !targetNames.includes(name)) continue;
    console.log(`Generating ${name}`);
    await generateTarget();
  }
}

const targetNames = process.argv.slice(2);
if (targetNames.every((name) => name in TARGETS)) {
  void generateAssets(targetNames);
} else {
  console.error(`usage: npm run generate:assets -- [${Object.keys(TARGETS).join(' | ')}] ...`);
  process.exitCode = 2;
}
