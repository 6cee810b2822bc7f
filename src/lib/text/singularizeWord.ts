const PLURAL_SUFFIXES = [
  ['ies', 'y'],
  ['s', ''],
  ['ae', 'a'],
  ['ia', 'ium'],
  ['era', 'us'],
];
const MIN_STEM_LENGTH = 3;

/** Replaces an English or Latin plural suffix. The result need not be a word: "genus" gives "genu". */
export function singularizeWord(word: string): string {
  for (const [pluralSuffix, singularSuffix] of PLURAL_SUFFIXES) {
    if (word.endsWith(pluralSuffix) && word.length >= MIN_STEM_LENGTH + pluralSuffix.length) {
      return word.slice(0, -pluralSuffix.length) + singularSuffix;
    }
  }
  return word;
}
