import { roundCoordinate } from './figure';

export type Attributes = Record<string, string | number>;
/** iOS drops a stop's opacity in a PDF, so a sheet's figures omit it. */
export type GradientStop = readonly [offset: number, color: string, opacity?: number];
/** Subpaths are merged into one element, because each element is a native view on a phone. */
type Subpaths = string | readonly string[];

function formatAttributes(attributes: Attributes): string {
  return Object.entries(attributes)
    .map(
      ([name, value]) => `${name}="${typeof value === 'number' ? roundCoordinate(value) : value}"`,
    )
    .join(' ');
}

export function renderPath(subpaths: Subpaths, attributes: Attributes): string {
  const pathData = typeof subpaths === 'string' ? subpaths : subpaths.join('');
  return pathData === '' ? '' : `<path d="${pathData}" ${formatAttributes(attributes)}/>`;
}

export function renderFill(subpaths: Subpaths, fill: string, opacity = 1): string {
  return renderPath(subpaths, { fill, 'fill-opacity': opacity });
}

export function renderStroke(
  subpaths: Subpaths,
  stroke: string,
  strokeWidth: number,
  opacity = 1,
): string {
  return renderPath(subpaths, {
    fill: 'none',
    stroke,
    'stroke-width': strokeWidth,
    'stroke-opacity': opacity,
  });
}

export function renderOutlinedFill(
  subpaths: Subpaths,
  fill: string,
  stroke: string,
  strokeWidth: number,
): string {
  return renderPath(subpaths, { fill, stroke, 'stroke-width': strokeWidth });
}

function renderStop([offset, color, opacity]: GradientStop): string {
  const attributes: Attributes = { offset, 'stop-color': color };
  if (opacity !== undefined) attributes['stop-opacity'] = opacity;
  return `<stop ${formatAttributes(attributes)}/>`;
}

export function renderGradient(
  type: 'linear' | 'radial',
  attributes: Attributes & { id: string },
  stops: readonly GradientStop[],
): string {
  return `<${type}Gradient ${formatAttributes(attributes)}>${stops.map(renderStop).join('')}</${type}Gradient>`;
}

export function renderVerticalGradient(id: string, stops: readonly GradientStop[]): string {
  return renderGradient('linear', { id, x1: 0, y1: 0, x2: 0, y2: 1 }, stops);
}
