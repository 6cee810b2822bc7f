import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

import type { SheetFormat } from '~/types/settings';

import { captureSheetImage } from './captureSheetImage';
import type { SheetFile, ExportService } from './exportService';
import { moveFile, removeIfExists } from './files';

const EXPORT_DIRECTORY_NAME = 'exports';
/** Where expo-print writes its output. */
const PRINT_DIRECTORY_NAME = 'Print';

const FILE_TYPES: Record<SheetFormat, { extension: string; mimeType: string; UTI: string }> = {
  image: { extension: 'png', mimeType: 'image/png', UTI: 'public.png' },
  pdf: { extension: 'pdf', mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

// A4 in points; the default is US Letter. Without textZoom, Android applies the system font scale.
const PRINT_OPTIONS = { width: 595, height: 842, textZoom: 100 };

/** The libraries name their output at random; this file has the name that the recipient sees. */
function getExportFile(baseName: string, format: SheetFormat): File {
  return new File(
    Paths.cache,
    EXPORT_DIRECTORY_NAME,
    `${baseName}.${FILE_TYPES[format].extension}`,
  );
}

function toSheetFile({ uri, name, size }: File, format: SheetFormat): SheetFile {
  if (!size) throw new Error(`export file "${name}" is empty`);
  return { uri, format, name };
}

export const deviceExportService: ExportService = {
  async assertCanShare() {
    if (!(await isAvailableAsync())) throw new Error('isAvailableAsync returned false');
  },

  async createImage(target, baseName) {
    const file = getExportFile(baseName, 'image');
    await moveFile(new File(await captureSheetImage(target)), file);
    return toSheetFile(file, 'image');
  },

  async createPdf(html, baseName) {
    // In Expo Go on Android, the printed file is outside the directories that the app may access.
    const { base64 } = await printToFileAsync({ html, ...PRINT_OPTIONS, base64: true });
    const file = getExportFile(baseName, 'pdf');
    file.create({ intermediates: true, overwrite: true });
    file.write(base64 ?? '', { encoding: 'base64' });
    return toSheetFile(file, 'pdf');
  },

  shareFile({ uri, format, name }) {
    const { mimeType, UTI } = FILE_TYPES[format];
    return shareAsync(uri, { mimeType, UTI, dialogTitle: name });
  },

  async removeExportFiles() {
    removeIfExists(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME));
    removeIfExists(new Directory(Paths.cache, PRINT_DIRECTORY_NAME));
  },
};
