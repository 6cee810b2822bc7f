import type { DataServices } from '~/services/services';

import { CloudIndex } from './cloudIndex';

/** A cache, so it has no format version: a missing or stale value only makes a listing longer. */
const CHECKPOINT_KEY = 'cloudIndex';
export const MIN_SAVE_INTERVAL_MS = 10_000;
/** Fewer changes than this are listed again in about one request, which costs less than a save. */
const MIN_UNSAVED_CHANGE_COUNT = 200;

interface StoredIndex {
  accountId: string;
  cursor: string | null;
  groups: [groupId: string, versions: [cloudId: string, version: string][]][];
}

/** Caches the cloud index across runs, and persists it across launches. */
export class IndexCheckpoint {
  private index: CloudIndex | null = null;
  private nextSaveTime = 0;

  constructor(private readonly services: DataServices) {}

  async loadIndex(accountId: string): Promise<CloudIndex> {
    if (this.index?.accountId === accountId) return this.index;
    this.index = new CloudIndex(accountId);
    try {
      const json = await this.services.keyValueStore.getItem(CHECKPOINT_KEY);
      const storedIndex: StoredIndex | null = json === null ? null : JSON.parse(json);
      if (storedIndex?.accountId === accountId) {
        for (const [groupId, versions] of storedIndex.groups)
          this.index.setGroup(groupId, new Map(versions));
        this.index.cursor = storedIndex.cursor;
      }
    } catch (error) {
      this.services.logger.logError('loadIndex', error);
    }
    return this.index;
  }

  /** Never rejects. */
  async saveIfDue(index: CloudIndex): Promise<void> {
    const { accountId, cursor, groups } = index;
    if (index.unsavedChangeCount < MIN_UNSAVED_CHANGE_COUNT) return;
    if (performance.now() < this.nextSaveTime) return;
    this.nextSaveTime = performance.now() + MIN_SAVE_INTERVAL_MS;

    const storedIndex: StoredIndex = {
      accountId,
      cursor,
      groups: [...groups].map(([groupId, versions]) => [groupId, [...versions]]),
    };
    try {
      await this.services.keyValueStore.setItem(CHECKPOINT_KEY, JSON.stringify(storedIndex));
      index.unsavedChangeCount = 0;
    } catch (error) {
      this.services.logger.logError('saveIndex', error);
    }
  }

  async clearIndex(): Promise<void> {
    this.index?.clearItems();
    await this.services.keyValueStore.removeItem(CHECKPOINT_KEY);
  }
}
