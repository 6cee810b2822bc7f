/** Prevents a line break inside "20–25 °C", with a word joiner and a no-break space. */
export function preventQuantityLineBreaks(text: string): string {
  return text.replace(/(\d–)(?=\d)/g, '$1\u2060').replace(/(\d) (?=°|[cm]m\b)/g, '$1\u00a0');
}
