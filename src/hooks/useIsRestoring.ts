import { useStore } from 'zustand';

import { useRepository } from './useStores';

/** True from the first listed cloud record until this device has every record and photo. */
export function useIsRestoring(): boolean {
  return useStore(useRepository().syncStateStore, (state) => state.firstRestore === 'started');
}
