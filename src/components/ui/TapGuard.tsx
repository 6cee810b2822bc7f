import {
  createContext,
  use,
  useCallback,
  useEffect,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

/** Longer than the interval between the two taps of a double tap. */
export const TAP_GUARD_DURATION_MS = 400;

const IsBlockingContext = createContext(false);

/** Makes every `TapGuard` ignore touches for TAP_GUARD_DURATION_MS. */
export const BlockTapsContext = createContext(() => {});

const styles = StyleSheet.create({
  idle: { flex: 1 },
  // 'none' would clear userInteractionEnabled on iOS, where a field may be taking the focus.
  blocking: { flex: 1, pointerEvents: 'box-only' },
});

/** Wraps the content of a native window: the app's own, or a modal's. */
export function TapGuard({ children }: { children: ReactNode }): ReactNode {
  const isBlocking = use(IsBlockingContext);
  // Fabric would reparent the children of a flattened view on each change of pointerEvents.
  return (
    <View
      testID={isBlocking ? 'blocking-tap-guard' : undefined}
      collapsable={false}
      style={isBlocking ? styles.blocking : styles.idle}
    >
      {children}
    </View>
  );
}

/** Blocks the second tap of a double tap when the first one changed the top screen or layer. */
export function TapGuardProvider({ children }: { children: ReactNode }): ReactNode {
  const [blockStartTime, setBlockStartTime] = useState<number | null>(null);
  const blockTaps = useCallback(() => setBlockStartTime(Date.now()), []);

  useEffect(() => {
    if (blockStartTime === null) return;
    const timer = setTimeout(() => setBlockStartTime(null), TAP_GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [blockStartTime]);

  return (
    <BlockTapsContext value={blockTaps}>
      <IsBlockingContext value={blockStartTime !== null}>
        <TapGuard>{children}</TapGuard>
      </IsBlockingContext>
    </BlockTapsContext>
  );
}

/** Blocks taps when the calling layer mounts, and when it unmounts. */
export function useLayerTapGuard(): void {
  const blockTaps = use(BlockTapsContext);
  useLayoutEffect(() => {
    blockTaps();
    return blockTaps;
  }, [blockTaps]);
}
