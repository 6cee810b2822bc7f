import { use, useEffect, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { Icon } from '~/components/ui/Icon';
import { SecondaryText } from '~/components/ui/SecondaryText';
import { t } from '~/i18n';
import { announceMessage } from '~/services/feedback';

import { ScrollToViewContext } from './FormLayout';

export const INPUT_CLASSES = 'rounded-xl border bg-surface px-3.5 py-3';

interface FieldFrameProps {
  /** The controller's ref. react-hook-form calls `focus` on the first invalid field of a submit. */
  ref?: Ref<{ focus(): void }>;
  label: string;
  isOptional?: boolean;
  error?: string;
  /** Called after `focus` has scrolled the frame into view. */
  onFocusRequest?(): void;
  children: ReactNode;
}

/** A form field's visible label, and its error message. */
export function FieldFrame({
  ref,
  label,
  isOptional,
  error,
  onFocusRequest,
  children,
}: FieldFrameProps): ReactNode {
  const scrollToView = use(ScrollToViewContext);
  const frameRef = useRef<View>(null);

  useImperativeHandle(ref, () => ({
    focus() {
      scrollToView(frameRef.current);
      onFocusRequest?.();
    },
  }));
  useEffect(() => {
    if (error !== undefined) announceMessage(error);
  }, [error]);

  return (
    <View ref={frameRef} className="gap-1.5">
      <View className="flex-row flex-wrap gap-x-1.5 px-1">
        <AppText variant="secondaryLabel">{label}</AppText>
        {isOptional && <SecondaryText>{t('forms.optional')}</SecondaryText>}
      </View>
      {children}
      {error !== undefined && (
        <View className="flex-row gap-1 px-1">
          <Icon name="alert-circle" color="danger" size={16} />
          <SecondaryText color="danger" className="flex-1">
            {error}
          </SecondaryText>
        </View>
      )}
    </View>
  );
}
