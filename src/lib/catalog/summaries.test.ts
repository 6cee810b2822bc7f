import { getSpecies } from './catalog';
import { formatCareSummary, listRegionLabels } from './summaries';

const species = {
  ...getSpecies('lasius-niger'),
  tempMinC: 22,
  tempMaxC: 28,
  regions: ['Europe', 'NorthAmerica', 'SouthAmerica'],
  introducedRegions: ['NorthAmerica', 'SouthAmerica'],
};

test.each([
  ['required', 'celsius', '22–28\u00a0°C · Diapause'],
  ['optional', 'celsius', '22–28\u00a0°C · Optional diapause'],
  ['none', 'fahrenheit', '72–82\u00a0°F · No diapause'],
])(
  'the care summary for diapause "%s" in %s is "%s"',
  (diapauseRequirement, unit, expectedText) => {
    expect(formatCareSummary({ ...species, diapauseRequirement }, unit)).toBe(expectedText);
  },
);

test.each([
  [[], ['Europe']],
  [['Europe', 'NorthAmerica'], ['Europe']],
  [
    ['Asia', 'NorthAmerica'],
    ['Europe', 'Introduced in North America'],
  ],
])('the region filter %j gives the labels %j', (selectedRegions, expectedLabels) => {
  expect(listRegionLabels(species, selectedRegions)).toEqual(expectedLabels);
});
