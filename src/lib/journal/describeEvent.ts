import { t } from '~/i18n';
import type { EntryOfType } from '~/types/records';

import type { TimelineEvent } from './timeline';

const BROOD_FIELDS = ['eggs', 'larvae', 'pupae'] as const;

interface EventDescription {
  /** Null where `detail` is the user's own text, which is then the row's body. */
  title: string | null;
  detail: string | null;
}

function describeCount(entry: EntryOfType<'count'>): EventDescription {
  const broodTexts = BROOD_FIELDS.flatMap((field) => {
    const count = entry[field];
    return count === null ? [] : [t(`journal.${field}`, { count })];
  });
  const broodText = broodTexts.length > 0 ? broodTexts.join(' · ') : null;
  return entry.workers === null
    ? { title: broodText ?? t('journal.type.count'), detail: null }
    : { title: t('journal.workers', { count: entry.workers }), detail: broodText };
}

function describeMove({ fromNest, toNest }: EntryOfType<'move'>): string {
  return t(fromNest === null ? 'journal.moveTo' : 'journal.moveFromTo', { fromNest, toNest });
}

export function describeEvent(event: TimelineEvent): EventDescription {
  switch (event.type) {
    case 'feeding':
      return { title: event.food, detail: event.amount };
    case 'watering':
      return { title: t('journal.watered'), detail: null };
    case 'count':
      return describeCount(event);
    case 'photo':
      return {
        title: event.caption === null ? t('journal.type.photo') : null,
        detail: event.caption,
      };
    case 'move':
      return { title: t('journal.moved'), detail: describeMove(event) };
    case 'note':
      return { title: null, detail: event.text };
    case 'founding':
      return { title: t('journal.type.founding'), detail: null };
  }
}
