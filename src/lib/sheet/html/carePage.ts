import type { SheetModel, TextSection } from '../sheetModel';
import { html, type Markup } from './markup';

/** More than fit: the notes take the height that the text leaves, and hide the other lines. */
const RULED_LINE_COUNT = 24;

function renderTextSection({ title, text }: TextSection): Markup {
  return html`<h2>${title}</h2>
    <p>${text}</p>`;
}

function renderFoundingSteps({ title, steps }: SheetModel['foundingSteps']): Markup {
  const items = steps.map(
    (step, index) => html`<li><b class="tone-accent">${index + 1}</b><span>${step}</span></li>`,
  );
  return html`<h2>${title}</h2>
    <ol class="steps">
      ${items}
    </ol>`;
}

function renderTerms({ title, items }: SheetModel['terms']): Markup {
  return html`<section class="terms">
    <h2>${title}</h2>
    <div>${items.map(({ name, explanation }) => html`<p><b>${name}:</b> ${explanation}</p>`)}</div>
  </section>`;
}

export function renderCarePage(model: SheetModel): Markup {
  return html`<header class="running-head">
      <p class="name">${model.heading.scientificName}</p>
      <p class="secondary">${model.heading.subtitle}</p>
    </header>
    <div class="columns">
      <div>${[model.behavior, model.defenses, model.foraging].map(renderTextSection)}</div>
      <div>${renderFoundingSteps(model.foundingSteps)} ${renderTextSection(model.feeding)}</div>
    </div>
    ${renderTerms(model.terms)}
    <section class="notes">
      <h2>${model.notesTitle}</h2>
      ${Array.from({ length: RULED_LINE_COUNT }, () => html`<div></div>`)}
    </section>`;
}
