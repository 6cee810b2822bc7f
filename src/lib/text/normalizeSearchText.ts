/** Lowercases, strips accents and apostrophes, and joins the words with single spaces. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[\s.,;:!?()"“”/_–-]+/g, ' ')
    .trim();
}
