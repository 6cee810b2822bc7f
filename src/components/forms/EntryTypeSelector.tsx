import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import type { IconName } from '~/components/ui/Icon';
import { IconDisc } from '~/components/ui/IconDisc';
import { TouchTarget } from '~/components/ui/TouchTarget';
import { useIsLargeText } from '~/hooks/useIsLargeText';
import { t } from '~/i18n';
import { ENTRY_TYPES, type EntryType } from '~/types/records';

const TYPE_ICONS: Record<EntryType, IconName> = {
  feeding: 'restaurant-outline',
  watering: 'water-outline',
  count: 'stats-chart-outline',
  photo: 'camera-outline',
  move: 'swap-horizontal',
  note: 'document-text-outline',
};

interface EntryTypeSelectorProps {
  value: EntryType;
  onChange(type: EntryType): void;
}

export function EntryTypeSelector({ value, onChange }: EntryTypeSelectorProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={t('forms.entryType')}
      className="-mx-2 flex-row flex-wrap gap-y-2"
    >
      {ENTRY_TYPES.map((type) => (
        <TouchTarget
          key={type}
          role="radio"
          label={t(`journal.type.${type}`)}
          isSelected={type === value}
          onPress={() => onChange(type)}
          className="grow items-center gap-1"
          style={isLargeText ? { minWidth: '30%' } : undefined}
        >
          <IconDisc icon={TYPE_ICONS[type]} tone={type === value ? 'primary' : 'neutral'} />
          <AppText variant="badge" color={type === value ? 'accent' : 'textSecondary'}>
            {t(`journal.type.${type}`)}
          </AppText>
        </TouchTarget>
      ))}
    </View>
  );
}
