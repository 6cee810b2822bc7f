import { useSyncExternalStore } from 'react';

import { useServices } from './useServices';
import { useRepository } from './useStores';

/** Null without a `path`, and while the file is absent. */
export function useStoredPhotoUri(path: string | null): string | null {
  const { photoService } = useServices();
  return useSyncExternalStore(useRepository().subscribeToPhotoFiles, () =>
    path === null ? null : photoService.findPhotoUri(path),
  );
}
