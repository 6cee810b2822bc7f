/** @jest-environment node */
import { SPECIES_LIST } from '~/generated/speciesList';
import { getSpecies } from '~/lib/catalog/catalog';

import { deriveGamergate, deriveMale, deriveQueen, deriveWorker } from './anatomy';
import { createBody } from './body';
import { createLegs } from './legs';
import { SPECIMEN_POSE } from './pose';

const TWO_SEGMENT_SUBFAMILIES = ['Myrmicinae', 'Pseudomyrmecinae'];
const { portrait } = getSpecies('lasius-niger');
const workerBody = createBody(deriveWorker(portrait), SPECIMEN_POSE);

describe.each([
  ['queen', deriveQueen],
  ['worker', deriveWorker],
  ['male', deriveMale],
])('the %s', (_caste, deriveAnatomy) => {
  test('has the waist segment count of the subfamily', () => {
    const mismatches = SPECIES_LIST.filter((species) => {
      const { waist } = createBody(deriveAnatomy(species.portrait), SPECIMEN_POSE);
      return waist.nodes.length !== (TWO_SEGMENT_SUBFAMILIES.includes(species.subfamily) ? 2 : 1);
    });
    expect(mismatches.map(({ id }) => id)).toEqual([]);
  });

  test('has six legs on the mesosoma', () => {
    const anatomy = deriveAnatomy(portrait);
    const { mesosoma } = createBody(anatomy, SPECIMEN_POSE);
    const attachments = createLegs(anatomy, mesosoma, SPECIMEN_POSE).map(({ coxa }) => {
      const [x, y] = coxa.start;
      return Math.abs(x) < mesosoma.halfWidth && y > 0 && y < mesosoma.length;
    });
    expect(attachments).toEqual(Array(6).fill(true));
  });
});

describe('deriveWorker', () => {
  test('gives the minor of a dimorphic species a small, round head', () => {
    const { head } = deriveWorker(getSpecies('pheidole-pallidula').portrait);
    expect(head).toMatchObject({ shape: 'round', size: 1 });
  });

  test('does not return a replete', () => {
    expect(deriveWorker(getSpecies('myrmecocystus-mexicanus').portrait).subcaste).toBeUndefined();
  });
});

describe('deriveQueen', () => {
  test("widens the worker's mesosoma", () => {
    const { mesosoma } = createBody(deriveQueen(portrait), SPECIMEN_POSE);
    expect(mesosoma.halfWidth).toBeGreaterThan(workerBody.mesosoma.halfWidth * 1.3);
  });
});

describe('deriveGamergate', () => {
  test("keeps the worker's mesosoma", () => {
    expect(createBody(deriveGamergate(portrait), SPECIMEN_POSE).mesosoma).toEqual(
      workerBody.mesosoma,
    );
  });
});

describe('deriveMale', () => {
  test("narrows the worker's head", () => {
    const { head } = createBody(deriveMale(portrait), SPECIMEN_POSE);
    expect(head.halfWidth).toBeLessThan(workerBody.head.halfWidth * 0.8);
  });
});
