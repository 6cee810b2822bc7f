import { PALETTES } from '~/theme/colors';

import { buildRangeFigure } from './rangeFigure';

const BAND_PATTERN = /<rect x="([\d.]+)" width="([\d.]+)"[^>]* fill="#123456"\/>/;

test.each([
  [{ min: 85, max: 95 }, { min: 0, max: 100 }, 0.85, 0.95],
  [{ min: 25, max: 40 }, { min: 10, max: 40 }, 0.5, 1],
])('the band of %j in the domain %j spans %d to %d of the width', (range, domain, start, end) => {
  const scale = { domain, intervalCount: 10, bandColor: '#123456' };

  const { svg, width } = buildRangeFigure(range, scale, PALETTES.light);

  const [bandX, bandWidth] = svg.match(BAND_PATTERN).slice(1).map(Number);
  expect([bandX / width, (bandX + bandWidth) / width]).toEqual([
    expect.closeTo(start),
    expect.closeTo(end),
  ]);
});
