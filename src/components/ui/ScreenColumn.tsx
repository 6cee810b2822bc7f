import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_SCREEN_WIDTH } from '~/theme/layout';

/** Limits the content to MAX_SCREEN_WIDTH on Android tablets and foldables. */
export function ScreenColumn({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="w-full flex-1 self-center" style={{ maxWidth: MAX_SCREEN_WIDTH }}>
      {children}
    </View>
  );
}
