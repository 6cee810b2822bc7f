import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '~/hooks/useIsLargeText';
import type { Tone } from '~/theme/tones';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { SecondaryText } from './SecondaryText';
import { TouchTarget } from './TouchTarget';

export const ROW_CLASSES = 'flex-row items-center gap-3 px-3.5 py-3';

interface GroupRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail?: string;
  accessory?: ReactNode;
  /** Makes the row a button. */
  action?: { label: string; isBusy?: boolean; isDisabled?: boolean; onPress(): void };
}

export function GroupRow({
  icon,
  tone = 'accent',
  title,
  detail,
  accessory,
  action,
}: GroupRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {!isLargeText && <IconDisc icon={icon} tone={tone} />}
      <View className="flex-1 gap-0.5">
        <AppText variant="label">{title}</AppText>
        {detail !== undefined && <SecondaryText>{detail}</SecondaryText>}
      </View>
      {accessory}
    </>
  );
  return action ? (
    <TouchTarget {...action} className={ROW_CLASSES}>
      {content}
    </TouchTarget>
  ) : (
    <View accessible className={ROW_CLASSES}>
      {content}
    </View>
  );
}
