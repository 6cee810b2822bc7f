import { distance } from 'fastest-levenshtein';

import { hasWordPrefix, type SearchIndex } from './searchIndex';

export const MIN_CORRECTED_LENGTH = 4;
const MIN_LENGTH_FOR_TWO_EDITS = { unknownWord: 6, knownWord: 8 };

/** Whether swapping two adjacent letters of `word` gives `candidate`. */
function isTransposition(word: string, candidate: string): boolean {
  const index = [...word].findIndex((letter, letterIndex) => letter !== candidate[letterIndex]);
  return word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2) === candidate;
}

/** The Levenshtein distance, except that a single transposition counts as one edit. */
function countEdits(word: string, candidate: string): number {
  const editCount = distance(word, candidate);
  return editCount === 2 && isTransposition(word, candidate) ? 1 : editCount;
}

/** The edits from `word`, which may be half typed, to a prefix of `candidate`. */
function countPrefixEdits(word: string, candidate: string): number {
  const editCount = countEdits(word, candidate.slice(0, word.length));
  if (candidate.length <= word.length) return editCount;
  // A missing letter makes `word` match a prefix that is one letter longer.
  return Math.min(editCount, distance(word, candidate.slice(0, word.length + 1)));
}

/** A cheap prefilter: one edit leaves one of the first two letters among the first two. */
function hasSimilarStart(word: string, candidate: string): boolean {
  return (
    candidate[0] === word[0] ||
    candidate[0] === word[1] ||
    candidate[1] === word[0] ||
    candidate[1] === word[1]
  );
}

export function isWithinEditCount(word: string, candidate: string, maxEditCount: number): boolean {
  return (
    Math.abs(word.length - candidate.length) <= maxEditCount &&
    hasSimilarStart(word, candidate) &&
    countEdits(word, candidate) <= maxEditCount
  );
}

function findSimilarWords(word: string, vocabulary: string[]): string[] {
  const maxEditCount = word.length < MIN_LENGTH_FOR_TWO_EDITS.knownWord ? 1 : 2;
  return vocabulary.filter(
    (candidate) => candidate !== word && isWithinEditCount(word, candidate, maxEditCount),
  );
}

/** The words of `vocabulary` whose prefix is the fewest edits from `word`. */
function findClosestCompletions(word: string, vocabulary: string[]): string[] {
  let minEditCount = word.length < MIN_LENGTH_FOR_TWO_EDITS.unknownWord ? 1 : 2;
  let completions: string[] = [];
  for (const candidate of vocabulary) {
    if (candidate.length < word.length - minEditCount || !hasSimilarStart(word, candidate))
      continue;
    const editCount = countPrefixEdits(word, candidate);
    if (editCount > minEditCount) continue;
    if (editCount < minEditCount) completions = [];
    minEditCount = editCount;
    completions.push(candidate);
  }
  return completions;
}

/**
 * The indexed words that `word` may be a typo of. A `word` that occurs in the catalog can be one
 * too ("barbara" for "barbary"), but that is less likely, so its limits are stricter.
 */
export function findCorrections(word: string, { vocabulary, catalogText }: SearchIndex): string[] {
  if (word.length < MIN_CORRECTED_LENGTH) return [];
  return hasWordPrefix(catalogText, word)
    ? findSimilarWords(word, vocabulary)
    : findClosestCompletions(word, vocabulary);
}
