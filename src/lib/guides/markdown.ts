const WORDS_PER_MINUTE = 200;
const LINK_TARGET_REGEX = /\]\(([^)]*)\)/g;

/** A guide's links and images point inside the app, as in `species:lasius-niger`. */
interface GuideLink {
  scheme: string;
  id: string;
}

export function parseGuideLink(url: string): GuideLink {
  const [scheme, ...idParts] = url.split(':');
  return { scheme, id: idParts.join(':') };
}

export function listLinkUrls(markdown: string): string[] {
  return [...markdown.matchAll(LINK_TARGET_REGEX)].map((match) => match[1]);
}

/** The text before the section with `heading`, and the text from that heading on. */
export function splitAtHeading(markdown: string, heading: string): [string, string] {
  const lines = markdown.split('\n');
  const lineIndex = lines.indexOf(`## ${heading}`);
  if (lineIndex < 0) throw new Error(`heading "${heading}" is not in markdown`);
  return [lines.slice(0, lineIndex).join('\n'), lines.slice(lineIndex).join('\n')];
}

export function countWords(markdown: string): number {
  const tokens = markdown.replace(LINK_TARGET_REGEX, '').split(/\s+/);
  return tokens.filter((token) => /[a-z]/i.test(token)).length;
}

export function estimateReadingMinutes(markdown: string): number {
  return Math.ceil(countWords(markdown) / WORDS_PER_MINUTE);
}
