import { waitForDuration } from '~/lib/async/waitForDuration';
import type {
  AccountStatus,
  ChangePage,
  NativeCloudStore,
  NativeError,
  RecordInput,
  RecordResult,
} from '~/services/cloud/nativeCloudStore';

import { createNativeError, FakeCloudAccount } from './FakeCloudAccount';

const TRANSFER_STEP_MS = 1000;

function toRecordResult(id: string, operation: () => string | void): RecordResult {
  try {
    return { id, json: operation() ?? '', error: null };
  } catch (error) {
    return { id, json: '', error: error as NativeError };
  }
}

/** An in-memory fake of the Swift module: one device's connection to `account`. */
export class FakeCloudKit implements NativeCloudStore {
  accountStatus: AccountStatus = 'available';
  isOnline = true;
  /** A request that is slower than its timeout still takes effect. */
  latencyMs = 0;
  /** Concurrent photo transfers share it equally. */
  bitsPerSecond = Infinity;
  /** The number of requests that arrived during a throttle. */
  throttledRequestCount = 0;
  private throttleEndTime = 0;
  private transferCount = 0;

  constructor(public account = new FakeCloudAccount()) {}

  startThrottle(durationSeconds: number): void {
    this.throttleEndTime = Date.now() + 1000 * durationSeconds;
  }

  async getAccountStatus(): Promise<AccountStatus> {
    return this.accountStatus;
  }

  async getAccountId(): Promise<string> {
    return this.account.id;
  }

  async createZone(): Promise<void> {
    await this.sendRequest();
    this.account.zoneError = null;
  }

  async fetchChanges(changeToken: string | null): Promise<ChangePage> {
    await this.sendZoneRequest();
    return this.account.listChanges(changeToken);
  }

  async fetchRecords(ids: string[]): Promise<RecordResult[]> {
    await this.sendZoneRequest();
    return ids.map((id) => toRecordResult(id, () => this.account.readItem(id).content as string));
  }

  async saveRecords(records: RecordInput[]): Promise<RecordResult[]> {
    await this.sendZoneRequest();
    return records.map(({ id, json, version }) =>
      toRecordResult(id, () => this.account.writeItem(id, { content: json, version })),
    );
  }

  async deleteRecords(ids: string[]): Promise<RecordResult[]> {
    await this.sendZoneRequest();
    return ids.map((id) => toRecordResult(id, () => this.account.removeItem(id)));
  }

  async fetchPhoto(id: string): Promise<Uint8Array> {
    await this.sendZoneRequest();
    const bytes = this.account.readItem(id).content as Uint8Array;
    await this.transferBytes(bytes.length);
    return bytes;
  }

  async savePhoto(id: string, bytes: Uint8Array, version: string): Promise<void> {
    await this.sendZoneRequest();
    await this.transferBytes(bytes.length);
    this.account.writeItem(id, { content: bytes, version });
  }

  private async sendRequest(): Promise<void> {
    if (!this.isOnline) throw createNativeError('networkUnavailable');
    if (this.accountStatus !== 'available') throw createNativeError('notAuthenticated');
    if (this.latencyMs > 0) await waitForDuration(this.latencyMs);
    if (Date.now() < this.throttleEndTime) {
      this.throttledRequestCount += 1;
      throw createNativeError('requestRateLimited', (this.throttleEndTime - Date.now()) / 1000);
    }
  }

  private async sendZoneRequest(): Promise<void> {
    await this.sendRequest();
    if (this.account.zoneError) throw createNativeError(this.account.zoneError);
  }

  private async transferBytes(byteCount: number): Promise<void> {
    if (this.bitsPerSecond === Infinity) return;
    this.transferCount += 1;
    let remainingBits = 8 * byteCount;
    while (remainingBits > 0) {
      await waitForDuration(TRANSFER_STEP_MS);
      remainingBits -= (this.bitsPerSecond * TRANSFER_STEP_MS) / 1000 / this.transferCount;
    }
    this.transferCount -= 1;
  }
}
