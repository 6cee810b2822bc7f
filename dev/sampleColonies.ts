import { subDays } from 'date-fns/subDays';
import { toCalendarDate } from '~/lib/time/dates';
import type { JournalEntry, Stage } from '~/types/records';

import { buildStoredValues, createColony, createEntry } from './recordFactories';

type SampleEntry = [daysAgo: number, fields: Partial<JournalEntry>];

interface SampleColony {
  name: string;
  speciesId: string | null;
  speciesName?: string;
  stage: Stage;
  ageDays: number;
  entries: SampleEntry[];
}

/** `workerCounts` is oldest first. */
function createCounts(
  lastDaysAgo: number,
  intervalDays: number,
  workerCounts: number[],
): SampleEntry[] {
  return workerCounts.map((workers, index) => [
    lastDaysAgo + (workerCounts.length - 1 - index) * intervalDays,
    { type: 'count', workers, eggs: Math.ceil(workers / 5), larvae: Math.ceil(workers / 8) },
  ]);
}

function createFeedings(
  lastDaysAgo: number,
  feedings: [food: string, amount: string][],
): SampleEntry[] {
  return Array.from({ length: 9 }, (_, index) => {
    const [food, amount] = feedings[index % feedings.length];
    return [lastDaysAgo + 5 * index, { type: 'feeding', food, amount }];
  });
}

function createWaterings(lastDaysAgo: number): SampleEntry[] {
  return Array.from({ length: 5 }, (_, index) => [lastDaysAgo + 10 * index, { type: 'watering' }]);
}

const SAMPLE_COLONIES: SampleColony[] = [
  {
    name: 'Amber',
    speciesId: 'camponotus-nicobarensis',
    stage: 'Growing',
    ageDays: 300,
    entries: [
      ...createCounts(1, 36, [4, 9, 15, 26, 31, 48, 67, 86]),
      ...createFeedings(0, [
        ['Sugar water', 'Two drops'],
        ['Fruit flies', 'Five'],
        ['Cricket', 'Half'],
      ]),
      [
        3,
        {
          type: 'note',
          text: 'The first major left her cocoon today. She is twice the size of her sisters.',
        },
      ],
      [10, { type: 'move', fromNest: 'Test tube', toNest: 'Plaster nest' }],
      [288, { type: 'count', eggs: 12, larvae: 2 }],
      ...createWaterings(0),
    ],
  },
  {
    name: 'Garden queen',
    speciesId: 'lasius-niger',
    stage: 'Mature',
    ageDays: 1270,
    entries: [
      ...createCounts(40, 170, [12, 40, 210, 340, 1100, 1400, 3200, 3900]),
      ...createFeedings(2, [
        ['Honey', 'One drop'],
        ['Mealworm', 'Two'],
      ]),
      ...createWaterings(2),
    ],
  },
  {
    name: 'Granary',
    speciesId: 'messor-barbarus',
    stage: 'Growing',
    ageDays: 460,
    entries: [
      ...createCounts(9, 42, [6, 14, 31, 58, 110, 166, 212]),
      ...createFeedings(6, [
        ['Dandelion seeds', 'One pinch'],
        ['Chia seeds', 'One pinch'],
      ]),
      ...createWaterings(6),
    ],
  },
  {
    name: 'Q2',
    speciesId: 'camponotus-floridanus',
    stage: 'Founding',
    ageDays: 24,
    entries: [
      [10, { type: 'count', eggs: 7, larvae: 1 }],
      [
        24,
        { type: 'note', text: 'Found under the porch light after a storm, wings already shed.' },
      ],
    ],
  },
  { name: 'Q10', speciesId: null, stage: 'Founding', ageDays: 5, entries: [] },
  {
    name: 'Snap',
    speciesId: 'odontomachus-bauri',
    stage: 'Incipient',
    ageDays: 130,
    entries: [...createCounts(4, 30, [2, 5]), ...createFeedings(1, [['Fruit flies', 'Three']])],
  },
  {
    name: 'Driveway',
    speciesId: null,
    speciesName: 'Formica sp.',
    stage: 'Founding',
    ageDays: 48,
    entries: [
      [1, { type: 'count', workers: 2, pupae: 5 }],
      [20, { type: 'count', larvae: 4, pupae: 3 }],
    ],
  },
  {
    name: 'Meadow',
    speciesId: 'lasius-flavus',
    stage: 'Archived',
    ageDays: 900,
    entries: [
      ...createCounts(220, 200, [8, 45, 30]),
      [200, { type: 'note', text: 'The queen died after her second winter.' }],
    ],
  },
];

/** The stored values of the sample colonies, dated relative to `now`. */
export function buildSampleValues(now: Date): [key: string, value: string][] {
  const colonies = SAMPLE_COLONIES.map(({ name, speciesId, speciesName = null, stage, ageDays }) =>
    createColony({
      name,
      speciesId,
      speciesName,
      stage,
      foundedOn: toCalendarDate(subDays(now, ageDays)),
    }),
  );
  const entries = SAMPLE_COLONIES.flatMap((sample, index) =>
    sample.entries.map(([daysAgo, fields]) =>
      createEntry(colonies[index].id, { ...fields, at: subDays(now, daysAgo).toISOString() }),
    ),
  );
  return buildStoredValues(colonies, entries);
}
