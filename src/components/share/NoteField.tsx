import type { ReactNode, Ref } from 'react';
import { View, type TextInput } from 'react-native';

import { FieldFrame, INPUT_CLASSES } from '~/components/forms/FieldFrame';
import { BaseInput } from '~/components/ui/BaseInput';
import { RoundButton } from '~/components/ui/RoundButton';
import { t } from '~/i18n';

interface NoteFieldProps {
  value: string;
  error?: string;
  inputRef: Ref<TextInput>;
  onChange(value: string): void;
}

export function NoteField({ value, error, inputRef, onChange }: NoteFieldProps): ReactNode {
  const borderClass = error === undefined ? 'border-border focus:border-accent' : 'border-danger';
  return (
    <FieldFrame label={t('share.note.label')} isOptional error={error}>
      <View className="flex-row items-start gap-1">
        <BaseInput
          ref={inputRef}
          label={t('share.note.label')}
          placeholder={t('share.note.placeholder')}
          value={value}
          onChangeText={onChange}
          multiline
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          className={`max-h-24 min-h-12 min-w-0 flex-1 ${INPUT_CLASSES} ${borderClass}`}
        />
        {value !== '' && (
          <RoundButton icon="close" label={t('share.note.clear')} onPress={() => onChange('')} />
        )}
      </View>
    </FieldFrame>
  );
}
