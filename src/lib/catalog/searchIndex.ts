import { normalizeSearchText } from '~/lib/text/normalizeSearchText';
import type { Species } from '~/types/species';

/** Normalized names, with a space on both sides of each word. */
interface SearchText {
  /** " trap jaw ant " */
  spaced: string;
  /** " trapjawant jawant ant ", so that a query may omit the spaces and hyphens of a name. */
  joined: string;
}

export interface IndexedName extends SearchText {
  kind: 'scientific' | 'common' | 'synonym';
  displayName: string;
  /** "trapjawant" */
  compact: string;
  /** The third word of a trinomial, such as "pallidula" in "Pheidole megacephala pallidula". */
  subspecies?: string;
}

export interface IndexedSpecies {
  species: Species;
  /** The scientific and common names. */
  primaryNames: IndexedName[];
  /** `primaryNames`, then the synonyms. */
  names: IndexedName[];
  /** All of `names`. */
  fullText: SearchText;
  subfamily: string;
}

export interface SearchIndex {
  items: IndexedSpecies[];
  /** Every name and subfamily. */
  catalogText: SearchText;
  /** The distinct words of `catalogText`. */
  vocabulary: string[];
}

const MIN_INFIX_LENGTH = 3;

export function hasWholeWord({ spaced, joined }: SearchText, word: string): boolean {
  return spaced.includes(` ${word} `) || joined.includes(` ${word} `);
}

export function hasWordPrefix({ joined }: SearchText, prefix: string): boolean {
  return joined.includes(` ${prefix}`);
}

/** A `word` shorter than MIN_INFIX_LENGTH matches only as a prefix, as in "L. niger". */
export function hasInfix({ spaced }: SearchText, word: string): boolean {
  return word.length >= MIN_INFIX_LENGTH && spaced.includes(word);
}

function buildSearchText(words: string[]): SearchText {
  const suffixes = words.map((_, index) => words.slice(index).join(''));
  return { spaced: ` ${words.join(' ')} `, joined: ` ${suffixes.join(' ')} ` };
}

function concatSearchTexts(texts: SearchText[]): SearchText {
  return {
    spaced: texts.map(({ spaced }) => spaced).join(''),
    joined: texts.map(({ joined }) => joined).join(''),
  };
}

function indexSpecies(species: Species): IndexedSpecies {
  function indexName(kind: IndexedName['kind'], displayName: string): IndexedName {
    const words = normalizeSearchText(displayName).split(' ');
    const subspecies = displayName.startsWith(`${species.genus} `) ? words.at(2) : undefined;
    return { ...buildSearchText(words), kind, displayName, compact: words.join(''), subspecies };
  }

  const primaryNames = [
    indexName('scientific', species.scientificName),
    indexName('common', species.commonName),
  ];
  const names = [...primaryNames, ...species.synonyms.map((name) => indexName('synonym', name))];
  const subfamily = species.subfamily.toLowerCase();
  return { species, primaryNames, names, fullText: concatSearchTexts(names), subfamily };
}

export function buildSearchIndex(speciesList: readonly Species[]): SearchIndex {
  const items = speciesList.map(indexSpecies);
  const catalogText = concatSearchTexts(
    items.flatMap(({ fullText, subfamily }) => [fullText, buildSearchText([subfamily])]),
  );
  return { items, catalogText, vocabulary: [...new Set(catalogText.spaced.trim().split(/ +/))] };
}
