import { applyTimeout } from '~/lib/async/applyTimeout';

import type { SheetFile, ExportService } from './exportService';

export const EXPORT_TIMEOUT_MS = 20_000;

/** `opened` covers a cancelled system sheet too, since neither platform reports a cancellation. */
export type ShareOutcome = 'opened' | 'abandoned' | 'unavailable' | 'failed' | 'notOpened';

interface ShareRequest {
  createFile(): Promise<SheetFile>;
  /** Called once the file exists. Returning false abandons the share. */
  onFileCreated(): boolean;
}

/** Creates the file and opens the system share sheet. It never rejects. */
export async function shareSheetFile(
  exportService: ExportService,
  request: ShareRequest,
): Promise<ShareOutcome> {
  if (!(await exportService.canShare().catch(() => false))) return 'unavailable';

  const file = await applyTimeout(request.createFile(), EXPORT_TIMEOUT_MS).catch(() => null);
  if (file === null) return 'failed';
  if (!request.onFileCreated()) return 'abandoned';

  return exportService.shareFile(file).then(
    () => 'opened',
    () => 'notOpened',
  );
}
