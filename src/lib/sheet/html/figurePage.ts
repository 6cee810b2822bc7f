import type { Figure } from '~/lib/figures/figure';

import type {
  ActivitySection,
  CalendarSection,
  SheetHeading,
  SheetModel,
  SheetTile,
  SizeSection,
} from '../sheetModel';
import { html, trustMarkup, type Markup } from './markup';

function renderFigure({ svg, width, height }: Figure): Markup {
  return html`<div class="figure" style="width: ${width}px; height: ${height}px">
    ${trustMarkup(svg)}
  </div>`;
}

/** `center` is a fraction of the row's width. */
function renderCenteredLabel(center: number, content: Markup | string): Markup {
  return html`<span class="centered" style="left: ${center * 100}%">${content}</span>`;
}

function renderTicks(ticks: string[]): Markup {
  const lastIndex = ticks.length - 1;
  const labels = ticks.map((tick, index) =>
    index === 0 || index === lastIndex
      ? html`<span>${tick}</span>`
      : renderCenteredLabel(index / lastIndex, tick),
  );
  return html`<div class="labels">${labels}</div>`;
}

function renderHeading(heading: SheetHeading): Markup {
  const warnings = heading.warnings.map(
    ({ label, detail, tone }) =>
      html`<p class="warning tone-${tone}"><b>${label}.</b> <span>${detail}</span></p>`,
  );
  const badges = heading.badges.map(
    ({ label, tone }) => html`<span class="badge tone-${tone}">${label}</span>`,
  );
  return html`<div class="portrait">${trustMarkup(heading.portrait.svg)}</div>
    <header class="heading">
      <h1 class="name">${heading.scientificName}</h1>
      <p class="subtitle secondary">${heading.subtitle}</p>
      ${warnings}
      <div class="badges">${badges}</div>
    </header>`;
}

function renderTile({ title, value, caption, scale }: SheetTile): Markup {
  return html`<div class="tile">
    <h2>${title}</h2>
    <p class="value">${value}</p>
    <p class="secondary">${caption}</p>
    ${scale && [renderFigure(scale.figure), scale.tickRows.map(renderTicks)]}
  </div>`;
}

function renderActivity({ title, figure, ticks, sentence }: ActivitySection): Markup {
  return html`<section class="card">
    <h2>${title}</h2>
    ${renderFigure(figure)} ${renderTicks(ticks)}
    <p>${sentence}</p>
  </section>`;
}

function renderCalendar(calendar: CalendarSection): Markup {
  const months = calendar.monthLabels.map((label) => html`<span>${label}</span>`);
  return html`<section class="card">
    <h2>${calendar.title}</h2>
    ${renderFigure(calendar.figure)}
    <div class="labels months">${months}</div>
    <p>${calendar.sentence}</p>
    <p class="secondary">${calendar.flightSentence}</p>
  </section>`;
}

function renderSize({ title, figure, casteLabels, barLabel, sentence }: SizeSection): Markup {
  const labels = casteLabels.map(({ name, length, center }) =>
    renderCenteredLabel(center, html`<b>${name}</b> ${length}`),
  );
  return html`<section class="card size">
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
  return html`<section class="card lifespans">
    <h2>${title}</h2>
    ${rows.map(({ caste, value }) => html`<p>${caste} <b>${value}</b></p>`)}
  </section>`;
}

export function renderFigurePage(model: SheetModel): Markup {
  return html`${renderHeading(model.heading)}
    <div class="row">
      <section class="card">${renderTile(model.temperature)}</section>
      <section class="card">${renderTile(model.humidity)}</section>
      <section class="card compact">
        ${[model.colonySize, model.queenLifespan].map(renderTile)}
      </section>
      <section class="card compact">${renderTile(model.founding)}</section>
    </div>
    ${renderActivity(model.activity)} ${renderCalendar(model.calendar)}
    <div class="row">${renderSize(model.size)} ${renderLifespans(model.lifespans)}</div>`;
}
