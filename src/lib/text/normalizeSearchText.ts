/** Lowercases, strips accents and apostrophes, and joins the words with single spaces. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[\s.,;:!?()"“”/_–-]+/g, ' ')
    .trim();
}

/** Normalizes and removes the spaces: "Semi-claustral" gives "semiclaustral". */
export function compactSearchText(text: string): string {
  return normalizeSearchText(text).replaceAll(' ', '');
}
