import { getRegionHemisphere, getSeason, getSkyPhase } from './seasons';

test.each([
  ['winter', [12, 1, 2], [6, 7, 8]],
  ['spring', [3, 4, 5], [9, 10, 11]],
  ['summer', [6, 7, 8], [12, 1, 2]],
  ['autumn', [9, 10, 11], [3, 4, 5]],
])(
  'getSeason returns %s for months %j in the north and %j in the south',
  (season, north, south) => {
    expect(north.map((month) => getSeason(month, 'north'))).toEqual([season, season, season]);
    expect(south.map((month) => getSeason(month, 'south'))).toEqual([season, season, season]);
  },
);

test.each([
  [4, 'night'],
  [5, 'dawn'],
  [6, 'dawn'],
  [7, 'day'],
  [18, 'day'],
  [19, 'dusk'],
  [20, 'dusk'],
  [21, 'night'],
])('getSkyPhase(%i) returns %s', (hour, expectedPhase) => {
  expect(getSkyPhase(hour)).toBe(expectedPhase);
});

test.each([
  ['AU', 'south'],
  ['BR', 'south'],
  ['DE', 'north'],
  [null, 'north'],
])('getRegionHemisphere(%s) returns %s', (regionCode, expectedHemisphere) => {
  expect(getRegionHemisphere(regionCode)).toBe(expectedHemisphere);
});
