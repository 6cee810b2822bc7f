import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { Icon } from '~/components/ui/Icon';
import { SecondaryText } from '~/components/ui/SecondaryText';
import { t } from '~/i18n';
import { announceMessage } from '~/services/feedback';

export const INPUT_CLASSES = 'rounded-xl border bg-surface px-3.5 py-3';

interface FieldFrameProps {
  label: string;
  isOptional?: boolean;
  error?: string;
  children: ReactNode;
}

/** A form field's visible label, and its error message. */
export function FieldFrame({ label, isOptional, error, children }: FieldFrameProps): ReactNode {
  useEffect(() => {
    if (error !== undefined) announceMessage(error);
  }, [error]);

  return (
    <View className="gap-1.5">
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
