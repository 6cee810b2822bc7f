import { distance } from 'fastest-levenshtein';

function getMaxEditCount(word: string): number {
  if (word.length < 4) return 0;
  return word.length < 6 ? 1 : 2;
}

/** Whether swapping two adjacent letters of `word` gives `candidate`. */
function isTransposition(word: string, candidate: string): boolean {
  const index = [...word].findIndex((letter, letterIndex) => letter !== candidate[letterIndex]);
  return word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2) === candidate;
}

function countEdits(word: string, candidate: string): number {
  const editCount = distance(word, candidate);
  return editCount === 2 && isTransposition(word, candidate) ? 1 : editCount;
}

/** The words of `vocabulary` that are the fewest edits from `word`, which may be half typed. */
export function findCloseSpellings(word: string, vocabulary: readonly string[]): string[] {
  let minEditCount = getMaxEditCount(word);
  let spellings: string[] = [];
  if (minEditCount === 0) return spellings;

  for (const candidate of vocabulary) {
    const extraLength = candidate.length - word.length;
    // A typo leaves one of the first two letters in place, or swaps them.
    const hasSimilarStart =
      candidate[0] === word[0] || candidate[1] === word[1] || candidate[1] === word[0];
    if (!hasSimilarStart || extraLength < -minEditCount) continue;

    const prefixEditCount = countEdits(word, candidate.slice(0, word.length));
    const editCount =
      extraLength > 0
        ? Math.min(prefixEditCount, countEdits(word, candidate.slice(0, word.length + 1)))
        : prefixEditCount;
    if (editCount < minEditCount) {
      minEditCount = editCount;
      spellings = [];
    }
    if (editCount === minEditCount) spellings.push(candidate);
  }
  return spellings;
}
