import type {
  ActivitySection,
  CalendarSection,
  SheetHeading,
  SheetModel,
  SheetTile,
  TextSection,
} from '../sheetModel';
import { renderCenteredLabel, renderFigure, renderTextSection } from './elements';
import { html, trustMarkup, type Markup } from './markup';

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
  return html`<header class="heading">
      <div class="title">
        <h1 class="name">${heading.scientificName}</h1>
        <p class="subtitle">${heading.subtitle}</p>
        <div class="badges">${badges}</div>
      </div>
      <div class="portrait">${trustMarkup(heading.portrait.svg)}</div>
    </header>
    ${warnings}`;
}

function renderTile({ title, value, caption, scale }: SheetTile): Markup {
  return html`<div class="tile">
    <h2>${title}</h2>
    <p class="value">${value}</p>
    <p class="secondary">${caption}</p>
    ${scale && [renderFigure(scale.figure), scale.tickRows.map(renderTicks)]}
    ${scale?.hint && html`<p class="hint">${scale.hint}</p>`}
  </div>`;
}

function renderActivity({ title, figure, ticks, sentence }: ActivitySection): Markup {
  return html`<section>
    <h2>${title}</h2>
    ${renderFigure(figure)} ${renderTicks(ticks)}
    <p>${sentence}</p>
  </section>`;
}

function renderCalendar(calendar: CalendarSection): Markup {
  const months = calendar.monthLabels.map((label) => html`<span>${label}</span>`);
  return html`<section>
    <h2>${calendar.title}</h2>
    ${renderFigure(calendar.figure)}
    <div class="labels months">${months}</div>
    <p>${calendar.sentence}</p>
    <p class="secondary">${calendar.flightSentence}</p>
  </section>`;
}

function renderNote({ title, text }: TextSection): Markup {
  return html`<aside class="note">
    <h2>${title}</h2>
    <p dir="auto">${text}</p>
  </aside>`;
}

/** Renders page 1, which does not depend on page 2. */
export function renderHandoutPage(model: SheetModel): Markup {
  return html`${renderHeading(model.heading)}
    <section>
      <div class="tiles">
        <div>${renderTile(model.temperature)}</div>
        <div>${renderTile(model.humidity)}</div>
        <div class="compact">${[model.colonySize, model.queenLifespan].map(renderTile)}</div>
        <div class="compact">${renderTile(model.founding)}</div>
      </div>
    </section>
    ${renderActivity(model.activity)} ${renderCalendar(model.calendar)}
    ${renderTextSection(model.feeding)} ${model.note && renderNote(model.note)}`;
}
