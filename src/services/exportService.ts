import type { View } from 'react-native';

import type { SheetFormat } from '~/types/settings';

/** A laid-out sheet view of IMAGE_WIDTH, and its height in points. */
export interface CaptureTarget {
  view: View;
  height: number;
}

export interface SheetFile {
  uri: string;
  format: SheetFormat;
  /** With its extension. */
  name: string;
}

/** `baseName` has no extension. Creating a file rejects when the result is empty. */
export interface ExportService {
  canShare(): Promise<boolean>;
  createImage(target: CaptureTarget, baseName: string): Promise<SheetFile>;
  createPdf(html: string, baseName: string): Promise<SheetFile>;
  /** Resolves in the same way whether the user shares or cancels. */
  shareFile(file: SheetFile): Promise<void>;
  removeExportFiles(): Promise<void>;
}
