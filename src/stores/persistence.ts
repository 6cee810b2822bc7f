import { create } from 'zustand';

import { readValue, writeValue } from '~/db/storage';
import { StorageError } from '~/db/storageError';

interface PersistenceState {
  /** Keys, or prefixes of keys, whose values failed to load. They are never overwritten. */
  unreadableKeys: readonly string[];
}

export const usePersistenceStore = create<PersistenceState>(() => ({ unreadableKeys: [] }));

export function hasUnreadableKeys({ unreadableKeys }: PersistenceState): boolean {
  return unreadableKeys.length > 0;
}

export function isKeyUnreadable({ unreadableKeys }: PersistenceState, key: string): boolean {
  return unreadableKeys.some((unreadableKey) => key.startsWith(unreadableKey));
}

export function setKeyReadable(key: string, isReadable: boolean): void {
  usePersistenceStore.setState(({ unreadableKeys }) => {
    const otherKeys = unreadableKeys.filter((unreadableKey) => !unreadableKey.startsWith(key));
    return { unreadableKeys: isReadable ? otherKeys : [...otherKeys, key] };
  });
}

/** Reads a store's value. After a failure it resolves to `defaultData` and write-protects `key`. */
export async function loadValue<T extends object>(key: string, defaultData: T): Promise<T> {
  const data = await readValue(key, defaultData).catch(() => null);
  setKeyReadable(key, data !== null);
  return data ?? defaultData;
}

export function assertWritable(key: string): void {
  if (isKeyUnreadable(usePersistenceStore.getState(), key)) {
    throw new StorageError('unreadable', `key "${key}" failed to load and is write-protected`);
  }
}

/** Writes a store's value. Call it inside `enqueueWrite`, and change the store afterwards. */
export async function persistValue(key: string, data: object): Promise<void> {
  assertWritable(key);
  await writeValue(key, data);
}
