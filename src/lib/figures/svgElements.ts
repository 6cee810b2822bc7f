export type GradientStop = readonly [offset: number, color: string, opacity?: number];

export function renderFill(pathData: string, fill: string, opacity = 1): string {
  return `<path d="${pathData}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function renderStroke(
  pathData: string,
  stroke: string,
  strokeWidth: number,
  opacity = 1,
): string {
  return `<path d="${pathData}" fill="none" stroke="${stroke}" stroke-width="${strokeWidth}" stroke-opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function renderOutlinedFill(
  pathData: string,
  fill: string,
  stroke: string,
  strokeWidth: number,
): string {
  return `<path d="${pathData}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" stroke-linejoin="round"/>`;
}

function renderStops(stops: readonly GradientStop[]): string {
  return stops
    .map(
      ([offset, color, opacity = 1]) =>
        `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`,
    )
    .join('');
}

export function renderVerticalGradient(id: string, stops: readonly GradientStop[]): string {
  return `<linearGradient id="${id}" x1="0" y1="0" x2="0" y2="1">${renderStops(stops)}</linearGradient>`;
}

export function renderRadialGradient(id: string, stops: readonly GradientStop[]): string {
  return `<radialGradient id="${id}">${renderStops(stops)}</radialGradient>`;
}
