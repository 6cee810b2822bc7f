import { useSyncStore } from '~/stores/sync/syncStore';

import { useServices } from './useServices';

/** Null without a `path`, and while the file is absent. */
export function useStoredPhotoUri(path: string | null): string | null {
  const { photoService } = useServices();
  // Selecting through the sync store repeats the check whenever a sync may have restored the file.
  return useSyncStore(() =>
    path !== null && photoService.hasPhoto(path) ? photoService.getPhotoUri(path) : null,
  );
}
