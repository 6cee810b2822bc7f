import type { ReactNode } from 'react';
import { View } from 'react-native';

import { t } from '~/i18n';

import { BaseInput } from './BaseInput';
import { Icon } from './Icon';
import { RoundButton } from './RoundButton';

const MAX_QUERY_LENGTH = 100;

interface SearchInputProps {
  label: string;
  placeholder: string;
  value: string;
  onChange(value: string): void;
}

export function SearchInput({ label, placeholder, value, onChange }: SearchInputProps): ReactNode {
  return (
    <View className="mx-4 mb-1.5 flex-row items-center gap-2 rounded-3xl bg-surfaceSecondary pl-3.5">
      <Icon name="search" color="textSecondary" size={18} />
      <BaseInput
        role="searchbox"
        label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-11 min-w-0 flex-1 py-2"
      />
      {value !== '' && (
        <RoundButton
          icon="close-circle"
          tone="neutral"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
