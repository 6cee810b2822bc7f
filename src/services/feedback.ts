import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { StorageError } from '~/db/storageError';
import { t } from '~/i18n';

export type ToastType = 'success' | 'info' | 'error';

const TOAST_DURATIONS_MS: Record<ToastType, number> = { success: 2500, info: 3000, error: 6000 };

export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}

export function showToast(type: ToastType, message: string): void {
  Toast.show({ type, text1: message, visibilityTime: TOAST_DURATIONS_MS[type] });
  announceMessage(message);
}

export function reportSaveError(error: unknown): void {
  const code = error instanceof StorageError ? error.code : 'writeFailed';
  showToast('error', t(`errors.storage.${code}`));
}

export function playLightHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}
