import type { Figure } from '~/lib/figures/figure';

import type { TextSection } from '../sheetModel';
import { html, trustMarkup, type Markup } from './markup';

export function renderFigure({ svg, width, height }: Figure): Markup {
  return html`<div class="figure" style="width: ${width}px; height: ${height}px">
    ${trustMarkup(svg)}
  </div>`;
}

/** `center` is a fraction of the row's width. */
export function renderCenteredLabel(center: number, content: Markup | string): Markup {
  return html`<span class="centered" style="left: ${center * 100}%">${content}</span>`;
}

export function renderTextSection({ title, text }: TextSection): Markup {
  return html`<section class="text">
    <h2>${title}</h2>
    <p>${text}</p>
  </section>`;
}
