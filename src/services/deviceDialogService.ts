import { Alert } from 'react-native';

import type { DialogService } from './services';

export const deviceDialogService: DialogService = {
  requestConfirmation: ({ title, message, confirmLabel, cancelLabel }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
        ],
        // Android's back button closes a cancelable alert.
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
};
