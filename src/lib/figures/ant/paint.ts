import { getChannel, mapChannels, mixColors } from '../colorMath';
import { renderGradient, type Attributes, type GradientStop } from '../svgElements';

export const DARK_DETAIL_COLOR = '#140A06';
export const HIGHLIGHT_COLOR = '#FFFBF2';

const REFLECTED_LIGHT_COLOR = '#C9A878';

export function isDarkColor(color: string): boolean {
  return [0, 1, 2].every((channelIndex) => getChannel(color, channelIndex) < 70);
}

/** Adds warm light, which keeps the saturation that a mix with white would lose. */
export function lightenColor(color: string, amount: number): string {
  const offsets = [84, 84, 76];
  return mapChannels(
    color,
    (channel, index) => channel + amount * (0.08 * channel + offsets[index]),
  );
}

/** Darkens green and blue faster than red, like light that passes through cuticle. */
export function darkenColor(color: string, amount: number): string {
  const exponents = [1, 1.25, 1.3];
  return mapChannels(color, (channel, index) => channel * (1 - amount) ** exponents[index]);
}

export function getFlatPaint(color: string): Attributes {
  return { fill: color, stroke: darkenColor(color, 0.6) };
}

export interface Gradient {
  definition: string;
  paint: Attributes;
}

/** Shades a convex part that is lit from the ant's front left. The stops are opaque for PDFs. */
export function createGradient(id: string, color: string, gloss: number): Gradient {
  const stops: GradientStop[] = [
    [0, lightenColor(color, 0.55 + 0.25 * gloss)],
    [0.5, color],
    [0.84, darkenColor(color, 0.34 + 0.14 * gloss)],
    [1, mixColors(darkenColor(color, 0.4), REFLECTED_LIGHT_COLOR, 0.16)],
  ];
  return {
    definition: renderGradient('radial', { id, cx: 0.39, cy: 0.4, r: 0.66 }, stops),
    paint: { fill: `url(#${id})`, stroke: darkenColor(color, 0.6) },
  };
}
