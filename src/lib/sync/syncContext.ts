import type { CloudStore } from '~/types/cloud';
import type { PhotoService } from '~/types/photos';

import type { SyncItem } from './cloudRecords';

export interface LocalItem {
  item: SyncItem;
  cloudId: string;
  /** From `serializeVersion`. */
  version: string;
}

/** A snapshot of the local records, by cloud id. */
export type LocalItems = ReadonlyMap<string, LocalItem>;

/** What the steps of one sync run share. */
export interface SyncContext {
  cloudStore: CloudStore;
  photoService: PhotoService;
  /** The cloud's listing at the start of the run. */
  cloudVersions: ReadonlyMap<string, string>;
  /** Versions, by cloud id, that this release cannot read. `downloadRecords` adds to the map. */
  skippedVersions: Map<string, string>;
  /** Stores each item that is newer than its local record. */
  mergeItems(items: SyncItem[]): Promise<void>;
  /** Stores a downloaded photo, unless its record was deleted in the meantime. */
  storePhoto(path: string, bytes: Uint8Array): Promise<void>;
  /** Rejects when the phone's cloud account is not the one that the user backs up to. */
  verifyAccount(): Promise<void>;
  /** Whether another run is queued. Photos then wait for it, so that records go first. */
  isNextRunQueued(): boolean;
}
