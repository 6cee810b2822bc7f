import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';

const bottomControlsHeightStore = createStore<number | null>(() => null);

/** The height of the focused screen's bottom controls, or null when it has none. */
export function useBottomControlsHeight(): number | null {
  return useStore(bottomControlsHeightStore);
}

/** Keeps toasts at least `height` above the window's bottom edge while the screen is focused. */
export function useToastClearance(height: number): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    bottomControlsHeightStore.setState(height);
    return () => bottomControlsHeightStore.setState(null);
  }, [height, isFocused]);
}
