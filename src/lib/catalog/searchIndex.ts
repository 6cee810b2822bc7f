import { normalizeSearchText } from '~/lib/text/normalizeSearchText';
import type { Species } from '~/types/species';

/** Each text is normalized and padded with spaces, so `includes(' word ')` tests a whole word. */
export interface IndexedSpecies {
  species: Species;
  scientificText: string;
  commonText: string;
  /** The scientific and the common name. */
  primaryText: string;
  /** One text for each item of `species.synonyms`. */
  synonymTexts: string[];
  /** Every name. */
  fullText: string;
}

export interface SearchIndex {
  items: IndexedSpecies[];
  vocabulary: string[];
  /** The words of `vocabulary` as one padded text. */
  vocabularyText: string;
}

function toPaddedText(name: string): string {
  return ` ${normalizeSearchText(name)} `;
}

function indexSpecies(species: Species): IndexedSpecies {
  const scientificText = toPaddedText(species.scientificName);
  const commonText = toPaddedText(species.commonName);
  const primaryText = scientificText + commonText;
  const synonymTexts = species.synonyms.map(toPaddedText);
  const fullText = primaryText + synonymTexts.join('');
  return { species, scientificText, commonText, primaryText, synonymTexts, fullText };
}

export function buildSearchIndex(speciesList: readonly Species[]): SearchIndex {
  const items = speciesList.map(indexSpecies);
  const vocabulary = [...new Set(items.flatMap((item) => item.fullText.trim().split(/ +/)))];
  return { items, vocabulary, vocabularyText: ` ${vocabulary.join(' ')} ` };
}
