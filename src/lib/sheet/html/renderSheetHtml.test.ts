import { getSpecies } from '~/lib/catalog/catalog';

import { html } from './markup';
import { renderSheetHtml } from './renderSheetHtml';
import { buildPdfModel } from '../../../../scripts/preview/printSheet';

const sheetHtml = renderSheetHtml(buildPdfModel(getSpecies('solenopsis-invicta')));

test('html escapes text, also inside a list, and keeps nested markup', () => {
  // prettier-ignore
  const markup = html`<p>${['<&"\'>', html`<b>${1}</b>`, null]}</p>`;

  expect(markup.html).toBe('<p>&#60;&#38;&#34;&#39;&#62;<b>1</b></p>');
});

test('every SVG id is unique in the document', () => {
  const ids = sheetHtml.match(/ id="[^"]+"/g);

  expect([...new Set(ids)]).toEqual(ids);
});

test('every resource is a data URI or a fragment', () => {
  expect(sheetHtml).not.toMatch(/url\((?!data:|#)| src=| href=/);
});
