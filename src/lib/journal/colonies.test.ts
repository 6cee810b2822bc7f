import { listColonies } from './colonies';
import { createColony } from '../../../dev/recordFactories';

function listNames(...overrides) {
  return listColonies(overrides.map(createColony)).map(({ name }) => name);
}

test('Q2 sorts before Q10', () => {
  expect(listNames({ name: 'Q10' }, { name: 'Q2' })).toEqual(['Q2', 'Q10']);
});

test('letter case and accents do not affect the order', () => {
  expect(listNames({ name: 'Zoe' }, { name: 'Émile' }, { name: 'amber' })).toEqual([
    'amber',
    'Émile',
    'Zoe',
  ]);
});

test('an archived colony sorts last', () => {
  expect(listNames({ name: 'A', stage: 'Archived' }, { name: 'B' })).toEqual(['B', 'A']);
});

test('a deleted colony is not listed', () => {
  expect(listNames({ name: 'A', deleted: true })).toEqual([]);
});
