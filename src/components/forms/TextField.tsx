import { useRef, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { TextInput } from 'react-native';

import { BaseInput, type BaseInputProps } from '~/components/ui/BaseInput';
import { t } from '~/i18n';
import type { forms } from '~/i18n/en/forms';

import { FieldFrame, INPUT_CLASSES } from './FieldFrame';

interface LabeledTextFieldProps extends Pick<
  BaseInputProps,
  'placeholder' | 'keyboardType' | 'multiline' | 'autoFocus'
> {
  /** A field of the enclosing FormProvider. */
  name: string;
  label: string;
  /** Removes the value from the form on unmount, so that a hidden field cannot be invalid. */
  shouldUnregister?: boolean;
  isOptional?: boolean;
  /** Called after the form value is set to `text`. */
  onChangeText?(text: string): void;
}

function getBorderClass(hasError: boolean, isFocused: boolean): string {
  if (hasError) return 'border-danger';
  return isFocused ? 'border-accent' : 'border-border';
}

export function LabeledTextField({
  name,
  label,
  shouldUnregister,
  isOptional,
  onChangeText,
  ...inputProps
}: LabeledTextFieldProps): ReactNode {
  const { field, fieldState } = useController({ name, shouldUnregister, defaultValue: '' });
  const { ref, value, onChange } = field;
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const borderClass = getBorderClass(fieldState.invalid, isFocused);

  function changeText(text: string): void {
    onChange(text);
    onChangeText?.(text);
  }

  return (
    <FieldFrame
      ref={ref}
      label={label}
      isOptional={isOptional}
      error={fieldState.error?.message}
      onFocusRequest={() => inputRef.current?.focus()}
    >
      <BaseInput
        {...inputProps}
        ref={inputRef}
        label={label}
        value={value}
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        className={`${INPUT_CLASSES} ${borderClass} ${inputProps.multiline ? 'min-h-40' : 'min-h-12'}`}
      />
    </FieldFrame>
  );
}

interface TextFieldProps extends Omit<LabeledTextFieldProps, 'label'> {
  name: keyof typeof forms.field;
}

/** A field whose `name` also selects its label. */
export function TextField(props: TextFieldProps): ReactNode {
  return <LabeledTextField {...props} label={t(`forms.field.${props.name}`)} />;
}
