import { getSpecies } from '~/lib/catalog/catalog';

import { html } from './markup';
import { renderSheetHtml } from './renderSheetHtml';
import { buildPdfModel } from '../../../../scripts/preview/printSheet';

const sheetHtml = renderSheetHtml(buildPdfModel(getSpecies('solenopsis-invicta')));

test.each([
  ['escapes text', '<&"\'>', '&#60;&#38;&#34;&#39;&#62;'],
  ['escapes each item of an array', ['<', '>'], '&#60;&#62;'],
  ['keeps nested markup', html`<b>${1}</b>`, '<b>1</b>'],
  ['omits null', null, ''],
])('the html tag %s', (_, value, expectedHtml) => {
  expect(html`${value}`.html).toBe(expectedHtml);
});

test('every SVG id is unique in the document', () => {
  const ids = sheetHtml.match(/ id="[^"]+"/g);

  expect([...new Set(ids)]).toEqual(ids);
});

test('every resource is a data URI or a fragment', () => {
  expect(sheetHtml).not.toMatch(/url\((?!data:|#)| src=| href=/);
});
