import { t } from '~/i18n';
import { getGlossaryTerm } from '~/lib/guides/glossary';

import type { SheetTerm } from './sheetModel';

/** The glossary ids that a sheet explains, each with the pattern of its forms in running text. */
const TERM_PATTERNS = {
  'amazon-ant': 'amazon ants?',
  'beetle-jelly': 'beetle jelly',
  claustral: 'claustral(?:ly)?',
  diapause: 'diapause',
  fission: 'fission',
  fluon: 'fluon',
  gamergate: 'gamergates?',
  gaster: 'gasters?',
  'grout-nest': 'grout nests?',
  'honey-water': 'honey water',
  honeydew: 'honeydew',
  major: 'majors|major workers?',
  nanitic: 'nanitics?',
  'nuptial-flight': 'nuptial flights?',
  outworld: 'outworlds?',
  replete: 'repletes?',
  'semi-claustral': 'semi-claustral(?:ly)?',
  'social-parasite': 'social parasites?',
  'sugar-water': 'sugar water',
  'test-tube-setup': 'test tube setups?',
};

type TermId = keyof typeof TERM_PATTERNS;

export const SHEET_TERM_IDS = Object.keys(TERM_PATTERNS) as TermId[];

// Capture group n + 1 belongs to SHEET_TERM_IDS[n].
const TERM_REGEX = new RegExp(`\\b(?:(${Object.values(TERM_PATTERNS).join(')|(')}))\\b`, 'gi');

interface TextRun {
  text: string;
  glossaryId?: TermId;
}

/** Splits `text` into runs, in which each term is a run of its own. */
export function splitAtTerms(text: string): TextRun[] {
  const runs: TextRun[] = [];
  let offset = 0;
  for (const match of text.matchAll(TERM_REGEX)) {
    const glossaryId = SHEET_TERM_IDS[match.slice(1).findIndex((group) => group !== undefined)];
    runs.push({ text: text.slice(offset, match.index) }, { text: match[0], glossaryId });
    offset = match.index + match[0].length;
  }
  return [...runs, { text: text.slice(offset) }];
}

/** The terms that occur in `texts`, in alphabetical order. */
export function findSheetTerms(texts: readonly string[]): SheetTerm[] {
  const usedIds = new Set(splitAtTerms(texts.join('\n')).map((run) => run.glossaryId));
  return SHEET_TERM_IDS.filter((id) => usedIds.has(id)).map((id) => ({
    glossaryId: id,
    name: getGlossaryTerm(id).term,
    explanation: t(`sheet.term.${id}`),
  }));
}
