import { listRecentFoods } from './recentFoods';
import { createEntry } from '../../../dev/recordFactories';

function createJournals(foodsByColonyId) {
  return new Map(
    Object.entries(foodsByColonyId).map(([colonyId, foods]) => [
      colonyId,
      foods.map((food) => createEntry(colonyId, { type: 'feeding', food, amount: 'One' })),
    ]),
  );
}

test("another colony's food comes last, and without its amount", () => {
  const journals = createJournals({ other: ['Seeds'], own: ['Honey'] });

  expect(listRecentFoods(journals, 'own')).toEqual([
    { food: 'Honey', amount: 'One' },
    { food: 'Seeds', amount: '' },
  ]);
});

test('foods that differ only in letter case are listed once', () => {
  expect(listRecentFoods(createJournals({ own: ['Honey', 'honey'] }), 'own')).toHaveLength(1);
});
