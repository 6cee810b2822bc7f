import { normalizeSearchText } from '~/lib/text/normalizeSearchText';
import type { GlossaryTerm } from '~/types/guides';

import glossaryJson from '../../../assets/data/glossary.json';

/** In alphabetical order, which `npm run check:content` verifies. */
export const GLOSSARY: readonly GlossaryTerm[] = glossaryJson;

export interface GlossaryGroup {
  letter: string;
  data: GlossaryTerm[];
}

export function getGlossaryTerm(glossaryId: string): GlossaryTerm {
  const term = GLOSSARY.find(({ id }) => id === glossaryId);
  if (!term) throw new Error(`glossaryId "${glossaryId}" is not in the glossary`);
  return term;
}

/** The terms whose name has every word of `query`; without any, those whose definition has. */
export function searchGlossary(query: string): GlossaryTerm[] {
  const words = normalizeSearchText(query).split(' ');
  const findMatches = (field: 'term' | 'definition'): GlossaryTerm[] =>
    GLOSSARY.filter((entry) => {
      const text = normalizeSearchText(entry[field]);
      return words.every((word) => text.includes(word));
    });
  const nameMatches = findMatches('term');
  return nameMatches.length > 0 ? nameMatches : findMatches('definition');
}

export function groupByLetter(terms: readonly GlossaryTerm[]): GlossaryGroup[] {
  const letters = new Set(terms.map(({ term }) => term[0]));
  return [...letters].map((letter) => ({
    letter,
    data: terms.filter(({ term }) => term[0] === letter),
  }));
}
