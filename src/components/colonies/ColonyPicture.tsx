import type { ReactNode } from 'react';

import { SpeciesThumbnail } from '~/components/catalog/SpeciesThumbnail';
import { PhotoThumbnail } from '~/components/journal/PhotoThumbnail';
import { useStoredPhotoUri } from '~/hooks/usePhotoUri';
import type { Colony } from '~/types/records';

/** The cover photo, or else the species portrait. */
export function ColonyPicture({ colony, size }: { colony: Colony; size: number }): ReactNode {
  const uri = useStoredPhotoUri(colony.coverPhotoPath);
  return uri === null ? (
    <SpeciesThumbnail speciesId={colony.speciesId} size={size} />
  ) : (
    <PhotoThumbnail uri={uri} style={{ width: size, height: size }} />
  );
}
