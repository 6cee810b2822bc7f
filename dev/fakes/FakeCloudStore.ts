import { SYNC_TIMEOUT_MS } from '~/sync/timeoutCloudStore';
import {
  CloudError,
  type CloudAvailability,
  type CloudListing,
  type CloudStore,
} from '~/types/cloud';

/** A slow call takes effect after its caller has timed out. */
export const SLOW_CALL_MS = 4 * SYNC_TIMEOUT_MS;

export type CloudFault = 'unavailable' | 'quota' | 'slow';

interface CloudItem {
  content: string | Uint8Array;
  version: string;
}

/** An in-memory cloud. Several app instances can share one. */
export class FakeCloudStore implements CloudStore {
  readonly items = new Map<string, CloudItem>();
  accountId = 'dev-account';
  fault: CloudFault | null = null;

  async isAvailable(): Promise<CloudAvailability> {
    return this.fault === 'unavailable'
      ? { available: false, reason: 'signedOut' }
      : { available: true, accountId: this.accountId };
  }

  async list(): Promise<CloudListing> {
    await this.applyFault();
    const versions = new Map<string, string>();
    this.items.forEach(({ version }, id) => versions.set(id, version));
    return { versions, hasMore: false };
  }

  read(id: string): Promise<string | null> {
    return this.readContent<string>(id);
  }

  readPhoto(id: string): Promise<Uint8Array | null> {
    return this.readContent<Uint8Array>(id);
  }

  write(id: string, json: string, version: string): Promise<void> {
    return this.writeItem(id, { content: json, version });
  }

  writePhoto(id: string, bytes: Uint8Array, version: string): Promise<void> {
    return this.writeItem(id, { content: bytes, version });
  }

  async remove(id: string): Promise<void> {
    await this.applyFault();
    this.items.delete(id);
  }

  private async readContent<T>(id: string): Promise<T | null> {
    await this.applyFault();
    return (this.items.get(id)?.content as T | undefined) ?? null;
  }

  private async writeItem(id: string, item: CloudItem): Promise<void> {
    if (this.fault === 'quota') throw new CloudError('quota');
    await this.applyFault();
    this.items.set(id, item);
  }

  private async applyFault(): Promise<void> {
    if (this.fault === 'unavailable') throw new CloudError('signedOut');
    if (this.fault === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_CALL_MS));
  }
}
