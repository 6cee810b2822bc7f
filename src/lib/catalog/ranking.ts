import {
  hasInfix,
  hasWholeWord,
  hasWordPrefix,
  type IndexedName,
  type IndexedSpecies,
} from './searchIndex';

/** One word of the query. A name may match any of `corrections` instead. */
export interface QueryTerm {
  word: string;
  corrections: string[];
}

export interface RankedSpecies {
  item: IndexedSpecies;
  bestName: IndexedName;
  score: number;
}

const TERM_SCORES = { infix: 10, corrected: 20, prefix: 30, whole: 32 };
const NAME_SCORES = { scientific: 8, common: 5, synonym: 0 };
const PHRASE_SCORES = { inside: 6, prefix: 7, whole: 50 };

function scoreTerm(name: IndexedName, { word, corrections }: QueryTerm): number {
  if (hasWordPrefix(name, word)) {
    return hasWholeWord(name, word) ? TERM_SCORES.whole : TERM_SCORES.prefix;
  }
  for (const correction of corrections) {
    if (hasWordPrefix(name, correction)) return TERM_SCORES.corrected;
  }
  return hasInfix(name, word) ? TERM_SCORES.infix : 0;
}

/** Scores the query's words as one contiguous sequence. */
function scorePhrase(name: IndexedName, phrase: string, compactPhrase: string): number {
  if (!hasWordPrefix(name, compactPhrase)) return 0;
  if (!name.compact.startsWith(compactPhrase)) return PHRASE_SCORES.inside;
  return name.spaced.trim() === phrase ? PHRASE_SCORES.whole : PHRASE_SCORES.prefix;
}

/** Sorts by the score of each species' best name, descending. Equal scores keep their order. */
export function rankSpecies(items: IndexedSpecies[], terms: QueryTerm[]): RankedSpecies[] {
  const words = terms.map(({ word }) => word);
  const phrase = words.join(' ');
  const compactPhrase = words.join('');

  function scoreName(name: IndexedName): number {
    let score = NAME_SCORES[name.kind] + scorePhrase(name, phrase, compactPhrase);
    for (const term of terms) score += scoreTerm(name, term);
    return score;
  }

  function scoreSpecies(item: IndexedSpecies): RankedSpecies {
    const scores = item.names.map(scoreName);
    const score = Math.max(...scores);
    return { item, bestName: item.names[scores.indexOf(score)], score };
  }

  return items.map(scoreSpecies).sort((first, second) => second.score - first.score);
}
