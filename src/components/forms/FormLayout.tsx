import { createContext, useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar } from '~/components/ui/BottomBar';
import { Button } from '~/components/ui/Button';
import { useLayoutSize } from '~/hooks/useLayoutSize';
import { t } from '~/i18n';
import { hideToast } from '~/services/feedback';

/** Keeps a field's error message visible under the focused field. */
const ERROR_MESSAGE_CLEARANCE = 48;

/** Scrolls the enclosing form so that a view inside it is at the top. */
export const ScrollToViewContext = createContext<(view: View | null) => void>(() => {});

interface FormLayoutProps {
  saveLabel?: string;
  isSaveDisabled?: boolean;
  isSaving: boolean;
  onSave(): void;
  children: ReactNode;
}

/** Positions the focused field and the save button above the keyboard. */
export function FormLayout({
  saveLabel,
  isSaveDisabled,
  isSaving,
  onSave,
  children,
}: FormLayoutProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const saveBar = useLayoutSize();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  // The confirmation of a previous save, and its Undo, would appear to belong to this form.
  useEffect(() => hideToast('success'), []);

  function scrollToView(view: View | null): void {
    if (!contentRef.current) return;
    view?.measureLayout(contentRef.current, (_x, y) =>
      scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced }),
    );
  }

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={saveBar.height - bottom + ERROR_MESSAGE_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} className="gap-4 px-4 pb-6 pt-1">
          <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }} onLayout={saveBar.onLayout}>
        <BottomBar>
          <Button
            label={saveLabel ?? t('common.save')}
            icon="checkmark"
            isDisabled={isSaveDisabled}
            isBusy={isSaving}
            className="flex-1"
            onPress={onSave}
          />
        </BottomBar>
      </KeyboardStickyView>
    </>
  );
}
