import type { DialogService, Services } from '~/services/services';

import { createDevServices } from '../devServices';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserExportService } from './browserExportService';
import { BrowserPhotoService } from './BrowserPhotoService';

const browserDialogService: DialogService = {
  requestConfirmation: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
  moveScreenReaderFocus: (view) => view.focus(),
  interceptBackButton: () => () => {},
};

/** Adds stand-ins for the phone features that a browser lacks. */
export function createBrowserServices(): Services {
  return {
    ...createDevServices(),
    photoService: new BrowserPhotoService(),
    exportService: browserExportService,
    dialogService: browserDialogService,
    DatePicker: BrowserDatePicker,
  };
}
