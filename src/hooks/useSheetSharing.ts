import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { t } from '~/i18n';
import { renderSheetHtml } from '~/lib/sheet/html/renderSheetHtml';
import type { SheetModel } from '~/lib/sheet/sheetModel';
import type { CaptureTarget, SheetFile } from '~/services/exportService';
import { announceMessage, showToast } from '~/services/feedback';
import { shareSheetFile } from '~/services/shareSheetFile';
import type { SheetFormat } from '~/types/settings';

import { useServices } from './useServices';

interface CaptureRequest {
  onReady(target: CaptureTarget): void;
}

interface SheetSharing {
  isCreatingFile: boolean;
  /** While this is set, the screen mounts an offscreen sheet and passes it to `onReady`. */
  captureRequest: CaptureRequest | null;
  shareCareSheet(): Promise<void>;
}

export function useSheetSharing(model: SheetModel, format: SheetFormat): SheetSharing {
  const { exportService, analytics } = useServices();
  const navigation = useNavigation();
  const [isCreatingFile, setIsCreatingFile] = useState(false);
  const [captureRequest, setCaptureRequest] = useState<CaptureRequest | null>(null);
  // Stays set while the system sheet is open: Android rejects a second share.
  const isSharingRef = useRef(false);

  async function createFile(): Promise<SheetFile> {
    if (format === 'pdf') return exportService.createPdf(renderSheetHtml(model), model.fileName);
    const target = await new Promise<CaptureTarget>((onReady) => setCaptureRequest({ onReady }));
    return exportService.createImage(target, model.fileName);
  }

  function endProgress(): void {
    setIsCreatingFile(false);
    setCaptureRequest(null);
  }

  async function shareCareSheet(): Promise<void> {
    if (isSharingRef.current) return;
    isSharingRef.current = true;
    setIsCreatingFile(true);
    announceMessage(t(`share.progress.${format}`));

    const outcome = await shareSheetFile(exportService, {
      createFile,
      onFileCreated: () => {
        endProgress();
        return navigation.isFocused();
      },
    });

    isSharingRef.current = false;
    endProgress();
    if (outcome === 'opened') analytics.track(`sheet_exported_${format}`);
    else if (outcome !== 'abandoned' && navigation.isFocused()) {
      showToast('error', t(`share.${outcome}`));
    }
  }

  return { isCreatingFile, captureRequest, shareCareSheet };
}
