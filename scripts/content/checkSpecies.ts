import { speciesSchema, type Species } from '~/types/species';

import { checkAdvice, PARAGRAPH_FIELDS } from './checkAdvice';
import { findDuplicates, parseRecords } from './problems';
import { PDF_FONT_CHARACTERS } from '../assets/pdfFontCharacters';

const NUMBER_LIST_FIELDS = ['activeHours', 'diapauseMonths', 'nuptialFlightMonths'] as const;
// The sheet converts temperatures and shifts months, which it cannot do inside a sentence.
const UNCONVERTIBLE_TEXT_REGEX =
  /°|\b(January|February|March|April|June|July|August|September|October|November|December)\b/;

function* checkNames({ id, genus, scientificName }: Species): Generator<string> {
  const expectedId = scientificName.toLowerCase().replace(' ', '-');
  if (id !== expectedId) yield `id differs from the expected "${expectedId}"`;
  if (!scientificName.startsWith(`${genus} `)) {
    yield `genus (${genus}) differs from scientificName (${scientificName})`;
  }
}

function* checkRegions({ regions, introducedRegions }: Species): Generator<string> {
  for (const region of introducedRegions) {
    if (!regions.includes(region)) yield `introducedRegions has ${region}, which is not in regions`;
  }
  if (regions.every((region) => introducedRegions.includes(region))) {
    yield `introducedRegions (${introducedRegions.join(', ')}) leaves no native region`;
  }
}

function* checkRanges(species: Species): Generator<string> {
  const { diapauseTempC, workerSizeRangeMm, sizesMm } = species;
  const ranges: [string, number, string, number][] = [
    ['tempMinC', species.tempMinC, 'tempMaxC', species.tempMaxC],
    ['humidityMinPct', species.humidityMinPct, 'humidityMaxPct', species.humidityMaxPct],
    ['workerSizeRangeMm.min', workerSizeRangeMm.min, 'sizesMm.worker', sizesMm.worker],
    ['sizesMm.worker', sizesMm.worker, 'workerSizeRangeMm.max', workerSizeRangeMm.max],
  ];
  if (diapauseTempC) {
    ranges.push(['diapauseTempC.min', diapauseTempC.min, 'diapauseTempC.max', diapauseTempC.max]);
  }
  for (const [minField, min, maxField, max] of ranges) {
    if (min > max) yield `${minField} (${min}) exceeds ${maxField} (${max})`;
  }
  for (const field of NUMBER_LIST_FIELDS) {
    for (const value of findDuplicates(species[field])) yield `${field} repeats ${value}`;
  }
}

function* checkDiapause(species: Species): Generator<string> {
  const { diapauseRequirement, diapauseMonths, diapauseTempC } = species;
  const hasDiapause = diapauseRequirement !== 'none';
  const hasMonths = diapauseMonths.length > 0;
  const hasTemperature = diapauseTempC !== null;
  const prefix = `diapauseRequirement (${diapauseRequirement}) contradicts`;
  if (hasDiapause !== hasMonths)
    yield `${prefix} diapauseMonths (${JSON.stringify(diapauseMonths)})`;
  if (hasDiapause !== hasTemperature)
    yield `${prefix} diapauseTempC (${JSON.stringify(diapauseTempC)})`;
}

function* checkQueenLifespan({ casteLifespans, queenLifespanYears }: Species): Generator<string> {
  const queenLifespan = casteLifespans.find(({ caste }) => caste === 'queen')?.value;
  if (!queenLifespan?.includes(` ${queenLifespanYears} year`)) {
    yield `casteLifespans (${queenLifespan}) contradicts queenLifespanYears (${queenLifespanYears})`;
  }
}

function* checkDifficulty(species: Species): Generator<string> {
  const { difficulty, stingSeverity, legalNote, foundingType, growsFungus } = species;
  if (difficulty !== 1) return;
  const prefix = 'difficulty (1) contradicts';
  if (['painful', 'severe'].includes(stingSeverity))
    yield `${prefix} stingSeverity (${stingSeverity})`;
  if (legalNote !== null) yield `${prefix} legalNote (${legalNote})`;
  if (foundingType === 'parasitic') yield `${prefix} foundingType (parasitic)`;
  if (growsFungus) yield `${prefix} growsFungus (true)`;
}

function* checkText(species: Species): Generator<string> {
  for (const field of PARAGRAPH_FIELDS) {
    const sentenceCount = species[field].split(/[.!?] /).length;
    if (sentenceCount < 2 || sentenceCount > 4) {
      yield `${field} has ${sentenceCount} sentences; expected 2 to 4`;
    }
  }
  const text = JSON.stringify({ ...species, synonyms: [] });
  const unconvertibleText = text.match(UNCONVERTIBLE_TEXT_REGEX);
  if (unconvertibleText) yield `text contains a temperature or month ("${unconvertibleText[0]}")`;
  for (const character of new Set(text)) {
    if (!PDF_FONT_CHARACTERS.includes(character)) yield `"${character}" is not in the PDF fonts`;
  }
}

function* checkSharedParagraphs(speciesList: readonly Species[]): Generator<string> {
  const ownerIds = new Map<string, string>();
  for (const species of speciesList) {
    for (const field of [...PARAGRAPH_FIELDS, 'foundingSteps'] as const) {
      for (const paragraph of [species[field]].flat()) {
        const ownerId = ownerIds.get(paragraph) ?? species.id;
        ownerIds.set(paragraph, ownerId);
        if (ownerId !== species.id) {
          yield `species "${species.id}": ${field} repeats a paragraph of "${ownerId}"`;
        }
      }
    }
  }
}

const RECORD_CHECKS = [
  checkNames,
  checkRegions,
  checkRanges,
  checkDiapause,
  checkQueenLifespan,
  checkDifficulty,
  checkText,
  checkAdvice,
];

export function checkSpecies(values: readonly unknown[]): string[] {
  const { records, problems } = parseRecords('species', speciesSchema, values);
  return [
    ...problems,
    ...records.flatMap((species) =>
      RECORD_CHECKS.flatMap((check) => [...check(species)]).map(
        (problem) => `species "${species.id}": ${problem}`,
      ),
    ),
    ...findDuplicates(records.map(({ id }) => id)).map((id) => `species "${id}": id is not unique`),
    ...checkSharedParagraphs(records),
  ];
}

export function checkThumbnails(
  speciesIds: readonly string[],
  imageNames: readonly string[],
): string[] {
  return [...speciesIds, 'unknown']
    .filter((id) => !imageNames.includes(id))
    .map(
      (id) => `thumbnail "${id}" does not exist; run "npm run generate:assets -- thumbnails data"`,
    );
}
