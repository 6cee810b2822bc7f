import { useEffect } from 'react';

import type { PhotoSelection } from '~/types/photos';

import { useServices } from './useServices';

/** Removes the picker's temporary file when the form replaces the photo or closes. */
export function usePickedPhotoCleanup(photo: PhotoSelection | null): void {
  const { photoService } = useServices();
  const pickedUri = photo?.kind === 'picked' ? photo.uri : null;

  useEffect(() => {
    if (pickedUri === null) return;
    return () => void photoService.discardPickedPhoto(pickedUri);
  }, [photoService, pickedUri]);
}
