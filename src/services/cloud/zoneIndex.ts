import type { CloudListing } from '~/types/cloud';

import { hasErrorCode, isZoneMissing } from './cloudKitErrors';
import type { ChangePage, NativeCloudStore } from './nativeCloudStore';
import { readCachedSnapshot, writeCachedSnapshot, type ZoneSnapshot } from './snapshotCache';

type Versions = ZoneSnapshot['versions'];

export interface ZoneIndex {
  /** Applies the next page of zone changes and resolves to all versions known so far. */
  fetchNextPage(): Promise<CloudListing>;
  /** Makes the next `fetchNextPage` start at the first page. */
  discardSnapshot(): void;
}

/** Returns `versions` itself for an empty page, and otherwise a copy. */
function applyChanges(versions: Versions, { changedRecords, deletedIds }: ChangePage): Versions {
  if (changedRecords.length === 0 && deletedIds.length === 0) return versions;
  const nextVersions = new Map(versions);
  changedRecords.forEach(({ id, version }) => nextVersions.set(id, version));
  deletedIds.forEach((id) => nextVersions.delete(id));
  return nextVersions;
}

export function createZoneIndex(nativeStore: NativeCloudStore): ZoneIndex {
  // Undefined until the first fetch, which keeps the file read out of the app's startup.
  let snapshot: ZoneSnapshot | null | undefined;
  let isCacheStale = false;

  function discardSnapshot(): void {
    snapshot = null;
    writeCachedSnapshot(null);
  }

  function storeSnapshot(nextSnapshot: ZoneSnapshot, isLastPage: boolean): void {
    if (nextSnapshot.versions !== snapshot?.versions) isCacheStale = true;
    snapshot = nextSnapshot;
    if (isLastPage && isCacheStale) {
      writeCachedSnapshot(snapshot);
      isCacheStale = false;
    }
  }

  async function fetchAndApplyChanges(): Promise<CloudListing> {
    const accountId = await nativeStore.getAccountId();
    if (snapshot === undefined) snapshot = readCachedSnapshot();
    if (snapshot && snapshot.accountId !== accountId) discardSnapshot();

    const baseSnapshot = snapshot;
    const page = await nativeStore.fetchChanges(baseSnapshot?.changeToken ?? null);
    const versions = applyChanges(baseSnapshot?.versions ?? new Map(), page);
    if (versions !== baseSnapshot?.versions && (await nativeStore.getAccountId()) !== accountId) {
      throw new Error('accountId changed during fetchChanges');
    }

    // A call that timed out keeps running. It must not replace what another call has stored since.
    if (snapshot === baseSnapshot) {
      storeSnapshot({ accountId, changeToken: page.changeToken, versions }, !page.moreComing);
    }
    return { versions, hasMore: page.moreComing };
  }

  async function fetchNextPage(): Promise<CloudListing> {
    try {
      return await fetchAndApplyChanges();
    } catch (error) {
      if (isZoneMissing(error)) {
        discardSnapshot();
        return { versions: new Map(), hasMore: false };
      }
      // Without a snapshot no token was sent, and restarting would repeat the error forever.
      if (hasErrorCode(error, 'changeTokenExpired') && snapshot) {
        discardSnapshot();
        return { versions: new Map(), hasMore: true };
      }
      throw error;
    }
  }

  return { fetchNextPage, discardSnapshot };
}
