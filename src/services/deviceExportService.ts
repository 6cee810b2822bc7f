import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

import type { SheetFormat } from '~/types/settings';

import { captureSheetImage } from './captureSheetImage';
import type { SheetFile, ExportService } from './exportService';
import { moveFile, removeIfExists } from './files';

const EXPORT_DIRECTORY_NAME = 'exports';

const FILE_TYPES: Record<SheetFormat, { extension: string; mimeType: string; UTI: string }> = {
  image: { extension: 'png', mimeType: 'image/png', UTI: 'public.png' },
  pdf: { extension: 'pdf', mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

// A4 in points; the default is US Letter. Without textZoom, Android applies the system font scale.
const PRINT_OPTIONS = { width: 595, height: 842, textZoom: 100 };

/** Gives a library's randomly named output file the name that the recipient sees. */
async function storeExportFile(
  temporaryUri: string,
  baseName: string,
  format: SheetFormat,
): Promise<SheetFile> {
  const name = `${baseName}.${FILE_TYPES[format].extension}`;
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
  await moveFile(new File(temporaryUri), file);
  if (!file.size) throw new Error(`export file "${name}" is empty`);
  return { uri: file.uri, format, name };
}

export const deviceExportService: ExportService = {
  canShare: () => isAvailableAsync(),

  async createImage(target, baseName) {
    return storeExportFile(await captureSheetImage(target), baseName, 'image');
  },

  async createPdf(html, baseName) {
    const { uri } = await printToFileAsync({ html, ...PRINT_OPTIONS });
    return storeExportFile(uri, baseName, 'pdf');
  },

  shareFile({ uri, format, name }) {
    const { mimeType, UTI } = FILE_TYPES[format];
    return shareAsync(uri, { mimeType, UTI, dialogTitle: name });
  },

  async removeExportFiles() {
    removeIfExists(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME));
  },
};
