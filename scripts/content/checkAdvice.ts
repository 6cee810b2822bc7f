import { getHumidityLevel } from '~/lib/sheet/tiles';
import type { Species } from '~/types/species';

export const PARAGRAPH_FIELDS = ['behavior', 'defenses', 'foraging', 'feeding'] as const;

/** Above this diapause temperature, the guides tell the keeper to continue feeding. */
const MAX_UNFED_DIAPAUSE_C = 10;

const DISALLOWED_TERMS = [
  { regex: /\babdomens?\b/i, expectedTerm: 'gaster' },
  { regex: /(?<!eggs |larvae |feeding )\bhatch\w*/i, expectedTerm: 'emerge' },
  { regex: /\bPTFE\b/, expectedTerm: 'Fluon' },
  { regex: /\b(diluted|thin) honey\b/i, expectedTerm: 'honey water' },
];

const DRY_NEST_REGEX = /\b(dry nest|nest is (kept )?dry|(fairly|mostly|nearly) dry(?! outworld))\b/;
const FOOD_REGEX = /\b(sugar|syrup|honey|nectar|seeds?|insects?|fruit fl(y|ies))\b/i;
const NO_FOOD_REGEX = /\b(unfed|(no|without) (food|feeding|meals))\b/i;
const NO_PUPAE_REGEX = /\bno (pupae|cocoons|brood) (is|are) left\b/;
const FIRST_WORKERS_REGEX = /\b(nanitics|first (few )?workers|egg to worker|workers can arrive)\b/i;

function joinTexts(species: Species): string {
  return [...PARAGRAPH_FIELDS.map((field) => species[field]), ...species.foundingSteps].join('\n');
}

function* checkTerminology(species: Species): Generator<string> {
  for (const { regex, expectedTerm } of DISALLOWED_TERMS) {
    const match = joinTexts(species).match(regex);
    if (match) yield `text contains "${match[0]}"; expected "${expectedTerm}"`;
  }
}

function* checkHumidity(species: Species): Generator<string> {
  const level = getHumidityLevel(species);
  const match = joinTexts(species).match(DRY_NEST_REGEX);
  if (match && level !== 'dry') yield `humidity level (${level}) contradicts text ("${match[0]}")`;
}

function* checkDiapauseStep({ diapauseTempC, foundingSteps }: Species): Generator<string> {
  if (!diapauseTempC) return;
  const step = foundingSteps.find((text) => NO_PUPAE_REGEX.test(text));
  if (!step) {
    yield 'foundingSteps has no diapause step with the condition "no pupae are left"';
  } else if (diapauseTempC.max > MAX_UNFED_DIAPAUSE_C && !FOOD_REGEX.test(step)) {
    yield `diapauseTempC.max (${diapauseTempC.max}) requires a food in the diapause step`;
  }
}

function* checkFoundingFood(species: Species): Generator<string> {
  const { foundingType, isFedWhileFounding } = species;
  const [textBeforeFirstWorkers] = species.foundingSteps.join('\n').split(FIRST_WORKERS_REGEX);
  const match = textBeforeFirstWorkers.match(isFedWhileFounding ? NO_FOOD_REGEX : FOOD_REGEX);
  if (match) {
    yield `isFedWhileFounding (${isFedWhileFounding}) contradicts foundingSteps ("${match[0]}")`;
  } else if (foundingType !== 'claustral' && !isFedWhileFounding) {
    yield `isFedWhileFounding (false) contradicts foundingType (${foundingType})`;
  } else if (
    foundingType === 'claustral' &&
    isFedWhileFounding &&
    !FOOD_REGEX.test(textBeforeFirstWorkers)
  ) {
    yield 'isFedWhileFounding (true) requires a food in foundingSteps before the first workers';
  }
}

/** Finds wording that contradicts the guides or the fields of `species`. */
export function checkAdvice(species: Species): string[] {
  return [checkTerminology, checkHumidity, checkDiapauseStep, checkFoundingFood].flatMap(
    (check) => [...check(species)],
  );
}
