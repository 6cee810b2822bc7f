import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { StorageError } from '~/db/storage';
import { t } from '~/i18n';

export type ToastType = 'success' | 'info' | 'error';

export interface ToastAction {
  label: string;
  onPress(): void;
}

const TOAST_DURATIONS_MS: Record<ToastType, number> = { success: 2500, info: 3000, error: 6000 };
const ACTION_TOAST_DURATION_MS = 10_000;

let lastToastType: ToastType | undefined;

export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}

export function showToast(type: ToastType, message: string, action?: ToastAction): void {
  const visibilityTime = action ? ACTION_TOAST_DURATION_MS : TOAST_DURATIONS_MS[type];
  lastToastType = type;
  Toast.show({ type, text1: message, visibilityTime, props: { action } });
  announceMessage(message);
}

/** Hides the current toast if it is of `type`. */
export function hideToast(type: ToastType): void {
  if (lastToastType === type) Toast.hide();
}

export function describeSaveError(error: unknown): string {
  return t(`errors.storage.${error instanceof StorageError ? error.code : 'writeFailed'}`);
}

export function reportSaveError(error: unknown): void {
  showToast('error', describeSaveError(error));
}

export function reportDeleteError(error: unknown): void {
  const isUnreadable = error instanceof StorageError && error.code === 'unreadable';
  showToast('error', t(isUnreadable ? 'errors.deleteUnreadable' : 'errors.deleteFailed'));
}

export function playLightHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}
