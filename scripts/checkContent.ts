import { WAIST_EXAMPLES } from '~/lib/guides/guides';
import { SHEET_TERM_IDS } from '~/lib/sheet/terms';

import { buildContentModules } from './assets/contentModules';
import { checkAnatomy } from './content/checkAnatomy';
import { checkArticles, checkGlossary, checkLinks } from './content/checkGuides';
import { checkLicenses } from './content/checkLicenses';
import { checkSpecies, checkThumbnails } from './content/checkSpecies';
import { listBaseNames, readJson, readSpeciesRecords, readText } from './content/readContent';

function listIds(records: unknown[]): string[] {
  return (records as { id: string }[]).map(({ id }) => id);
}

const species = readSpeciesRecords();
const plates = readJson<unknown[]>('assets/data/anatomy.json');
const articles = readJson<unknown[]>('assets/data/guides.json');
const glossary = readJson<unknown[]>('assets/data/glossary.json');

const linkTargets = {
  species: listIds(species),
  glossary: listIds(glossary),
  guide: listIds(articles),
  figure: listBaseNames('assets/images/figures', '.webp'),
};
const sourceCodeUrls = [
  ...SHEET_TERM_IDS.map((id) => `glossary:${id}`),
  ...WAIST_EXAMPLES.flatMap(({ speciesIds }) => speciesIds.map((id) => `species:${id}`)),
];

const problems = [
  ...checkSpecies(species),
  ...checkThumbnails(linkTargets.species, listBaseNames('assets/images/species', '.webp')),
  ...checkAnatomy(plates, listBaseNames('assets/images/plates', '.webp')),
  ...checkArticles(articles, linkTargets),
  ...checkGlossary(glossary),
  ...checkLicenses(readJson('src/generated/licenses.json')),
  ...checkLinks('src/lib', sourceCodeUrls, linkTargets),
  ...Object.entries(buildContentModules())
    .filter(([projectPath, expectedText]) => readText(projectPath) !== expectedText)
    .map(([projectPath]) => `${projectPath} is stale; run "npm run generate:assets -- data"`),
];

if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exitCode = 1;
} else {
  console.log(
    `Content is valid: ${species.length} species, ${plates.length} plates, ${articles.length} guides, ${glossary.length} terms.`,
  );
}
