import { countWords, listLinkUrls, parseGuideLink } from '~/lib/guides/markdown';
import { glossaryTermSchema, guideArticleSchema } from '~/types/guides';

import { findDuplicates, parseRecords } from './problems';

const MIN_WORD_COUNT = 700;
const MAX_WORD_COUNT = 1500;

/** The ids that a link can point to, by scheme. */
type LinkTargets = Partial<Record<string, readonly string[]>>;

export function checkLinks(
  source: string,
  urls: readonly string[],
  targets: LinkTargets,
): string[] {
  return urls
    .filter((url) => {
      const { scheme, id } = parseGuideLink(url);
      return !targets[scheme]?.includes(id);
    })
    .map((url) => `${source}: link "${url}" has no target`);
}

export function checkArticles(values: readonly unknown[], targets: LinkTargets): string[] {
  const { records, problems } = parseRecords('guide', guideArticleSchema, values);
  for (const { id, body } of records) {
    problems.push(...checkLinks(`guide "${id}"`, listLinkUrls(body), targets));
    const wordCount = countWords(body);
    if (wordCount < MIN_WORD_COUNT || wordCount > MAX_WORD_COUNT) {
      problems.push(
        `guide "${id}": body has ${wordCount} words; expected ${MIN_WORD_COUNT} to ${MAX_WORD_COUNT}`,
      );
    }
  }
  return problems;
}

export function checkGlossary(values: readonly unknown[]): string[] {
  const { records, problems } = parseRecords('term', glossaryTermSchema, values);
  const unsortedRecords = records.filter(
    ({ term }, index) => index > 0 && records[index - 1].term.localeCompare(term, 'en') > 0,
  );
  return [
    ...problems,
    ...findDuplicates(records.map(({ id }) => id)).map((id) => `term "${id}": id is not unique`),
    ...unsortedRecords.map(({ id }) => `term "${id}": not in alphabetical order`),
  ];
}
