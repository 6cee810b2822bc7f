import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { ChipButton, ChipGroup } from '~/components/ui/ChipButton';
import { t } from '~/i18n';
import { ENTRY_TYPES, type EntryType } from '~/types/records';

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
      onPress={() => onChange(type)}
    />
  ));
  return (
    <View className="gap-0.5">
      <AppText role="heading" variant="title">
        {t('journal.title')}
      </AppText>
      <ChipGroup>{chips}</ChipGroup>
    </View>
  );
}
