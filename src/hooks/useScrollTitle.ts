import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

interface ScrollTitle {
  title: string | undefined;
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

/** Returns `title` only while the scroll offset exceeds `scrollThreshold`. */
export function useScrollTitle(title: string | undefined, scrollThreshold: number): ScrollTitle {
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    title: isScrolled ? title : undefined,
    onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > scrollThreshold),
  };
}
