import { SKY_COLORS } from '~/theme/nestColors';
import type { SkyPhase } from '~/types/time';

import { repeatPath, scatterTransforms, transformPath, UNIT_CIRCLE } from '../pathData';
import { renderFill, renderGradient, renderStroke, renderVerticalGradient } from '../svgElements';

const CRESCENT =
  'M-.1,-1C-.65,-.92 -1,-.5 -1,0C-1,.55 -.55,1 0,1C.42,1 .78,.74 .93,.37C.1,.8 -.72,-.2 -.1,-1Z';
const SPARKLE = 'M0,-1Q.14,-.14 1,0Q.14,.14 0,1Q-.14,.14 -1,0Q-.14,-.14 0,-1Z';
const CUMULUS =
  'M-18,0C-24,0 -23,-8 -16,-7C-16,-12 -11,-14 -7,-12C-4,-20 9,-19 10,-10C14,-12 18,-9 18,-6C24,-7 25,0 19,0Z';
const STRATUS = 'M-30,0Q-24,-3 -15,-3Q-10,-8 -2,-6Q5,-9 11,-4Q23,-4 32,0Q0,2 -30,0Z';
const BIRD = 'M-4,-1Q-2,-2.4 0,.4Q2,-2.4 4,-1';

const DISCS: Record<SkyPhase, { x: number; y: number; radius: number }> = {
  night: { x: 232, y: 28, radius: 12 },
  dawn: { x: 218, y: 67, radius: 13 },
  day: { x: 234, y: 27, radius: 12 },
  dusk: { x: 220, y: 69, radius: 16 },
};

const CLOUDS: Record<SkyPhase, string> = {
  night: repeatPath(STRATUS, [
    [247, 45, 0.75],
    [194, 53, -0.55],
  ]),
  dawn: repeatPath(STRATUS, [
    [204, 32, 0.95],
    [262, 18, -0.75],
    [342, 14, 0.7],
  ]),
  day: repeatPath(CUMULUS, [
    [204, 48, 0.9],
    [274, 19, -0.55],
    [352, 27, 0.75],
  ]),
  dusk: repeatPath(STRATUS, [
    [202, 44, -0.95],
    [252, 29, 0.85],
    [346, 20, 0.7],
  ]),
};

const STARS =
  repeatPath(
    UNIT_CIRCLE,
    scatterTransforms({ x: 168, y: 2, width: 192, height: 56 }, 34, [0.3, 0.8]),
  ) +
  repeatPath(UNIT_CIRCLE, [
    [7, 30, 0.5],
    [52, 4, 0.5],
    [104, 5, 0.7],
    [146, 4, 0.4],
    [9, 55, 0.6],
  ]) +
  repeatPath(SPARKLE, [
    [186, 18, 3.2],
    [272, 13, 2.6],
    [203, 40, 2],
    [343, 15, 3],
  ]);

const BIRDS = repeatPath(BIRD, [
  [249, 47, 0.8, -8],
  [259, 42, 0.6, 6],
]);

export function renderSkyGradients(skyPhase: SkyPhase): string {
  const { zenith, middle, horizon, glow } = SKY_COLORS[skyPhase];
  return (
    // The middle stop is at the lower edge of the text overlay, which bounds its contrast ratio.
    renderVerticalGradient('nest-sky', [
      [0, zenith],
      [0.62, middle],
      [0.76, horizon],
    ]) +
    renderGradient('radial', { id: 'nest-glow' }, [
      [0, glow, skyPhase === 'night' ? 0.3 : 0.85],
      [1, glow, 0],
    ])
  );
}

export function renderSky(skyPhase: SkyPhase): string {
  const colors = SKY_COLORS[skyPhase];
  const { x, y, radius } = DISCS[skyPhase];
  const isNight = skyPhase === 'night';
  return [
    renderFill('M0,0H360V102H0Z', 'url(#nest-sky)'),
    renderFill(transformPath(UNIT_CIRCLE, [x, y, radius * 3.8]), 'url(#nest-glow)'),
    isNight
      ? renderFill(STARS, colors.disc, 0.9)
      : renderFill(transformPath(UNIT_CIRCLE, [x, y, radius * 1.4]), colors.disc, 0.28),
    renderFill(transformPath(isNight ? CRESCENT : UNIT_CIRCLE, [x, y, radius]), colors.disc),
    renderFill(transformPath(CLOUDS[skyPhase], [2, 1.6]), colors.cloudShade),
    renderFill(CLOUDS[skyPhase], colors.cloud),
    skyPhase === 'dawn' ? renderStroke(BIRDS, colors.text, 0.8, 0.7) : '',
  ].join('');
}
