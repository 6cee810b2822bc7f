import type { Species } from '~/types/species';

import { toSearchPattern, type IndexedSpecies } from './searchIndex';

export interface CatalogMatch {
  species: Species;
  /** Set when this synonym matches the query better than the species' own names do. */
  matchedSynonym?: string;
}

interface ScoredMatch extends CatalogMatch {
  score: number;
}

/** One word of the query, or the close spellings that replace it. Any one of them may match. */
export type QueryTerm = string[];

const WORD_SCORES = { infix: 1, start: 20, whole: 22 };
const NAME_SCORES = { scientific: 8, common: 5, synonym: 0 };
const PHRASE_SCORES = { inside: 6, start: 7, whole: 50 };

function scoreWord(text: string, word: string): number {
  if (text.includes(` ${word} `)) return WORD_SCORES.whole;
  if (text.includes(` ${word}`)) return WORD_SCORES.start;
  return text.includes(toSearchPattern(word)) ? WORD_SCORES.infix : 0;
}

function scorePhrase(text: string, phrase: string): number {
  const offset = text.indexOf(` ${phrase}`);
  if (offset !== 0) return offset > 0 ? PHRASE_SCORES.inside : 0;
  return text.trim() === phrase ? PHRASE_SCORES.whole : PHRASE_SCORES.start;
}

/** Returns 0 unless every term matches `text`. */
function scoreName(text: string, nameScore: number, terms: QueryTerm[], phrase: string): number {
  let totalScore = nameScore;
  for (const term of terms) {
    let termScore = 0;
    for (const word of term) termScore = Math.max(termScore, scoreWord(text, word));
    if (termScore === 0) return 0;
    totalScore += termScore;
  }
  return totalScore + scorePhrase(text, phrase);
}

/** The score of the species' best name. Terms that are spread over several names score 0. */
function scoreSpecies(item: IndexedSpecies, terms: QueryTerm[], phrase: string): ScoredMatch {
  const { species, scientificText, commonText, synonymTexts } = item;
  const match: ScoredMatch = {
    species,
    score: Math.max(
      scoreName(scientificText, NAME_SCORES.scientific, terms, phrase),
      scoreName(commonText, NAME_SCORES.common, terms, phrase),
    ),
  };
  synonymTexts.forEach((synonymText, index) => {
    const score = scoreName(synonymText, NAME_SCORES.synonym, terms, phrase);
    if (score > match.score)
      Object.assign(match, { score, matchedSynonym: species.synonyms[index] });
  });
  return match;
}

/** Best match first; equal matches keep their order. */
export function rankSpecies(
  items: IndexedSpecies[],
  terms: QueryTerm[],
  phrase: string,
): CatalogMatch[] {
  return items.map((item) => scoreSpecies(item, terms, phrase)).sort((a, b) => b.score - a.score);
}
