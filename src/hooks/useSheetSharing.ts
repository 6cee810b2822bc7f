import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { OffscreenSheetProps } from '~/components/share/OffscreenSheet';
import { t } from '~/i18n';
import { applyTimeout } from '~/lib/async/applyTimeout';
import { renderSheetHtml } from '~/lib/sheet/html/renderSheetHtml';
import type { SheetModel } from '~/lib/sheet/sheetModel';
import type { CaptureTarget, SheetFile } from '~/services/exportService';
import { announceMessage } from '~/services/feedback';
import type { ImageLayout, SheetFormat } from '~/types/settings';

import { useExclusiveTask } from './useExclusiveTask';
import { useServices } from './useServices';

export const EXPORT_TIMEOUT_MS = 20_000;

type ShareOperation = 'checkSharing' | 'createSheetFile' | 'shareSheetFile';

interface SheetSharing {
  /** The format of the file that is being created. */
  pendingFormat: SheetFormat | null;
  /** The last attempt's failure, until the next attempt starts. */
  shareErrorMessage: string | null;
  /** While this is set, the screen mounts an OffscreenSheet with these props. */
  captureRequest: OffscreenSheetProps | null;
  shareCareSheet(): Promise<void>;
}

export function useSheetSharing(
  model: SheetModel,
  format: SheetFormat,
  layout: ImageLayout,
): SheetSharing {
  const { exportService, analytics, logger } = useServices();
  const navigation = useNavigation();
  const [pendingFormat, setPendingFormat] = useState<SheetFormat | null>(null);
  const [shareErrorMessage, setShareErrorMessage] = useState<string | null>(null);
  const [captureRequest, setCaptureRequest] = useState<OffscreenSheetProps | null>(null);
  // The task lasts until the system share sheet closes: Android rejects a concurrent share.
  const { runTask } = useExclusiveTask();

  async function createFile(): Promise<SheetFile> {
    if (format === 'pdf') return exportService.createPdf(renderSheetHtml(model), model.fileName);
    const target = await new Promise<CaptureTarget>((onReady) =>
      setCaptureRequest({ model, layout, onReady }),
    );
    return exportService.createImage(target, model.fileName);
  }

  function endProgress(): void {
    setPendingFormat(null);
    setCaptureRequest(null);
  }

  async function shareCareSheet(): Promise<void> {
    setShareErrorMessage(null);
    let operation: ShareOperation = 'checkSharing';
    try {
      await exportService.assertCanShare();

      operation = 'createSheetFile';
      setPendingFormat(format);
      announceMessage(t(`share.progress.${format}`));
      const file = await applyTimeout(createFile(), EXPORT_TIMEOUT_MS).finally(endProgress);

      operation = 'shareSheetFile';
      if (navigation.isFocused()) {
        await exportService.shareFile(file);
        analytics.track(`sheet_exported_${format}`);
      }
    } catch (cause) {
      logger.logError(operation, cause);
      setShareErrorMessage(t(`share.error.${operation}`));
      if (navigation.isFocused()) announceMessage(t(`share.error.${operation}`));
    }
  }

  return {
    pendingFormat,
    shareErrorMessage,
    captureRequest,
    shareCareSheet: () => runTask(shareCareSheet),
  };
}
