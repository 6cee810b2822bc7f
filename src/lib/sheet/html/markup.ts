/** HTML that is safe to insert as it is. */
export interface Markup {
  html: string;
}

type MarkupValue = string | number | null | undefined | Markup | readonly MarkupValue[];

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function serializeValue(value: MarkupValue): string {
  if (value === null || value === undefined) return '';
  if (typeof value !== 'object') return escapeText(String(value));
  return 'html' in value ? value.html : value.map(serializeValue).join('');
}

/** A template tag that escapes every interpolated value that is not already `Markup`. */
export function html(strings: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return { html: strings.map((part, index) => part + serializeValue(values[index])).join('') };
}

/** For generated figures and style sheets, which contain no species or user text. */
export function trustMarkup(markup: string): Markup {
  return { html: markup };
}
