import { t } from '~/i18n';
import type { EntryOfType, JournalEntry } from '~/types/records';

export const BROOD_FIELDS = ['eggs', 'larvae', 'pupae'] as const;

export interface EntryDescription {
  title: string;
  detail: string | null;
}

function describeBrood(entry: EntryOfType<'count'>): string | null {
  const counts = BROOD_FIELDS.flatMap((field) => {
    const count = entry[field];
    return count === null ? [] : [t(`journal.${field}`, { count })];
  });
  return counts.length > 0 ? counts.join(' · ') : null;
}

function describeMove({ fromNest, toNest }: EntryOfType<'move'>): string {
  return t(fromNest === null ? 'journal.moveTo' : 'journal.moveFromTo', { fromNest, toNest });
}

export function describeEntry(entry: JournalEntry): EntryDescription {
  const typeName = t(`journal.type.${entry.type}`);
  switch (entry.type) {
    case 'feeding':
      return { title: entry.food, detail: entry.amount };
    case 'watering':
      return { title: t('journal.watered'), detail: null };
    case 'count':
      return {
        title: entry.workers === null ? typeName : t('journal.workers', { count: entry.workers }),
        detail: describeBrood(entry),
      };
    case 'photo':
      return { title: typeName, detail: entry.caption };
    case 'move':
      return { title: t('journal.moved'), detail: describeMove(entry) };
    case 'note':
      return { title: typeName, detail: entry.text };
  }
}
