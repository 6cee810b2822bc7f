import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '~/types/geometry';

interface LayoutSize extends Size {
  onLayout(event: LayoutChangeEvent): void;
}

/** The size of the view that receives `onLayout`. It is 0 by 0 until the first layout. */
export function useLayoutSize(): LayoutSize {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  return { width, height, onLayout: (event) => setSize(event.nativeEvent.layout) };
}
