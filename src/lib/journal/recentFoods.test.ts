import { findLastAmount, listRecentFoods, toggleFood } from './recentFoods';
import { createEntry } from '../../../dev/recordFactories';

function createJournal(...foods) {
  return foods.map((food) => createEntry('Q1', { type: 'feeding', food, amount: 'One' }));
}

test("the colony's own foods precede those of other colonies", () => {
  const ownJournal = createJournal('Honey');

  expect(listRecentFoods([createJournal('Seeds'), ownJournal], ownJournal)).toEqual([
    'Honey',
    'Seeds',
  ]);
});

test.each([
  [['Honey', 'honey'], ['Honey']],
  [
    ['Sugar water, Cricket', 'Cricket,Seeds,'],
    ['Sugar water', 'Cricket', 'Seeds'],
  ],
  [['Seeds (chia, poppy), 0,5 ml honey'], ['Seeds (chia, poppy)', '0,5 ml honey']],
  [['Honey,2 flies'], ['Honey', '2 flies']],
  [['Flies x2,Honey'], ['Flies x2', 'Honey']],
  [['Honey; Cricket'], ['Honey', 'Cricket']],
  [['Honey\u060c Cricket'], ['Honey', 'Cricket']],
  [['蜂蜜、2匹，种子'], ['蜂蜜', '2匹', '种子']],
  [['Sugar   water', 'Sugar water'], ['Sugar water']],
])('the feedings %j give the single foods %j', (foods, expectedFoods) => {
  expect(listRecentFoods([], createJournal(...foods))).toEqual(expectedFoods);
});

test('at most 8 foods are listed', () => {
  expect(listRecentFoods([], createJournal(...'abcdefghij'))).toHaveLength(8);
});

test.each([
  ['', 'Cricket'],
  ['Sugar water, ', 'Sugar water, Cricket'],
  ['cricket, Seeds', 'Seeds'],
  ['Cricket legs', 'Cricket legs, Cricket'],
])('toggling Cricket in "%s" gives "%s"', (foodList, expectedFoodList) => {
  expect(toggleFood(foodList, 'Cricket')).toBe(expectedFoodList);
});

test.each([
  ['cricket, Honey', 'One'],
  ['Honey', null],
])(
  'after a feeding of "Honey, Cricket", the last amount of "%s" is %j',
  (foodList, expectedAmount) => {
    expect(findLastAmount(createJournal('Honey, Cricket'), foodList)).toBe(expectedAmount);
  },
);
