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
  /** `accent` is for a screen that has a primary button of its own. */
  actionTone?: 'primary' | 'accent';
  onAction(): void;
}

export function EmptyState({
  illustration,
  title,
  detail,
  actionLabel,
  actionTone,
  onAction,
}: EmptyStateProps): ReactNode {
  return (
    <View className="items-center gap-3 px-4 py-6">
      <Illustration source={ILLUSTRATIONS[illustration]} className="size-32 rounded-full" />
      <AppText role="heading" variant="title" className="text-center">
        {title}
      </AppText>
      {detail !== undefined && <SecondaryText className="text-center">{detail}</SecondaryText>}
      <Button label={actionLabel} tone={actionTone} onPress={onAction} className="px-6" />
    </View>
  );
}
