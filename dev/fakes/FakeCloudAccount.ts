import type { ChangePage, ErrorCodeName, NativeError } from '~/services/cloud/nativeCloudStore';

interface CloudItem {
  content: string | Uint8Array;
  version: string;
}

export function createNativeError(
  codeName: ErrorCodeName,
  retryAfterSeconds?: number,
): NativeError {
  const suffix = retryAfterSeconds === undefined ? '' : `;retryAfterSeconds=${retryAfterSeconds}`;
  return { code: codeName + suffix, message: codeName };
}

/** One iCloud account's record zone, in memory. Several devices can share it. */
export class FakeCloudAccount {
  readonly items = new Map<string, CloudItem>();
  quotaBytes = Infinity;
  usedBytes = 0;
  pageSize = 200;
  /** The error of every request while the zone does not exist. */
  zoneError: 'zoneNotFound' | 'userDeletedZone' | null = null;
  /** The id of each write and removal, oldest first. A change token is an offset into it. */
  private changedIds: string[] = [];
  /** Part of each change token, so that the token of another zone is expired. */
  private zoneId = Math.random();

  constructor(readonly id = 'dev-account') {}

  /** Simulates the user deleting the app's data in iCloud settings. */
  deleteZone(): void {
    this.items.clear();
    this.usedBytes = 0;
    this.changedIds = [];
    this.zoneId = Math.random();
    this.zoneError = 'userDeletedZone';
  }

  readItem(id: string): CloudItem {
    const item = this.items.get(id);
    if (!item) throw createNativeError('unknownItem');
    return item;
  }

  writeItem(id: string, item: CloudItem): void {
    if (this.usedBytes + item.content.length > this.quotaBytes) {
      throw createNativeError('quotaExceeded');
    }
    this.usedBytes += item.content.length - (this.items.get(id)?.content.length ?? 0);
    this.items.set(id, item);
    this.changedIds.push(id);
  }

  removeItem(id: string): void {
    this.usedBytes -= this.readItem(id).content.length;
    this.items.delete(id);
    this.changedIds.push(id);
  }

  listChanges(changeToken: string | null): ChangePage {
    const [zoneId, offset] = changeToken?.split(':').map(Number) ?? [this.zoneId, 0];
    if (zoneId !== this.zoneId) throw createNativeError('changeTokenExpired');
    const endOffset = Math.min(offset + this.pageSize, this.changedIds.length);
    const ids = [...new Set(this.changedIds.slice(offset, endOffset))];
    return {
      changedRecords: ids
        .filter((id) => this.items.has(id))
        .map((id) => ({ id, version: this.readItem(id).version })),
      deletedIds: ids.filter((id) => !this.items.has(id)),
      changeToken: `${zoneId}:${endOffset}`,
      moreComing: endOffset < this.changedIds.length,
    };
  }
}
