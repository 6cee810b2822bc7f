import { normalizeSearchText } from '~/lib/text/normalizeSearchText';
import { singularizeWord } from '~/lib/text/singularizeWord';

import { hasWholeWord, hasWordPrefix, type SearchIndex } from './searchIndex';

// Identification qualifiers, as in "Lasius cf. niger".
const QUALIFIERS = new Set(['cf', 'aff', 'nr', 'sp', 'spp']);
// A subgenus or an author after a name. The closing parenthesis may not be typed yet.
const PARENTHESIS_REGEX = /(\S)\s*\([^)]*/g;
const YEAR_REGEX = /^\d{4}$/;

/** Cuts "Lasius neoniger Emery, 1893" after the binomial or trinomial. */
function removeAuthorCitation(words: string[], { items }: SearchIndex): string[] {
  if (!words.some((word) => YEAR_REGEX.test(word))) return words;
  const isTrinomial = items.some(({ names }) =>
    names.some(({ subspecies }) => subspecies === words[2]),
  );
  return words.slice(0, isTrinomial ? 3 : 2);
}

/** Changes "ants", but not "lasius" or the half-typed "penns". */
function removePluralSuffix(word: string, { catalogText }: SearchIndex): string {
  const singular = singularizeWord(word);
  if (singular === word || hasWordPrefix(catalogText, word)) return word;
  return hasWholeWord(catalogText, singular) ? singular : word;
}

/** The normalized words of `query` that belong to a name. */
export function parseQuery(query: string, index: SearchIndex): string[] {
  const phrase = normalizeSearchText(query.replace(PARENTHESIS_REGEX, '$1'));
  if (phrase === '') return [];
  // A first word is never a qualifier: "sp" is a prefix of "spiny".
  const words = phrase
    .split(' ')
    .filter((word, wordIndex) => wordIndex === 0 || !QUALIFIERS.has(word));
  return removeAuthorCitation(words, index).map((word) => removePluralSuffix(word, index));
}
