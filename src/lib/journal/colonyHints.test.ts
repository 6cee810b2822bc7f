import { getSpecies } from '~/lib/catalog/catalog';
import { GUIDE_ARTICLES } from '~/lib/guides/guides';
import { groupCyclicValues } from '~/lib/time/cyclicRanges';

import { findColonyHint, HINT_SECTIONS } from './colonyHints';
import { createColony, createEntry } from '../../../dev/recordFactories';

const FOUNDING = { stage: 'Founding' };
const UNKNOWN_QUEEN = { stage: 'Founding', speciesId: null };

/** The default species is Lasius niger, whose required diapause starts in October. */
function findHint({ month = 7, hemisphere = 'north', workers = null, ...colonyFields }) {
  const colony = createColony(colonyFields);
  const journal = [createEntry(colony.id, { type: 'count', workers, eggs: 12 })];
  return findColonyHint(colony, journal, hemisphere, new Date(2027, month - 1, 15));
}

test.each([
  [{ month: 10 }, 'diapauseSeason'],
  [{ month: 7, hemisphere: 'south' }, 'diapauseSeason'],
  [{ month: 10, ...FOUNDING, workers: 3 }, 'diapauseSeason'],
  [{ month: 10, stage: 'Archived' }, null],
  [{ ...FOUNDING, workers: 3 }, 'firstWorkers'],
  [{ ...UNKNOWN_QUEEN, workers: 3 }, 'firstWorkers'],
  [{ ...FOUNDING, workers: 0 }, null],
  [{ stage: 'Incipient', workers: 3 }, null],
  [UNKNOWN_QUEEN, 'unknownQueen'],
  [{ ...UNKNOWN_QUEEN, speciesName: 'Formica sp.' }, null],
  [{ speciesId: null }, null],
  [{ month: 9 }, 'diapauseNextMonth'],
  [{ month: 3, hemisphere: 'south' }, 'diapauseNextMonth'],
  [{ month: 9, ...FOUNDING }, null],
  [{ month: 9, stage: 'Archived' }, null],
  [{ month: 8 }, null],
])('the hint for %j is %s', (options, expectedHint) => {
  expect(findHint(options)).toBe(expectedHint);
});

test('an optional diapause has no hint in the month before it', () => {
  const speciesId = 'camponotus-turkestanus';
  const [{ first }] = groupCyclicValues(getSpecies(speciesId).diapauseMonths, 1, 12);

  const hints = [first - 1, first].map((month) => findHint({ speciesId, month }));

  expect(hints).toEqual([null, 'diapauseSeason']);
});

test.each(Object.entries(HINT_SECTIONS))(
  'the section of %s exists',
  (_, { articleId, heading }) => {
    const { body } = GUIDE_ARTICLES.find(({ id }) => id === articleId);

    expect(body.split('\n')).toContain(`## ${heading}`);
  },
);
