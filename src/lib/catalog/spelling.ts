import { distance } from 'fastest-levenshtein';

export const MIN_CORRECTED_LENGTH = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 6;

/** Whether swapping two adjacent letters of `word` gives `candidate`. */
function isTransposition(word: string, candidate: string): boolean {
  const index = [...word].findIndex((letter, letterIndex) => letter !== candidate[letterIndex]);
  return word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2) === candidate;
}

/** The edits from `word`, which may be half typed, to the start of `candidate`. */
function countEdits(word: string, candidate: string): number {
  const prefix = candidate.slice(0, word.length);
  const editCount = distance(word, prefix);
  if (editCount === 2 && isTransposition(word, prefix)) return 1;
  if (prefix === candidate) return editCount;
  // A missing letter makes `word` match a prefix that is one letter longer.
  return Math.min(editCount, distance(word, candidate.slice(0, word.length + 1)));
}

/** "fireant" gives "fire ant". */
function findSplitSpellings(word: string, vocabulary: readonly string[]): string[] {
  return vocabulary
    .filter((start) => word.startsWith(start) && vocabulary.includes(word.slice(start.length)))
    .map((start) => `${start} ${word.slice(start.length)}`);
}

/** The words of `vocabulary` that are the fewest edits, and at least one, from `word`. */
export function findCloseSpellings(word: string, vocabulary: readonly string[]): string[] {
  if (word.length < MIN_CORRECTED_LENGTH) return [];
  const [firstLetter, secondLetter] = word;
  let minEditCount = word.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
  let spellings: string[] = [];

  for (const candidate of vocabulary) {
    // A typo leaves one of the first two letters among the first two.
    const hasSimilarStart =
      candidate[0] === firstLetter ||
      candidate[0] === secondLetter ||
      candidate[1] === firstLetter ||
      candidate[1] === secondLetter;
    if (!hasSimilarStart || candidate.length < word.length - minEditCount) continue;

    const editCount = countEdits(word, candidate);
    if (editCount === 0 || editCount > minEditCount) continue;
    if (editCount < minEditCount) spellings = [];
    minEditCount = editCount;
    spellings.push(candidate);
  }
  return spellings.length > 0 ? spellings : findSplitSpellings(word, vocabulary);
}
