import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { BaseInput, type BaseInputProps } from '~/components/ui/BaseInput';
import { t } from '~/i18n';
import type { forms } from '~/i18n/en/forms';

import { FieldFrame, INPUT_CLASSES } from './FieldFrame';

interface TextFieldProps extends Pick<
  BaseInputProps,
  'placeholder' | 'keyboardType' | 'multiline' | 'autoFocus'
> {
  /** A field of the enclosing FormProvider. It also selects the label. */
  name: keyof typeof forms.field;
  isOptional?: boolean;
}

function getBorderClass(hasError: boolean, isFocused: boolean): string {
  if (hasError) return 'border-danger';
  return isFocused ? 'border-accent' : 'border-border';
}

export function TextField({ name, isOptional, ...inputProps }: TextFieldProps): ReactNode {
  const { field, fieldState } = useController({ name });
  const { ref, value, onChange } = field;
  const [isFocused, setIsFocused] = useState(false);
  const label = t(`forms.field.${name}`);
  const borderClass = getBorderClass(fieldState.invalid, isFocused);

  return (
    <FieldFrame label={label} isOptional={isOptional} error={fieldState.error?.message}>
      <BaseInput
        {...inputProps}
        ref={ref}
        label={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        className={`${INPUT_CLASSES} ${borderClass} ${inputProps.multiline ? 'min-h-40' : 'min-h-12'}`}
      />
    </FieldFrame>
  );
}
