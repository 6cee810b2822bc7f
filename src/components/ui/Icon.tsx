import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { usePalette } from '~/hooks/useTheme';
import type { ColorToken } from '~/theme/colors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorToken;
  size?: number;
}

/** Hidden from screen readers: the enclosing control or adjacent text has the label. */
export function Icon({ name, color = 'text', size = 20 }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} color={usePalette()[color]} size={size} />;
}
