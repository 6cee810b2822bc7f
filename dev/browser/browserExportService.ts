import { toPng } from 'html-to-image';
import { IMAGE_SCALE } from '~/lib/sheet/figureOptions';
import type { SheetFile, ExportService } from '~/services/exportService';

function downloadFile({ uri, name }: SheetFile): void {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

/** Opens the browser's print dialog, whose "Save as PDF" writes the file. */
function printDocument({ uri, name }: SheetFile): void {
  const frame = Object.assign(document.createElement('iframe'), { src: uri, title: name });
  frame.style.cssText = 'position: fixed; visibility: hidden';
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
}

export const browserExportService: ExportService = {
  async assertCanShare() {},

  async createImage({ view, width, height }, baseName) {
    const uri = await toPng(view as unknown as HTMLElement, {
      width,
      height: Math.floor(height),
      pixelRatio: IMAGE_SCALE,
      style: { position: 'static' },
    });
    return { uri, format: 'image', name: `${baseName}.png` };
  },

  async createPdf(html, baseName) {
    const uri = URL.createObjectURL(new Blob([html], { type: 'text/html' }));
    return { uri, format: 'pdf', name: `${baseName}.pdf` };
  },

  async shareFile(file) {
    if (file.format === 'image') downloadFile(file);
    else printDocument(file);
  },

  async removeExportFiles() {},
};
