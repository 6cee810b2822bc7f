import { normalizeSearchText } from '~/lib/text/normalizeSearchText';

import { rankSpecies, type CatalogMatch, type QueryTerm } from './ranking';
import { listWords, toSearchPattern, type IndexedSpecies, type SearchIndex } from './searchIndex';
import { findCloseSpellings, MIN_CORRECTED_LENGTH } from './spelling';

export interface CatalogResult {
  matches: CatalogMatch[];
  /** True when no species has every word of the query, and the matches are the closest ones. */
  isApproximate: boolean;
}

// Identification qualifiers, as in "Lasius cf. niger".
const QUALIFIERS = new Set(['cf', 'aff', 'nr', 'sp', 'spp']);

function filterByTerm(items: IndexedSpecies[], term: QueryTerm): IndexedSpecies[] {
  const patterns = term.map(toSearchPattern);
  return items.filter((item) => patterns.some((pattern) => item.fullText.includes(pattern)));
}

/** Narrows word by word. A word that leaves nothing is corrected, or else ignored. */
function findClosestMatches(index: SearchIndex, words: string[]): CatalogMatch[] {
  let items = index.items;
  const terms: QueryTerm[] = [];
  for (const word of words) {
    const isMatching = items.some((item) => item.fullText.includes(` ${word}`));
    const term = isMatching
      ? [word]
      : findCloseSpellings(word, items === index.items ? index.vocabulary : listWords(items));
    const remainingItems = filterByTerm(items, term);
    if (remainingItems.length === 0) continue;
    items = remainingItems;
    terms.push(term);
  }
  // An initial or "ant" alone says too little.
  const isSpecific = terms.some(([word]) => word.length >= MIN_CORRECTED_LENGTH);
  return isSpecific ? rankSpecies(items, terms, terms.map(([word]) => word).join(' ')) : [];
}

export function queryCatalog(index: SearchIndex, query: string): CatalogResult {
  const phrase = normalizeSearchText(query);
  if (phrase === '') return { matches: index.items, isApproximate: false };

  // A first word is never a qualifier: "sp" is the start of "spiny".
  const words = phrase
    .split(' ')
    .filter((word, wordIndex) => wordIndex === 0 || !QUALIFIERS.has(word));
  let items = index.items;
  for (const pattern of words.map(toSearchPattern)) {
    items = items.filter((item) => item.fullText.includes(pattern));
  }

  if (items.length === 0) return { matches: findClosestMatches(index, words), isApproximate: true };
  const terms = words.map((word) => [word]);
  return { matches: rankSpecies(items, terms, phrase), isApproximate: false };
}
