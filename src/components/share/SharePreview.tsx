import type { ReactNode } from 'react';

import { t } from '~/i18n';
import type { SheetModel } from '~/lib/sheet/sheetModel';
import type { ImageLayout } from '~/types/settings';

import { ExportedSheet, IMAGE_WIDTHS } from './ExportedSheet';
import { PDF_MINIATURES_WIDTH, PdfMiniatures } from './PdfMiniatures';
import { ZoomablePreview } from './ZoomablePreview';

interface SharePreviewProps {
  model: SheetModel;
  output: ImageLayout | 'pdf';
}

export function SharePreview({ model, output }: SharePreviewProps): ReactNode {
  return (
    <ZoomablePreview
      key={output}
      label={t(output === 'pdf' ? 'share.preview.pdf' : 'share.preview.image')}
      caption={t(`share.description.${output}`)}
      contentWidth={output === 'pdf' ? PDF_MINIATURES_WIDTH : IMAGE_WIDTHS[output]}
    >
      {output === 'pdf' ? (
        <PdfMiniatures model={model} />
      ) : (
        <ExportedSheet model={model} layout={output} />
      )}
    </ZoomablePreview>
  );
}
