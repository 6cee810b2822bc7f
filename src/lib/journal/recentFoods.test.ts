import { listRecentFoods } from './recentFoods';
import { createEntry } from '../../../dev/recordFactories';

function createFeedings(colonyId, foods) {
  return foods.map((food) => createEntry(colonyId, { type: 'feeding', food }));
}

test("the colony's own foods precede those of other colonies", () => {
  const journals = {
    other: createFeedings('other', ['Seeds']),
    own: createFeedings('own', ['Honey']),
  };

  expect(listRecentFoods(journals, 'own').map(({ food }) => food)).toEqual(['Honey', 'Seeds']);
});

test('foods that differ only in letter case are listed once', () => {
  expect(
    listRecentFoods({ own: createFeedings('own', ['Honey', 'honey']) }, 'own').map(
      ({ food }) => food,
    ),
  ).toEqual(['Honey']);
});
