import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChipButton } from '~/components/ui/ChipButton';
import { ChipScroller } from '~/components/ui/ChipScroller';
import { t } from '~/i18n';
import { ENTRY_TYPES, type EntryType } from '~/types/records';

/**
 * Pressability measures a sticky header at its layout position, which is above the touch by the
 * scroll distance. With the default offset, any touch movement then cancels the press.
 */
const PRESS_RETENTION_OFFSET = { bottom: Number.MAX_SAFE_INTEGER };

interface EntryTypeFilterProps {
  /** Null selects every type. */
  value: EntryType | null;
  onChange(type: EntryType | null): void;
}

export function EntryTypeFilter({ value, onChange }: EntryTypeFilterProps): ReactNode {
  const chips = [null, ...ENTRY_TYPES].map((type) => (
    <ChipButton
      key={type}
      role="radio"
      label={type === null ? t('journal.all') : t(`journal.type.${type}`)}
      isSelected={type === value}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      onPress={() => onChange(type)}
    />
  ));
  return (
    <View role="radiogroup" aria-label={t('journal.filter')} className="bg-background">
      <ChipScroller rows={[chips]} />
    </View>
  );
}
