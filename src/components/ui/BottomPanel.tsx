import { useEffect, useRef, type ReactNode } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLargeText } from '~/hooks/useIsLargeText';
import { useServices } from '~/hooks/useServices';
import { t } from '~/i18n';

import { AppText } from './AppText';
import { ModalLayer } from './ModalLayer';
import { RoundButton } from './RoundButton';

const DEFAULT_MAX_HEIGHT_FRACTION = 0.46;
// A screen reader ignores a focus request for a view that the platform has not yet laid out.
const FOCUS_DELAY_MS = 300;

interface BottomPanelProps {
  title: string;
  /** Shown before the title. */
  badge?: ReactNode;
  /** Shown before the close button. */
  actions?: ReactNode;
  /** Prevents a layout shift of the header when the content changes. */
  minHeight?: number;
  /** A fraction of the window height. Taller content scrolls. */
  maxHeightFraction?: number;
  onClose(): void;
  children: ReactNode;
}

/** The surface of a bottom sheet. Each new `title` takes screen reader focus. */
export function BottomPanel({
  title,
  badge,
  actions,
  minHeight = 0,
  maxHeightFraction = DEFAULT_MAX_HEIGHT_FRACTION,
  onClose,
  children,
}: BottomPanelProps): ReactNode {
  const { inputService } = useServices();
  const { bottom } = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * maxHeightFraction;
  const isLargeText = useIsLargeText();
  const titleRef = useRef<View>(null);

  useEffect(() => {
    const timer = setTimeout(() => {
      if (titleRef.current) inputService.moveScreenReaderFocus(titleRef.current);
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [inputService, title]);

  return (
    <View
      role="dialog"
      collapsable={false}
      onAccessibilityEscape={onClose}
      className="-mx-px rounded-t-3xl border border-b-0 border-border bg-surface"
      style={{ maxHeight, minHeight: Math.min(minHeight + bottom, maxHeight) }}
    >
      <View className="flex-row flex-wrap items-center pl-4 pr-2 pt-2">
        <View
          ref={titleRef}
          accessible
          role="heading"
          className={`flex-row items-center gap-2.5 ${isLargeText ? 'max-w-full' : 'flex-1'}`}
        >
          {badge}
          <AppText variant="title" className="shrink">
            {title}
          </AppText>
        </View>
        <View className="ml-auto flex-row">
          {actions}
          <RoundButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
      </View>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={{ paddingBottom: bottom }}>
        <View className="gap-3 px-4 pb-5 pt-1">{children}</View>
      </ScrollView>
    </View>
  );
}

/** A modal `BottomPanel`. A press on the backdrop calls `onClose`. */
export function ModalPanel(props: BottomPanelProps): ReactNode {
  return (
    <ModalLayer onClose={props.onClose}>
      <Pressable aria-hidden accessible={false} className="flex-1" onPress={props.onClose} />
      <BottomPanel {...props} />
    </ModalLayer>
  );
}
