import type { ReactNode } from 'react';

import { useStoredPhotoUri } from '~/hooks/usePhotoUri';
import type { EntryOfType } from '~/types/records';

import { PhotoButton, type PhotoButtonProps } from './PhotoButton';

interface EntryPhotoProps extends Pick<PhotoButtonProps, 'label' | 'style'> {
  entry: EntryOfType<'photo'>;
}

export function EntryPhoto({ entry, ...buttonProps }: EntryPhotoProps): ReactNode {
  return (
    <PhotoButton
      {...buttonProps}
      uri={useStoredPhotoUri(entry.photoPath)}
      viewerParams={{ colonyId: entry.colonyId, entryId: entry.id }}
    />
  );
}
