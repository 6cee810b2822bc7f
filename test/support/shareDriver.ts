import { fireEvent, screen, within } from '@testing-library/react-native';

import { flushUpdates, launchApp, openSpeciesSheet, pressControl } from './appDriver';

export const INCLUDE_HIDDEN = { includeHiddenElements: true };

/** Launches or restarts the app, opens the share screen and selects `choiceName`. */
export async function openShareScreen(choiceName) {
  const services = await launchApp();
  await openSpeciesSheet('Lasius niger');
  await pressControl('Share');
  if (choiceName) await pressControl(choiceName, 'radio');
  return services;
}

export function getOffscreenSheet() {
  return screen.getByTestId('offscreen-sheet', INCLUDE_HIDDEN);
}

export function queryPreview() {
  return within(screen.getByLabelText(/^Preview of/));
}

/** Jest computes no layout, so this sends the layout event that starts the capture. */
export async function shareImage() {
  await pressControl('Share image');
  fireEvent(getOffscreenSheet(), 'layout', { nativeEvent: { layout: { height: 1200 } } });
  await flushUpdates();
}
