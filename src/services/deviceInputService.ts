import { AccessibilityInfo, BackHandler } from 'react-native';

import type { InputService } from './services';

export const deviceInputService: InputService = {
  moveScreenReaderFocus(view) {
    AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
  },

  interceptBackButton(onPress) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  },
};
