import type { View } from 'react-native';

import type { SheetFormat } from '~/types/settings';

/** A laid-out sheet view, and its size in points. */
export interface CaptureTarget {
  view: View;
  width: number;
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
  /** Rejects on a device that has no system share sheet. */
  assertCanShare(): Promise<void>;
  createImage(target: CaptureTarget, baseName: string): Promise<SheetFile>;
  createPdf(html: string, baseName: string): Promise<SheetFile>;
  /** Resolves in the same way whether the user shares or cancels. */
  shareFile(file: SheetFile): Promise<void>;
  removeExportFiles(): Promise<void>;
}
