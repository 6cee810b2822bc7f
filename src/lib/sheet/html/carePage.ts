import type { SheetModel, SizeSection } from '../sheetModel';
import { renderCenteredLabel, renderFigure, renderTextSection } from './elements';
import { html, type Markup } from './markup';

/** An upper bound: the page shows only the lines that fit its spare height. */
export const MAX_RULED_LINE_COUNT = 16;

function renderFoundingSteps({ title, steps }: SheetModel['foundingSteps']): Markup {
  const items = steps.map(
    (step, index) => html`<li><b class="tone-accent">${index + 1}</b><span>${step}</span></li>`,
  );
  return html`<section>
    <h2>${title}</h2>
    <ol class="steps">
      ${items}
    </ol>
  </section>`;
}

function renderTerms({ title, items }: SheetModel['terms']): Markup {
  return html`<section class="terms">
    <h2>${title}</h2>
    ${items.map(({ name, explanation }) => html`<p><b>${name}</b> ${explanation}</p>`)}
  </section>`;
}

function renderSize({ title, figure, casteLabels, barLabel, sentence }: SizeSection): Markup {
  const labels = casteLabels.map(({ name, length, center }) =>
    renderCenteredLabel(center, html`<b>${name}</b> ${length}`),
  );
  return html`<section class="size">
    <h2>${title}</h2>
    <div class="specimens">
      ${renderFigure(figure)}
      <span style="left: ${barLabel.left * 100}%">${barLabel.text}</span>
    </div>
    <div class="labels castes">${labels}</div>
    <p>${sentence}</p>
  </section>`;
}

function renderLifespans({ title, rows }: SheetModel['lifespans']): Markup {
  return html`<section class="lifespans">
    <h2>${title}</h2>
    ${rows.map(({ caste, value }) => html`<p>${caste} <b>${value}</b></p>`)}
  </section>`;
}

function renderRuledLines(title: string): Markup {
  return html`<section class="ruled-lines">
    <h2>${title}</h2>
    ${Array.from({ length: MAX_RULED_LINE_COUNT }, () => html`<div></div>`)}
  </section>`;
}

/** Renders page 2. */
export function renderCarePage(model: SheetModel): Markup {
  return html`<header class="running-head">
      <p class="name">${model.heading.scientificName}</p>
      <p class="secondary">${model.heading.subtitle}</p>
    </header>
    <div class="columns">
      ${[model.behavior, model.defenses, model.foraging].map(renderTextSection)}
      <div class="double-column">
        ${renderFoundingSteps(model.foundingSteps)} ${renderSize(model.size)}
      </div>
      <div>${renderLifespans(model.lifespans)} ${renderTerms(model.terms)}</div>
    </div>
    ${renderRuledLines(model.ruledLinesTitle)}`;
}
