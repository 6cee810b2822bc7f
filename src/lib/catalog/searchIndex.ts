import { normalizeSearchText } from '~/lib/text/normalizeSearchText';
import type { Species } from '~/types/species';

/** Each text is normalized and padded with spaces, so `includes(' word ')` tests a whole word. */
export interface IndexedSpecies {
  species: Species;
  scientificText: string;
  commonText: string;
  /** One text for each item of `species.synonyms`. */
  synonymTexts: string[];
  /** Every name. */
  fullText: string;
  words: string[];
}

export interface SearchIndex {
  items: IndexedSpecies[];
  vocabulary: string[];
}

const MIN_INFIX_LENGTH = 3;

/** A shorter word matches only the start of a word, as in "L. niger". */
export function toSearchPattern(word: string): string {
  return word.length < MIN_INFIX_LENGTH ? ` ${word}` : word;
}

function toPaddedText(name: string): string {
  return ` ${normalizeSearchText(name)} `;
}

function indexSpecies(species: Species): IndexedSpecies {
  const scientificText = toPaddedText(species.scientificName);
  const commonText = toPaddedText(species.commonName);
  const synonymTexts = species.synonyms.map(toPaddedText);
  const fullText = scientificText + commonText + synonymTexts.join('');
  return {
    species,
    scientificText,
    commonText,
    synonymTexts,
    fullText,
    words: fullText.trim().split(/ +/),
  };
}

export function listWords(items: readonly IndexedSpecies[]): string[] {
  return [...new Set(items.flatMap((item) => item.words))];
}

export function buildSearchIndex(speciesList: readonly Species[]): SearchIndex {
  const items = speciesList.map(indexSpecies);
  return { items, vocabulary: listWords(items) };
}
