import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ILLUSTRATIONS } from '~/generated/images';

import { AppText } from './AppText';
import { Button } from './Button';
import { Illustration } from './Illustration';
import { SecondaryText } from './SecondaryText';

interface EmptyStateProps {
  illustration: 'no-colonies' | 'empty-chamber' | 'no-results' | 'empty-journal' | 'error';
  title: string;
  detail?: string;
  actionLabel: string;
  /** `accent` and `plain` are for a screen that has a primary button of its own. */
  actionTone?: 'primary' | 'accent' | 'plain';
  isCompact?: boolean;
  onAction(): void;
}

export function EmptyState({
  illustration,
  title,
  detail,
  actionLabel,
  actionTone,
  isCompact = false,
  onAction,
}: EmptyStateProps): ReactNode {
  return (
    <View className={`items-center px-4 ${isCompact ? 'gap-2 py-2' : 'gap-3 py-6'}`}>
      <Illustration
        source={ILLUSTRATIONS[illustration]}
        className={`rounded-full ${isCompact ? 'size-16' : 'size-32'}`}
      />
      <AppText role="heading" variant="title" className="text-center">
        {title}
      </AppText>
      {detail !== undefined && <SecondaryText className="text-center">{detail}</SecondaryText>}
      <Button label={actionLabel} tone={actionTone} onPress={onAction} className="px-6" />
    </View>
  );
}
