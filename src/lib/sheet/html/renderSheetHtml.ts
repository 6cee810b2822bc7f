import type { SheetModel } from '../sheetModel';
import { renderCarePage } from './carePage';
import { renderHandoutPage } from './handoutPage';
import { html, trustMarkup, type Markup } from './markup';
import { SHEET_CSS } from './styles';

function renderFooter(footer: SheetModel['footer'], pageNumber: number): Markup {
  return html`<footer>
    <b>${footer.appName}</b>
    <span>${footer.description}</span>
    <span class="notice">${footer.notice}</span>
    <span>${pageNumber} / 2</span>
  </footer>`;
}

/** A self-contained document of two A4 pages. `model` is built with the `pdf` medium. */
export function renderSheetHtml(model: SheetModel): string {
  const document = html`<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=794" />
        <title>${model.documentTitle}</title>
        <style>
          ${trustMarkup(SHEET_CSS)}
        </style>
      </head>
      <body>
        <div class="page handout">${renderHandoutPage(model)} ${renderFooter(model.footer, 1)}</div>
        <div class="page care">${renderCarePage(model)} ${renderFooter(model.footer, 2)}</div>
      </body>
    </html>`;
  return document.html;
}
