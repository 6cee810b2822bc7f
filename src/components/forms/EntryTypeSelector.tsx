import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EVENT_STYLES } from '~/components/journal/eventStyles';
import { AppText } from '~/components/ui/AppText';
import { IconDisc } from '~/components/ui/IconDisc';
import { TouchTarget } from '~/components/ui/TouchTarget';
import { useIsLargeText } from '~/hooks/useIsLargeText';
import { t } from '~/i18n';
import { ENTRY_TYPES, type EntryType } from '~/types/records';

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
          <IconDisc
            icon={EVENT_STYLES[type].icon}
            tone={type === value ? 'primary' : EVENT_STYLES[type].tone}
          />
          <AppText variant="badge" color={type === value ? 'accent' : 'textSecondary'}>
            {t(`journal.type.${type}`)}
          </AppText>
        </TouchTarget>
      ))}
    </View>
  );
}
