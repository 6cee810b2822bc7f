import { useSyncExternalStore } from 'react';

import type { PhotoSelection } from '~/types/photos';

import { useServices } from './useServices';
import { useRepository } from './useStores';

/** Null without a `path`, and while the file is absent. */
export function useStoredPhotoUri(path: string | null): string | null {
  const { photoService } = useServices();
  return useSyncExternalStore(useRepository().subscribeToPhotoFiles, () =>
    path === null ? null : photoService.findPhotoUri(path),
  );
}

/** Null while the file of a stored `photo` is absent. */
export function usePhotoUri(photo: PhotoSelection): string | null {
  const storedUri = useStoredPhotoUri(photo.kind === 'stored' ? photo.path : null);
  return photo.kind === 'picked' ? photo.uri : storedUri;
}
