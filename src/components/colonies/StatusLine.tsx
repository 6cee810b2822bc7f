import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '~/components/ui/Icon';
import { SecondaryText } from '~/components/ui/SecondaryText';
import type { ColorToken } from '~/theme/colors';

const LINE_STYLES = {
  feeding: { icon: 'restaurant-outline', iconColor: 'warning', textColor: 'textSecondary' },
  watering: { icon: 'water-outline', iconColor: 'blue', textColor: 'textSecondary' },
  diapause: { icon: 'snow', iconColor: 'diapause', textColor: 'diapause' },
} satisfies Record<string, { icon: IconName; iconColor: ColorToken; textColor: ColorToken }>;

interface StatusLineProps {
  topic: keyof typeof LINE_STYLES;
  text: string;
}

export function StatusLine({ topic, text }: StatusLineProps): ReactNode {
  const { icon, iconColor, textColor } = LINE_STYLES[topic];
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon name={icon} color={iconColor} size={13} />
      <SecondaryText color={textColor} className="shrink">
        {text}
      </SecondaryText>
    </View>
  );
}
