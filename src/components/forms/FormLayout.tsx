import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar } from '~/components/ui/BottomBar';
import { Button } from '~/components/ui/Button';
import { useLayoutSize } from '~/hooks/useLayoutSize';
import { t } from '~/i18n';

/** Keeps a field's error message visible under the focused field. */
const ERROR_MESSAGE_CLEARANCE = 48;

interface FormLayoutProps {
  isSaving: boolean;
  onSave(): void;
  children: ReactNode;
}

/** Scrolls the focused field clear of the keyboard, and keeps Save on top of the keyboard. */
export function FormLayout({ isSaving, onSave, children }: FormLayoutProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const saveBar = useLayoutSize();
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={saveBar.height - bottom + ERROR_MESSAGE_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <View className="gap-4 px-4 pb-6 pt-1">{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }} onLayout={saveBar.onLayout}>
        <BottomBar>
          <Button
            label={t('common.save')}
            icon="checkmark"
            isBusy={isSaving}
            className="flex-1"
            onPress={onSave}
          />
        </BottomBar>
      </KeyboardStickyView>
    </>
  );
}
