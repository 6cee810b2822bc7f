import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { CARD_CLASSES } from '~/components/ui/Card';
import { Icon } from '~/components/ui/Icon';
import { Illustration } from '~/components/ui/Illustration';
import { SecondaryText } from '~/components/ui/SecondaryText';
import { TouchTarget } from '~/components/ui/TouchTarget';
import { GUIDE_COVERS } from '~/generated/images';
import { useIsLargeText } from '~/hooks/useIsLargeText';

interface GuideCardProps {
  coverName: string;
  title: string;
  summary: string;
  /** For example, "5 min read". */
  lengthLabel: string;
  onPress(): void;
}

export function GuideCard({
  coverName,
  title,
  summary,
  lengthLabel,
  onPress,
}: GuideCardProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <TouchTarget
      label={`${title}, ${summary}, ${lengthLabel}`}
      onPress={onPress}
      className={`flex-row items-center gap-3 p-3 ${CARD_CLASSES}`}
    >
      {!isLargeText && (
        <Illustration source={GUIDE_COVERS[coverName]} className="size-[72px] rounded-xl p-1" />
      )}
      <View className="flex-1 gap-0.5">
        <AppText variant="title">{title}</AppText>
        <SecondaryText>{summary}</SecondaryText>
        <AppText variant="badge" color="accent">
          {lengthLabel}
        </AppText>
      </View>
      <Icon name="chevron-forward" color="textSecondary" size={16} />
    </TouchTarget>
  );
}
