import { useKeyboardState } from 'react-native-keyboard-controller';

/** The keyboard covers the window on both platforms; the window does not shrink. */
export function useKeyboardHeight(): number {
  return useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
}
