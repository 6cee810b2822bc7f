import { normalizeSearchText } from '~/lib/text/normalizeSearchText';
import type { Species } from '~/types/species';

import type { IndexedSpecies, SearchIndex } from './searchIndex';
import { findCloseSpellings } from './spelling';

export interface CatalogMatch {
  species: Species;
  /** Set when the query matches only with the help of this synonym. */
  matchedSynonym?: string;
}

export interface CatalogResult {
  matches: CatalogMatch[];
  /** True when the matches come from close spellings of the query. */
  isApproximate: boolean;
}

interface ScoredMatch extends CatalogMatch {
  score: number;
}

/** One word of the query, or the close spellings that replace it. Any one of them may match. */
type QueryTerm = string[];

// Identification qualifiers, as in "Lasius cf. niger".
const QUALIFIERS = new Set(['cf', 'aff', 'nr', 'sp', 'spp']);
const MIN_INFIX_LENGTH = 3;
const SCORES = { infix: 1, wordStart: 3, wholeWord: 4, nameStart: 2, primary: 50, wholeName: 100 };

function splitQuery(query: string): string[] {
  // A first word is never a qualifier: "sp" is the start of "spiny".
  return normalizeSearchText(query)
    .split(' ')
    .filter((word, index) => word !== '' && (index === 0 || !QUALIFIERS.has(word)));
}

/** A word shorter than MIN_INFIX_LENGTH matches only the start of a word, as in "L. niger". */
function toSearchPattern(word: string): string {
  return word.length < MIN_INFIX_LENGTH ? ` ${word}` : word;
}

function scoreWord(text: string, word: string): number {
  if (text.includes(` ${word} `)) return SCORES.wholeWord;
  if (text.includes(` ${word}`)) return SCORES.wordStart;
  return text.includes(toSearchPattern(word)) ? SCORES.infix : 0;
}

/** Returns 0 unless every term matches `text`. */
function scoreTerms(text: string, terms: QueryTerm[]): number {
  let totalScore = 0;
  for (const term of terms) {
    let termScore = 0;
    for (const word of term) termScore = Math.max(termScore, scoreWord(text, word));
    if (termScore === 0) return 0;
    totalScore += termScore;
  }
  return totalScore;
}

function scorePhrase(nameText: string, phrase: string): number {
  if (!nameText.startsWith(phrase, 1)) return 0;
  return nameText.trim() === phrase ? SCORES.wholeName : SCORES.nameStart;
}

function scoreSpecies(item: IndexedSpecies, terms: QueryTerm[], phrase: string): ScoredMatch {
  const { species } = item;
  const primaryScore = scoreTerms(item.primaryText, terms);
  if (primaryScore > 0) {
    const phraseScore =
      2 * scorePhrase(item.scientificText, phrase) + scorePhrase(item.commonText, phrase);
    return { species, score: SCORES.primary + primaryScore + phraseScore };
  }

  let bestMatch: ScoredMatch = { species, score: 0 };
  item.synonymTexts.forEach((synonymText, index) => {
    const termsScore = scoreTerms(synonymText + item.primaryText, terms);
    const score = termsScore + scorePhrase(synonymText, phrase);
    if (score > bestMatch.score) {
      bestMatch = { species, matchedSynonym: species.synonyms[index], score };
    }
  });
  return bestMatch;
}

/** The species that match every word of `query`, best match first. */
export function queryCatalog(index: SearchIndex, query: string): CatalogResult {
  const words = splitQuery(query);
  if (words.length === 0) return { matches: index.items, isApproximate: false };

  const unknownWords = words.filter(
    (word) => !index.vocabularyText.includes(toSearchPattern(word)),
  );
  const terms = words.map((word) =>
    unknownWords.includes(word) ? findCloseSpellings(word, index.vocabulary) : [word],
  );

  let candidates = index.items;
  for (const term of terms) {
    const patterns = term.map(toSearchPattern);
    candidates = candidates.filter((item) =>
      patterns.some((pattern) => item.fullText.includes(pattern)),
    );
  }

  const phrase = words.join(' ');
  const matches = candidates
    .map((item) => scoreSpecies(item, terms, phrase))
    .filter((match) => match.score > 0)
    .sort((a, b) => b.score - a.score);
  return { matches, isApproximate: unknownWords.length > 0 };
}
