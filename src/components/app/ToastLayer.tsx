import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { FADE_IN } from '~/components/ui/animations';
import { AppText } from '~/components/ui/AppText';
import { Icon, type IconName } from '~/components/ui/Icon';
import { useKeyboardHeight } from '~/hooks/useKeyboardHeight';
import type { ToastType } from '~/services/feedback';

/** Clears a bottom bar or the tab bar. */
const BOTTOM_OFFSET = 80;

function renderToast(icon: IconName, { isVisible, text1 }: ToastConfigParams<unknown>): ReactNode {
  if (!isVisible) return null;
  return (
    <Animated.View entering={FADE_IN} style={{ maxWidth: '100%' }}>
      <View className="mx-4 flex-row items-center gap-2.5 rounded-2xl bg-text px-4 py-3">
        <Icon name={icon} color="surface" />
        <AppText variant="label" color="surface" className="shrink">
          {text1}
        </AppText>
      </View>
    </Animated.View>
  );
}

const TOAST_CONFIG: Record<ToastType, ToastConfig[string]> = {
  success: (params) => renderToast('checkmark-circle', params),
  info: (params) => renderToast('information-circle', params),
  error: (params) => renderToast('alert-circle', params),
};

export function ToastLayer(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={Math.max(bottom, keyboardHeight) + BOTTOM_OFFSET}
      animationConfig={isMotionReduced ? { type: 'timing', duration: 0 } : undefined}
    />
  );
}
