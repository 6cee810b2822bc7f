import type { ReactNode } from 'react';
import { Modal } from 'react-native';

import { useActiveScheme } from '~/hooks/useTheme';

import { ScreenColumn } from './ScreenColumn';
import { TapGuard, useLayerTapGuard } from './TapGuard';
import { ThemeScope } from './ThemeScope';

interface ModalLayerProps {
  /** Called for Android's back button. */
  onClose(): void;
  children: ReactNode;
}

/** A dimmed, full-screen layer that confines touches and screen reader focus. */
export function ModalLayer({ onClose, children }: ModalLayerProps): ReactNode {
  const scheme = useActiveScheme();
  useLayerTapGuard();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <ThemeScope scheme={scheme} className="flex-1 bg-black/50">
        <TapGuard>
          <ScreenColumn>{children}</ScreenColumn>
        </TapGuard>
      </ThemeScope>
    </Modal>
  );
}
