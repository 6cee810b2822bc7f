import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { FADE_IN } from '~/components/ui/animations';
import { AppText } from '~/components/ui/AppText';
import { Icon, type IconName } from '~/components/ui/Icon';
import { BlockTapsContext } from '~/components/ui/TapGuard';
import { TouchTarget } from '~/components/ui/TouchTarget';
import { useKeyboardHeight } from '~/hooks/useKeyboardHeight';
import { useBottomControlsHeight } from '~/hooks/useToastClearance';
import type { ToastAction, ToastType } from '~/services/feedback';
import { TAB_BAR_HEIGHT } from '~/theme/layout';

const TOAST_MARGIN = 10;
/** A toast does not scroll, and shares its row with its button. */
const MAX_FONT_SCALE = 1.5;

const styles = StyleSheet.create({
  // Clips the slide animation, which would otherwise overlap the controls below.
  viewport: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'box-none' },
});

function ToastButton({ label, onPress }: ToastAction): ReactNode {
  const blockTaps = use(BlockTapsContext);

  function runAction(): void {
    blockTaps();
    Toast.hide();
    onPress();
  }

  return (
    <TouchTarget
      label={label}
      // The toast's pan responder would otherwise capture a touch that moves more than 2 pt.
      cancelable={false}
      onPress={runAction}
      className="-mr-2 justify-center py-2"
    >
      <View className="rounded-3xl bg-surface px-3.5 py-2">
        <AppText variant="secondaryLabel" color="accent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {label}
        </AppText>
      </View>
    </TouchTarget>
  );
}

function renderToast(
  icon: IconName,
  { isVisible, text1, props: { action } }: ToastConfigParams<{ action?: ToastAction }>,
): ReactNode {
  if (!isVisible) return null;
  return (
    <Animated.View entering={FADE_IN} style={{ maxWidth: '100%' }}>
      <View className="mx-4 flex-row items-center gap-2.5 rounded-2xl bg-text px-4">
        <Icon name={icon} color="surface" />
        <AppText
          variant="label"
          color="surface"
          className="shrink py-3"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {text1}
        </AppText>
        {action && <ToastButton {...action} />}
      </View>
    </Animated.View>
  );
}

const TOAST_CONFIG: Record<ToastType, ToastConfig[string]> = {
  success: (params) => renderToast('checkmark-circle', params),
  info: (params) => renderToast('information-circle', params),
  error: (params) => renderToast('alert-circle', params),
};

/** Shows toasts above the keyboard, the tab bar and the focused screen's bottom controls. */
export function ToastLayer(): ReactNode {
  const insets = useSafeAreaInsets();
  const keyboardOffset = Math.max(0, useKeyboardHeight() - insets.bottom);
  const controlsHeight = useBottomControlsHeight() ?? insets.bottom + TAB_BAR_HEIGHT;
  const isMotionReduced = useReducedMotion();
  return (
    <View
      testID="toast-viewport"
      style={[styles.viewport, { bottom: keyboardOffset + controlsHeight }]}
    >
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={TOAST_MARGIN}
        avoidKeyboard={false}
        animationConfig={isMotionReduced ? { type: 'timing', duration: 0 } : undefined}
      />
    </View>
  );
}
