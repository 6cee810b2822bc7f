import type { DialogService, InputService, Services } from '~/services/services';

import { createDevServices } from '../devServices';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserExportService } from './browserExportService';
import { BrowserPhotoService } from './BrowserPhotoService';

const browserDialogService: DialogService = {
  requestConfirmation: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
};

const browserInputService: InputService = {
  moveScreenReaderFocus: (view) => view.focus(),
  interceptBackButton: () => () => {},
};

const PHONE_TOUCH_CSS = [
  // On a phone, pointerEvents 'box-only' covers the whole subtree. In CSS, a descendant overrides it.
  'body [data-testid="blocking-tap-guard"] * { pointer-events: none !important }',
  // In a browser, gesture-handler sets touch-action to none, which blocks a scroll from the chart.
  '[data-testid="growth-chart"] { touch-action: pan-y !important }',
].join('\n');

/** The dev services, with a browser implementation of each native one. */
export function createBrowserServices(): Services {
  document.head.insertAdjacentHTML('beforeend', `<style>${PHONE_TOUCH_CSS}</style>`);
  return {
    ...createDevServices(),
    photoService: new BrowserPhotoService(),
    exportService: browserExportService,
    dialogService: browserDialogService,
    inputService: browserInputService,
    DatePicker: BrowserDatePicker,
  };
}
