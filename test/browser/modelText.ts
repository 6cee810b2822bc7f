// Keys of a SheetModel whose values are not shown as text.
const NON_TEXT_KEYS = ['svg', 'tone', 'glossaryId', 'fileName', 'documentTitle', 'portraitLabel'];

export const MARKUP_TEXT = `Keep <b>warm</b> & "dry" <script>alert('x')</script> &amp; </div>`;

function listTexts(value) {
  if (typeof value === 'string') return [value];
  return Object.entries(value ?? {}).flatMap(([key, child]) =>
    NON_TEXT_KEYS.includes(key) ? [] : listTexts(child),
  );
}

/** Line breaks and uppercase captions differ between the model and its rendering. */
function normalizeText(text) {
  return text.replace(/[\s\u2060]/g, '').toLowerCase();
}

/** The model's values and sentences that `renderedText` lacks. */
export function findMissingTexts(model, renderedText) {
  const normalizedText = normalizeText(renderedText);
  return listTexts(model).filter((text) => !normalizedText.includes(normalizeText(text)));
}
