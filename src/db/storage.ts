import { createStore } from 'zustand/vanilla';

import type { KeyValueStore, Logger } from '~/services/services';

import { isJournalKey, JOURNAL_KEY_PREFIX, type StorageKey, type StoredValues } from './keys';
import { NewerFormatError } from './migrations';
import { parseStoredValue, serializeStoredValue } from './storedValue';

/** Android writes a value over about 2 MB, but cannot read it back. */
export const MAX_VALUE_BYTES = 1_900_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

type StorageErrorCode = 'unreadable' | 'tooLarge' | 'writeFailed' | 'recordDeleted';

export class StorageError extends Error {
  constructor(
    readonly code: StorageErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export interface StorageStatus {
  /** The keys with an I/O error or a newer format. They are write-protected. */
  unreadableKeys: readonly StorageKey[];
  /** True when `getAllKeys` failed, which write-protects every journal. */
  isKeyListUnreadable: boolean;
  /** Whether a corrupt value was moved to a quarantine key since launch. */
  hasQuarantinedValue: boolean;
}

export function hasUnreadableKeys(status: StorageStatus): boolean {
  return status.isKeyListUnreadable || status.unreadableKeys.length > 0;
}

export function isKeyUnreadable(status: StorageStatus, key: StorageKey): boolean {
  const isUnlistedJournal = status.isKeyListUnreadable && isJournalKey(key);
  return isUnlistedJournal || status.unreadableKeys.includes(key);
}

function exceedsSizeLimit(json: string, maxBytes: number): boolean {
  if (json.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= maxBytes) return false;
  return new TextEncoder().encode(json).length > maxBytes;
}

function getQuarantinePrefix(key: StorageKey): string {
  return `quarantine:${key}:`;
}

/** Typed, versioned values in a key-value store. */
export class TypedStorage {
  readonly status = createStore<StorageStatus>(() => ({
    unreadableKeys: [],
    isKeyListUnreadable: false,
    hasQuarantinedValue: false,
  }));
  /** Every key that has been listed or quarantined since launch. */
  private readonly knownKeys = new Set<string>();

  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly logger: Logger,
  ) {}

  /** Resolves to null when `key` is absent, unreadable or corrupt. */
  async readValue<Key extends StorageKey>(key: Key): Promise<StoredValues[Key] | null> {
    try {
      const json = await this.keyValueStore.getItem(key);
      // After one failed read, iOS reports the key as absent although its file still exists.
      if (json === null && this.knownKeys.has(key)) return null;
      const value = json === null ? null : await this.parseOrQuarantine(key, json);
      this.setKeyReadable(key, true);
      return value;
    } catch (cause) {
      this.logger.logError('readValue', new Error(`cannot read key "${key}"`, { cause }));
      // A draft is temporary, and the next form must be able to replace it.
      if (key !== 'formDraft') this.setKeyReadable(key, false);
      return null;
    }
  }

  /** The id of each colony that has a stored journal. */
  async listJournalIds(): Promise<string[]> {
    try {
      const keys = await this.keyValueStore.getAllKeys();
      for (const key of keys) this.knownKeys.add(key);
      this.status.setState({ isKeyListUnreadable: false });
      return keys.filter(isJournalKey).map((key) => key.slice(JOURNAL_KEY_PREFIX.length));
    } catch (error) {
      this.logger.logError('listJournalIds', error);
      this.status.setState({ isKeyListUnreadable: true });
      return [];
    }
  }

  async writeValue<Key extends StorageKey>(
    key: Key,
    data: StoredValues[Key],
    maxBytes = MAX_VALUE_BYTES,
  ): Promise<void> {
    this.assertWritable(key);
    const json = serializeStoredValue(data);
    if (exceedsSizeLimit(json, maxBytes)) {
      throw new StorageError(
        'tooLarge',
        `value of key "${key}" (length ${json.length}) exceeds maxBytes (${maxBytes})`,
      );
    }
    try {
      await this.keyValueStore.setItem(key, json);
    } catch (cause) {
      throw new StorageError('writeFailed', `cannot write key "${key}"`, { cause });
    }
  }

  async removeValue(key: StorageKey): Promise<void> {
    this.assertWritable(key);
    await this.keyValueStore.removeItem(key);
  }

  async removeQuarantinedValues(key: StorageKey): Promise<void> {
    const prefix = getQuarantinePrefix(key);
    for (const knownKey of this.knownKeys) {
      if (knownKey.startsWith(prefix)) await this.keyValueStore.removeItem(knownKey);
    }
  }

  isWritable(key: StorageKey): boolean {
    return !isKeyUnreadable(this.status.getState(), key);
  }

  assertWritable(key: StorageKey): void {
    if (!this.isWritable(key)) {
      throw new StorageError('unreadable', `key "${key}" failed to load and is write-protected`);
    }
  }

  private async parseOrQuarantine<Key extends StorageKey>(
    key: Key,
    json: string,
  ): Promise<StoredValues[Key] | null> {
    try {
      return parseStoredValue(key, json);
    } catch (cause) {
      if (cause instanceof NewerFormatError) throw cause;
      this.logger.logError('parseStoredValue', new Error(`key "${key}" is corrupt`, { cause }));
      const quarantineKey = getQuarantinePrefix(key) + new Date().toISOString();
      await this.keyValueStore.setItem(quarantineKey, json);
      this.knownKeys.add(quarantineKey);
      await this.keyValueStore.removeItem(key);
      this.status.setState({ hasQuarantinedValue: true });
      return null;
    }
  }

  private setKeyReadable(key: StorageKey, isReadable: boolean): void {
    this.status.setState(({ unreadableKeys }) => {
      const otherKeys = unreadableKeys.filter((unreadableKey) => unreadableKey !== key);
      return { unreadableKeys: isReadable ? otherKeys : [...otherKeys, key] };
    });
  }
}
