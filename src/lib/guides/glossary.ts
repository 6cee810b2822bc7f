import { compactSearchText, normalizeSearchText } from '~/lib/text/normalizeSearchText';
import { singularizeWord } from '~/lib/text/singularizeWord';
import type { GlossaryTerm } from '~/types/guides';

import glossaryJson from '../../../assets/data/glossary.json';

/** In alphabetical order, which `npm run check:content` verifies. */
export const GLOSSARY: readonly GlossaryTerm[] = glossaryJson;

const NAME_SCORES = { infix: 0, prefix: 1, whole: 2 };

export interface GlossaryGroup {
  /** Absent for search results, which are not in alphabetical order. */
  letter?: string;
  data: GlossaryTerm[];
}

export function getGlossaryTerm(glossaryId: string): GlossaryTerm {
  const term = GLOSSARY.find(({ id }) => id === glossaryId);
  if (!term) throw new Error(`glossaryId "${glossaryId}" is not in the glossary`);
  return term;
}

function scoreName(compactName: string, words: string[]): number {
  const compactQuery = words.join('');
  if (compactName === compactQuery || compactName === words.map(singularizeWord).join(''))
    return NAME_SCORES.whole;
  return compactName.startsWith(compactQuery) ? NAME_SCORES.prefix : NAME_SCORES.infix;
}

/**
 * The terms whose name has every word of `query` or its singular, best match first. Without any,
 * the terms whose definition has.
 */
export function searchGlossary(query: string): GlossaryTerm[] {
  const words = normalizeSearchText(query).split(' ');
  const hasEveryWord = (text: string): boolean =>
    words.every((word) => text.includes(word) || text.includes(singularizeWord(word)));

  const nameMatches = GLOSSARY.map((entry) => ({ entry, name: compactSearchText(entry.term) }))
    .filter(({ name }) => hasEveryWord(name))
    .sort((first, second) => scoreName(second.name, words) - scoreName(first.name, words))
    .map(({ entry }) => entry);
  if (nameMatches.length > 0) return nameMatches;
  return GLOSSARY.filter(({ definition }) => hasEveryWord(normalizeSearchText(definition)));
}

export function groupByLetter(terms: readonly GlossaryTerm[]): GlossaryGroup[] {
  const letters = new Set(terms.map(({ term }) => term[0]));
  return [...letters].map((letter) => ({
    letter,
    data: terms.filter(({ term }) => term[0] === letter),
  }));
}
