import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

interface ScrollTitle {
  title: string | undefined;
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

/** Gives the header its `title` once the content's own heading, `offset` down, has scrolled away. */
export function useScrollTitle(title: string | undefined, offset: number): ScrollTitle {
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    title: isScrolled ? title : undefined,
    onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > offset),
  };
}
