import { SPECIES_LIST } from '~/generated/speciesList';
import { compactSearchText } from '~/lib/text/normalizeSearchText';
import type { Species } from '~/types/species';

import { parseQuery } from './parseQuery';
import { rankSpecies, type QueryTerm, type RankedSpecies } from './ranking';
import {
  buildSearchIndex,
  hasInfix,
  hasWholeWord,
  hasWordPrefix,
  type IndexedSpecies,
  type SearchIndex,
} from './searchIndex';
import { findCorrections, isWithinEditCount, MIN_CORRECTED_LENGTH } from './spelling';

export interface CatalogMatch {
  species: Species;
  /** Set when this synonym matches the query better than the species' primary names do. */
  matchedSynonym?: string;
}

export interface CatalogResult {
  /** Best match first. */
  matches: CatalogMatch[];
  /** False when the best match has every word of the query as typed. */
  isApproximate: boolean;
}

// Initialized lazily, so that it adds no launch time.
let catalogIndex: SearchIndex | undefined;

function matchesWord({ fullText, subfamily }: IndexedSpecies, word: string): boolean {
  return hasWordPrefix(fullText, word) || hasInfix(fullText, word) || subfamily.startsWith(word);
}

function matchesTerm(item: IndexedSpecies, { word, corrections }: QueryTerm): boolean {
  return matchesWord(item, word) || corrections.some((correction) => matchesWord(item, correction));
}

/**
 * Whether one of `words` occurs only in trinomials whose third word the query omits. The query then
 * names another species: "Lasius alienus" is not "Lasius alienus americanus".
 */
function omitsSubspecies({ names }: IndexedSpecies, words: string[]): boolean {
  const lastWord = words[words.length - 1];
  return words.some((word) => {
    const matchingNames = names.filter((name) => hasWordPrefix(name, word));
    return (
      matchingNames.length > 0 &&
      matchingNames.every(({ subspecies }) => subspecies && !subspecies.startsWith(lastWord))
    );
  });
}

function findExactMatches({ items }: SearchIndex, words: string[]): RankedSpecies[] {
  let matchingItems = items;
  for (const word of words) matchingItems = matchingItems.filter((item) => matchesWord(item, word));
  return rankSpecies(
    matchingItems.filter((item) => !omitsSubspecies(item, words)),
    words.map((word) => ({ word, corrections: [] })),
  );
}

/** A typo can match an infix, or a prefix in a synonym, by chance: "carpinter" in "carpintera". */
function isWeakMatch({ fullText, primaryNames, subfamily }: IndexedSpecies, word: string): boolean {
  const isPrimaryPrefix =
    primaryNames.some((name) => hasWordPrefix(name, word)) || subfamily.startsWith(word);
  return word.length >= MIN_CORRECTED_LENGTH && !isPrimaryPrefix && !hasWholeWord(fullText, word);
}

/** The species that match the most words, each as typed or corrected. */
function findCloseMatches(index: SearchIndex, words: string[]): RankedSpecies[] {
  const terms = words.map((word) => ({ word, corrections: findCorrections(word, index) }));
  const candidates = index.items
    .map((item) => ({ item, matchedTerms: terms.filter((term) => matchesTerm(item, term)) }))
    // A word shorter than MIN_CORRECTED_LENGTH, such as "ant", selects no species by itself.
    .filter(({ matchedTerms }) =>
      matchedTerms.some(({ word }) => word.length >= MIN_CORRECTED_LENGTH),
    );
  const maxTermCount = Math.max(...candidates.map(({ matchedTerms }) => matchedTerms.length));
  const closestItems = candidates
    .filter(({ matchedTerms }) => matchedTerms.length === maxTermCount)
    .map(({ item }) => item);
  return rankSpecies(closestItems, terms);
}

/** Compares whole names, which also covers a typo in a short word or at a space. */
function findWholeNameMatches({ items }: SearchIndex, query: string): CatalogMatch[] {
  const compactQuery = compactSearchText(query);
  return items
    .filter(({ primaryNames }) =>
      primaryNames.some(({ compact }) => isWithinEditCount(compactQuery, compact, 1)),
    )
    .map(({ species }) => ({ species }));
}

function toCatalogMatch({ item: { species }, bestName }: RankedSpecies): CatalogMatch {
  return bestName.kind === 'synonym'
    ? { species, matchedSynonym: bestName.displayName }
    : { species };
}

export function searchCatalog(query: string): CatalogResult {
  catalogIndex ??= buildSearchIndex(SPECIES_LIST);
  const words = parseQuery(query, catalogIndex);
  if (words.length === 0) return { matches: catalogIndex.items, isApproximate: false };

  const exactMatches = findExactMatches(catalogIndex, words);
  const mayHaveTypo = exactMatches.every(({ item }) =>
    words.some((word) => isWeakMatch(item, word)),
  );
  const wordMatches = mayHaveTypo ? findCloseMatches(catalogIndex, words) : exactMatches;
  const wholeNameMatches = findWholeNameMatches(catalogIndex, query);
  const matches = [
    ...wholeNameMatches,
    ...wordMatches
      .map(toCatalogMatch)
      .filter((match) => wholeNameMatches.every(({ species }) => species !== match.species)),
  ];
  return {
    matches,
    isApproximate: exactMatches.every(({ item }) => item.species !== matches[0].species),
  };
}
